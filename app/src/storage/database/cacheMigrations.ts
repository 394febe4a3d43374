import type { Migration } from './migrate';

export const CACHE_MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [
      `CREATE TABLE stops (
        id TEXT PRIMARY KEY,
        lat REAL NOT NULL,
        lon REAL NOT NULL,
        is_station INTEGER NOT NULL,
        name_length INTEGER NOT NULL,
        search_text TEXT NOT NULL,
        snapshot_version TEXT NOT NULL,
        stop_json TEXT NOT NULL
      )`,
      'CREATE INDEX stops_by_position ON stops (lat, lon)',
      // A search scans only this index, in result order, and ends at its limit.
      'CREATE INDEX stops_by_search_rank ON stops (is_station DESC, name_length, search_text)',
      'CREATE TABLE stop_portions (id TEXT PRIMARY KEY, snapshot_version TEXT NOT NULL, etag TEXT)',
      'CREATE TABLE responses (cache_key TEXT PRIMARY KEY, body_json TEXT NOT NULL)',
    ],
  },
  {
    version: 2,
    statements: [
      'ALTER TABLE stops ADD importance REAL NOT NULL DEFAULT 0',
      'DROP INDEX stops_by_search_rank',
      'CREATE INDEX stops_by_search_rank ON stops (is_station DESC, importance DESC, name_length, search_text)',
      // The stations stay, and the next sync downloads them again with their importance.
      "DELETE FROM stop_portions WHERE id = 'stations'",
    ],
  },
];
