import { BELGIUM_BOUNDS, getBoundsAround, isInBounds } from '@transit/core';
import type { AlertsRequest } from '../../../api/client/apiClient';
import { useAlerts, type AlertsState } from '../../../api/hooks/useAlerts';
import { useRoundedPosition, type PositionProblem } from '../../../services/useRoundedPosition';
import { useScreenReturn } from '../../../services/useScreenReturn';
import { getEndpointStops } from '../../../storage/endpoints';
import { useFavourites, useSavedRoutes } from '../../../storage/storageHooks';

export const ALERT_SCOPES = ['nearMe', 'favourites', 'everywhere'] as const;

const NEAR_ME_RADIUS_METERS = 1000;

export interface AlertFilter {
  scope: (typeof ALERT_SCOPES)[number];
  operatorId?: string;
}

/** Why no request can be sent. */
type ScopeProblem = PositionProblem | 'outsideBelgium' | 'noFavourites';

export interface FilteredAlerts extends AlertsState {
  problem: ScopeProblem | undefined;
}

/** Sorted, so that the request does not depend on the order of the favourites. */
function useFavouriteStopIds(): string[] {
  const favouriteStops = useFavourites().map(({ stop }) => stop);
  const routeStops = useSavedRoutes().flatMap(({ origin, destination }) =>
    getEndpointStops([origin, destination]),
  );
  return [...new Set([...favouriteStops, ...routeStops].map(({ id }) => id))].sort();
}

export function useFilteredAlerts({ scope, operatorId }: AlertFilter): FilteredAlerts {
  const stopIds = useFavouriteStopIds();
  const { position, locateAgain } = useRoundedPosition(scope === 'nearMe' ? scope : null);

  function buildRequest(): AlertsRequest | ScopeProblem {
    if (scope === 'everywhere') return { operatorId };
    if (scope === 'favourites') return stopIds.length > 0 ? { operatorId, stopIds } : 'noFavourites';
    if (typeof position === 'string') return position;
    if (!isInBounds(position, BELGIUM_BOUNDS)) return 'outsideBelgium';
    return { operatorId, bounds: getBoundsAround(position, NEAR_ME_RADIUS_METERS) };
  }

  const request = buildRequest();
  const isProblem = typeof request === 'string';
  const query = useAlerts(isProblem ? null : request);

  // After a refusal, locating would show the permission prompt again on each return.
  useScreenReturn(() => {
    if (position !== 'locationRefused') locateAgain();
  });

  function refreshData(): void {
    locateAgain();
    if (!isProblem) query.refreshData();
  }

  return { ...query, refreshData, problem: isProblem ? request : undefined };
}
