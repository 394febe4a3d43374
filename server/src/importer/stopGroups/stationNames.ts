import type { StopLabel } from '../names/stopLabel';
import { getComparedNames, getNameWords } from './nameMatching';

const STATION_WORDS = new Set(['station', 'stationshalte', 'stationsplein', 'busstation', 'busterminal']);

/** "Rue de la Gare" and "Oud Station" are stops of their own. */
const EXCLUDED_FIRST_WORDS = new Set(['ancienne', 'avenue', 'chemin', 'oud', 'oude', 'route', 'rue']);

export function isNamedAfterStation(stop: StopLabel, station: StopLabel): boolean {
  const stationNames = [station.localName, ...station.aliases.map(({ name }) => name)];
  const stationWords = new Set(stationNames.flatMap(getNameWords));
  return getComparedNames(stop)
    .map(getNameWords)
    .filter((words) => words.length > 0 && !EXCLUDED_FIRST_WORDS.has(words[0]))
    .some(
      (words) =>
        words.some((word) => STATION_WORDS.has(word)) ||
        // Dutch joins the two: "Zuidstation", "Sint-Pietersstation".
        words.every((word) => stationWords.has(word.replace(/station$/, ''))),
    );
}
