import { describe, expect, it } from 'vitest';
import { parseTestTime } from '../../../../test/testTime';
import { buildTimetable } from '../../../../test/timetable/buildTimetable';
import type { ObservedVehicle } from '../live/vehiclePositions';
import { matchVehicles, type Assignments } from './matchVehicles';

const timetable = buildTimetable(`
  trip  A      B      C      D      operator=stib line=7
  T1    10:00  10:10  10:20  10:30
  T2    10:06  10:16  10:26  10:36
  T3    12:00  12:10  12:20  12:30
  Short 12:01  12:11  12:21  -
  trip  D2     C2     B2     A2     operator=stib line=7
  Back  10:00  10:10  10:20  10:30`);

function matchPoll(
  time: string,
  observations: Partial<ObservedVehicle>[],
  previousAssignments: Assignments = new Map(),
) {
  const vehicles = observations.map((fields) => ({
    lineId: '7',
    pointId: 'A',
    distanceMeters: 0,
    destinationPointId: '',
    ...fields,
  }));
  const { matches, assignments } = matchVehicles(
    { vehicles, observedAtSec: parseTestTime(time) },
    timetable,
    previousAssignments,
  );
  const tripIdByVehicle = new Map(
    matches.map(({ vehicle, trip }) => [vehicle, timetable.trips.getId(trip.tripIndex)]),
  );
  return { tripIds: vehicles.map((vehicle) => tripIdByVehicle.get(vehicle)), assignments };
}

describe('matchVehicles', () => {
  it('gives a vehicle the trip that is scheduled at its position', () => {
    expect(matchPoll('10:17', [{ pointId: 'B' }]).tripIds).toEqual(['stib:T2']);
  });

  it('takes the direction from the stop, whatever the destination', () => {
    expect(matchPoll('10:10', [{ pointId: 'C2', destinationPointId: 'D' }]).tripIds).toEqual(['stib:Back']);
  });

  it('prefers three minutes late to three minutes early', () => {
    expect(matchPoll('10:13', [{ pointId: 'B' }]).tripIds).toEqual(['stib:T1']);
  });

  it('gives the earlier trip to the leading vehicle', () => {
    const { tripIds } = matchPoll('10:17', [
      { pointId: 'B', distanceMeters: 100 },
      { pointId: 'B', distanceMeters: 300 },
    ]);

    expect(tripIds).toEqual(['stib:T2', 'stib:T1']);
  });

  it('prefers the trip that ends at the destination', () => {
    expect(matchPoll('12:10', [{ pointId: 'B', destinationPointId: 'C' }]).tripIds).toEqual(['stib:Short']);
  });

  it('keeps the trip of a vehicle that has become as late as the next trip', () => {
    const { assignments } = matchPoll('10:13', [{ pointId: 'B' }]);

    expect(matchPoll('10:26', [{ pointId: 'C' }], assignments).tripIds).toEqual(['stib:T1']);
  });

  it('keeps the trip of a vehicle that was absent from a poll', () => {
    const { assignments } = matchPoll('10:13', [{ pointId: 'B' }]);
    const emptyPoll = matchPoll('10:14', [], assignments);

    expect(
      matchPoll('10:15', [{ pointId: 'B', distanceMeters: 100 }], emptyPoll.assignments).tripIds,
    ).toEqual(['stib:T1']);
  });

  it('leaves a vehicle at the first stop unassigned', () => {
    expect(matchPoll('10:00', [{ pointId: 'A', distanceMeters: 0 }]).tripIds).toEqual([undefined]);
  });

  it('leaves a vehicle that is first seen at the last stop unassigned', () => {
    expect(matchPoll('10:30', [{ pointId: 'D' }]).tripIds).toEqual([undefined]);
  });

  it('keeps the trip of a vehicle that reaches the last stop', () => {
    const { assignments } = matchPoll('10:29:30', [{ pointId: 'C', distanceMeters: 3400 }]);

    expect(matchPoll('10:30', [{ pointId: 'D' }], assignments).tripIds).toEqual(['stib:T1']);
  });

  it('leaves a vehicle more than 25 minutes behind every trip unassigned', () => {
    expect(matchPoll('10:42', [{ pointId: 'B' }]).tripIds).toEqual([undefined]);
  });

  it.each([{ lineId: '97', pointId: 'B' }, { pointId: 'unknown' }])('leaves %j unassigned', (vehicle) => {
    expect(matchPoll('10:10', [vehicle]).tripIds).toEqual([undefined]);
  });
});
