import type { Route } from '@transit/core';
import type { RouteIndex } from './indexes';

export class RouteTable {
  readonly count: number;
  private readonly indexById: Map<string, RouteIndex>;
  private readonly distinctAgencyIds: Set<string | null>;

  constructor(
    private readonly routes: readonly Route[],
    private readonly agencyIds: readonly (string | null)[],
  ) {
    this.count = routes.length;
    this.distinctAgencyIds = new Set(agencyIds);
    this.indexById = new Map(routes.map((route, routeIndex) => [route.id, routeIndex]));
  }

  findIndex(routeId: string): RouteIndex | undefined {
    return this.indexById.get(routeId);
  }

  getRoute(routeIndex: RouteIndex): Route {
    return this.routes[routeIndex];
  }

  /** Tests that `agencyId` is one of several agencies in an operator's feed. */
  hasAgency(agencyId: string): boolean {
    return this.distinctAgencyIds.has(agencyId);
  }

  getAgencyId(routeIndex: RouteIndex): string | null {
    return this.agencyIds[routeIndex];
  }

  /** Returns each distinct route once, for the `routes` array of a response. */
  getRoutes(routeIndexes: Iterable<RouteIndex>): Route[] {
    return [...new Set(routeIndexes)].map((routeIndex) => this.routes[routeIndex]);
  }
}
