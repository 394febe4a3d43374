import { describe, expect, it } from 'vitest';
import { createTestImporter } from '../../../test/import/createTestImporter';
import type { GtfsTexts } from '../../../test/import/gtfsFiles';
import { buildRealtimeState } from '../../../test/realtime/buildQueryContext';
import { summarizeDepartures } from '../../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../../test/testTime';
import { getDepartures } from '../../departures/getDepartures';
import { loadCurrentSnapshot } from '../../snapshot/loadSnapshot';
import { Timetable } from '../../timetable/timetable';

function createTripTexts(tripId: string, startHour: number): GtfsTexts {
  return {
    'trips.txt': `trip_id,route_id,service_id\n${tripId},R1,S1`,
    'stop_times.txt': `
      trip_id,stop_id,stop_sequence,arrival_time,departure_time
      ${tripId},A,1,${startHour}:30:00,${startHour}:30:00
      ${tripId},B,2,${startHour}:45:00,${startHour}:45:00`,
  };
}

/** Trip Night of 23 March leaves A at 04:30 on the 24th. */
const EARLIER_TEXTS = {
  ...createTripTexts('Night', 28),
  'calendar_dates.txt': 'service_id,date,exception_type\nS1,20260323,1',
};

/** Imports the earlier archive and then, at 04:00, one that starts on 24 March. */
async function importNextArchive(texts: GtfsTexts) {
  const importer = await createTestImporter({});
  await importer.writeArchive('tec', EARLIER_TEXTS);
  await importer.runImport('2026-03-23 04:00');
  await importer.writeArchive('tec', texts);
  await importer.runImport('04:00');

  async function listNightDepartures() {
    const timetable = new Timetable((await loadCurrentSnapshot(importer.snapshotDirectory)).timetable);
    const nowSec = parseTestTime('04:05');
    const realtime = buildRealtimeState(timetable, {}, nowSec);
    return summarizeDepartures(getDepartures({ timetable, realtime, nowSec }, 'tec:A'));
  }

  return { ...importer, listNightDepartures };
}

describe("yesterday's trip that still runs when an archive starts", () => {
  it.each([
    ['lacks its id', createTripTexts('Day', 10), 'Night 04:30 scheduled'],
    ['has it from today', createTripTexts('Night', 28), 'Night 04:30 scheduled'],
    ['gives its id to another trip', createTripTexts('Night', 10), 'Night@28:30:00 04:30 scheduled'],
  ])('is kept when that archive %s', async (_, texts, expectedDepartures) => {
    const { listNightDepartures } = await importNextArchive(texts);

    expect(await listNightDepartures()).toBe(expectedDepartures);
  });

  it('is kept when that archive lacks its stop and route', async () => {
    const { listNightDepartures } = await importNextArchive({
      'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\nC,C,51,4.4\nB,B,51,4.1',
      'routes.txt': 'route_id,route_type\nR2,3',
      'trips.txt': 'trip_id,route_id,service_id\nDay,R2,S1',
      'stop_times.txt': `
        trip_id,stop_id,stop_sequence,arrival_time,departure_time
        Day,C,1,10:00:00,10:00:00
        Day,B,2,10:05:00,10:05:00`,
    });

    expect(await listNightDepartures()).toBe('Night 04:30 scheduled');
  });

  it('is kept when the operator publishes again that morning', async () => {
    const importer = await importNextArchive(createTripTexts('Day', 10));
    await importer.writeArchives({ tec: 'corrected' });

    await importer.runImport('04:02');

    expect(await importer.listNightDepartures()).toBe('Night 04:30 scheduled');
  });

  it('causes no further snapshot that day', async () => {
    const importer = await importNextArchive(createTripTexts('Day', 10));

    expect(await importer.runImport('06:00')).toMatchObject({ isNewSnapshot: false });
  });

  it('is dropped by an import on the next day', async () => {
    const importer = await importNextArchive(createTripTexts('Day', 10));

    await importer.runImport('2026-03-25 04:00');

    expect(await importer.listNightDepartures()).toBe('');
  });
});
