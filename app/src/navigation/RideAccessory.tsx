import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { RideBar, useRideSnapshot } from '../features/ride';
import { useServices } from '../services/servicesContext';
import type { TabParamList } from './routes/paramLists';
import { useAppNavigation } from './routes/useAppNavigation';

/** The two ways back to the ride sheet: the ride bar above the tabs, and a tap on a notification. */
export function RideAccessory({ state }: Pick<BottomTabBarProps, 'state'>): ReactElement | null {
  const { notifications } = useServices();
  const { showOnMap } = useAppNavigation();
  const snapshot = useRideSnapshot();
  const showRide = useCallback(() => showOnMap({ type: 'ride' }), [showOnMap]);
  useEffect(() => notifications.addPressListener(showRide), [notifications, showRide]);

  const route = state.routes[state.index];
  const mapParams: TabParamList['Map'] = route?.name === 'Map' ? route.params : undefined;
  if (!snapshot || !route || mapParams?.selection?.type === 'ride') return null;

  const isUnderSheet = route.name === 'Map' || getFocusedRouteNameFromRoute(route) === 'Itinerary';
  return (
    <RideBar snapshot={snapshot} surfaceName={isUnderSheet ? 'card' : 'background'} onPress={showRide} />
  );
}
