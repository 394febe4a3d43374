/** A STIB notice has neither title nor effect, but its wording is formulaic: "Works. Until May, bus 74 diverted via …". */
import type { AlertEffect, TranslatedText } from '@transit/core';
import { deriveHeader, mapTranslations } from '../../../realtime/alertDecoding/alertText';

interface Statement {
  effect: AlertEffect;
  text: string;
  phraseIndex: number;
}

/** The phrases that end a statement, in French, Dutch and English. */
const EFFECT_PATTERNS: [AlertEffect, RegExp][] = [
  [
    'NO_SERVICE',
    /(non|pas|plus) desservis?|supprimée?s?|niet (meer )?bediend|afgeschaft|geschrapt|not served|withdrawn/i,
  ],
  ['NO_SERVICE', /interrompue?s?|suspendue?s?|onderbroken|opgeschort|interrupted|suspended/i],
  ['DETOUR', /déviée?s?|omgeleid|diverted/i],
  ['STOP_MOVED', /d[ée]plac[ée]e?s?|verplaatst|\bmoved|relocated/i],
  [
    'MODIFIED_SERVICE',
    /(remplacée?s? par|vervangen door|replaced by) [\p{L}. -]{0,12}bus(sen|es| temporaire)?( \d+)?/iu,
  ],
  [
    'MODIFIED_SERVICE',
    /(prolongé|limité|remplacé)e?s?|verlengd|beperkt|vervangen|extended|limited|replaced/i,
  ],
  ['SIGNIFICANT_DELAYS', /\b(retards?|vertraging(en)?|delays?)\b/i],
];

const MAX_STATEMENT_LENGTH = 60;

/** A comma, a colon, or a full stop that does not end an abbreviation such as "temp." or "G.". */
const CLAUSE_SEPARATOR_PATTERN = /[,:]|(?<=[\p{L}]{5}|\d)\./u;

/** Returns the first clause that states an effect, up to the phrase that states it. */
function findStatement(description: string): Statement | undefined {
  const statements = EFFECT_PATTERNS.flatMap(([effect, pattern]) => {
    const match = pattern.exec(description);
    if (!match) return [];
    const subject = description.slice(0, match.index).split(CLAUSE_SEPARATOR_PATTERN).at(-1);
    return { effect, text: `${subject}${match[0]}`.trim(), phraseIndex: match.index };
  });
  return statements.sort((first, second) => first.phraseIndex - second.phraseIndex).at(0);
}

function deriveNoticeHeader(description: string): string {
  const text = findStatement(description)?.text;
  if (text === undefined || text.length > MAX_STATEMENT_LENGTH) return deriveHeader(description);
  return text[0].toUpperCase() + text.slice(1);
}

export function summarizeNotice(description: TranslatedText): {
  header: TranslatedText;
  effect: AlertEffect;
} {
  const statements = Object.values(description).flatMap((text) => findStatement(text) ?? []);
  return {
    header: mapTranslations(description, deriveNoticeHeader),
    effect: statements.at(0)?.effect ?? 'UNKNOWN_EFFECT',
  };
}
