import {
  StackActions,
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { Journey, JourneyForm } from '../../features/planner';
import { useServices } from '../../services/servicesContext';
import type { MapSelection, RootStackParamList, TabParamList } from './paramLists';

interface AppNavigation {
  openTab: (params: NavigatorScreenParams<TabParamList>) => void;
  showOnMap: (selection: MapSelection) => void;
  /** Changes the given fields of the planner's form, keeps the others, and plans again. */
  updatePlanner: (params: JourneyForm) => void;
  /** Like `updatePlanner`, but leaves now unless `params` has a time. */
  planJourney: (params: JourneyForm) => void;
  /** Opens one itinerary above the planner's results for its journey. */
  openItinerary: (itineraryId: string, journey: Journey) => void;
  openSearch: (purpose: RootStackParamList['Search']['purpose']) => void;
  openSettings: () => void;
}

/** The transitions between tabs, which work from every screen and from the tab bar. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  const { createId } = useServices();

  return useMemo(() => {
    function openTab(params: NavigatorScreenParams<TabParamList>): void {
      navigation.dispatch(StackActions.popTo('Tabs', params));
    }

    function updatePlanner(changes: JourneyForm): void {
      const params = { ...changes, requestId: createId() };
      openTab({ screen: 'Plan', params: { screen: 'Planner', params, merge: true, pop: true } });
    }

    return {
      openTab,
      showOnMap: (selection) => openTab({ screen: 'Map', params: { selection } }),
      updatePlanner,
      planJourney: (params) => updatePlanner({ time: undefined, ...params }),
      openItinerary(itineraryId, journey) {
        const routes = [
          { name: 'Planner', params: journey },
          { name: 'Itinerary', params: { itineraryId, journey } },
        ];
        openTab({ screen: 'Plan', params: { state: { index: 1, routes } } });
      },
      openSearch: (purpose) => navigation.navigate('Search', { purpose }),
      openSettings: () => navigation.navigate('Settings'),
    };
  }, [createId, navigation]);
}
