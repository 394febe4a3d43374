import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { InlineIcon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/fontScale';
import { useTheme } from '../theme/themeContext';
import { TONE_COLORS } from '../theme/themes';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';

const VARIANT_COLORS = {
  primary: TONE_COLORS.primary,
  secondary: TONE_COLORS.action,
  neutral: TONE_COLORS.neutral,
  destructive: TONE_COLORS.danger,
};

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
  /** A capsule that fits beside other content, instead of a main button. */
  isCompact?: boolean;
}

export function Button({ label, icon, variant = 'primary', isCompact, ...props }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  // Large text needs the whole width to stay on one line.
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={label} {...props}>
      <Row
        style={[
          styles.shape,
          isCompact ? styles.compact : styles.main,
          { backgroundColor: colors[background] },
        ]}
      >
        {icon && !isLargeText && <InlineIcon icon={icon} size={isCompact ? 16 : 20} color={foreground} />}
        <Text
          variant={isCompact ? 'body' : 'destination'}
          weight="semibold"
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shape: { justifyContent: 'center', paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  main: { minHeight: SIZE.mainButton, borderRadius: RADIUS.card },
  compact: { minHeight: SIZE.compactControl, borderRadius: RADIUS.sheet },
  label: { flexShrink: 1, textAlign: 'center' },
});
