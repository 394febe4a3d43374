/** Words that riders type for one another. The first of each list is canonical. */
const SYNONYM_LISTS = [
  ['sint', 'saint', 'sainte', 'sankt', 'st', 'ste'],
  ['station', 'gare', 'bahnhof'],
  ['airport', 'luchthaven', 'aeroport', 'flughafen'],
  ['centraal', 'central', 'centrale'],
  ['centrum', 'centre', 'center', 'zentrum'],
  ['boulevard', 'bd', 'bld', 'blvd'],
  ['chaussee', 'chee'],
  ['steenweg', 'stwg'],
  ['route', 'rte'],
  ['avenue', 'av'],
  ['place', 'pl'],
  ['bruxelles', 'bxl'],
];
const SYNONYMS_BY_WORD = new Map(
  SYNONYM_LISTS.flatMap((synonyms) => synonyms.map((word) => [word, synonyms])),
);

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  const unaccentedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/ß/g, 'ss');
  return unaccentedText.match(/[a-z0-9]+/g) ?? [];
}

/** Returns `word` with its translations and abbreviations, such as "saint" and "st" for "sint". */
export function getSynonyms(word: string): readonly string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [word];
}

/** Maps all synonyms to one word. */
export function getCanonicalWord(word: string): string {
  return getSynonyms(word)[0] ?? word;
}
