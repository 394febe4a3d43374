import { describe, expect, it } from 'vitest';
import { buildQueryContext } from '../../test/realtime/buildQueryContext';
import { getTrip } from './getTrip';

describe('the wheelchair access of a trip', () => {
  it.each([
    [0, null],
    [1, true],
    [2, false],
  ])('is for wheelchair_accessible %i %s', (wheelchairCode, expectedAccess) => {
    const context = buildQueryContext({
      timetable: `
        trip  A      B
        T1    10:00  10:10  wheelchair=${wheelchairCode}`,
    });

    expect(getTrip(context, 'delijn:T1').trip.wheelchairAccessible).toBe(expectedAccess);
  });
});
