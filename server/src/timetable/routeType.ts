import type { TransitMode } from '@transit/core';

/** An extended `route_type` is listed by its hundreds. */
const ROUTE_TYPES_BY_MODE: [TransitMode, number[]][] = [
  ['tram', [0, 5, 900]],
  ['metro', [1, 12, 400, 500, 600]],
  ['rail', [2, 100, 300]],
  ['bus', [3, 11, 200, 700, 800]],
];

export function findRouteTypeMode(routeType: number): TransitMode | undefined {
  const baseType = routeType < 100 ? routeType : routeType - (routeType % 100);
  return ROUTE_TYPES_BY_MODE.find(([, routeTypes]) => routeTypes.includes(baseType))?.[0];
}
