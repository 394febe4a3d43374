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

it('ranks stations above other stops', async () => {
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

describe('ranking around Leuven', () => {
  function buildBusStop(localName: string, distanceKm: number, fields: Partial<Stop> = {}) {
    const lat = STOPS.leuven.lat + distanceKm / 111;
    return buildStop({ id: `delijn:${localName}`, localName, lat, lon: STOPS.leuven.lon, ...fields });
  }

  it.each([
    {
      rule: 'a whole name above a nearer part of a name',
      first: buildBusStop('Gent Kerk', 50, { municipality: 'Gent' }),
      second: buildBusStop('Oude Kerk', 1),
    },
    {
      rule: 'a whole word above a nearer prefix',
      first: buildBusStop('Oude Kerk', 50),
      second: buildBusStop('Kerkhof', 1),
    },
    {
      rule: 'a name above a nearer municipality',
      first: buildBusStop('Kerkhof', 50),
      second: buildBusStop('Dorp', 1, { municipality: 'Kerkom' }),
    },
    {
      rule: 'the nearer of two equal matches first',
      first: buildBusStop('Kerkstraat', 1),
      second: buildBusStop('Kerkhof', 50),
    },
    {
      rule: 'a metro stop above a slightly nearer bus stop',
      first: buildBusStop('Kerkstraat', 3, { modes: ['metro'] }),
      second: buildBusStop('Kerkhof', 2),
    },
  ])('ranks $rule', async ({ first, second }) => {
    const cache = await createStopCache([second, first]);

    expect(await cache.searchStops('kerk', STOPS.leuven)).toEqual([first, second]);
  });

  it.each([
    ['the nearest stop', buildBusStop('Kerkhoflaan', 1)],
    ['a distant whole name', buildBusStop('Kerk', 50)],
  ])('finds %s among 200 matches', async (_description, expectedStop) => {
    const otherStops = Array.from({ length: 200 }, (_, index) => buildBusStop(`Kerkweg ${index}`, 10));
    const cache = await createStopCache([...otherStops, expectedStop]);

    expect((await cache.searchStops('kerk', STOPS.leuven))[0]).toEqual(expectedStop);
  });
});

it.each(['*', "' OR 1=1 --", 'ieters', 'a b '.repeat(50) + 'q'])('finds nothing for "%s"', async (text) => {
  const cache = await createStopCache();

  expect(await cache.searchStops(text)).toEqual([]);
});
