import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Surface } from '../primitives/Surface';
import { RADIUS, SPACING } from '../theme/tokens';

/** Leave `isPadded` off when the children are rows or a `Touchable`, whose highlight must reach the edge. */
export function Card({ isPadded, style, ...props }: ViewProps & { isPadded?: boolean }): ReactElement {
  return <Surface name="card" {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.gutter },
});
