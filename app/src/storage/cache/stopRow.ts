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

export function listStopNames({ localName, nameNl, nameFr, nameEn, aliases }: Stop): string[] {
  return [localName, nameNl, nameFr, nameEn, ...aliases.map(({ name }) => name)].filter(
    (name) => name !== null,
  );
}

function getSearchText(stop: Stop): string {
  const words = splitSearchWords([...listStopNames(stop), stop.municipality].join(' '));
  return [...new Set(words.flatMap(getSynonyms))].map(markWordStart).join(' ');
}

export function formatStopRow(stop: Stop, snapshotVersion: string): SqlRow {
  return {
    id: stop.id,
    lat: stop.lat,
    lon: stop.lon,
    is_station: Number(stop.modes.includes('rail')),
    importance: stop.importance ?? 0,
    // A rider types one language of a bilingual localName.
    name_length: (stop.nameFr ?? stop.localName).length,
    search_text: getSearchText(stop),
    snapshot_version: snapshotVersion,
    stop_json: JSON.stringify(stop),
  };
}
