import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, IconDisc, IconNote, Row, SPACING, Text, Touchable } from '../../../ui';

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

/** Says why the times above it are not live. */
export function CardFooter(note: Note): ReactElement {
  return (
    <>
      <Divider />
      <IconNote {...note} style={styles.footer} />
    </>
  );
}

const styles = StyleSheet.create({
  emptyRow: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: 14 },
  text: { flex: 1 },
  footer: { paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
});
