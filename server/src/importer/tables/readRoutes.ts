import type { TransitMode } from '@transit/core';
import { findRouteTypeMode } from '../../timetable/routeType';
import type { CsvRow } from '../files/csvRow';
import type { FeedRoute } from '../gtfs/gtfsFeed';
import { getInteger, getNewId, normalizeName, rejectField } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

export interface RoutesTable {
  routes: FeedRoute[];
  routeIndexesById: Map<string, number>;
}

function getMode(row: CsvRow): TransitMode {
  const mode = findRouteTypeMode(getInteger(row, 'route_type'));
  return mode ?? rejectField(row, 'route_type', 'is not a train, metro, tram or bus');
}

function findColor(row: CsvRow, column: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(row.get(column))?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

export async function readRoutes(tables: GtfsTables): Promise<RoutesTable> {
  const routes: FeedRoute[] = [];
  const routeIndexesById = new Map<string, number>();
  await tables.readTable('routes.txt', ['route_id', 'route_type'], (row) => {
    const feedId = getNewId(row, 'route_id', routeIndexesById);
    const longName = normalizeName(row.get('route_long_name'));
    routes.push({
      id: tables.getLocalId(feedId),
      shortName: row.get('route_short_name') || longName,
      longName,
      mode: getMode(row),
      color: findColor(row, 'route_color'),
      textColor: findColor(row, 'route_text_color'),
    });
    routeIndexesById.set(feedId, routes.length - 1);
  });
  return { routes, routeIndexesById };
}
