import { MINUTE_SEC } from '@transit/core';
import type { MatchCounts } from '../../realtime/feedContent';
import type { FeedEndpoint, FeedInput, LiveFeed } from '../../realtime/liveFeed';
import { describeDataset } from './live/dataset';
import { getStibNetwork } from './live/network';
import { parseVehiclePositions } from './live/vehiclePositions';
import { parseWaitingTimes } from './live/waitingTimes';
import { buildTripUpdates, buildVehicleReports } from './matching/buildTripContent';
import { countMatches } from './matching/countMatches';
import { matchVehicles, type Assignments } from './matching/matchVehicles';
import { matchWaitingTimes, type TripPredictions } from './matching/matchWaitingTimes';

/** Each body is matched once. `changedAtSec` identifies the body that the result is from. */
interface StibState {
  positions?: { changedAtSec: number; assignments: Assignments; matchCounts: MatchCounts };
  waitingTimes?: { changedAtSec: number; predictions: TripPredictions };
}

const POSITIONS_ENDPOINT: FeedEndpoint = {
  id: 'stib.vehiclePositions',
  kinds: ['vehiclePositions'],
  preferredIntervalSec: 30,
  ...describeDataset({ name: 'VehiclePositions', expectedPageCount: 1 }),
};

const WAITING_TIMES_ENDPOINT: FeedEndpoint = {
  id: 'stib.waitingTimes',
  kinds: ['tripUpdates'],
  preferredIntervalSec: 3 * MINUTE_SEC,
  ...describeDataset({ name: 'WaitingTimes', expectedPageCount: 4 }),
};

function updatePositions({ bodies, timetable, previousState }: FeedInput<StibState>): StibState['positions'] {
  const body = bodies.get(POSITIONS_ENDPOINT.id);
  if (!body) return undefined;
  const previous = previousState?.positions;
  if (body.changedAtSec === previous?.changedAtSec) return previous;
  const poll = { vehicles: parseVehiclePositions(body.pages), observedAtSec: body.changedAtSec };
  const { matches, assignments } = matchVehicles(poll, timetable, previous?.assignments ?? new Map());
  const matchedVehicles = new Set(matches.map(({ vehicle }) => vehicle));
  const matchCounts = countMatches(getStibNetwork(timetable), poll.vehicles, matchedVehicles);
  return { changedAtSec: body.changedAtSec, assignments, matchCounts };
}

function updateWaitingTimes(
  { bodies, timetable, previousState }: FeedInput<StibState>,
  assignments: Assignments,
): StibState['waitingTimes'] {
  const body = bodies.get(WAITING_TIMES_ENDPOINT.id);
  if (!body) return undefined;
  if (body.changedAtSec === previousState?.waitingTimes?.changedAtSec) return previousState.waitingTimes;
  const predictions = matchWaitingTimes(parseWaitingTimes(body.pages), timetable, assignments);
  return { changedAtSec: body.changedAtSec, predictions };
}

/** STIB publishes neither trip ids nor vehicle ids, so this adapter infers the trips. */
export const STIB_TRIP_FEED: LiveFeed<StibState> = {
  id: 'stib.trips',
  operatorId: 'stib',
  endpoints: [POSITIONS_ENDPOINT, WAITING_TIMES_ENDPOINT],
  decodeBodies: (input) => {
    const { timetable, nowSec } = input;
    const positions = updatePositions(input);
    const assignments: Assignments = positions?.assignments ?? new Map();
    const waitingTimes = updateWaitingTimes(input, assignments);
    return {
      content: {
        tripUpdates: buildTripUpdates(timetable, assignments, waitingTimes?.predictions ?? new Map(), nowSec),
        vehicleReports: positions ? buildVehicleReports(timetable, assignments, positions.changedAtSec) : [],
        alerts: [],
        matchCounts: positions?.matchCounts,
      },
      state: { positions, waitingTimes },
    };
  },
};
