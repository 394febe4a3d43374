import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createThemedStyles,
  Icon,
  IconButton,
  MAX_MAP_TEXT_SCALE,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../ui';

export function SearchBar({
  onSearch,
  onOpenSettings,
}: {
  onSearch: () => void;
  onOpenSettings: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <Touchable aria-label={t('map.search')} onPress={onSearch} style={styles.field}>
        <Row gap={10}>
          <Icon icon={Search} color="secondary" />
          <Text
            variant="destination"
            weight="regular"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
            style={styles.placeholder}
          >
            {t('search.placeholders.map')}
          </Text>
        </Row>
      </Touchable>
      <IconButton variant="floating" icon={Settings} label={t('map.settings')} onPress={onOpenSettings} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  field: {
    flex: 1,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  placeholder: { flexShrink: 1 },
}));
