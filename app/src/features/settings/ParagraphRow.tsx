import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Row, SPACING, Text, useIsLargeText } from '../../ui';

interface ParagraphRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** A row of a `RowGroup` whose text runs over several lines. */
export function ParagraphRow({ icon, title, text }: ParagraphRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap={SPACING.md} style={styles.row}>
      {!isLargeText && <IconDisc icon={icon} />}
      <View style={styles.body}>
        <Text variant="destination">{title}</Text>
        <Text color="secondary">{text}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  body: { flex: 1, gap: 2 },
});
