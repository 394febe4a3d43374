import { describe, expect, it } from 'vitest';
import { parseGtfs } from '../../../test/import/importInMemory';

/** Trip T1 is valid. `lastRow` is line 5 of `stop_times.txt`, and the second stop time of T2. */
function createTwoTrips(lastRow = 'T2,B,2,11:05:00,11:05:00') {
  return {
    'trips.txt': `
      trip_id,route_id,service_id
      T1,R1,S1
      T2,R1,S1`,
    'stop_times.txt': `
      trip_id,stop_id,stop_sequence,arrival_time,departure_time,pickup_type
      T1,A,1,10:00:00,10:00:00
      T1,B,2,10:05:00,10:05:00
      T2,A,1,11:00:00,11:00:00
      ${lastRow}`,
  };
}

describe('a bad row', () => {
  it.each([
    ['T2,B,2,11:05:00,11h05', 'departure_time "11h05" is not HH:MM:SS'],
    ['T2,B,2,87:39:00,87:39:00', 'arrival_time "87:39:00" is later than 48:00:00'],
    ['T2,X,2,11:05:00,11:05:00', 'stop_id "X" refers to no valid row'],
    ['T2,B,1,11:05:00,11:05:00', 'stop_sequence 1 occurs twice in the trip'],
    ['T2,B,1.5,11:05:00,11:05:00', 'stop_sequence "1.5" is not an integer from 0 to 2147483647'],
    ['T2,B,2,10:59:00,11:05:00', 'arrival_time 10:59:00 is before the previous departure_time'],
    ['T2,B,2,11:05:00,11:04:00', 'departure_time 11:04:00 is before arrival_time'],
    ['T2,B,2,,', 'arrival_time and departure_time are empty at the first or last stop'],
    ['T2,B,2,11:05:00,11:05:00,7', 'pickup_type "7" is not 0, 1, 2 or 3'],
    ['T2,B,2,11:05:00,11:05:00,0,1', 'the row has more values than the header has columns'],
  ])('%s is reported with file, line and cause', async (row, expectedCause) => {
    const { problems } = await parseGtfs(createTwoTrips(row));

    expect(problems).toEqual({
      badRowCount: 1,
      droppedTripCount: 1,
      examples: [`stop_times.txt line 5: ${expectedCause}`],
      omittedRoutes: [],
    });
  });

  it('drops only its own trip', async () => {
    const { feed } = await parseGtfs(createTwoTrips('T2,B,2,11h05,11h05'));

    expect(feed.patterns).toMatchObject([{ trips: [{ id: 'T1' }] }]);
  });

  it('in trips.txt is not reported again for each stop time', async () => {
    const trips = `
      trip_id,route_id,service_id
      T1,R1,S1
      T2,R1,X`;

    const { problems } = await parseGtfs({ ...createTwoTrips(), 'trips.txt': trips });

    expect(problems.examples).toEqual(['trips.txt line 3: service_id "X" refers to no valid row']);
  });

  it('in frequencies.txt drops its trip', async () => {
    const frequencies = `
      trip_id,start_time,end_time,headway_secs
      T2,06:00:00,07:00:00,0`;

    const { feed } = await parseGtfs({ ...createTwoTrips(), 'frequencies.txt': frequencies });

    expect(feed.patterns).toMatchObject([{ trips: [{ id: 'T1' }] }]);
  });

  it('that names an absent shape keeps its trip', async () => {
    const trips = `
      trip_id,route_id,service_id,shape_id
      T1,R1,S1,X`;

    const { problems } = await parseGtfs({ 'trips.txt': trips });

    expect(problems).toMatchObject({ badRowCount: 1, droppedTripCount: 0 });
  });
});

describe('ten bad rows in one file', () => {
  const texts = {
    'frequencies.txt': `trip_id,start_time,end_time,headway_secs\n${'X,6:00:00,7:00:00,600\n'.repeat(10)}`,
  };

  it('are all counted', async () => {
    const { problems } = await parseGtfs(texts);

    expect(problems.badRowCount).toBe(10);
  });

  it('give three examples', async () => {
    const { problems } = await parseGtfs(texts);

    expect(problems.examples).toHaveLength(3);
  });
});

describe('an empty optional table', () => {
  it('is reported, because a failed export can leave one', async () => {
    const { problems } = await parseGtfs({ 'calendar.txt': '' });

    expect(problems.examples).toEqual(['calendar.txt line 1: the file is empty, and is read as absent']);
  });
});
