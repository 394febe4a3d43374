import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { InlineIcon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { useToneColors } from '../theme/surfaceContext';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for a chip that opens a picker. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, icon, isSelected, role = 'radio', style, ...props }: ChipProps): ReactElement {
  const { foreground, backgroundColor } = useToneColors(isSelected ? 'inverse' : 'neutral');
  const opensPicker = role === 'button';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={opensPicker ? undefined : isSelected}
      {...props}
      style={[styles.target, style]}
    >
      <Row gap={6} style={[styles.capsule, { backgroundColor }]}>
        {icon && <InlineIcon icon={icon} size={16} color={foreground} />}
        <Text weight="semibold" color={foreground} style={styles.label}>
          {label}
        </Text>
        {opensPicker && <InlineIcon icon={ChevronDown} size={16} color={foreground} />}
      </Row>
    </Touchable>
  );
}

/** Uses gesture-handler's ScrollView, because React Native's loses the gesture to an enclosing sheet. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, paddingVertical: SPACING.xs },
  capsule: {
    minHeight: SIZE.compactControl,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1, fontSize: 14 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
