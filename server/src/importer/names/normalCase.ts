/** These stay in lower case inside a name: Villers-la-Ville, Heist-op-den-Berg. */
const PARTICLES = new Set(
  'à au aux d de den der des devant du en et l la le les lez op sous sur ten ter'.split(' '),
);
const ABBREVIATION_PATTERN = /^([^AEIOUY]{2,}|[IVX]+)$/;
const SAINT_ABBREVIATIONS = ['ST', 'STE'];

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && /\p{Lu}/u.test(text);
}

function convertWordCase(word: string, offset: number, text: string): string {
  const lowerCaseWord = word.toLowerCase();
  const isInnerWord = offset > 0 && offset + word.length < text.length && text[offset - 1] !== '/';
  if (isInnerWord && PARTICLES.has(lowerCaseWord)) return lowerCaseWord;
  // The article of 's Gravenvoeren.
  if (word.length === 1 && text[offset - 1] === "'") return lowerCaseWord;
  const isAbbreviation =
    ABBREVIATION_PATTERN.test(word.normalize('NFD')) && !SAINT_ABBREVIATIONS.includes(word);
  return isAbbreviation ? word : word[0] + lowerCaseWord.slice(1);
}

/** Text that has a lower-case letter is returned unchanged. */
export function toNormalCase(text: string): string {
  return isUpperCase(text) ? text.replace(/\p{L}+/gu, convertWordCase) : text;
}
