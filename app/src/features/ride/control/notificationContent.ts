import { formatClockTime, getHeadsign, getStopName } from '@transit/core';
import { createFormatters } from '../../../i18n/formatters';
import type { LocalNotification, NotificationContent } from '../../../services/notifications';
import { formatPlatform } from '../../../ui/transit/PlatformLabel';
import { getLegRoute, getRideDisplay } from '../display/rideDisplay';
import { getArrivalDisplay, getRideTarget } from '../display/rideTarget';
import { formatCountdownText, getRideSummary, joinDetails, type Translator } from '../display/rideText';
import { getAlightingStop } from '../model/legStops';
import { getLeg, type Ride, type RideLeg, type RideSnapshot } from '../model/ride';
import { getNotificationId, type RideNotification } from '../model/rideNotifications';

/** A scheduled notification rests on a prediction, so it is worded as an expectation. */
type Delivery = 'direct' | 'scheduled';

function getText(
  leg: RideLeg,
  type: RideNotification['type'],
  delivery: Delivery,
  { t, language }: Translator,
): Pick<NotificationContent, 'title' | 'body'> {
  const route = getLegRoute(leg);
  const alightingStop = getAlightingStop(leg);
  const stop = getStopName(alightingStop.stop, language);
  const line = createFormatters(t, language).formatLineName(route);

  switch (type) {
    case 'alighting':
    case 'reminder': {
      const time = formatClockTime(getArrivalDisplay(alightingStop).liveSec);
      const alightingTitle = delivery === 'direct' ? 'ride.alighting.title' : 'ride.alighting.expectedTitle';
      return {
        title: t(type === 'reminder' ? 'ride.reminder.notificationTitle' : alightingTitle),
        body: joinDetails(
          t(`ride.notifications.arrival.${delivery}`, { stop, time }),
          formatPlatform({ ...alightingStop, mode: route.mode }, t),
        ),
      };
    }
    case 'cancelled':
      return {
        title: t('ride.cancelled.title', { line }),
        body: t('ride.notifications.cancelled', { headsign: getHeadsign(leg.response.trip, language) }),
      };
    case 'skipped':
      return { title: t('ride.skipped.title', { stop }), body: t('ride.notifications.skipped', { line }) };
  }
}

export function createNotification(
  ride: Ride,
  notification: RideNotification,
  delivery: Delivery,
  translator: Translator,
): LocalNotification {
  return {
    id: getNotificationId(ride, notification),
    channelName: translator.t('ride.notifications.alertChannel'),
    ...getText(getLeg(ride, notification.legIndex), notification.type, delivery, translator),
  };
}

export function createOngoingContent(
  snapshot: RideSnapshot,
  nowSec: number,
  translator: Translator,
): NotificationContent {
  const { t, language } = translator;
  const display = getRideDisplay(snapshot, nowSec);
  const { title, detail } = getRideSummary(display, translator);
  const nextStop = display.phase === 'riding' ? display.remainingStops[0] : undefined;
  return {
    title: joinDetails(title, formatCountdownText(getRideTarget(display).countdown, t)),
    body: joinDetails(nextStop && `${t('ride.nextStop')} ${getStopName(nextStop.stop, language)}`, detail),
    channelName: t('ride.notifications.ongoingChannel'),
  };
}
