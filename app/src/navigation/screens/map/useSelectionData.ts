import type { StopResponse, TripResponse } from '@transit/core';
import { useMemo } from 'react';
import { useStop } from '../../../api/hooks/useStop';
import { useTrip } from '../../../api/hooks/useTrip';
import type { QueryState } from '../../../api/queryState';
import { useAffectedStops, type AffectedStops } from '../../../features/alerts';
import { getRideMapContent, useRideSnapshot, type RideMapContent } from '../../../features/ride';
import type { DepartureFilter } from '../../../storage/records';
import { useFavourites } from '../../../storage/storageHooks';
import type { MapSelection } from '../../routes/paramLists';

/** What both the map and the sheet show of a selection. */
export interface SelectionData {
  stopQuery: QueryState<StopResponse>;
  filter: DepartureFilter | null;
  tripQuery: QueryState<TripResponse>;
  affectedStops: AffectedStops;
  ride: RideMapContent | null;
}

export function useSelectionData(selection: MapSelection | undefined): SelectionData {
  const stopSelection = selection?.type === 'stop' ? selection : undefined;
  const stopQuery = useStop(stopSelection?.stopId ?? null);
  const favourite = useFavourites().find(({ stop }) => stop.id === stopQuery.data?.stop.id);
  const filter = stopSelection?.filter === undefined ? (favourite?.filter ?? null) : stopSelection.filter;
  const tripQuery = useTrip(selection?.type === 'vehicle' ? selection : null);
  const affectedStops = useAffectedStops(selection?.type === 'alert' ? selection : null);
  const rideSnapshot = useRideSnapshot();
  const ride = useMemo(() => rideSnapshot && getRideMapContent(rideSnapshot), [rideSnapshot]);
  return { stopQuery, filter, tripQuery, affectedStops, ride };
}
