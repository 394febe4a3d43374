import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { COMPACT_CONTROL_INSET, SPACING } from '../theme/tokens';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

const MAX_TITLE_SCALE = 1.4;

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('general.back')} onPress={onBack} />}
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.gutter - COMPACT_CONTROL_INSET },
  title: { flex: 1, marginHorizontal: COMPACT_CONTROL_INSET },
});
