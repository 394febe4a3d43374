import { formatClockTime, getStopName, MINUTE_SEC } from '@transit/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { Button, Callout, Icon, SPACING, Touchable, useIsLargeText } from '../../../ui';
import { useItineraryFormatters } from '../../planner';
import { useGetEndpointName } from '../../search';
import type { RideDisplay } from '../display/rideDisplay';
import { getArrivalDisplay, getRideTarget } from '../display/rideTarget';
import { getRideSummary, type Translator } from '../display/rideText';
import { useTranslator } from '../display/useTranslator';

interface RideCalloutProps {
  display: RideDisplay;
  canNotify: boolean;
  onChangeStop: () => void;
  onPlanAgain: () => void;
}

function formatTimeToAlight(display: RideDisplay, { t, language }: Translator): string {
  const stop = getStopName(display.alightingStop.stop, language);
  const { countdown, time } = getRideTarget(display);
  if (countdown === null || 'timeSec' in countdown) {
    return t('ride.alighting.later', { stop, time: formatClockTime(time.liveSec) });
  }
  if (display.isLost && display.nowSec >= time.liveSec + MINUTE_SEC) {
    return t('ride.alighting.overdue', { stop, time: formatClockTime(time.liveSec) });
  }
  const count = countdown.remainingMin;
  return count === 0 ? t('ride.alighting.now', { stop }) : t('ride.alighting.minutes', { stop, count });
}

function WaitingCallout({ display, canNotify, onChangeStop }: RideCalloutProps): ReactElement {
  const { t, language } = useTranslator();
  const { alightingStop, stops } = display;
  const title = t('ride.summary.riding', { stop: getStopName(alightingStop.stop, language) });
  const time = formatClockTime(getArrivalDisplay(alightingStop).liveSec);
  const message = t('ride.waiting.rideLength', { count: stops.length - 1, time });
  return (
    <Touchable aria-label={`${title}, ${message}, ${t('ride.changeStop')}`} onPress={onChangeStop}>
      <Callout icon={canNotify ? Bell : BellOff} title={title} message={message} style={styles.editable} />
      <View style={styles.editIcon}>
        <Icon icon={Pencil} size={17} color="action" />
      </View>
    </Touchable>
  );
}

function RidingCallout({ display, canNotify }: RideCalloutProps): ReactElement {
  const { t, language } = useTranslator();
  const previousStop = display.stops.at(-2);
  // A notification at the expected time is not repeated if the vehicle then turns out to be later.
  const willNotify = canNotify && !display.isNotified;
  const messageKey = willNotify ? 'ride.riding.alertAfter' : 'ride.riding.stopAfter';
  return (
    <Callout
      icon={willNotify ? Bell : BellOff}
      title={t('ride.remainingStops', { count: display.remainingStops.length })}
      message={previousStop && t(messageKey, { stop: getStopName(previousStop.stop, language) })}
    />
  );
}

function AlightingCallout({ display, title }: RideCalloutProps & { title: string }): ReactElement {
  const translator = useTranslator();
  // The message repeats the sheet's heading. In large text it would push the transfer's banner out of view.
  const isMessageOmitted = useIsLargeText() && Boolean(display.transfer) && !display.isLost;
  const message = isMessageOmitted ? undefined : formatTimeToAlight(display, translator);
  return <Callout tone="highlight" icon={BellRing} title={title} message={message} />;
}

function ArrivedCallout({ display: { ride } }: RideCalloutProps): ReactElement {
  const { t } = useTranslator();
  const { formatWalk } = useItineraryFormatters();
  const getEndpointName = useGetEndpointName();
  const egressLeg = ride.itineraryResponse?.itinerary.legs.at(-1);
  const message =
    egressLeg?.mode === 'walk' && ride.destination
      ? t('ride.arrived.walk', {
          walk: formatWalk(egressLeg),
          destination: getEndpointName(ride.destination),
        })
      : t('ride.arrived.message');
  return <Callout tone="positive" icon={CircleCheck} title={t('ride.arrived.title')} message={message} />;
}

function SkippedCallout({
  display,
  title,
  onChangeStop,
  onPlanAgain,
}: RideCalloutProps & { title: string }): ReactElement {
  const { t } = useTranslator();
  const line = useFormatters().formatLineName(display.route);
  const canChangeStop = display.phase === 'alightingSkipped';
  const needsNewPlan = !canChangeStop || display.ride.itineraryResponse !== null;
  return (
    <>
      <Callout tone="danger" icon={MapPinOff} title={title} message={t('ride.skipped.message', { line })} />
      {canChangeStop && <Button label={t('ride.skipped.action')} onPress={onChangeStop} />}
      {needsNewPlan && (
        <Button
          variant={canChangeStop ? 'secondary' : 'primary'}
          label={t('ride.planAgain')}
          onPress={onPlanAgain}
        />
      )}
    </>
  );
}

/** The one thing that the rider needs to know or do now. */
export function RideCallout(props: RideCalloutProps): ReactElement {
  const { display, onPlanAgain } = props;
  const translator = useTranslator();
  const { t } = translator;
  const { title } = getRideSummary(display, translator);

  switch (display.phase) {
    case 'waiting':
    case 'changing':
      return <WaitingCallout {...props} />;
    case 'riding':
      return <RidingCallout {...props} />;
    case 'alighting':
      return <AlightingCallout {...props} title={title} />;
    case 'arrived':
      return <ArrivedCallout {...props} />;
    case 'cancelled':
      return (
        <>
          <Callout tone="danger" icon={CircleX} title={title} message={t('ride.cancelled.message')} />
          <Button label={t('ride.planAgain')} onPress={onPlanAgain} />
        </>
      );
    case 'boardingSkipped':
    case 'alightingSkipped':
      return <SkippedCallout {...props} title={title} />;
  }
}

const styles = StyleSheet.create({
  editable: { paddingRight: 44 },
  editIcon: { position: 'absolute', right: SPACING.gutter },
});
