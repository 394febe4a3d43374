import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  DelayBadge,
  InlineText,
  Row,
  SPACING,
  Text,
  TextButton,
  Touchable,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../ui';
import { LegBar } from './LegBar';
import type { SummaryContent } from './useSummaryContent';

interface ItinerarySummaryProps {
  content: SummaryContent;
  onPress: () => void;
  onPlanAgain: () => void;
}

const NOTE_SEPARATOR = '\u00A0· ';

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

function NoteRow({ state, departure, transferCount, platform, badge }: SummaryContent): ReactElement {
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap={6} isWrapping={isStacked} style={!isStacked && styles.noteRow}>
      {state !== 'cancelled' && (
        <Text variant="detail" color="secondary" style={isStacked ? styles.stackedNote : styles.note}>
          {departure?.text}
          {departure?.countdown !== undefined && (
            <InlineText
              weight="semibold"
              color={departure.countdownColor}
            >{` ${departure.countdown}`}</InlineText>
          )}
          {departure && NOTE_SEPARATOR}
          {[transferCount, platform].filter(Boolean).join(NOTE_SEPARATOR)}
        </Text>
      )}
      {badge && <Badge {...badge} label={(isNarrow && badge.shortLabel) || badge.label} />}
    </Row>
  );
}

/** The times, legs and worst transfer of an itinerary. */
export function ItinerarySummary({ content, onPress, onPlanAgain }: ItinerarySummaryProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const sidePadding = { paddingHorizontal: useIsNarrowScreen() ? SPACING.md : SPACING.gutter };
  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-label={content.spokenText}
        onPress={onPress}
        style={[styles.summary, sidePadding]}
      >
        <TimeRow {...content} />
        <LegBar segments={content.segments} />
        <NoteRow {...content} />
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
  summary: { gap: 10, paddingVertical: SPACING.md },
  timeRange: { flexShrink: 1 },
  duration: { marginLeft: 'auto' },
  dayOffset: { alignSelf: 'flex-start', marginLeft: -SPACING.xs },
  // Reserves two lines of text, so that a longer badge after a refresh does not change the card's height.
  noteRow: { justifyContent: 'flex-end', minHeight: 36, marginTop: -SPACING.xs, marginBottom: -6 },
  note: { flexGrow: 1, flexShrink: 1 },
  stackedNote: { width: '100%' },
  // Takes the position of the note, so that a cancellation does not change the card's height.
  planAgain: { position: 'absolute', left: 0, bottom: 0 },
});
