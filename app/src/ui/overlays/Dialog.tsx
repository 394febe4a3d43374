import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { IconDisc } from '../primitives/IconDisc';
import { Text } from '../primitives/Text';
import type { Action } from '../primitives/Touchable';
import { MAX_SHEET_TITLE_SCALE, SPACING } from '../theme/tokens';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmAction: Action;
  isDestructive?: boolean;
  /** Default: "Cancel". */
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

export function DialogContent(props: DialogProps): ReactElement {
  const { title, message, icon, confirmAction, isDestructive, cancelLabel, onCancel, children } = props;
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {icon && <IconDisc icon={icon} tone={isDestructive ? 'danger' : 'action'} />}
      <Text role="heading" variant="sheetTitle" maxFontSizeMultiplier={MAX_SHEET_TITLE_SCALE}>
        {title}
      </Text>
      {message !== undefined && <Text color="secondary">{message}</Text>}
      {children}
      <View style={styles.buttons}>
        <Button {...confirmAction} variant={isDestructive ? 'destructive' : 'primary'} />
        <Button label={cancelLabel ?? t('general.cancel')} variant="neutral" onPress={onCancel} />
      </View>
    </ScrollView>
  );
}

export function Dialog(props: DialogProps): ReactElement {
  return (
    <Overlay label={props.title} placement="center" onClose={props.onCancel}>
      <DialogContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, gap: SPACING.md },
  buttons: { marginTop: SPACING.sm, gap: SPACING.sm },
});
