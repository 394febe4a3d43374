import { parseIsoTime, type StopTime } from '@transit/core';
import { ROUTES } from '../../dev/fixtures/routes';
import { buildStop } from '../../dev/fixtures/stops';
import { buildTrip, type TripFixture } from '../../dev/fixtures/tripBuilders';
import { cancelTrip, skipStops } from '../../dev/fixtures/tripChanges';

export interface TestTrip {
  id?: string;
  /** The scheduled time of each stop, by name. */
  stops: Record<string, string>;
  /** Default: 0. null means no live data. */
  delaySec?: number | null;
  /** The stop that the vehicle reports having departed. Default: progress follows the times. */
  departedStop?: string;
  skippedStops?: string[];
  isCancelled?: boolean;
  /** The `id` of the trip that the vehicle continues as. */
  continuationId?: string;
  /** Freezes the feed. */
  realtimeTimestamp?: number;
}

export function getStopSequence({ stops }: TestTrip, name: string) {
  return Object.keys(stops).indexOf(name) + 1;
}

/** Returns a train that uses platform 4 everywhere, as the API serves it at `nowSec`. */
export function buildTestTrip(testTrip: TestTrip, nowSec: number): TripFixture {
  const { id = 'T1', stops, delaySec = 0, departedStop, skippedStops = [], realtimeTimestamp } = testTrip;
  const scheduledFixture = buildTrip({
    id: `nmbs:${id}`,
    route: ROUTES.intercity,
    headsign: Object.keys(stops).at(-1) ?? '',
    delaySec: delaySec ?? undefined,
    stops: Object.entries(stops).map(([name, time]) => [
      buildStop({ id: `nmbs:${name}`, localName: name }),
      time,
      '4',
    ]),
  });
  if (testTrip.isCancelled) return cancelTrip(scheduledFixture);

  const fixture = {
    ...skipStops(
      scheduledFixture,
      skippedStops.map((name) => getStopSequence(testTrip, name)),
    ),
    ...(realtimeTimestamp && { realtimeTimestamp }),
    ...(testTrip.continuationId && { continuationId: `nmbs:${testTrip.continuationId}` }),
  };
  if (departedStop) {
    return {
      ...fixture,
      lastDepartedStopSequence: getStopSequence(testTrip, departedStop),
      progressSource: 'reported',
    };
  }
  const isDeparted = ({ scheduledDeparture, status }: StopTime) =>
    status !== 'skipped' && parseIsoTime(scheduledDeparture) + (delaySec ?? 0) <= nowSec;
  return {
    ...fixture,
    lastDepartedStopSequence: fixture.stopTimes.findLast(isDeparted)?.stopSequence ?? null,
  };
}
