import type { TranslatedText } from '@transit/core';
import { compile } from 'html-to-text';

const MAX_DERIVED_HEADER_LENGTH = 80;

/** A first sentence under 25 characters ("Until May, works.") says too little, so the next one is included. */
const FIRST_SENTENCE_PATTERN = /^.{25,}?(?=[.!?](?:\s+\p{Lu}|$))|^.*/u;

/** Most texts are plain, and an HTML parser would drop the end of "Mons<Dour" and all of "<www.letec.be>". */
const LITERAL_LESS_THAN_PATTERN = /<(?!!|\/?[a-z][\w:]*(?:\s[^<>]*)?\/?>)/gi;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'lineBreak' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'td', 'th'].map((selector) => ({ selector, format: 'block' })),
  ],
});

/** Omits a language whose result is empty. */
export function mapTranslations(
  translatedText: TranslatedText,
  convertText: (text: string) => string,
): TranslatedText {
  const entries = Object.entries(translatedText).map(
    ([language, text]) => [language, convertText(text)] as const,
  );
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}

export function convertToPlainText(html: string): string {
  return convertHtml(html.replace(LITERAL_LESS_THAN_PATTERN, '&lt;'))
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns the first sentence of a plain text description, shortened at a word boundary. */
export function deriveHeader(description: string): string {
  const sentence = FIRST_SENTENCE_PATTERN.exec(description)?.[0] ?? '';
  if (sentence.length <= MAX_DERIVED_HEADER_LENGTH) return sentence;
  return `${sentence.slice(0, MAX_DERIVED_HEADER_LENGTH).replace(/[\s,]+\S*$/, '')}…`;
}
