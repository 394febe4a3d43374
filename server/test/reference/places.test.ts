import type { Place } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { generateSearchQueries, isExpectedPlace, QUERY_KINDS } from '../../dev/randomQueries/searchQueries';
import { searchPlaces } from '../../src/places/searchPlaces';
import { Timetable } from '../../src/timetable/timetable';
import { loadReferenceSnapshot } from './referenceData';

const snapshot = await loadReferenceSnapshot();
const timetable = new Timetable(snapshot.timetable);

function findPlaces(q: string): Place[] {
  return searchPlaces(timetable, snapshot.places, { q }).places;
}

describe('place search on the reference data', () => {
  it.each([
    ['Kortrijk', 'Kortrijk'],
    ['Courtrai', 'Kortrijk'],
    ['Ath', 'Ath'],
    ['gand', 'Gent-Sint-Pieters'],
    ['st pieters', 'Gent-Sint-Pieters'],
    ['brussel zuid', 'Bruxelles-Midi / Brussel-Zuid'],
    ['gare du midi', 'Bruxelles-Midi / Brussel-Zuid'],
    ['luik', 'Liège-Guillemins'],
    ['airport', 'Brussels Airport - Zaventem'],
    ['antwerpen', 'Antwerpen-Centraal'],
    ["gare d'anvers", 'Antwerpen-Centraal'],
    ['antwerpen cs', 'Antwerpen-Centraal'],
    ['aeroport de bruxelles', 'Brussels Airport - Zaventem'],
    ['lln', 'Louvain-la-Neuve'],
    ['train namur', 'Namur'],
    ['train station bruges', 'Brugge'],
  ])('answers %j with the station %s', (q, expectedName) => {
    expect(findPlaces(q)[0]).toMatchObject({ name: expectedName, stopId: expect.stringMatching(/^nmbs:/) });
  });

  it.each([
    ['uz leuven', 'Leuven Gasthuisberg Kliniek'],
    ['uz gent', 'Gent UZ'],
    ['ziekenhuis gent', 'Gent UZ'],
    ['hopital erasme', 'Erasme / Erasmus'],
    ['zoo planckendael', 'Muizen Planckendael'],
    ['halte korenmarkt', 'Gent Korenmarkt'],
    ['gent zuid', 'Gent Zuid'],
    ['ulb', 'ULB'],
  ])('answers %j with the stop %s', (q, expectedName) => {
    expect(findPlaces(q)[0]).toMatchObject({ type: 'stop', name: expectedName });
  });

  it.each(['wetstraat 16', 'rue de la loi 16 bruxelles'])('answers %j with the address', (q) => {
    expect(findPlaces(q)[0]).toMatchObject({ type: 'address', name: 'Rue de la Loi / Wetstraat 16' });
  });

  it('answers a postcode with its municipality', () => {
    expect(findPlaces('9000')[0]).toMatchObject({ name: 'Gent', isMunicipality: true });
  });

  it.each(QUERY_KINDS)('has the expected result among the first five for 19 in 20 queries: %s', (kind) => {
    const queries = generateSearchQueries(timetable.stops, snapshot.places.addresses, {
      kind,
      count: 500,
      seed: 2,
    });

    const answeredQueries = queries.filter(({ q, expectedPlace }) =>
      findPlaces(q)
        .slice(0, 5)
        .some((place) => isExpectedPlace(place, expectedPlace)),
    );

    expect(answeredQueries.length / queries.length).toBeGreaterThanOrEqual(0.95);
  });
});
