import type { JourneyForm } from '../../../src/features/planner';
import type { MapSelection } from '../../../src/navigation/routes/paramLists';
import type { TripFixture } from '../../fixtures/tripBuilders';
import type { RootRoute } from '../scenario';

export function getMapRoute(selection: MapSelection): RootRoute {
  return { name: 'Tabs', params: { screen: 'Map', params: { selection } } };
}

export function getVehicleRoute({ trip }: TripFixture): RootRoute {
  return getMapRoute({ type: 'vehicle', tripId: trip.id, serviceDate: trip.serviceDate });
}

export function getPlannerRoute(form?: JourneyForm): RootRoute {
  return { name: 'Tabs', params: { screen: 'Plan', params: { screen: 'Planner', params: form } } };
}
