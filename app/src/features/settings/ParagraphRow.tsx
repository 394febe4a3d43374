import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Row, SPACING, Text, type TextVariant } from '../../ui';

interface ParagraphRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
  textVariant?: TextVariant;
  badge?: ReactNode;
  /** Lines under `text`. */
  children?: ReactNode;
}

/** A row of a `RowGroup` whose text runs over several lines. */
export function ParagraphRow({
  icon,
  title,
  text,
  textVariant,
  badge,
  children,
}: ParagraphRowProps): ReactElement {
  return (
    <Row gap={SPACING.md} style={styles.row}>
      <IconDisc icon={icon} />
      <View style={styles.body}>
        <Row isWrapping isSpread>
          <Text variant="destination" style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        <Text variant={textVariant} color="secondary">
          {text}
        </Text>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  body: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
});
