import type { UserDatabase, WriteResult } from './database/userDatabase';
import { truncateLabel } from './label';
import {
  createLabelledList,
  type AddResult,
  type LabelledList,
  type LabelledListDefinition,
  type RecordServices,
} from './labelledList';
import {
  departureFilterSchema,
  stopSummarySchema,
  type DepartureFilter,
  type FavouriteStop,
  type StopSummary,
} from './records';

export const MAX_FAVOURITE_COUNT = 50;

type FavouriteContent = Pick<FavouriteStop, 'stop' | 'filter'>;
type FavouriteRow = { stop_id: string; stop_json: string; filter_json: string };

const FAVOURITE_LIST: LabelledListDefinition<FavouriteContent, FavouriteRow> = {
  tableName: 'favourite_stops',
  maxItemCount: MAX_FAVOURITE_COUNT,
  getKey: ({ stop }) => stop.id,
  parseContent: (row) => ({
    stop: stopSummarySchema.parse(JSON.parse(row.stop_json)),
    filter: departureFilterSchema.nullable().parse(JSON.parse(row.filter_json)),
  }),
  formatContent: ({ stop, filter }) => ({
    stop_id: stop.id,
    stop_json: JSON.stringify(stop),
    filter_json: JSON.stringify(filter),
  }),
};

export interface FavouriteRepository extends Omit<
  LabelledList<FavouriteContent>,
  'insertItem' | 'updateItem'
> {
  /** `label` defaults to the stop's local name. */
  addItem: (stop: StopSummary, label?: string, filter?: DepartureFilter | null) => AddResult;
  setFilter: (id: string, filter: DepartureFilter | null) => WriteResult | 'duplicate';
  /** Leaves the favourite unchanged if `stop` is already another favourite. */
  replaceStop: (previousStopId: string, stop: StopSummary) => void;
}

export function createFavouriteRepository(
  database: UserDatabase,
  services: RecordServices,
): FavouriteRepository {
  const { insertItem, updateItem, ...list } = createLabelledList(database, services, FAVOURITE_LIST);

  return {
    ...list,
    addItem: (stop, label = truncateLabel(stop.localName), filter = null) =>
      insertItem({ stop, filter }, label),
    setFilter: (id, filter) => updateItem(id, () => ({ filter })),
    replaceStop(previousStopId, stop) {
      const favourite = list.items.get().find((item) => item.stop.id === previousStopId);
      if (!favourite) return;
      // The member stop ids change together with the id of their group.
      updateItem(favourite.id, ({ filter }) => ({
        stop,
        filter: filter?.type === 'memberStop' ? null : filter,
      }));
    },
  };
}
