import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/fontScale';
import { createThemedStyles } from '../theme/themeContext';
import { RADIUS, SPACING } from '../theme/tokens';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isStacked && styles.horizontalGroup]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={!isStacked && styles.horizontalTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text weight="semibold" color={isSelected ? 'text' : 'secondary'} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { paddingHorizontal: TRACK_PADDING },
  horizontalGroup: { flexDirection: 'row' },
  horizontalTarget: { flexGrow: 1, flexShrink: 1 },
  track: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.control,
    backgroundColor: colors.hairline,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    marginVertical: SPACING.xs + TRACK_PADDING,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.raised },
  label: { textAlign: 'center', fontSize: 14 },
}));
