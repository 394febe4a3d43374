/** A TEC timetable and the `TripModifications` entities of a detour on its trip T1. */
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { Timetable } from '../../src/timetable/timetable';
import { parseTestTime } from '../testTime';
import { buildTestSnapshot } from '../timetable/buildTestSnapshot';
import { applyFeedEntities, buildFeedContext } from './buildQueryContext';
import { decodeFeedPage } from './decodeFeedPage';
import { encodeFeedMessage, type TestEntity } from './encodeFeedMessage';

export type Modification = transit_realtime.TripModifications.IModification;

/** A to D are at latitude 50.85 and longitude 4, 4.05, 4.1 and 4.15. */
export const snapshot = buildTestSnapshot(`
  trip        A      B      C      D      operator=tec sequences=10,20,30,40 dates=2026-03-24,2026-03-25
  T1          10:00  10:10  10:20  10:30
  F@14:00:00  14:00  14:10  14:20  14:30
  F@14:10:00  14:10  14:20  14:30  14:40
  trip        X      Y      operator=tec
  Other       06:00  06:10
  stop        X      50.9,4.05
  stop        Y      50.9,4.07`);
export const timetable = new Timetable(snapshot.timetable);

export const STOP_B_SPAN = { startStopSelector: { stopSequence: 20 }, endStopSelector: { stopSequence: 20 } };

/** Replaces B by X at 10:12, and reaches C 5 minutes later. */
export const DETOUR: Modification = {
  ...STOP_B_SPAN,
  replacementStops: [{ stopId: 'X', travelTimeToStop: 720 }],
  propagatedModificationDelay: 300,
};

export function buildModificationsEntity(
  modifications: Modification[],
  fields: transit_realtime.ITripModifications = {},
): TestEntity {
  const selectedTrips = [{ tripIds: ['gt:tec:T1'], shapeId: 'Detour' }];
  return { tripModifications: { selectedTrips, serviceDates: ['20260324'], modifications, ...fields } };
}

export function applyEntities(entities: TestEntity[], now?: string) {
  return applyFeedEntities(TEC_TRIP_FEED, timetable, entities, now);
}

/** The feed's timestamp is 08:00, and the time is 09:55. */
export function applyStaleEntities(entities: TestEntity[]) {
  const nowSec = parseTestTime('09:55');
  const page = encodeFeedMessage(parseTestTime('08:00'), entities);
  return buildFeedContext(timetable, 'tec', decodeFeedPage(TEC_TRIP_FEED, timetable, page, nowSec), nowSec);
}
