import { describe, expect, it } from 'vitest';
import { parseGtfs } from '../../../test/import/importInMemory';

describe('routes.txt', () => {
  it.each([
    [0, 'tram'],
    [1, 'metro'],
    [2, 'rail'],
    [3, 'bus'],
    [5, 'tram'],
    [7, 'tram'],
    [11, 'bus'],
    [12, 'metro'],
    [109, 'rail'],
    [401, 'metro'],
    [405, 'metro'],
    [714, 'bus'],
    [800, 'bus'],
    [900, 'tram'],
    [1400, 'tram'],
  ])('reads route_type %i as %s', async (routeType, expectedMode) => {
    const { feed } = await parseGtfs({ 'routes.txt': `route_id,route_type\nR1,${routeType}` });

    expect(feed.routes[0].mode).toBe(expectedMode);
  });
});

describe.each([
  ['a ferry', 4],
  ['an aerial lift', 6],
  ['a water transport service', 1000],
])('the route of %s', (_, routeType) => {
  const texts = {
    'routes.txt': `
      route_id,route_short_name,route_type
      R1,1,3
      R2,V1,${routeType}`,
    'trips.txt': `
      trip_id,route_id,service_id
      T1,R1,S1
      T2,R2,S1`,
  };

  it('is omitted', async () => {
    const { feed } = await parseGtfs(texts);

    expect(feed.routes).toMatchObject([{ id: 'R1' }]);
  });

  it('is reported by name, not as a bad row', async () => {
    const { problems } = await parseGtfs(texts);

    expect(problems).toMatchObject({
      badRowCount: 0,
      omittedRoutes: [`route "V1" is omitted: route_type ${routeType} is not a train, metro, tram or bus`],
    });
  });
});
