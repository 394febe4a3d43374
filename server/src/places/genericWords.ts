/** Words that riders add to a name to say what or where it is, as in "tram flagey" and "hopital erasme". */

const MODE_WORDS: ReadonlySet<string> = new Set([
  ...'bus tram metro train trein nmbs sncb stib mivb tec'.split(' '),
  ...'halte bushalte tramhalte arret stop busstation treinstation'.split(' '),
]);

/** These are also common in names, such as "Rue de la Station" and "Place de Belgique". */
const CATEGORY_WORDS: ReadonlySet<string> = new Set([
  ...'station gare railway plein place square campus zoo'.split(' '),
  ...'ziekenhuis hopital hospital stadion stade stadium'.split(' '),
  ...'belgie belgique belgien belgium'.split(' '),
]);

/** True for a word that says that the rider means a stop. */
export function isModeWord(word: string): boolean {
  return MODE_WORDS.has(word);
}

export function isGenericWord(word: string): boolean {
  return MODE_WORDS.has(word) || CATEGORY_WORDS.has(word);
}
