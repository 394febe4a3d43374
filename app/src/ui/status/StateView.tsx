import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import type { Action } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/fontScale';
import { MAX_SHEET_TITLE_SCALE, SPACING } from '../theme/tokens';
import { useIsNarrowScreen } from '../theme/useIsNarrowScreen';
import { StateDrawing, type StateDrawingProps } from './StateDrawing';

interface StateViewProps extends StateDrawingProps {
  title: string;
  message: string;
  action?: Action;
  /** For a sheet that covers less than half of the screen. */
  isCompact?: boolean;
}

/** A smaller drawing keeps the action in view. */
const LAYOUTS = {
  regular: { drawingScale: 1, spacing: SPACING.lg },
  narrow: { drawingScale: 0.75, spacing: SPACING.gutter },
  compact: { drawingScale: 0.6, spacing: SPACING.md },
};

/** Every empty and error state. It centres itself in a scroll view whose content has `flexGrow: 1`. */
export function StateView({ icon, tone, title, message, action, isCompact }: StateViewProps): ReactElement {
  const isLargeText = useIsLargeText();
  const screenLayout = useIsNarrowScreen() ? LAYOUTS.narrow : LAYOUTS.regular;
  const { drawingScale, spacing } = isCompact || isLargeText ? LAYOUTS.compact : screenLayout;
  return (
    <View style={[styles.view, { gap: spacing, paddingVertical: spacing }]}>
      <StateDrawing icon={icon} tone={tone} scale={drawingScale} />
      <View style={styles.text}>
        <Text
          role="heading"
          variant="sheetTitle"
          maxFontSizeMultiplier={MAX_SHEET_TITLE_SCALE}
          style={styles.centered}
        >
          {title}
        </Text>
        <Text color="secondary" style={[styles.centered, !isLargeText && styles.message]}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.gutter },
  text: { alignItems: 'center', gap: 6, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  message: { maxWidth: 310 },
  action: { minWidth: 220, maxWidth: '100%' },
});
