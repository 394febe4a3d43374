import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '../primitives/Touchable';
import { useEntryAnimation } from '../primitives/useEntryAnimation';
import { Banner } from '../status/Banner';
import { SIZE, SPACING } from '../theme/tokens';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: Action;
}

interface ToastViewProps {
  toast: Toast;
  footerHeight: number;
  onDismiss: () => void;
}

export function ToastView({ toast, footerHeight, onDismiss }: ToastViewProps): ReactElement {
  const { message, isError, action } = toast;
  const insets = useSafeAreaInsets();
  const animation = useEntryAnimation(SPACING.md);
  // An error can follow typing, when the keyboard hides the bottom of the screen.
  const position = isError
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + SIZE.tabBar + footerHeight + SPACING.md };

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View style={[styles.toast, position, animation]}>
      <Banner
        tone="inverse"
        icon={isError ? TriangleAlert : Check}
        message={message}
        action={action && { label: action.label, onPress: runAction }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter },
});
