import type { Stop } from '@transit/core';
import { buildStop, STOPS } from '../../../dev/fixtures/stops';
import { createTestStorage } from '../../../test/support/createTestStorage';

async function createStopCache(stops: Stop[] = Object.values(STOPS)) {
  const storage = await createTestStorage();
  await storage.stopPortions.saveStops(stops, 'snapshot-1');
  return storage.stops;
}

it('finds the stops inside a view', async () => {
  const cache = await createStopCache([STOPS.central, STOPS.leuven]);

  expect(await cache.findInBounds({ west: 4.6, south: 50.8, east: 4.8, north: 50.9 })).toEqual([
    STOPS.leuven,
  ]);
});

it('finds only stops with trains as stations', async () => {
  const cache = await createStopCache([STOPS.central, STOPS.bourse]);

  expect(await cache.findStations()).toEqual([STOPS.central]);
});

it('lists stops within walking distance, nearest first', async () => {
  const cache = await createStopCache([STOPS.central, STOPS.deBrouckere, STOPS.flagey]);

  expect(await cache.findNearby(STOPS.bourse, 5)).toEqual([STOPS.deBrouckere, STOPS.central]);
});

it.each([
  ['gent sint p', STOPS.gentSintPieters],
  ['PIETERS, Gent', STOPS.gentSintPieters],
  ['gand st-pierre', STOPS.gentSintPieters],
  ['liege guil', STOPS.liegeGuillemins],
  ['louiza', STOPS.louise],
  ['Brussel ste', STOPS.stephanie],
])('finds a stop for "%s"', async (text, expectedStop) => {
  const cache = await createStopCache();

  expect(await cache.searchStops(text)).toEqual([expectedStop]);
});

it('ranks stations first, then short names', async () => {
  const busStop = buildStop({ id: 'tec:1', localName: 'Ath Pont' });
  const athus = buildStop({ id: 'nmbs:1', localName: 'Athus-Frontière', modes: ['rail'] });
  const ath = buildStop({ id: 'nmbs:2', localName: 'Ath', modes: ['rail'] });
  const cache = await createStopCache([busStop, athus, ath]);

  expect(await cache.searchStops('Ath')).toEqual([ath, athus, busStop]);
});

it('ranks a busier station above one with a shorter name', async () => {
  const dampoort = { ...STOPS.gentDampoort, importance: 55 };
  const sintPieters = { ...STOPS.gentSintPieters, importance: 75 };
  const cache = await createStopCache([dampoort, sintPieters]);

  expect(await cache.searchStops('gent')).toEqual([sintPieters, dampoort]);
});

it.each(['*', "' OR 1=1 --", 'ieters', 'a b '.repeat(50) + 'q'])('finds nothing for "%s"', async (text) => {
  const cache = await createStopCache();

  expect(await cache.searchStops(text)).toEqual([]);
});
