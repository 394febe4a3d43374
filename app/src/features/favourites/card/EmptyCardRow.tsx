import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconDisc, Row, SPACING, Text, Touchable } from '../../../ui';

export interface Note {
  icon: LucideIcon;
  text: string;
}

/** Replaces the departures or the itinerary of a card, and says why there is none. */
export function EmptyCardRow({ icon, text, onPress }: Note & { onPress: () => void }): ReactElement {
  return (
    <Touchable feedback="highlight" onPress={onPress}>
      <Row gap={SPACING.md} style={styles.emptyRow}>
        <IconDisc icon={icon} color="secondary" />
        <Text color="secondary" style={styles.text}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  emptyRow: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: 14 },
  text: { flex: 1 },
});
