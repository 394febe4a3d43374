import { DEFAULT_WALK_SPEED_MPS } from '@transit/core';
import type { ReadableAtom } from 'nanostores';
import { createStoredTable, type TableMapping } from './database/storedTable';
import type { UserDatabase, WriteResult } from './database/userDatabase';
import { settingsSchema, type Settings } from './records';

const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  dimEstimated: true,
  walkSpeedMps: DEFAULT_WALK_SPEED_MPS,
  isArrivalReminderEnabled: false,
  lastStaticRefresh: null,
};

const SETTINGS_TABLE: TableMapping<Settings, { name: string; value_json: string }> = {
  tableName: 'settings',
  parseRows: (rows) =>
    settingsSchema.loose().parse({
      ...DEFAULT_SETTINGS,
      ...Object.fromEntries<unknown>(rows.map((row) => [row.name, JSON.parse(row.value_json)])),
    }),
  formatRows: (settings) =>
    Object.entries(settings).map(([name, value]) => ({ name, value_json: JSON.stringify(value) })),
};

export interface SettingsRepository {
  values: ReadableAtom<Settings>;
  updateValues: (changes: Partial<Settings>) => WriteResult;
}

export function createSettingsRepository(database: UserDatabase): SettingsRepository {
  const { value: values, saveValue } = createStoredTable(database, SETTINGS_TABLE);
  return { values, updateValues: (changes) => saveValue({ ...values.get(), ...changes }) };
}
