import { getSynonyms, splitSearchWords, type BoundingBox, type Stop } from '@transit/core';
import type { SqlRow } from '../../services/sqlDatabase';

export const IN_BOUNDS_CONDITION = 'lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?';

export function getBoundsParameters({ south, north, west, east }: BoundingBox): number[] {
  return [south, north, west, east];
}

/** In `search_text` a capital marks a word's start. SQLite skips to one faster than it tries each space. */
export function markWordStart(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function getSearchText({ localName, nameNl, nameFr, nameEn, municipality, aliases }: Stop): string {
  const names = [localName, nameNl, nameFr, nameEn, municipality, ...aliases.map(({ name }) => name)];
  const words = splitSearchWords(names.join(' '));
  return [...new Set(words.flatMap(getSynonyms))].map(markWordStart).join(' ');
}

export function formatStopRow(stop: Stop, snapshotVersion: string): SqlRow {
  return {
    id: stop.id,
    lat: stop.lat,
    lon: stop.lon,
    is_station: Number(stop.modes.includes('rail')),
    importance: stop.importance ?? 0,
    // A bilingual localName would rank every Brussels stop last.
    name_length: (stop.nameFr ?? stop.localName).length,
    search_text: getSearchText(stop),
    snapshot_version: snapshotVersion,
    stop_json: JSON.stringify(stop),
  };
}
