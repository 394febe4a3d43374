import type { Migration } from './migrate';

export const USER_MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [
      `CREATE TABLE favourite_stops (
        id TEXT PRIMARY KEY,
        label TEXT NOT NULL,
        created_at INTEGER NOT NULL,
        sort_index INTEGER NOT NULL,
        stop_id TEXT NOT NULL UNIQUE,
        stop_json TEXT NOT NULL,
        filter_json TEXT NOT NULL
      )`,
      `CREATE TABLE saved_routes (
        id TEXT PRIMARY KEY,
        label TEXT NOT NULL,
        created_at INTEGER NOT NULL,
        sort_index INTEGER NOT NULL,
        origin_json TEXT NOT NULL,
        destination_json TEXT NOT NULL
      )`,
      'CREATE TABLE recent_searches (endpoint_json TEXT NOT NULL)',
      'CREATE TABLE settings (name TEXT PRIMARY KEY, value_json TEXT NOT NULL)',
      `CREATE TABLE ride_follows (
        id TEXT PRIMARY KEY,
        trip_id TEXT NOT NULL,
        alight_stop_id TEXT NOT NULL,
        state TEXT NOT NULL,
        notified_at INTEGER,
        started_at INTEGER NOT NULL,
        context_json TEXT NOT NULL
      )`,
    ],
  },
];
