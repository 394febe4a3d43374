import { describe, expect, it } from 'vitest';
import { buildAddresses, type AddressRow } from '../../../test/geography/buildAddresses';
import { importGtfs, parseRailStations } from '../../../test/import/importInMemory';
import { getStopById } from '../../../test/timetable/inspectTimetable';

describe('the De Lijn timetable', () => {
  it.each([
    ['FFFFFF,822A3A', { color: '#822A3A', textColor: '#FFFFFF' }],
    ['FFCC00,000000', { color: '#FFCC00', textColor: '#000000' }],
  ])('reads the route colours %s as %o', async (feedColors, expectedColors) => {
    const routes = `route_id,route_type,route_color,route_text_color\nR1,3,${feedColors}`;

    const timetable = await importGtfs({ delijn: { 'routes.txt': routes } });

    expect(timetable.routes.getRoute(0)).toMatchObject(expectedColors);
  });

  it('moves a platform suffix into the platform code', async () => {
    const stops = 'stop_id,stop_name,stop_lat,stop_lon\nA,Gent Zuid perron 3,51,4\nB,B,51,4.1';

    const timetable = await importGtfs({ delijn: { 'stops.txt': stops } });

    expect(getStopById(timetable, 'delijn:A')).toMatchObject({ localName: 'Gent Zuid', platformCode: '3' });
  });
});

describe('a De Lijn stop whose locality is the Dutch name of a station', () => {
  async function importStop(stopName: string, stationRow: string, address: AddressRow) {
    const stops = `stop_id,stop_name,stop_lat,stop_lon\nA,${stopName},51.05,3.72\nB,B,51,4.1`;
    const timetable = await importGtfs(
      { delijn: { 'stops.txt': stops } },
      { railStations: await parseRailStations(stationRow), addresses: await buildAddresses([address]) },
    );
    return getStopById(timetable, 'delijn:A');
  }

  it('has the local name in Wallonia, and the Dutch one as an alias', async () => {
    const stop = await importStop('Waver Zoning', '8811742,Wavre,,Waver', {
      municipality_name_fr: 'Wavre',
      municipality_name_nl: '',
      region_code: 'BE-WAL',
    });

    expect(stop).toMatchObject({
      localName: 'Wavre Zoning',
      aliases: [{ language: 'nl', name: 'Waver Zoning' }],
    });
  });

  it('keeps its name in another municipality', async () => {
    const stop = await importStop('Bergen Kerk', '8881000,Mons,,Bergen', { municipality_name_nl: 'Gent' });

    expect(stop.localName).toBe('Bergen Kerk');
  });

  it('keeps its name in Brussels', async () => {
    const stop = await importStop(
      'Schaarbeek Lebrun',
      '8811007,Schaarbeek/Schaerbeek,Schaerbeek,Schaarbeek',
      {
        municipality_name_fr: 'Schaerbeek',
        municipality_name_nl: 'Schaarbeek',
        region_code: 'BE-BRU',
      },
    );

    expect(stop.localName).toBe('Schaarbeek Lebrun');
  });
});
