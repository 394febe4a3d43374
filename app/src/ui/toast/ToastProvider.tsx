import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createRequiredContext } from '../../services/createRequiredContext';
import { ToastView, type Toast } from './ToastView';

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

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? ACTION_OR_ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <SetFooterHeightContext value={setFooterHeight}>{children}</SetFooterHeightContext>
      {toast && <ToastView toast={toast} footerHeight={footerHeight} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}
