import { PLANNER_ITINERARIES } from '../../../../dev/fixtures/plannerItineraries';
import { ROUTES } from '../../../../dev/fixtures/routes';
import { buildLegSegments } from './legSegments';

it('gives the alert icon only to the leg that has an alert', () => {
  const data = {
    itinerary: PLANNER_ITINERARIES.threeVehicles,
    routes: Object.values(ROUTES),
    stops: [],
    alerts: [],
  };

  const segments = buildLegSegments(data).filter((segment) => segment.type === 'transit');

  expect(segments.filter(({ hasAlert }) => hasAlert).map(({ route }) => route.mode)).toEqual(['bus']);
});
