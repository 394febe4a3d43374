import { BELGIUM_BOUNDS } from '@transit/core';
import { getDepartures } from '../../src/departures/getDepartures';
import { NMBS_TRIP_FEED } from '../../src/operators/nmbs/tripFeed';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { getDownOperatorIds } from '../../src/realtime/liveResponse';
import { getVehicles } from '../../src/vehicles/getVehicles';
import { encodeDelay, encodeFeedMessage } from '../realtime/encodeFeedMessage';
import { summarizeDepartures } from '../realtime/summarizeLiveData';
import { parseTestTime } from '../testTime';
import { buildTimetable } from '../timetable/buildTimetable';
import { createTestPoller, type TestPollerOptions } from './createTestPoller';
import { startFeedServer } from './feedServer';

const TIMETABLE = `
  trip   A      B      C      operator=tec
  Bus    09:50  10:30  11:00
  trip   D      E      F      operator=nmbs
  Train  09:50  10:30  11:00
  trip   G      H      I      operator=delijn
  Tram   09:50  10:30  11:00`;

/**
 * Connects the real poller and adapters to a loopback server, at 10:00 and before any poll. The trips Bus (TEC),
 * Train (NMBS) and Tram (De Lijn) are under way, and leave `tec:B`, `nmbs:E` and `delijn:H` at 10:30.
 * Until a test says otherwise, Bus is 60 s late, Train is 120 s late and all other feeds are empty.
 */
export async function startTestPolling(options?: TestPollerOptions) {
  const server = await startFeedServer((response) => response.end(encodeFeedMessage(clock.nowSec, [])));
  const testPoller = createTestPoller(server.baseUrl, parseTestTime('10:00'), options);
  const { clock, poller } = testPoller;
  const service = await testPoller.attachTimetable(buildTimetable(TIMETABLE));

  function respondWithBusDelay(delaySec: number) {
    server.setResponder(TEC_TRIP_FEED, (response) =>
      response.end(encodeDelay(clock.nowSec, 'gt:tec:Bus', delaySec)),
    );
  }

  async function pollAllAt(time: string) {
    clock.nowSec = parseTestTime(time);
    await poller.pollAllTargets();
  }

  respondWithBusDelay(60);
  server.setResponder(NMBS_TRIP_FEED, (response) =>
    response.end(encodeDelay(clock.nowSec, 'gt:nmbssncb:Train', 120)),
  );
  return {
    ...server,
    ...testPoller,
    service,
    respondWithBusDelay,
    pollAllAt,
    listDepartures: (stopId: string) => summarizeDepartures(getDepartures(service.getContext(), stopId)),
    listBuses: () => getVehicles(service.getContext(), { bbox: BELGIUM_BOUNDS, modes: ['bus'] }).vehicles,
    getDownOperatorIds: () => getDownOperatorIds(service.getContext().realtime),
  };
}
