import { findRouteTypeMode } from '../../timetable/routeType';
import type { CsvRow } from '../files/csvRow';
import type { FeedRoute } from '../gtfs/gtfsFeed';
import { getInteger, getNewId, normalizeName } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

export interface RoutesTable {
  routes: FeedRoute[];
  routeIndexesById: Map<string, number>;
  /** Valid routes whose `route_type` has no mode, such as ferries. */
  omittedRouteIds: Set<string>;
}

function findColor(row: CsvRow, column: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(row.get(column))?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

export async function readRoutes(tables: GtfsTables): Promise<RoutesTable> {
  const routes: FeedRoute[] = [];
  const routeIndexesById = new Map<string, number>();
  const omittedRouteIds = new Set<string>();
  await tables.readTable('routes.txt', ['route_id', 'route_type'], (row) => {
    const feedId = getNewId(row, 'route_id', routeIndexesById);
    const longName = normalizeName(row.get('route_long_name'));
    const shortName = row.get('route_short_name') || longName;
    const routeType = getInteger(row, 'route_type');
    const mode = findRouteTypeMode(routeType);
    if (!mode) {
      omittedRouteIds.add(feedId);
      tables.problemLog.addOmittedRoute(shortName || feedId, routeType);
      return;
    }
    routes.push({
      id: tables.getLocalId(feedId),
      agencyId: tables.getLocalId(row.get('agency_id')) || undefined,
      shortName,
      longName,
      mode,
      color: findColor(row, 'route_color'),
      textColor: findColor(row, 'route_text_color'),
    });
    routeIndexesById.set(feedId, routes.length - 1);
  });
  return { routes, routeIndexesById, omittedRouteIds };
}
