import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createThemedStyles } from '../theme/themeContext';
import { RADIUS, SIZE } from '../theme/tokens';

interface WheelPickerProps {
  /** Names the wheel for screen readers. */
  label: string;
  options: readonly { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

const OPTION_HEIGHT = SIZE.touchTarget;
const SIDE_OPTION_COUNT = 2;
const SELECTION_DEBOUNCE_MS = 120;
const MAX_LABEL_SCALE = 1.3;

/** A column that selects the option in its middle when it stops scrolling, or the option that is pressed. */
export function WheelPicker({ label, options, value, onChange, style }: WheelPickerProps): ReactElement {
  const styles = useStyles();
  const isAnimated = !useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const [middleIndex, setMiddleIndex] = useState(selectedIndex);

  function scrollToSelection(animated: boolean): void {
    scrollViewRef.current?.scrollTo({ y: selectedIndex * OPTION_HEIGHT, animated });
  }

  const syncScrollPosition = useEffectEvent(() => {
    if (middleIndex !== selectedIndex) scrollToSelection(isAnimated);
  });
  useEffect(() => syncScrollPosition(), [selectedIndex]);

  const selectMiddleOption = useEffectEvent(() => {
    const option = options[middleIndex];
    if (option && option.value !== value) onChange(option.value);
  });
  useEffect(() => {
    const timeoutId = setTimeout(() => selectMiddleOption(), SELECTION_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [middleIndex]);

  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={OPTION_HEIGHT}
        decelerationRate="fast"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setMiddleIndex(Math.round(nativeEvent.contentOffset.y / OPTION_HEIGHT))
        }
        onContentSizeChange={() => scrollToSelection(false)}
        contentContainerStyle={styles.options}
      >
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="destination"
              weight={index === middleIndex ? 'bold' : 'regular'}
              color={index === middleIndex ? 'text' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

/** Puts wheels side by side over one selection band. */
export function WheelPickerGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.band} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', height: (2 * SIDE_OPTION_COUNT + 1) * OPTION_HEIGHT },
  band: {
    position: 'absolute',
    top: SIDE_OPTION_COUNT * OPTION_HEIGHT,
    left: 0,
    right: 0,
    height: OPTION_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  options: { paddingVertical: SIDE_OPTION_COUNT * OPTION_HEIGHT },
  label: { textAlign: 'center' },
}));
