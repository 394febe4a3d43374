import {
  getBoundsAround,
  getDistanceMeters,
  splitSearchWords,
  type BoundingBox,
  type Coordinate,
  type Stop,
} from '@transit/core';
import type { SqlValue } from '../../services/sqlDatabase';
import type { CacheDatabase } from '../database/cacheDatabase';
import { getBoundsParameters, IN_BOUNDS_CONDITION, markWordStart } from './stopRow';

export const NEARBY_RADIUS_METERS = 1500;
const MAX_SEARCH_RESULT_COUNT = 20;
/** The order of the index `stops_by_search_rank`. */
const SEARCH_ORDER = 'is_station DESC, importance DESC, name_length';

/** Reads the cached stop groups. StopPortionRepository writes them. */
export class StopCache {
  constructor(private readonly database: CacheDatabase) {}

  async findById(stopId: string): Promise<Stop | null> {
    const [stop] = await this.selectStops('id = ?', [stopId]);
    return stop ?? null;
  }

  findStations(): Promise<Stop[]> {
    return this.selectStops('is_station = 1', []);
  }

  findInBounds(bounds: BoundingBox): Promise<Stop[]> {
    return this.selectStops(IN_BOUNDS_CONDITION, getBoundsParameters(bounds));
  }

  /** Nearest first. */
  async findNearby(center: Coordinate, limit: number): Promise<Stop[]> {
    const stops = await this.findInBounds(getBoundsAround(center, NEARBY_RADIUS_METERS));
    return stops
      .map((stop) => ({ stop, distanceMeters: getDistanceMeters(center, stop) }))
      .filter(({ distanceMeters }) => distanceMeters <= NEARBY_RADIUS_METERS)
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .slice(0, limit)
      .map(({ stop }) => stop);
  }

  /** Each word of `text` must start a word of a name or alias. Stations come first, the busiest leading, then short names. */
  async searchStops(text: string): Promise<Stop[]> {
    const words = splitSearchWords(text);
    if (words.length === 0) return [];

    const conditions = words.map(() => 'search_text GLOB ?');
    return this.selectStops(
      `${conditions.join(' AND ')} ORDER BY ${SEARCH_ORDER} LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
      // A search word has only letters and digits, so it holds no GLOB wildcard.
      words.map((word) => `*${markWordStart(word)}*`),
    );
  }

  /** One concatenated string crosses into JavaScript faster than one object per row. */
  private selectStops(whereClause: string, parameters: SqlValue[]): Promise<Stop[]> {
    const sql = `SELECT group_concat(stop_json) AS stops_json FROM (SELECT stop_json FROM stops WHERE ${whereClause})`;
    return this.database.readValue<{ stops_json: string | null }, Stop[]>(
      { sql, parameters },
      ([row]) => JSON.parse(`[${row?.stops_json ?? ''}]`) as Stop[],
    );
  }
}
