import { describe, expect, it } from 'vitest';
import { importGtfs, parseGtfs } from '../../../test/import/importInMemory';
import { inspectTrip, getStopById } from '../../../test/timetable/inspectTimetable';
import { adaptStibFeed } from './adaptStibFeed';

const stib = {
  'stops.txt': `
    stop_id,stop_name,stop_lat,stop_lon
    A,PORTE DE HAL,50.83,4.34
    B,HEROS,50.80,4.34
    C,LOUISE,50.83,4.35`,
  'translations.txt': `
    field_name,field_value,language,translation
    stop_name,HEROS,fr,Héros
    stop_name,HEROS,nl,Helden
    stop_name,LOUISE,fr,Louise
    stop_name,LOUISE,nl,Louiza`,
};

describe('the STIB timetable', () => {
  it('names a stop in both official languages', async () => {
    expect(getStopById(await importGtfs({ stib }), 'stib:C')).toMatchObject({
      localName: 'Louise / Louiza',
      nameFr: 'Louise',
      nameNl: 'Louiza',
      aliases: [],
    });
  });

  it('gives a name without translations normal case', async () => {
    expect(getStopById(await importGtfs({ stib }), 'stib:A').localName).toBe('Porte de Hal');
  });

  it('names a stop in Flanders in Dutch', async () => {
    const { feed } = await parseGtfs(stib);
    const municipality = { localName: 'Vilvoorde', nameNl: null, nameFr: null, translations: [] };
    const findLocality = () => ({ postcode: '1800', municipality, village: null });

    const { stopLabels } = adaptStibFeed(feed, { railStations: new Map(), localities: [], findLocality });

    expect(stopLabels[1]).toMatchObject({
      localName: 'Helden',
      nameFr: null,
      aliases: [{ language: 'fr', name: 'Héros' }],
    });
  });

  it.each([
    ['LOUISE', 'Louise / Louiza'],
    ['HEROS DEVIE FERMETURE BOIS', 'Héros / Helden'],
  ])('shows headsign "%s" of a trip to HEROS as "%s"', async (feedHeadsign, expectedHeadsign) => {
    const trips = `trip_id,route_id,service_id,trip_headsign\nT1,R1,S1,${feedHeadsign}`;

    const timetable = await importGtfs({ stib: { ...stib, 'trips.txt': trips } });

    expect(inspectTrip(timetable, 'stib:T1').headsign).toBe(expectedHeadsign);
  });
});
