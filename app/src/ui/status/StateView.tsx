import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import type { Action } from '../primitives/Touchable';
import { SPACING } from '../theme/tokens';
import { StateDrawing, type StateDrawingProps } from './StateDrawing';

interface StateViewProps extends StateDrawingProps {
  title: string;
  message: string;
  action?: Action;
}

/** Every empty and error state. It centres itself in a scroll view whose content has `flexGrow: 1`. */
export function StateView({ icon, tone, title, message, action }: StateViewProps): ReactElement {
  return (
    <View style={styles.view}>
      <StateDrawing icon={icon} tone={tone} />
      <Text role="heading" variant="sheetTitle" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { marginTop: 6, maxWidth: 310, textAlign: 'center' },
  action: { marginTop: SPACING.lg, minWidth: 220, maxWidth: '100%' },
});
