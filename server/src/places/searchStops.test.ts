import type { PlacesQuery } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { buildPlaceData } from './buildPlaceData';
import { searchPlaces } from './searchPlaces';

const TIMETABLE = buildTimetable(`
  trip  K1     K2     G      M      L      A      N      operator=nmbs
  T1    10:00  10:01  10:20  10:50  11:50  13:00  14:00
  trip  B1     B2     B3     B4     B5
  T2    10:00  10:10  10:20  10:30  10:40
  T3    11:00  11:10  -      11:30  11:40
  T4    12:00  12:10  -      12:30  12:40
  stop  K1  station=K   name=Kortrijk  aliases=fr:Courtrai
  stop  K2  station=K   name=Kortrijk  aliases=fr:Courtrai
  stop  G   station=SG  name=Gent-Sint-Pieters  aliases=fr:Gand-Saint-Pierre
  stop  M   station=SM  name="Bruxelles-Midi / Brussel-Zuid"
  stop  L   station=SL  name=Liège-Guillemins  aliases=de:Lüttich-Guillemins
  stop  A   station=SA  name=Ath
  stop  N   station=SN  name=Sint-Niklaas
  stop  B1  name="Sint-Agatha-Berchem Atheneum"
  stop  B2  name="Kortrijk Weide"
  stop  B3  name="Leke Kerk"
  stop  B4  name="Lede Kerk"
  stop  B5  name=Flagey  municipality=Ixelles
  stop  U   name=Ongebruikt`);

function searchStops(query: PlacesQuery, timetable = TIMETABLE) {
  return searchPlaces(timetable, buildPlaceData(timetable, null), query);
}

function searchNames(q: string, timetable = TIMETABLE): string[] {
  return searchStops({ q, lang: 'nl' }, timetable).places.map(({ name }) => name);
}

describe('stop search', () => {
  it.each(['Kortrijk', 'Courtrai'])('returns the one station first for %s', (q) => {
    const { places } = searchStops({ q });

    expect(places.findLastIndex(({ stopId }) => stopId?.startsWith('nmbs:K'))).toBe(0);
  });

  it('ranks a whole name above a busier stop whose name contains it', () => {
    expect(searchNames('Ath')).toEqual(['Ath', 'Sint-Agatha-Berchem Atheneum']);
  });

  it('ranks the busier of two equal matches first', () => {
    expect(searchNames('kerk')).toEqual(['Lede Kerk', 'Leke Kerk']);
  });

  it.each([
    ['accents, case and hyphens', 'LIEGE GUILLEMINS', 'Liège-Guillemins'],
    ['word order', 'pieters gent', 'Gent-Sint-Pieters'],
    ['St for Sint', 'st pieters', 'Gent-Sint-Pieters'],
    ['Saint for Sint', 'saint niklaas', 'Sint-Niklaas'],
    ['the word station', 'station kortrijk', 'Kortrijk'],
    ['the words gare de', 'gare de courtrai', 'Kortrijk'],
    ['a German alias', 'luttich', 'Liège-Guillemins'],
    ['mixed languages', 'brussel midi', 'Brussel-Zuid'],
    ['the municipality', 'flagey ixelles', 'Flagey'],
    ['two letters', 'ko', 'Kortrijk'],
    ['a wrong letter', 'kortrejk', 'Kortrijk'],
    ['a wrong first letter', 'cortrijk', 'Kortrijk'],
    ['a missing letter', 'guilemins', 'Liège-Guillemins'],
    ['an extra letter', 'flaggey', 'Flagey'],
    ['swapped letters', 'brussel ziud', 'Brussel-Zuid'],
    ['a typo in an unfinished word', 'guilem', 'Liège-Guillemins'],
    ['missing spaces', 'gentsintpieters', 'Gent-Sint-Pieters'],
    ['an extra space', 'kort rijk', 'Kortrijk'],
    ['a mode before the name', 'tram flagey', 'Flagey'],
    ['a mode after the name', 'flagey tram', 'Flagey'],
    ['a kind of place that the name lacks', 'place flagey', 'Flagey'],
    ['a related word', 'leke church', 'Leke Kerk'],
    ['the initials of a hyphenated name', 'gsp', 'Gent-Sint-Pieters'],
  ])('accepts %s', (_, q, expectedName) => {
    expect(searchNames(q)[0]).toBe(expectedName);
  });

  it.each(['', 'k', '?!', 'xyzzy', 'xyzzy flagey', 'tram halte', 'a'.repeat(200)])(
    'finds nothing for %j',
    (q) => {
      expect(searchNames(q)).toEqual([]);
    },
  );

  it('ranks the typed word above a related word of a busier stop', () => {
    const timetable = buildTimetable(`
      trip  A      B      X
      T1    10:00  10:10  10:20
      T2    11:00  -      11:20
      stop  A  name="Gent AZ"
      stop  B  name="Gent UZ"`);

    expect(searchNames('uz gent', timetable)).toEqual(['Gent UZ', 'Gent AZ']);
  });

  it('ranks the stop after a mode word above a name that begins with that word', () => {
    const timetable = buildTimetable(`
      trip  A      B
      T1    10:00  10:10
      stop  A  name=Leuven
      stop  B  name="Leuven Busleidengang"`);

    expect(searchNames('bus leuven', timetable)[0]).toBe('Leuven');
  });

  it('omits a name at one typo from a query that spells out another', () => {
    expect(searchNames('Lede Kerk')).toEqual(['Lede Kerk']);
  });

  it('omits a stop that no trip serves', () => {
    expect(searchNames('Ongebruikt')).toEqual([]);
  });

  it('keeps the local name as the title when an alias matches', () => {
    const { places } = searchStops({ q: 'gand', lang: 'fr' });

    expect(places[0].name).toBe('Gent-Sint-Pieters');
  });

  it('reports the matched alias', () => {
    const { places } = searchStops({ q: 'gand', lang: 'fr' });

    expect(places[0].matchedAlias).toBe('Gand-Saint-Pierre');
  });

  it.each([
    ['fr', 'Bruxelles-Midi'],
    ['en', 'Bruxelles-Midi / Brussel-Zuid'],
  ] as const)('titles a bilingual stop for the language %s', (lang, expectedName) => {
    expect(searchStops({ q: 'zuid', lang }).places[0].name).toBe(expectedName);
  });

  it('lists each line of a stop once, busiest first', () => {
    const timetable = buildTimetable(`
      trip  A      B
      T1    10:00  10:10  route=R1 line=7
      T2    11:00  11:10  route=R2 line=9
      T3    12:00  12:10  route=R3 line=9
      stop  A  name=Dorp`);

    const { routes } = searchStops({ q: 'dorp' }, timetable);

    expect(routes.map(({ shortName }) => shortName)).toEqual(['9', '7']);
  });

  it('includes the stop of each stop result', () => {
    expect(searchStops({ q: 'courtrai' }).stops).toMatchObject([{ id: 'nmbs:K', modes: ['rail'] }]);
  });
});
