import { formatClockTime, type Itinerary, type WalkLeg } from '@transit/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { getDisplayedTimes, getDisplayedWalkSec } from './displayedTimes';
import { getWalkMeters, isWalkOnly } from './itineraryData';
import type { TransferArithmetic } from './transferArithmetic';

interface ItineraryFormatters {
  /** "17:54 – 18:42" */
  formatTimeRange: (itinerary: Itinerary) => string;
  /** "48 min" */
  formatTotalDuration: (itinerary: Itinerary) => string;
  /** "Direct", "2 transfers" or "850 m on foot" */
  formatTransferCount: (itinerary: Itinerary) => string;
  /** "Tight · 2 min spare" */
  formatSlack: (arithmetic: TransferArithmetic) => string;
  /** "Walk 4 min (300 m)" */
  formatWalk: (leg: WalkLeg) => string;
}

export function useItineraryFormatters(): ItineraryFormatters {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  return {
    formatTimeRange(itinerary) {
      const { departSec, arriveSec } = getDisplayedTimes(itinerary);
      return `${formatClockTime(departSec)} – ${formatClockTime(arriveSec)}`;
    },
    formatTotalDuration(itinerary) {
      const { departSec, arriveSec } = getDisplayedTimes(itinerary);
      return formatDuration(arriveSec - departSec);
    },
    formatTransferCount(itinerary) {
      if (isWalkOnly(itinerary))
        return t('planner.summary.onFoot', { distance: formatDistance(getWalkMeters(itinerary)) });
      const count = itinerary.transfers;
      return count === 0 ? t('planner.summary.direct') : t('planner.summary.transfers', { count });
    },
    formatSlack({ status, slackSec }) {
      const statusText = t(`planner.transfer.${status}`);
      if (slackSec === 0) return `${statusText} · ${t('planner.transfer.noSpare')}`;
      const duration = formatDuration(Math.abs(slackSec));
      return `${statusText} · ${t(slackSec < 0 ? 'planner.transfer.short' : 'planner.transfer.spare', { duration })}`;
    },
    formatWalk: (leg) =>
      t('planner.detail.walk', {
        duration: formatDuration(getDisplayedWalkSec(leg)),
        distance: formatDistance(leg.walkMeters),
      }),
  };
}
