import type { UserDatabase, WriteResult } from './database/userDatabase';
import { getEndpointKey, replaceEndpointStop } from './endpoints';
import {
  createLabelledList,
  type AddResult,
  type LabelledList,
  type LabelledListDefinition,
  type RecordServices,
} from './labelledList';
import { journeyEndpointSchema, type SavedRoute, type StopSummary } from './records';

export const MAX_SAVED_ROUTE_COUNT = 30;

type RouteContent = Pick<SavedRoute, 'origin' | 'destination'>;
type RouteRow = { origin_json: string; destination_json: string };

const SAVED_ROUTE_LIST: LabelledListDefinition<RouteContent, RouteRow> = {
  tableName: 'saved_routes',
  maxItemCount: MAX_SAVED_ROUTE_COUNT,
  getKey: ({ origin, destination }) => `${getEndpointKey(origin)} ${getEndpointKey(destination)}`,
  parseContent: (row) => ({
    origin: journeyEndpointSchema.parse(JSON.parse(row.origin_json)),
    destination: journeyEndpointSchema.parse(JSON.parse(row.destination_json)),
  }),
  formatContent: ({ origin, destination }) => ({
    origin_json: JSON.stringify(origin),
    destination_json: JSON.stringify(destination),
  }),
};

export interface SavedRouteRepository extends Omit<LabelledList<RouteContent>, 'insertItem' | 'updateItem'> {
  addItem: (route: RouteContent & { label: string }) => AddResult;
  /** Swaps origin and destination. */
  reverseRoute: (id: string) => WriteResult | 'duplicate';
  replaceStop: (previousStopId: string, stop: StopSummary) => void;
}

export function createSavedRouteRepository(
  database: UserDatabase,
  services: RecordServices,
): SavedRouteRepository {
  const { insertItem, updateItem, ...list } = createLabelledList(database, services, SAVED_ROUTE_LIST);

  return {
    ...list,
    addItem: ({ origin, destination, label }) => insertItem({ origin, destination }, label),
    reverseRoute: (id) =>
      updateItem(id, ({ origin, destination }) => ({ origin: destination, destination: origin })),
    replaceStop(previousStopId, stop) {
      for (const { id, origin, destination } of list.items.get()) {
        if (![origin, destination].map(getEndpointKey).includes(previousStopId)) continue;
        updateItem(id, () => ({
          origin: replaceEndpointStop(origin, previousStopId, stop),
          destination: replaceEndpointStop(destination, previousStopId, stop),
        }));
      }
    },
  };
}
