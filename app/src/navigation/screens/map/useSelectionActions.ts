import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import type { DepartureItem } from '../../../features/departures';
import type { DepartureFilter } from '../../../storage/records';
import { useStorage } from '../../../storage/storageContext';
import type { MapSelection, StopSelection, TabParamList } from '../../routes/paramLists';

/** Every function keeps its identity between renders. */
interface SelectionActions {
  setSelection: (selection: MapSelection) => void;
  clearSelection: () => void;
  selectStop: (stopId: string) => void;
  selectDeparture: (item: DepartureItem, stopId: string, filter?: StopSelection['filter']) => void;
  /** A favourite remembers the filter. */
  filterStop: (stopId: string, filter: DepartureFilter | null) => void;
}

export function useSelectionActions(): SelectionActions {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Map'>>();
  const { favourites } = useStorage();

  return useMemo((): SelectionActions => {
    const setSelection = (selection: MapSelection | undefined): void => navigation.setParams({ selection });
    return {
      setSelection,
      clearSelection: () => setSelection(undefined),
      selectStop: (stopId) => setSelection({ type: 'stop', stopId }),
      selectDeparture: ({ tripId, serviceDate, stopSequence }, stopId, filter) =>
        setSelection({
          type: 'vehicle',
          tripId,
          serviceDate,
          riderStopSequence: stopSequence,
          previous: { type: 'stop', stopId, filter },
        }),
      filterStop(stopId, filter) {
        setSelection({ type: 'stop', stopId, filter });
        const favourite = favourites.items.get().find(({ stop }) => stop.id === stopId);
        if (favourite) favourites.setFilter(favourite.id, filter);
      },
    };
  }, [favourites, navigation]);
}
