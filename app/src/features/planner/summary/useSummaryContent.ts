import { findWorstTransfer, getHeadsign, getStopName } from '@transit/core';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { getStop } from '../../../api/references';
import { useNowSec } from '../../../api/useNowSec';
import { capitalizeText } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../storage/storageHooks';
import {
  formatPlatform,
  getTimeColor,
  useIsNarrowScreen,
  type ColorName,
  type TimeDisplay,
  type Tone,
} from '../../../ui';
import { findLargestDelay, getDepartureDisplay, getDisplayedTimes } from '../itinerary/displayedTimes';
import {
  findCancelledLeg,
  getBoardingPlatform,
  getTransitLegs,
  type ItineraryData,
} from '../itinerary/itineraryData';
import { getTransferArithmetic } from '../itinerary/transferArithmetic';
import { TRANSFER_STYLES } from '../itinerary/transferStyles';
import { useItineraryFormatters } from '../itinerary/useItineraryFormatters';
import { getArrivalDayOffset, getDepartureNote } from './departureNote';
import { buildLegSegments, type LegSegment } from './legSegments';

/** Holds only what a card shows, so that equal contents need no second render. */
export interface SummaryContent {
  state: 'upcoming' | 'departed' | 'cancelled';
  timeRange: string;
  arrivalDayOffset: number;
  duration: string;
  delay: TimeDisplay | undefined;
  segments: LegSegment[];
  /** "Leaves in" and "8 min", or "Tomorrow" alone. Undefined when the clock time says enough. */
  departure: { text: string; countdown?: string; countdownColor?: ColorName } | undefined;
  transferCount: string;
  /** "towards Eupen", given where the absence of a transfer leaves room for it. */
  direction: string | undefined;
  /** Undefined for a direct itinerary that runs. */
  badge: { label: string; tone: Tone; icon: LucideIcon } | undefined;
  /** "Platform 6" or "from Bourse · Platform B". Undefined for a walk. */
  boarding: string | undefined;
}

export function useSummaryContent(data: ItineraryData): SummaryContent {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowSec = useNowSec();
  const isNarrow = useIsNarrowScreen();
  const { formatDay } = useFormatters();
  const { formatSlack, formatTimeRange, formatTotalDuration, formatTransferCount } = useItineraryFormatters();
  const { itinerary } = data;
  const { departSec, arriveSec } = getDisplayedTimes(itinerary);
  const [firstLeg] = getTransitLegs(itinerary);
  const startsWithWalk = itinerary.legs[0]?.mode === 'walk';
  const isCancelled = findCancelledLeg(itinerary) !== undefined;

  function findDepartureText(): SummaryContent['departure'] {
    const note = getDepartureNote(departSec, nowSec);
    if (isCancelled || note.type === 'none') return undefined;
    if (note.type === 'otherDay') return { text: capitalizeText(formatDay(departSec, nowSec)) };
    if (note.type === 'leavesNow' && startsWithWalk) return { text: t('planner.summary.leaveNow') };
    if (note.type !== 'countdown') return { text: t(`planner.summary.${note.type}`) };
    return {
      text: t(startsWithWalk ? 'planner.summary.leaveIn' : 'planner.summary.leavesIn'),
      countdown: t('general.units.minutes', { minutes: note.remainingMin }),
      countdownColor: firstLeg ? getTimeColor(getDepartureDisplay(firstLeg)) : 'text',
    };
  }

  function findBoardingText(): string | undefined {
    if (!firstLeg || isCancelled) return undefined;
    const platform = formatPlatform(getBoardingPlatform(firstLeg), t);
    if (platform !== undefined && !startsWithWalk) return platform;
    const name = getStopName(getStop(data, firstLeg.fromStopId), language);
    return [t('planner.summary.fromStop', { name }), platform].filter(Boolean).join(' · ');
  }

  function findBadge(): SummaryContent['badge'] {
    if (isCancelled) return { label: t('general.time.cancelled'), tone: 'danger', icon: X };
    const transfer = findWorstTransfer(itinerary);
    if (!transfer) return undefined;
    const status = transfer.transferStatus;
    const label =
      status === 'feasible' || isNarrow
        ? t(`planner.transfer.${status}`)
        : formatSlack(getTransferArithmetic(itinerary, transfer));
    return { label, ...TRANSFER_STYLES[status] };
  }

  const timeState = departSec < nowSec ? 'departed' : 'upcoming';
  return {
    state: isCancelled ? 'cancelled' : timeState,
    timeRange: formatTimeRange(itinerary),
    arrivalDayOffset: getArrivalDayOffset(departSec, arriveSec, nowSec),
    duration: formatTotalDuration(itinerary),
    delay: isCancelled ? undefined : findLargestDelay(itinerary),
    segments: buildLegSegments(data),
    departure: findDepartureText(),
    transferCount: formatTransferCount(itinerary),
    direction:
      firstLeg && itinerary.transfers === 0
        ? t('general.towards', { name: getHeadsign(firstLeg, language) })
        : undefined,
    badge: findBadge(),
    boarding: findBoardingText(),
  };
}
