import { findWorstTransfer, formatClockTime } from '@transit/core';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { capitalizeText } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { formatPlatform, formatSpokenDelay, type Tone } from '../../../ui';
import { findLargestDelay, getDisplayedTimes } from '../itinerary/displayedTimes';
import {
  findCancelledLeg,
  getBoardingPlatform,
  getRoute,
  getTransitLegs,
  type ItineraryData,
} from '../itinerary/itineraryData';
import { getTransferArithmetic } from '../itinerary/transferArithmetic';
import { TRANSFER_STYLES } from '../itinerary/transferStyles';
import { useItineraryFormatters } from '../itinerary/useItineraryFormatters';
import { getDepartureNote } from './departureNote';

interface SummaryText {
  /** "Leaves in" and "8 min", or "Tomorrow" alone. Undefined when the clock time says enough. */
  departure: { text: string; countdown?: string } | undefined;
  /** Undefined for a direct itinerary that runs. */
  badge: { label: string; shortLabel?: string; tone: Tone; icon: LucideIcon } | undefined;
  /** The boarding platform, given where the absence of a badge leaves room for it. */
  platform: string | undefined;
  /** The whole summary as one sentence for screen readers. */
  spokenText: string;
}

export function useSummaryText(data: ItineraryData, nowSec: number): SummaryText {
  const { t } = useTranslation();
  const { formatDay, formatLineName } = useFormatters();
  const { formatSlack, formatTotalDuration, formatTransferCount } = useItineraryFormatters();
  const { itinerary } = data;
  const { departSec, arriveSec } = getDisplayedTimes(itinerary);
  const isCancelled = findCancelledLeg(itinerary) !== undefined;

  function findDepartureText(): SummaryText['departure'] {
    const note = getDepartureNote(departSec, nowSec);
    if (isCancelled || note.type === 'none') return undefined;
    if (note.type === 'otherDay') return { text: capitalizeText(formatDay(departSec, nowSec)) };
    if (note.type !== 'countdown') return { text: t(`planner.summary.${note.type}`) };
    return {
      text: t(itinerary.legs[0]?.mode === 'walk' ? 'planner.summary.leaveIn' : 'planner.summary.leavesIn'),
      countdown: t('general.units.minutes', { minutes: note.remainingMin }),
    };
  }

  function findBadge(): SummaryText['badge'] {
    if (isCancelled) return { label: t('general.time.cancelled'), tone: 'danger', icon: X };
    const transfer = findWorstTransfer(itinerary);
    if (!transfer) return undefined;
    const status = transfer.transferStatus;
    const shortLabel = t(`planner.transfer.${status}`);
    const label =
      status === 'feasible' ? shortLabel : formatSlack(getTransferArithmetic(itinerary, transfer));
    return { label, shortLabel, ...TRANSFER_STYLES[status] };
  }

  const departure = findDepartureText();
  const badge = findBadge();
  const [firstTransitLeg] = getTransitLegs(itinerary);
  const platform =
    firstTransitLeg && !badge ? formatPlatform(getBoardingPlatform(firstTransitLeg), t) : undefined;
  const delay = findLargestDelay(itinerary);
  const hasAlerts = getTransitLegs(itinerary).some(({ alertIds }) => alertIds.length > 0);
  const spokenParts = [
    t('planner.summary.times', {
      departure: formatClockTime(departSec),
      arrival: formatClockTime(arriveSec),
    }),
    formatTotalDuration(itinerary),
    ...getTransitLegs(itinerary).map(({ routeId }) => formatLineName(getRoute(data, routeId))),
    delay && formatSpokenDelay(delay, t),
    [departure?.text, departure?.countdown].filter(Boolean).join(' '),
    formatTransferCount(itinerary),
    badge?.label ?? platform,
    hasAlerts && t('planner.summary.hasAlerts'),
  ];
  return { departure, badge, platform, spokenText: spokenParts.filter(Boolean).join(', ') };
}
