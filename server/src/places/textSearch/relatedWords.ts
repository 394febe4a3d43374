/** Translations and abbreviations that are looser than synonyms: names that differ in them are different names. */
const RELATED_WORD_LISTS = [
  'ziekenhuis kliniek az uz hopital clinique cliniques chu chr hospital clinic',
  'universiteit universite university unief unif',
  'brussel bruxelles brussels bxl',
  'centraal central cs',
  'kasteel chateau castle',
  'kerk eglise church',
  'markt market',
  'museum musee',
  'park parc',
  'plein place square',
  'stadion stade stadium',
  'strand plage beach',
].map((text) => text.split(' '));

/** Returns the words that can name the same kind of thing, such as "kliniek" for "uz". */
export function getRelatedWords(word: string): readonly string[] {
  return RELATED_WORD_LISTS.find((words) => words.includes(word)) ?? [];
}
