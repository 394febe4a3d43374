import type { Route } from '@transit/core';
import type { RouteIndex } from './indexes';

export class RouteTable {
  readonly count: number;
  private readonly indexById: Map<string, RouteIndex>;

  constructor(private readonly routes: readonly Route[]) {
    this.count = routes.length;
    this.indexById = new Map(routes.map((route, routeIndex) => [route.id, routeIndex]));
  }

  findIndex(routeId: string): RouteIndex | undefined {
    return this.indexById.get(routeId);
  }

  getRoute(routeIndex: RouteIndex): Route {
    return this.routes[routeIndex];
  }

  /** Returns each distinct route once, for the `routes` array of a response. */
  getRoutes(routeIndexes: Iterable<RouteIndex>): Route[] {
    return [...new Set(routeIndexes)].map((routeIndex) => this.routes[routeIndex]);
  }
}
