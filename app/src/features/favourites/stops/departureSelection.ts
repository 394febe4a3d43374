import type { DepartureItem } from '../../departures';

export const ROW_COUNT = 2;

/** Returns the first departures. If they are all cancelled, the last row is the next one that runs. */
export function selectDepartures(items: readonly DepartureItem[]): DepartureItem[] {
  const firstItems = items.slice(0, ROW_COUNT);
  const runningItem = items.find(({ display }) => display.state !== 'cancelled');
  return runningItem && !firstItems.includes(runningItem)
    ? [...firstItems.slice(0, -1), runningItem]
    : firstItems;
}
