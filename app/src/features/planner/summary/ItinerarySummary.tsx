import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { capitalizeText } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  Badge,
  DelayBadge,
  InlineText,
  Row,
  SPACING,
  Text,
  TextButton,
  Touchable,
  TYPOGRAPHY,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../ui';
import { LegBar } from './LegBar';
import { formatSpokenSummary } from './spokenSummary';
import type { SummaryContent } from './useSummaryContent';

interface ItinerarySummaryProps {
  content: SummaryContent;
  onPress: () => void;
  onPlanAgain: () => void;
}

function TimeRow({ state, timeRange, arrivalDayOffset, delay, duration }: SummaryContent): ReactElement {
  const isStacked = useIsLargeText();
  const durationVariant = useIsNarrowScreen() ? 'body' : 'destination';
  const color = state === 'upcoming' ? 'text' : 'secondary';
  return (
    <Row gap={6} isWrapping>
      <Text variant="rowTime" color={color} isStruck={state === 'cancelled'} style={styles.timeRange}>
        {timeRange}
      </Text>
      {arrivalDayOffset > 0 && (
        <Text variant="tab" color="secondary" style={styles.dayOffset}>{`+${arrivalDayOffset}`}</Text>
      )}
      {delay && <DelayBadge time={delay} />}
      <Text variant={durationVariant} weight="semibold" color={color} style={!isStacked && styles.duration}>
        {duration}
      </Text>
    </Row>
  );
}

function DepartureLine({ departure, boarding }: SummaryContent): ReactElement {
  const isStacked = useIsLargeText();
  const separator = isStacked ? '\n' : ' · ';
  return (
    <Text
      variant="detail"
      color="secondary"
      numberOfLines={isStacked ? undefined : 1}
      style={styles.departure}
    >
      {departure?.text}
      {departure?.countdown !== undefined && (
        <InlineText
          weight="semibold"
          color={departure.countdownColor}
        >{` ${departure.countdown}`}</InlineText>
      )}
      {boarding !== undefined && (departure ? separator + boarding : capitalizeText(boarding))}
    </Text>
  );
}

function TransferRow({ state, transferCount, direction, badge }: SummaryContent): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <Row gap={6} isWrapping={isStacked} style={!isStacked && styles.transferRow}>
      {state !== 'cancelled' && (
        <Text
          variant="detail"
          color="secondary"
          numberOfLines={isStacked ? undefined : 1}
          style={isStacked ? styles.stackedTransferCount : styles.transferCount}
        >
          {[transferCount, direction].filter(Boolean).join(' · ')}
        </Text>
      )}
      {badge && <Badge {...badge} />}
    </Row>
  );
}

/** The times, legs and worst transfer of an itinerary. */
export function ItinerarySummary({ content, onPress, onPlanAgain }: ItinerarySummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isStacked = useIsLargeText();
  const sidePadding = { paddingHorizontal: useIsNarrowScreen() ? SPACING.md : SPACING.gutter };
  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-label={formatSpokenSummary(content, formatters, t)}
        onPress={onPress}
        style={[styles.summary, sidePadding]}
      >
        <TimeRow {...content} />
        <View style={styles.details}>
          <View style={styles.notes}>
            <DepartureLine {...content} />
            <TransferRow {...content} />
          </View>
          <LegBar segments={content.segments} />
        </View>
      </Touchable>
      {content.state === 'cancelled' && (
        <TextButton
          icon={RefreshCw}
          label={t('planner.summary.planAgain')}
          onPress={onPlanAgain}
          style={[sidePadding, !isStacked && styles.planAgain]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: 10 },
  timeRange: { flexShrink: 1 },
  duration: { marginLeft: 'auto' },
  dayOffset: { alignSelf: 'flex-start', marginLeft: -SPACING.xs },
  // The leg bar is drawn above the notes, but is last in reading order, as in the label.
  details: { flexDirection: 'column-reverse', gap: SPACING.sm },
  notes: { gap: 2 },
  // Both lines keep their height without text or badge, so that a refresh does not change the card's height.
  departure: { minHeight: TYPOGRAPHY.detail.lineHeight },
  transferRow: { justifyContent: 'flex-end', minHeight: 22 },
  transferCount: { flex: 1 },
  stackedTransferCount: { width: '100%' },
  // Takes the position of the notes, so that a cancellation does not change the card's height.
  planAgain: { position: 'absolute', left: 0, bottom: -3 },
});
