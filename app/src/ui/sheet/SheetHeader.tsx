import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { COMPACT_CONTROL_INSET, MAX_SHEET_TITLE_SCALE, SPACING } from '../theme/tokens';

interface SheetHeaderProps {
  title: string;
  /** Before the title, such as a line badge. */
  leading?: ReactNode;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  /** Lines under the title. */
  children?: ReactNode;
}

export function SheetHeader({
  title,
  leading,
  actions,
  onBack,
  onClose,
  children,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('general.back')} onPress={onBack} />}
      <Row gap={SPACING.md} style={styles.heading}>
        {leading}
        <View style={styles.text}>
          <Text role="heading" variant="sheetTitle" maxFontSizeMultiplier={MAX_SHEET_TITLE_SCALE}>
            {title}
          </Text>
          {children}
        </View>
      </Row>
      {actions}
      {onClose && <IconButton icon={X} label={t('general.close')} onPress={onClose} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter - COMPACT_CONTROL_INSET, paddingBottom: SPACING.sm },
  heading: { flex: 1, marginHorizontal: COMPACT_CONTROL_INSET },
  text: { flex: 1, gap: 2 },
});
