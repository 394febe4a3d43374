import type { BoundingBox, Stop } from '@transit/core';
import type { CacheDatabase } from '../database/cacheDatabase';
import { buildInsertStatements } from '../database/insertStatement';
import { formatStopRow, getBoundsParameters, IN_BOUNDS_CONDITION } from './stopRow';

/** The stops that one request downloads. */
export interface StopPortion {
  id: string;
  bounds: BoundingBox;
  isStationsOnly: boolean;
}

export interface PortionVersion {
  snapshotVersion: string;
  etag: string | null;
}

type PortionRow = { id: string; snapshot_version: string; etag: string | null };

/** Writes the stop cache, and records which portions are complete so that a download can resume. */
export class StopPortionRepository {
  constructor(private readonly database: CacheDatabase) {}

  getVersionsByPortionId(): Promise<Map<string, PortionVersion>> {
    return this.database.readValue(
      { sql: 'SELECT * FROM stop_portions' },
      (rows: PortionRow[]) =>
        new Map(rows.map((row) => [row.id, { snapshotVersion: row.snapshot_version, etag: row.etag }])),
    );
  }

  saveStops(stops: readonly Stop[], snapshotVersion: string): Promise<void> {
    const rows = stops.map((stop) => formatStopRow(stop, snapshotVersion));
    return this.database.runTransaction(buildInsertStatements('REPLACE INTO stops', rows));
  }

  /** Removes the stops of `portion` that were not saved for `snapshotVersion`. */
  removeOutdatedStops({ bounds, isStationsOnly }: StopPortion, snapshotVersion: string): Promise<void> {
    return this.database.runTransaction([
      {
        sql: `DELETE FROM stops WHERE ${IN_BOUNDS_CONDITION} AND is_station >= ? AND snapshot_version != ?`,
        parameters: [...getBoundsParameters(bounds), Number(isStationsOnly), snapshotVersion],
      },
    ]);
  }

  saveVersion(portion: StopPortion, { snapshotVersion, etag }: PortionVersion): Promise<void> {
    return this.database.runTransaction([
      { sql: 'REPLACE INTO stop_portions VALUES (?, ?, ?)', parameters: [portion.id, snapshotVersion, etag] },
    ]);
  }
}
