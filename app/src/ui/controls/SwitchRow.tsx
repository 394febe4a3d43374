import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/themeContext';
import { THEMES } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { ListRow, type RowContent } from './ListRow';

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TRANSITION_MS = 150;

/** The whole row is one switch, so the track is decorative and not a second control inside it. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  const transform = [{ translateX: isOn ? THUMB_TRAVEL : 0 }];
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, { transform, transitionProperty: 'transform', transitionDuration }]}
      />
    </View>
  );
  return (
    <ListRow {...props} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={track} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.muted,
  },
  activeTrack: { backgroundColor: colors.action },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.capsule,
    backgroundColor: THEMES.light.colors.card,
  },
}));
