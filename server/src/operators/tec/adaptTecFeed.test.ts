import { describe, expect, it } from 'vitest';
import { importGtfs, parseRailStations } from '../../../test/import/importInMemory';
import { inspectTrip, getStopById } from '../../../test/timetable/inspectTimetable';

/** Trip T1 ends at stop B. */
function createFeed(nameOfStopB: string) {
  return { tec: { 'stops.txt': `stop_id,stop_name,stop_lat,stop_lon\nA,A,51,4\nB,${nameOfStopB},51,4.1` } };
}

describe('the TEC timetable', () => {
  it.each([
    ['CHARLEROI Tirou', 'Charleroi Tirou'],
    ['VILLERS-LA-VILLE Abbaye', 'Villers-la-Ville Abbaye'],
    ["BRAINE-L'ALLEUD Gare", "Braine-l'Alleud Gare"],
    ['LA REID Centre', 'La Reid Centre'],
    ["'S GRAVENVOEREN Kerk", "'s Gravenvoeren Kerk"],
    ['NIL-ST-VINCENT Place', 'Nil-St-Vincent Place'],
    ['COMINES/KOMEN SNCB/STATION', 'Comines/Komen SNCB/Station'],
    ['SART-TILMAN CHU', 'Sart-Tilman CHU'],
    ['BANDE N4', 'Bande N4'],
    ['Viaduc de Conques', 'Viaduc de Conques'],
  ])('writes "%s" as "%s"', async (feedName, expectedName) => {
    expect(getStopById(await importGtfs(createFeed(feedName)), 'tec:B').localName).toBe(expectedName);
  });

  it('restores the accents of a locality from other place names', async () => {
    const railStations = await parseRailStations('8841004,Liège-Guillemins');

    const timetable = await importGtfs(createFeed('LIEGE Opéra'), { railStations });

    expect(getStopById(timetable, 'tec:B').localName).toBe('Liège Opéra');
  });

  it('uses the last stop, without its platform, as the headsign', async () => {
    const timetable = await importGtfs(createFeed('GEMBLOUX Gare - Quai 4'));

    expect(inspectTrip(timetable, 'tec:T1').headsign).toBe('Gembloux Gare');
  });

  it('makes a route without a colour yellow', async () => {
    const { routes } = await importGtfs({ tec: { 'routes.txt': 'route_id,route_type\nR1,3' } });

    expect(routes.getRoute(0)).toMatchObject({ color: '#FFCD00', textColor: '#000000' });
  });
});
