import type { TransitMode } from '@transit/core';

/**
 * Cable trams (5) and funiculars (7, 1400) count as trams, monorails (12) as metros, and trolleybuses (11, 800) as
 * buses. Ferries, aerial lifts, aircraft and taxis resemble no mode. An extended type is listed by its hundreds.
 */
const ROUTE_TYPES_BY_MODE: [TransitMode, number[]][] = [
  ['tram', [0, 5, 7, 900, 1400]],
  ['metro', [1, 12, 400, 500, 600]],
  ['rail', [2, 100, 300]],
  ['bus', [3, 11, 200, 700, 800]],
];

export function findRouteTypeMode(routeType: number): TransitMode | undefined {
  const baseType = routeType < 100 ? routeType : routeType - (routeType % 100);
  return ROUTE_TYPES_BY_MODE.find(([, routeTypes]) => routeTypes.includes(baseType))?.[0];
}
