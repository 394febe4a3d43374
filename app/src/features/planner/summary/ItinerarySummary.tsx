import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useNowSec } from '../../../api/useNowSec';
import {
  Badge,
  DelayBadge,
  getTimeColor,
  InlineText,
  Row,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../ui';
import { findLargestDelay, getDepartureDisplay, getDisplayedTimes } from '../itinerary/displayedTimes';
import { findCancelledLeg, getTransitLegs, type ItineraryData } from '../itinerary/itineraryData';
import { useItineraryFormatters } from '../itinerary/useItineraryFormatters';
import { getArrivalDayOffset } from './departureNote';
import { LegBar } from './LegBar';
import { useSummaryText } from './useSummaryText';

interface ItinerarySummaryProps {
  data: ItineraryData;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const NOTE_SEPARATOR = '\u00A0· ';

/** The times, legs and worst transfer of an itinerary. Put it in a `Card`. */
export function ItinerarySummary({ data, onPress, style }: ItinerarySummaryProps): ReactElement {
  const { itinerary } = data;
  const nowSec = useNowSec();
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const { formatTimeRange, formatTotalDuration, formatTransferCount } = useItineraryFormatters();
  const { departure, badge, platform, spokenText } = useSummaryText(data, nowSec);
  const { departSec, arriveSec } = getDisplayedTimes(itinerary);
  const dayOffset = getArrivalDayOffset(departSec, arriveSec, nowSec);
  const isCancelled = findCancelledLeg(itinerary) !== undefined;
  const timeColor = isCancelled || departSec < nowSec ? 'secondary' : 'text';
  const delay = findLargestDelay(itinerary);
  const [firstTransitLeg] = getTransitLegs(itinerary);

  return (
    <Touchable
      feedback="highlight"
      aria-label={spokenText}
      onPress={onPress}
      style={[styles.summary, isNarrow && styles.narrowSummary, style]}
    >
      <Row gap={6} isWrapping>
        <Text variant="rowTime" color={timeColor} isStruck={isCancelled} style={styles.timeRange}>
          {formatTimeRange(itinerary)}
        </Text>
        {dayOffset > 0 && (
          <Text variant="tab" color="secondary" style={styles.dayOffset}>{`+${dayOffset}`}</Text>
        )}
        {delay && !isCancelled && <DelayBadge time={delay} />}
        <Text
          variant={isNarrow ? 'body' : 'destination'}
          weight="semibold"
          style={!isStacked && styles.duration}
        >
          {formatTotalDuration(itinerary)}
        </Text>
      </Row>
      <LegBar data={data} />
      <Row gap={6} isWrapping={isStacked} style={!isStacked && styles.footer}>
        <Text variant="detail" color="secondary" style={isStacked ? styles.stackedNote : styles.note}>
          {departure?.text}
          {departure?.countdown !== undefined && (
            <InlineText
              weight="semibold"
              color={firstTransitLeg ? getTimeColor(getDepartureDisplay(firstTransitLeg)) : 'text'}
            >
              {` ${departure.countdown}`}
            </InlineText>
          )}
          {departure && NOTE_SEPARATOR}
          {[formatTransferCount(itinerary), platform].filter(Boolean).join(NOTE_SEPARATOR)}
        </Text>
        {badge && <Badge {...badge} label={(isNarrow && badge.shortLabel) || badge.label} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  narrowSummary: { paddingHorizontal: SPACING.md },
  timeRange: { flexShrink: 1 },
  duration: { marginLeft: 'auto' },
  dayOffset: { alignSelf: 'flex-start', marginLeft: -SPACING.xs },
  // Reserves two lines of text, so that a longer badge after a refresh does not change the card's height.
  footer: { minHeight: 36, marginTop: -SPACING.xs, marginBottom: -6 },
  note: { flexGrow: 1, flexShrink: 1 },
  stackedNote: { width: '100%' },
});
