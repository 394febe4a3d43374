import { describe, expect, it } from 'vitest';
import { importGtfs, parseRailStations } from '../../../test/import/importInMemory';
import { getStopGroup } from '../../../test/timetable/inspectTimetable';

async function importAliases(stopName: string, ...stationRows: string[]) {
  const timetable = await importGtfs(
    { delijn: { 'stops.txt': `stop_id,stop_name,stop_lat,stop_lon\nA,${stopName},51,4\nB,B,51,4.1` } },
    { railStations: await parseRailStations(...stationRows) },
  );
  return getStopGroup(timetable, 'delijn:A').aliases;
}

describe('a bus stop', () => {
  it("has the translations of the station with its city's name", async () => {
    expect(await importAliases('De Panne Kerk', '8892338,De Panne,La Panne')).toEqual([
      { language: 'fr', name: 'La Panne Kerk' },
    ]);
  });

  it('has the translations of a city with several stations', async () => {
    const aliases = await importAliases(
      'Gent Korenmarkt',
      '8892007,Gent-Sint-Pieters,Gand-Saint-Pierre,,Ghent-Sint-Pieters',
      '8893120,Gent-Dampoort,Gand-Dampoort',
    );

    expect(aliases).toEqual([
      { language: 'fr', name: 'Gand Korenmarkt' },
      { language: 'en', name: 'Ghent Korenmarkt' },
    ]);
  });

  it('has no translation from a station that only begins with the same word', async () => {
    const station =
      '8812062,Sint-Agatha-Berchem/Berchem-Sainte-Agathe,Berchem-Sainte-Agathe,Sint-Agatha-Berchem';

    expect(await importAliases('Berchem Kerk', station)).toEqual([]);
  });
});
