import Accessibility from 'lucide-react-native/icons/accessibility';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Badge } from '../status/Badge';
import { useFontScale } from '../theme/fontScale';
import { createThemedStyles } from '../theme/themeContext';
import { RADIUS } from '../theme/tokens';

const ICON_SIZE = 16;

/** Renders nothing when the feed does not state the access. Only "yes" shows the wheelchair symbol. */
export function WheelchairBadge({ isAccessible }: { isAccessible: boolean | null }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  if (isAccessible === null) return null;
  if (!isAccessible) return <Badge icon={Ban} label={t('departures.wheelchair.no')} color="secondary" />;
  return (
    <View accessible role="img" aria-label={t('departures.wheelchair.yes')} style={styles.symbol}>
      <Icon icon={Accessibility} size={ICON_SIZE * fontScale} color="action" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  symbol: { padding: 3, borderRadius: RADIUS.badge, backgroundColor: colors.actionTint },
}));
