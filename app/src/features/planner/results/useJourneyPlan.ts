import { TRANSIT_MODES, type EmptyReason, type PlanEndpoint, type TransitMode } from '@transit/core';
import { useEffect, useEffectEvent } from 'react';
import type { PlanRequest } from '../../../api/client/apiClient';
import { usePlan, type PlanState } from '../../../api/hooks/usePlan';
import type { QueryOptions } from '../../../api/queryState';
import { useServices } from '../../../services/servicesContext';
import { useRoundedPosition, type PositionProblem } from '../../../services/useRoundedPosition';
import { getEndpointKey } from '../../../storage/endpoints';
import type { JourneyEndpoint, PlaceEndpoint } from '../../../storage/records';
import { useSettings } from '../../../storage/storageHooks';
import type { JourneyForm, JourneyTime } from '../form/journeyForm';

/** Why no request can be sent. */
type RequestProblem = 'incompleteForm' | 'same_origin_and_destination' | PositionProblem;

export type PlanProblem =
  | EmptyReason
  | Exclude<PositionProblem, 'locating'>
  | 'noRouteForModes'
  | 'offline'
  | 'unavailable'
  | 'notFound';

export interface JourneyPlan extends PlanState {
  /** What the screen shows under the form. */
  outcome: 'results' | 'incompleteForm' | 'loading' | PlanProblem;
  locateAgain: () => void;
}

function convertToPlanEndpoint(endpoint: PlaceEndpoint): PlanEndpoint {
  return endpoint.type === 'stop' ? { stopId: endpoint.stop.id } : { lat: endpoint.lat, lon: endpoint.lon };
}

function getTimeParameters(time: JourneyTime | undefined): Partial<PlanRequest> {
  if (time === undefined) return {};
  if (time.type === 'lastConnections') return { lastConnections: true };
  return { timeSec: time.timeSec, arriveBy: time.type === 'arriveBy' };
}

function getOutcome(
  request: PlanRequest | RequestProblem,
  { data, status }: PlanState,
): JourneyPlan['outcome'] {
  if (data?.itineraries[0] ?? data?.firstMorningItinerary) return 'results';
  if (status === 'offline') return status;
  if (typeof request === 'string') return request === 'locating' ? 'loading' : request;
  if (status === 'unavailable' || status === 'notFound') return status;
  if (!data) return 'loading';
  const reason = data.emptyReason ?? 'no_route';
  return reason === 'no_route' && request.modes ? 'noRouteForModes' : reason;
}

export function useJourneyPlan(
  form: JourneyForm,
  modes: readonly TransitMode[],
  options?: QueryOptions,
): JourneyPlan {
  const { origin, destination, time, requestId } = form;
  const { connectivity } = useServices();
  const { walkSpeedMps } = useSettings();
  const needsPosition =
    origin && destination && (origin.type === 'currentLocation') !== (destination.type === 'currentLocation');
  const { position, locateAgain } = useRoundedPosition(needsPosition ? JSON.stringify(form) : null);

  function resolveEndpoint(endpoint: JourneyEndpoint): PlanEndpoint | PositionProblem {
    return endpoint.type === 'currentLocation' ? position : convertToPlanEndpoint(endpoint);
  }

  function buildRequest(): PlanRequest | RequestProblem {
    if (!origin || !destination) return 'incompleteForm';
    if (getEndpointKey(origin) === getEndpointKey(destination)) return 'same_origin_and_destination';
    const [from, to] = [resolveEndpoint(origin), resolveEndpoint(destination)];
    if (typeof from === 'string') return from;
    if (typeof to === 'string') return to;
    const isEveryMode = modes.length === TRANSIT_MODES.length;
    return { from, to, walkSpeedMps, modes: isEveryMode ? undefined : modes, ...getTimeParameters(time) };
  }

  const request = buildRequest();
  const plan = usePlan(typeof request === 'string' ? null : request, options);

  function refreshData(): void {
    locateAgain();
    if (typeof request === 'string') void connectivity.refreshStatus();
    else plan.refreshData();
  }

  const refreshShownPlan = useEffectEvent(() => plan.data && plan.refreshData());
  useEffect(() => refreshShownPlan(), [requestId]);

  return { ...plan, refreshData, locateAgain, outcome: getOutcome(request, plan) };
}
