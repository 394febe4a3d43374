import { normalizeHouseNumber } from './addressData';

const BOX_WORDS = new Set(['bus', 'bte', 'boite', 'box']);
const HOUSE_NUMBER_PATTERN = /^\d{1,4}([a-z]{1,3}\d*)?$/;
const HOUSE_SUFFIX_PATTERN = /^([a-z]|bis|ter)$/;
/** A postcode has four digits; a shorter number after the house number is a box, as in "16/2". */
const BOX_NUMBER_PATTERN = /^b?\d{1,3}$/;
/** A street name, a house number and a postcode can each hold a number. */
const MAX_NUMBER_COUNT = 3;

export interface AddressQuery {
  streetWords: string[];
  houseNumber: string;
}

function parseAddressAt(words: readonly string[], numberPosition: number): AddressQuery {
  let end = numberPosition + 1;
  if (HOUSE_SUFFIX_PATTERN.test(words.at(end) ?? '')) end++;
  const houseNumber = normalizeHouseNumber(words.slice(numberPosition, end).join(''));
  if (BOX_WORDS.has(words[end])) end += 2;
  else if (BOX_NUMBER_PATTERN.test(words.at(end) ?? '')) end++;
  return { streetWords: words.toSpliced(numberPosition, end - numberPosition), houseNumber };
}

/** Returns one interpretation of `words` for each number that can be the house number. */
export function parseAddressQueries(words: readonly string[]): AddressQuery[] {
  return [...words.keys()]
    .filter((position) => HOUSE_NUMBER_PATTERN.test(words[position]))
    .slice(0, MAX_NUMBER_COUNT)
    .map((position) => parseAddressAt(words, position))
    .filter(({ streetWords }) => streetWords.some((word) => /^[a-z]{2}/.test(word)));
}
