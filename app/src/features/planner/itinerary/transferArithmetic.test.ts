import { findWorstTransfer } from '@transit/core';
import { buildItinerary, connectLegs, defineLeg } from '../../../../dev/fixtures/itineraryBuilders';
import { ROUTES } from '../../../../dev/fixtures/routes';
import { STOPS } from '../../../../dev/fixtures/stops';
import { getTransferArithmetic } from './transferArithmetic';

// The first bus arrives at 10:00. The walk of 84 m takes 190 s, with the time for changing stations.
it.each([
  { departure: '10:08:00', status: 'feasible', availableMin: 8, walkMin: 3, slackMin: 5 },
  { departure: '10:06:00', status: 'tight', availableMin: 6, walkMin: 4, slackMin: 2 },
  { departure: '10:03:10', status: 'tight', availableMin: 3, walkMin: 3, slackMin: 0 },
  { departure: '10:03:09', status: 'at_risk', availableMin: 3, walkMin: 4, slackMin: -1 },
])('shows $availableMin − $walkMin = $slackMin min for a $status transfer at $departure', (testCase) => {
  const bus = { route: ROUTES.bus71, headsign: 'Delta' };
  const arrivingLeg = defineLeg({
    ...bus,
    stops: [
      [STOPS.bourse, '09:50'],
      [STOPS.central, '10:00'],
    ],
  });
  const departingLeg = defineLeg({
    ...bus,
    stops: [
      [STOPS.royale, testCase.departure],
      [STOPS.flagey, '10:30'],
    ],
  });
  const itinerary = buildItinerary(connectLegs(arrivingLeg, 84, departingLeg));

  expect(getTransferArithmetic(itinerary, findWorstTransfer(itinerary))).toEqual({
    status: testCase.status,
    availableSec: testCase.availableMin * 60,
    walkSec: testCase.walkMin * 60,
    slackSec: testCase.slackMin * 60,
  });
});
