import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { InlineIcon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { useTheme } from '../theme/themeContext';
import type { ColorName } from '../theme/themes';
import { MAX_FONT_SCALE, SPACING } from '../theme/tokens';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
}

export function TextButton({
  label,
  icon,
  color = 'action',
  isBusy = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  ...props
}: TextButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} aria-busy={isBusy} {...props}>
      <Row gap={SPACING.xs}>
        {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
        {!isBusy && icon && <InlineIcon icon={icon} size={18} color={color} />}
        <Text
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
