import type { ReadableAtom } from 'nanostores';
import type { AppServices } from '../services/appServices';
import type { SqlRow } from '../services/sqlDatabase';
import { createStoredTable } from './database/storedTable';
import type { UserDatabase, WriteResult } from './database/userDatabase';
import { isValidLabel, normalizeLabel } from './label';
import type { LabelledRecord } from './records';

export type RenameResult = WriteResult | 'invalidLabel';
export type AddResult = RenameResult | 'duplicate' | 'limitReached';

export type RecordServices = Pick<AppServices, 'createId' | 'deviceClock'>;

type LabelledRow = { id: string; label: string; created_at: number; sort_index: number };

export interface LabelledListDefinition<Content, Row extends SqlRow> {
  tableName: string;
  maxItemCount: number;
  /** Items with equal keys are duplicates. */
  getKey: (content: Content) => string;
  parseContent: (row: Row) => Content;
  formatContent: (content: Content) => Row;
}

export interface LabelledList<Content, Item = Content & LabelledRecord> {
  items: ReadableAtom<Item[]>;
  insertItem: (content: Content, label: string) => AddResult;
  updateItem: (id: string, getChanges: (item: Item) => Partial<Content>) => WriteResult | 'duplicate';
  renameItem: (id: string, label: string) => RenameResult;
  moveItem: (id: string, targetIndex: number) => WriteResult;
  removeItem: (id: string) => WriteResult;
  /** Undoes `removeItem`: puts `item` back at its `sortIndex`. */
  restoreItem: (item: Item) => AddResult;
}

function insertAt<Item>(items: Item[], index: number, item: Item): Item[] {
  const clampedIndex = Math.max(0, index);
  return [...items.slice(0, clampedIndex), item, ...items.slice(clampedIndex)];
}

/** The rules that favourites and saved routes share: limit, labels, duplicates, order and undo. */
export function createLabelledList<Content, Row extends SqlRow>(
  database: UserDatabase,
  { createId, deviceClock }: RecordServices,
  { tableName, maxItemCount, getKey, parseContent, formatContent }: LabelledListDefinition<Content, Row>,
): LabelledList<Content> {
  type Item = Content & LabelledRecord;

  const { value: items, saveValue } = createStoredTable<Item[], Row & LabelledRow>(database, {
    tableName,
    parseRows: (rows) =>
      rows.map((row, sortIndex) => {
        const { id, label, created_at: createdAt } = row;
        return { ...parseContent(row), id, label, createdAt, sortIndex };
      }),
    formatRows: (savedItems) =>
      savedItems.map((item) => {
        const { id, label, createdAt, sortIndex } = item;
        return { ...formatContent(item), id, label, created_at: createdAt, sort_index: sortIndex };
      }),
  });

  const findItem = (id: string): Item | undefined => items.get().find((item) => item.id === id);
  const getOtherItems = (id: string): Item[] => items.get().filter((item) => item.id !== id);
  const isDuplicate = (item: Item): boolean =>
    getOtherItems(item.id).some((otherItem) => getKey(otherItem) === getKey(item));

  function saveInOrder(orderedItems: Item[]): WriteResult {
    return saveValue(
      orderedItems.map((item, index) => (item.sortIndex === index ? item : { ...item, sortIndex: index })),
    );
  }

  function saveItem(item: Item): WriteResult {
    return saveInOrder(insertAt(getOtherItems(item.id), item.sortIndex, item));
  }

  function saveNewItem(item: Item): AddResult {
    if (!isValidLabel(item.label)) return 'invalidLabel';
    if (isDuplicate(item)) return 'duplicate';
    return getOtherItems(item.id).length >= maxItemCount ? 'limitReached' : saveItem(item);
  }

  function updateRecord(id: string, changes: Partial<LabelledRecord>): WriteResult {
    const item = findItem(id);
    return item ? saveItem({ ...item, ...changes }) : 'ok';
  }

  return {
    items,
    insertItem: (content, label) =>
      saveNewItem({
        ...content,
        id: createId(),
        label: normalizeLabel(label),
        createdAt: deviceClock.getEpochMs(),
        sortIndex: items.get().length,
      }),
    updateItem(id, getChanges) {
      const item = findItem(id);
      if (!item) return 'ok';
      const updatedItem = { ...item, ...getChanges(item) };
      return isDuplicate(updatedItem) ? 'duplicate' : saveItem(updatedItem);
    },
    renameItem: (id, label) =>
      isValidLabel(label) ? updateRecord(id, { label: normalizeLabel(label) }) : 'invalidLabel',
    moveItem: (id, targetIndex) => updateRecord(id, { sortIndex: targetIndex }),
    removeItem: (id) => saveInOrder(getOtherItems(id)),
    restoreItem: saveNewItem,
  };
}
