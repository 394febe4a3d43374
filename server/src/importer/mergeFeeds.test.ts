import { describe, expect, it } from 'vitest';
import { buildAddresses } from '../../test/geography/buildAddresses';
import { importGtfs } from '../../test/import/importInMemory';
import { getStopById } from '../../test/timetable/inspectTimetable';

describe('the municipality of a stop', () => {
  it('is that of the nearest address, whatever the name of the stop', async () => {
    const stops = 'stop_id,stop_name,stop_lat,stop_lon\nA,Merelbeke Flora,51.05,3.72\nB,B,51,4.1';
    const addresses = await buildAddresses([
      { municipality_name_nl: 'Gent', 'EPSG:4326_lat': 51.0501, 'EPSG:4326_lon': 3.72 },
    ]);

    const timetable = await importGtfs({ delijn: { 'stops.txt': stops } }, { addresses });

    expect(getStopById(timetable, 'delijn:A').municipality).toBe('Gent');
  });
});
