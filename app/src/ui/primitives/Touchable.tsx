import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/themeContext';
import { SIZE } from '../theme/tokens';

/** A labelled command, as offered by a banner, a toast or a state view. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** `highlight` suits a row or a card, and `fade` a control with its own background. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a full-size touch target and press feedback. */
export function Touchable({ feedback = 'fade', style, onPress, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.hairline },
  disabled: { opacity: 0.4 },
}));
