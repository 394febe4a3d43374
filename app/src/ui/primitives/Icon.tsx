import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../theme/fontScale';
import { useTheme } from '../theme/themeContext';
import type { ColorName } from '../theme/themes';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text', fill }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
    </View>
  );
}

/** An icon beside a label, which grows with the rider's text size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }): ReactElement {
  return <Icon {...props} size={size * useFontScale()} />;
}
