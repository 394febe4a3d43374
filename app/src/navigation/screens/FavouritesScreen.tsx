import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useEffectEvent, type ReactElement } from 'react';
import { FavouritesView, useAddFavourite } from '../../features/favourites';
import type { TabParamList } from '../routes/paramLists';
import { useAppNavigation } from '../routes/useAppNavigation';

export function FavouritesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Favourites'>): ReactElement {
  const { openItinerary, openSearch, planJourney, showOnMap } = useAppNavigation();
  const openStop = useCallback((stopId: string) => showOnMap({ type: 'stop', stopId }), [showOnMap]);
  const addFavourite = useEffectEvent(useAddFavourite());
  const chosenStop = route.params?.chosenStop;

  useEffect(() => {
    if (chosenStop === undefined) return;
    addFavourite(chosenStop);
    navigation.setParams({ chosenStop: undefined });
  }, [chosenStop, navigation]);

  return (
    <FavouritesView
      onOpenStop={openStop}
      onPlanJourney={planJourney}
      onOpenItinerary={openItinerary}
      onAddStop={() => openSearch('favourite')}
    />
  );
}
