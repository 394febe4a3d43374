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
import { rankStops } from './stopRanking';
import { getBoundsParameters, IN_BOUNDS_CONDITION, markWordStart } from './stopRow';

export const BRUSSELS_CENTER: Coordinate = { lat: 50.846, lon: 4.352 };
export const NEARBY_RADIUS_METERS = 1500;
const MAX_SEARCH_RESULT_COUNT = 20;
const MAX_SEARCH_CANDIDATE_COUNT = 60;
/** The square of the length of a degree of longitude in Belgium, in degrees of latitude. */
const SQUARED_LONGITUDE_SCALE = 0.4;
/** Stations in the order of the index `stops_by_search_rank`, then names that the text can cover, then the nearest. */
const CANDIDATE_ORDER = `is_station DESC, importance DESC, name_length <= ? DESC,
  (lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * ${SQUARED_LONGITUDE_SCALE}`;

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

  /** Each word of `text` must start a word of a name or alias. SQLite selects candidates, and `rankStops` orders them. */
  async searchStops(text: string, center: Coordinate = BRUSSELS_CENTER): Promise<Stop[]> {
    const words = splitSearchWords(text);
    if (words.length === 0) return [];

    const conditions = words.map(() => 'search_text GLOB ?');
    // A search word has only letters and digits, so it holds no GLOB wildcard.
    const patterns = words.map((word) => `*${markWordStart(word)}*`);
    const candidates = await this.selectStops(
      `${conditions.join(' AND ')} ORDER BY ${CANDIDATE_ORDER} LIMIT ${MAX_SEARCH_CANDIDATE_COUNT}`,
      [...patterns, text.length, center.lat, center.lat, center.lon, center.lon],
    );
    return rankStops(candidates, words, center).slice(0, MAX_SEARCH_RESULT_COUNT);
  }

  /** One concatenated string crosses into JavaScript faster than one object per row. */
  private selectStops(whereClause: string, parameters: SqlValue[]): Promise<Stop[]> {
    const sql = `SELECT group_concat(stop_json) AS stops_json FROM (SELECT stop_json FROM stops WHERE ${whereClause})`;
    return this.database.readValue<{ stops_json: string | null }, Stop[]>(
      { sql, parameters },
      // Each stop was validated before it was saved, and a view can hold thousands.
      ([row]) => JSON.parse(`[${row?.stops_json ?? ''}]`) as Stop[],
    );
  }
}
