import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createRequiredContext } from '../../../services/createRequiredContext';
import {
  Card,
  createThemedStyles,
  Icon,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  type MenuAction,
} from '../../../ui';

/** Holds the card of a list that was swiped last, so that only one is open. */
const [SwipedCardContext, useSwipedCardRef] =
  createRequiredContext<RefObject<SwipeableMethods | null>>('SwipedCardContext');

export function SwipeableCardGroup({ children }: { children: ReactNode }): ReactElement {
  const swipedCardRef = useRef<SwipeableMethods>(null);
  return <SwipedCardContext value={swipedCardRef}>{children}</SwipedCardContext>;
}

/** Hidden from screen readers, which get the same command as an accessibility action. */
function RevealedAction({
  action,
  progress,
}: {
  action: MenuAction;
  progress: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  // At rest the colour would show through the card's anti-aliased corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={visibility}>
      <View style={styles.actionBackground} />
      <Touchable tabIndex={-1} onPress={action.onPress} style={styles.action}>
        <Icon icon={action.icon} size={22} color="onAction" />
        <Text variant="detail" weight="semibold" color="onAction">
          {action.label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/** A card that reveals the destructive `action` when it is swiped to the left. */
export function SwipeableCard({
  action,
  children,
}: {
  action: MenuAction;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const cardRef = useRef<SwipeableMethods>(null);
  const swipedCardRef = useSwipedCardRef();

  function closeOtherCard(): void {
    if (swipedCardRef.current !== cardRef.current) swipedCardRef.current?.close();
    swipedCardRef.current = cardRef.current;
  }

  return (
    <Swipeable
      ref={cardRef}
      onSwipeableOpenStartDrag={closeOtherCard}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(progress) => <RevealedAction action={action} progress={progress} />}
    >
      <Card>{children}</Card>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderRadius: RADIUS.card },
  actionBackground: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: -RADIUS.card,
    backgroundColor: colors.danger,
  },
  action: { flexGrow: 1, minWidth: 88, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.md },
}));
