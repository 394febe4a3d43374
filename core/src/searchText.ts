const CANONICAL_WORDS = new Map([
  ['st', 'sint'],
  ['ste', 'sint'],
  ['saint', 'sint'],
  ['sainte', 'sint'],
  ['sankt', 'sint'],
  ['gare', 'station'],
  ['bahnhof', 'station'],
]);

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

/** Maps the spellings of "Sint" and "station" in Belgium's languages to one word. */
export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}
