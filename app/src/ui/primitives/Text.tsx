import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from '../theme/themeContext';
import type { ColorName } from '../theme/themes';
import { FONT_FAMILY, MAX_FONT_SCALE, TYPOGRAPHY, type FontWeight, type TextVariant } from '../theme/tokens';

interface InlineTextProps extends NativeTextProps {
  color?: ColorName;
  weight?: FontWeight;
  /** Gives digits one width. Not for names: Inter's tabular set also widens hyphens. */
  isTabular?: boolean;
  isStruck?: boolean;
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };
const STRUCK_STYLE: TextStyle = { textDecorationLine: 'line-through' };

/** A span inside a `Text`, from which it inherits every style that it does not set. */
export function InlineText({
  color,
  weight,
  isTabular,
  isStruck,
  style,
  ...props
}: InlineTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        style,
        color && { color: colors[color] },
        weight && { fontFamily: FONT_FAMILY[weight] },
        isTabular && TABULAR_STYLE,
        isStruck && STRUCK_STYLE,
      ]}
    />
  );
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: InlineTextProps & { variant?: TextVariant }): ReactElement {
  const { colors } = useTheme();
  return (
    <InlineText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      isTabular={variant === 'countdown' || variant === 'rowTime'}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
