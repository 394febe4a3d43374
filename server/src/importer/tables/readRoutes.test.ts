import { describe, expect, it } from 'vitest';
import { parseGtfs } from '../../../test/import/importInMemory';

describe('routes.txt', () => {
  it.each([
    [0, 'tram'],
    [1, 'metro'],
    [2, 'rail'],
    [3, 'bus'],
    [109, 'rail'],
    [401, 'metro'],
    [714, 'bus'],
    [900, 'tram'],
  ])('reads route_type %i as %s', async (routeType, expectedMode) => {
    const { feed } = await parseGtfs({ 'routes.txt': `route_id,route_type\nR1,${routeType}` });

    expect(feed.routes[0].mode).toBe(expectedMode);
  });
});
