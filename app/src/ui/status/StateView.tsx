import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import type { Action } from '../primitives/Touchable';
import { SPACING } from '../theme/tokens';
import { useIsNarrowScreen } from '../theme/useIsNarrowScreen';
import { StateDrawing, type StateDrawingProps } from './StateDrawing';

interface StateViewProps extends StateDrawingProps {
  title: string;
  message: string;
  action?: Action;
}

const COMPACT_DRAWING_SCALE = 0.75;

/** Every empty and error state. It centres itself in a scroll view whose content has `flexGrow: 1`. */
export function StateView({ icon, tone, title, message, action }: StateViewProps): ReactElement {
  // A smaller drawing keeps the action in view on a small phone.
  const isCompact = useIsNarrowScreen();
  const spacing = isCompact ? SPACING.gutter : SPACING.lg;
  return (
    <View style={[styles.view, { gap: spacing, paddingVertical: spacing }]}>
      <StateDrawing icon={icon} tone={tone} scale={isCompact ? COMPACT_DRAWING_SCALE : 1} />
      <View style={styles.text}>
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          {title}
        </Text>
        <Text color="secondary" style={styles.message}>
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
  title: { textAlign: 'center' },
  message: { maxWidth: 310, textAlign: 'center' },
  action: { minWidth: 220, maxWidth: '100%' },
});
