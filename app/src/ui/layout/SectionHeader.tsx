import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/tokens';

export function SectionHeader({
  title,
  style,
}: {
  title: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <Text role="heading" variant="detail" weight="semibold" color="secondary" style={[styles.header, style]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.gutter, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
