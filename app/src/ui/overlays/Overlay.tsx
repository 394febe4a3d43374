import { Portal } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surface } from '../primitives/Surface';
import { useBackButton } from '../primitives/useBackButton';
import { useEntryAnimation } from '../primitives/useEntryAnimation';
import { createThemedStyles } from '../theme/themeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { useModalAccessibility } from './OverlayProvider';

interface OverlayProps {
  label: string;
  placement: 'center' | 'bottom';
  onClose: () => void;
  children: ReactNode;
}

const ENTRY_DISTANCES = { center: 12, bottom: 80 };

/**
 * A modal panel over a scrim, open while it is mounted. Its children render outside the navigators.
 * A tap on the scrim closes only a bottom panel, because a centred one can hold typed text.
 */
export function Overlay({ label, placement, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrimAnimation = useEntryAnimation(0);
  const panelAnimation = useEntryAnimation(ENTRY_DISTANCES[placement]);
  const isAtBottom = placement === 'bottom';
  useBackButton(onClose);
  useModalAccessibility();

  return (
    <Portal>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimAnimation]} />
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={[styles[placement], { paddingTop: insets.top + SPACING.sm }]}>
          {isAtBottom && (
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          )}
          <Animated.View style={[styles.panelFrame, panelAnimation]}>
            <Surface
              name="card"
              role="dialog"
              aria-label={label}
              onAccessibilityEscape={onClose}
              style={isAtBottom ? [styles.bottomPanel, { paddingBottom: insets.bottom }] : styles.centerPanel}
            >
              {children}
            </Surface>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  center: { flex: 1, justifyContent: 'center', padding: SPACING.lg },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  panelFrame: { flexShrink: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
  centerPanel: { flexShrink: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  bottomPanel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
}));
