import { MINUTE_SEC } from '@transit/core';
import type { TFunction } from 'i18next';
import { formatSpokenParts, type Formatters } from '../../../i18n/formatters';
import { formatDelay } from '../../../ui';
import type { LegSegment } from './legSegments';
import type { SummaryContent } from './useSummaryContent';

/** Returns the leg bar's own text and then the meaning of its icons: "IC, 4, 6: Train IC, 4 min on foot, Metro 6". */
function formatSpokenLegs(
  segments: readonly LegSegment[],
  { formatLineName }: Formatters,
  t: TFunction,
): string {
  const legs = segments
    .filter((segment) => segment.type !== 'wait')
    .map((segment) => {
      if (segment.type === 'transit')
        return { text: segment.route.shortName, meaning: formatLineName(segment.route) };
      const minutes = segment.durationSec / MINUTE_SEC;
      return { text: String(minutes), meaning: t('general.minutesOnFoot', { minutes }) };
    });
  return `${legs.map(({ text }) => text).join(', ')}: ${legs.map(({ meaning }) => meaning).join(', ')}`;
}

/** Returns the summary of an itinerary as one sentence for a screen reader. */
export function formatSpokenSummary(content: SummaryContent, formatters: Formatters, t: TFunction): string {
  const { state, arrivalDayOffset, delay, departure, segments } = content;
  const hasAlert = segments.some((segment) => segment.type === 'transit' && segment.hasAlert);
  return formatSpokenParts([
    arrivalDayOffset > 0 ? `${content.timeRange} (+${arrivalDayOffset})` : content.timeRange,
    delay && formatDelay(delay, t),
    content.duration,
    [departure?.text, departure?.countdown].filter(Boolean).join(' '),
    content.boarding,
    ...(state === 'cancelled' ? [] : [content.transferCount, content.direction]),
    content.badge?.label,
    formatSpokenLegs(segments, formatters, t),
    hasAlert && t('planner.summary.hasAlerts'),
  ]);
}
