import type { ReadableAtom } from 'nanostores';
import { createStoredTable, type TableMapping } from './database/storedTable';
import type { UserDatabase, WriteResult } from './database/userDatabase';
import { getEndpointKey, replaceEndpointStop } from './endpoints';
import { placeEndpointSchema, type JourneyEndpoint, type PlaceEndpoint, type StopSummary } from './records';

const MAX_RECENT_SEARCH_COUNT = 10;

const RECENT_SEARCH_TABLE: TableMapping<PlaceEndpoint[], { endpoint_json: string }> = {
  tableName: 'recent_searches',
  parseRows: (rows) => rows.map((row) => placeEndpointSchema.parse(JSON.parse(row.endpoint_json))),
  formatRows: (endpoints) => endpoints.map((endpoint) => ({ endpoint_json: JSON.stringify(endpoint) })),
};

export interface RecentSearchRepository {
  /** Newest first. */
  items: ReadableAtom<PlaceEndpoint[]>;
  /** Ignores `currentLocation`. */
  addItem: (endpoint: JourneyEndpoint) => WriteResult;
  clear: () => WriteResult;
  replaceStop: (previousStopId: string, stop: StopSummary) => void;
}

export function createRecentSearchRepository(database: UserDatabase): RecentSearchRepository {
  const { value: items, saveValue, deleteRows } = createStoredTable(database, RECENT_SEARCH_TABLE);
  const getItemsWithout = (key: string): PlaceEndpoint[] =>
    items.get().filter((item) => getEndpointKey(item) !== key);

  return {
    items,
    addItem(endpoint) {
      if (endpoint.type === 'currentLocation') return 'ok';
      return saveValue(
        [endpoint, ...getItemsWithout(getEndpointKey(endpoint))].slice(0, MAX_RECENT_SEARCH_COUNT),
      );
    },
    clear: deleteRows,
    replaceStop(previousStopId, stop) {
      if (!items.get().map(getEndpointKey).includes(previousStopId)) return;
      saveValue(getItemsWithout(stop.id).map((item) => replaceEndpointStop(item, previousStopId, stop)));
    },
  };
}
