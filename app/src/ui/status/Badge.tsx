import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InlineIcon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { useToneColors } from '../theme/surfaceContext';
import type { ColorName, Tone } from '../theme/themes';
import { RADIUS, SPACING } from '../theme/tokens';

interface BadgeProps {
  label: ReactNode;
  tone?: Tone;
  icon?: LucideIcon;
  /** Overrides the text colour of the tone. */
  color?: ColorName;
}

const ICON_SIZE = 14;

export function Badge({ label, tone = 'neutral', icon, color }: BadgeProps): ReactElement {
  const { foreground, backgroundColor } = useToneColors(tone);
  return (
    <Row gap={SPACING.xs} style={[styles.badge, { backgroundColor }]}>
      {icon && <InlineIcon icon={icon} size={ICON_SIZE} color={color ?? foreground} />}
      <Text variant="detail" weight="semibold" color={color ?? foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.badge },
  label: { flexShrink: 1 },
});
