import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ErrorBoundary } from '../ui';
import { RideAccessory } from './RideAccessory';
import type { PlanStackParamList, RootStackParamList, TabParamList } from './routes/paramLists';
import { DataSourcesScreen } from './screens/DataSourcesScreen';
import { DisruptionsScreen } from './screens/DisruptionsScreen';
import { FavouritesScreen } from './screens/FavouritesScreen';
import { ItineraryScreen } from './screens/ItineraryScreen';
import { MapScreen } from './screens/MapScreen';
import { PlannerScreen } from './screens/PlannerScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SearchScreen } from './screens/SearchScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TabBar } from './TabBar';

const RootStack = createNativeStackNavigator<RootStackParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();
const PlanStack = createNativeStackNavigator<PlanStackParamList>();

/** One boundary per screen keeps the tab bar and the other screens usable after a render error. */
function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} accessory={<RideAccessory state={props.state} />} />;
}

function PlanNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <PlanStack.Navigator screenOptions={{ headerShown: false, animation }} screenLayout={renderScreenLayout}>
      <PlanStack.Screen name="Planner" component={PlannerScreen} />
      <PlanStack.Screen name="Itinerary" component={ItineraryScreen} />
    </PlanStack.Navigator>
  );
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Plan" component={PlanNavigator} />
      <Tabs.Screen name="Favourites" component={FavouritesScreen} />
      <Tabs.Screen name="Disruptions" component={DisruptionsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false, animation }} screenLayout={renderScreenLayout}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: 'fade', animationDuration: 150 }}
      />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="DataSources" component={DataSourcesScreen} />
      <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    </RootStack.Navigator>
  );
}
