import type { ZodType } from 'zod';
import type { CacheDatabase } from '../database/cacheDatabase';

/** Leaves room for the departures and details of all 50 favourites and 100 other stops. */
const MAX_RESPONSE_COUNT = 300;

/** The most recently saved API responses, for use offline. */
export class ResponseCache {
  constructor(private readonly database: CacheDatabase) {}

  /** Gives null also for a body that an older version of the app saved in another shape. */
  findResponse<Body>(cacheKey: string, schema: ZodType<Body>): Promise<Body | null> {
    return this.database.readValue<{ body_json: string }, Body | null>(
      { sql: 'SELECT body_json FROM responses WHERE cache_key = ?', parameters: [cacheKey] },
      ([row]) => (row && schema.safeParse(JSON.parse(row.body_json)).data) ?? null,
    );
  }

  saveResponse(cacheKey: string, body: unknown): Promise<void> {
    return this.database.runTransaction([
      // REPLACE assigns a new rowid, so rowid order is saving order.
      { sql: 'REPLACE INTO responses VALUES (?, ?)', parameters: [cacheKey, JSON.stringify(body)] },
      {
        sql: `DELETE FROM responses
          WHERE rowid NOT IN (SELECT rowid FROM responses ORDER BY rowid DESC LIMIT ${MAX_RESPONSE_COUNT})`,
      },
    ]);
  }
}
