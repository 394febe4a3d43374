import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastProvider } from '../toast/ToastProvider';

type RegisterOverlay = () => () => void;

const RegisterOverlayContext = createContext<RegisterOverlay | null>(null);

/** Hosts dialogs, modal sheets and toasts above `children`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <ToastProvider>
        <PortalProvider>
          <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </ToastProvider>
    </RegisterOverlayContext>
  );
}

/** Hides the screens from screen readers while the caller is mounted. Android ignores `aria-modal`. */
export function useModalAccessibility(): void {
  const registerOverlay = useContext(RegisterOverlayContext);
  useEffect(() => registerOverlay?.(), [registerOverlay]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
