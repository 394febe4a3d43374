import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import RouteIcon from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Icon, SIZE, Text, Touchable, useIsNarrowScreen } from '../ui';

/** In the order of the tab navigator's screens. */
const TABS = [
  { name: 'Map', labelKey: 'general.tabs.map', icon: MapIcon },
  { name: 'Plan', labelKey: 'general.tabs.plan', icon: RouteIcon },
  { name: 'Favourites', labelKey: 'general.tabs.favourites', icon: Star },
  { name: 'Disruptions', labelKey: 'general.tabs.disruptions', icon: TriangleAlert },
] as const;

const MAX_LABEL_SCALE = 1.2;

interface TabBarProps extends BottomTabBarProps {
  /** Shown above the tabs on every tab. It takes space from the screen, so it covers nothing. */
  accessory?: ReactNode;
}

export function TabBar({ state, navigation, insets, accessory }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();

  // On the focused tab, the tabPress event returns its stack to the first screen.
  function pressTab(name: string, index: number): void {
    const route = state.routes[index];
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name, route?.params);
  }

  return (
    <View style={styles.bar}>
      {accessory}
      <View
        role="tablist"
        style={[
          styles.tabs,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {TABS.map(({ name, labelKey, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'action' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => pressTab(name, index)}
              style={[styles.tab, !isNarrow && styles.equalWidth]}
            >
              <Icon icon={icon} size={24} color={color} />
              <Text
                variant="tab"
                color={color}
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card },
  tabs: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline },
  // On a narrow screen a long label, such as "Perturbations", needs more than a quarter of the width.
  equalWidth: { flexBasis: 0 },
  tab: { flexGrow: 1, minHeight: SIZE.tabBar, alignItems: 'center', gap: 2, paddingTop: 4 },
}));
