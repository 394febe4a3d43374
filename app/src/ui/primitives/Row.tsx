import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

interface RowProps extends ViewProps {
  gap?: number;
  /**
   * Moves children that do not fit to the next line, as large text requires. Yoga ignores the flexBasis
   * of a sole child that both grows and shrinks, so give a growing child no flexShrink.
   */
  isWrapping?: boolean;
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
}

export function Row({ gap = SPACING.sm, isWrapping, isSpread, style, ...props }: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: gap },
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', rowGap: SPACING.xs, flexShrink: 1 },
  spread: { justifyContent: 'space-between' },
});
