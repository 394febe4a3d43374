import { useFocusEffect } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../../services/createRequiredContext';
import type { Action } from '../primitives/Touchable';
import { Banner } from '../status/Banner';
import { SIZE, SPACING } from '../theme/tokens';
import { useEntryAnimation } from '../primitives/useEntryAnimation';

interface Toast {
  message: string;
  isError?: boolean;
  action?: Action;
}

const CONFIRMATION_DURATION_MS = 4000;
const ACTION_OR_ERROR_DURATION_MS = 8000;

/** A new toast replaces the current one. */
const [ShowToastContext, useShowToast] = createRequiredContext<(toast: Toast) => void>('ShowToastContext');
export { useShowToast };

const [SetFooterHeightContext, useSetFooterHeight] =
  createRequiredContext<(height: number) => void>('SetFooterHeightContext');

/** Keeps toasts above a footer of `height` points while the caller's screen is focused. */
export function useToastClearance(height: number): void {
  const setFooterHeight = useSetFooterHeight();
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );
}

interface ToastViewProps {
  toast: Toast;
  footerHeight: number;
  onDismiss: () => void;
}

function ToastView({ toast, footerHeight, onDismiss }: ToastViewProps): ReactElement {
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

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? ACTION_OR_ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <SetFooterHeightContext value={setFooterHeight}>{children}</SetFooterHeightContext>
      {toast && <ToastView toast={toast} footerHeight={footerHeight} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter },
});
