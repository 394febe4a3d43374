import { formatClockTime, getHeadsign, type Leg } from '@transit/core';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { getRoute } from '../../../api/references';
import { useNowSec } from '../../../api/useNowSec';
import { capitalizeText } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/servicesContext';
import { useLanguage } from '../../../storage/storageHooks';
import { formatDelay, formatPlatform, IconButton, useShowToast } from '../../../ui';
import { getDisplayedTimes } from '../itinerary/displayedTimes';
import type { ItineraryData } from '../itinerary/itineraryData';
import { useItineraryFormatters } from '../itinerary/useItineraryFormatters';
import type { TimelinePoint } from './timelinePoints';

const SHARE_ICON = Platform.OS === 'android' ? Share2 : Share;

/** Shares the itinerary as plain text. The text has an absolute date, and no coordinates. */
export function ShareButton({
  data,
  points,
}: {
  data: ItineraryData;
  points: readonly TimelinePoint[];
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowSec = useNowSec();
  const showToast = useShowToast();
  const { shareText } = useServices();
  const { formatDate, formatLineName } = useFormatters();
  const { formatTimeRange, formatTotalDuration, formatWalk } = useItineraryFormatters();
  const { itinerary } = data;

  function formatPoint({ name, time, platform }: TimelinePoint): string {
    const delay = time.delayMin !== 0 || time.state === 'cancelled' ? ` (${formatDelay(time, t)})` : '';
    const stopLabel = [name, platform && formatPlatform(platform, t)].filter(Boolean).join(', ');
    return `${formatClockTime(time.liveSec)}${delay} ${stopLabel}`;
  }

  function formatLeg(leg: Leg | undefined): string[] {
    if (leg === undefined || leg.walkMeters === 0) return [];
    if (leg.mode === 'walk') return [`↓ ${formatWalk(leg)}`];
    const direction = t('general.towards', { name: getHeadsign(leg, language) });
    return [`↓ ${formatLineName(getRoute(data, leg.routeId))} ${direction}`];
  }

  function shareItinerary(): void {
    const date = capitalizeText(formatDate(getDisplayedTimes(itinerary).departSec, nowSec));
    const lines = [
      `${date}, ${formatTimeRange(itinerary)} (${formatTotalDuration(itinerary)})`,
      '',
      ...points.flatMap((point) => [formatPoint(point), ...formatLeg(point.nextLeg)]),
    ];
    shareText(lines.join('\n')).catch(() =>
      showToast({ message: t('planner.detail.shareFailed'), isError: true }),
    );
  }

  return <IconButton icon={SHARE_ICON} label={t('planner.detail.share')} onPress={shareItinerary} />;
}
