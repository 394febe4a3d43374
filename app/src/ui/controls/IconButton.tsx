import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { createThemedStyles } from '../theme/themeContext';
import type { ColorName, Tone } from '../theme/themes';
import { RADIUS } from '../theme/tokens';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `floating` is for use over the map, and `plain` has no background. */
  variant?: 'disc' | 'floating' | 'plain';
  /** The colours of the `disc` variant. */
  tone?: Tone;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'disc',
  tone,
  color,
  fill,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const iconProps = { icon, color, fill };
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, variant === 'floating' && styles.floating, style]}
    >
      {variant === 'disc' ? <IconDisc {...iconProps} tone={tone} /> : <Icon {...iconProps} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.capsule },
  floating: { backgroundColor: colors.card, boxShadow: floatingShadow },
}));
