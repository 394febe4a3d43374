import { describe, expect, it } from 'vitest';
import {
  findMunicipalityName,
  findNextStopName,
  findTranslation,
  getHeadsign,
  getStopName,
} from './localization';

describe('getStopName', () => {
  it.each([
    ['nl', 'Louiza'],
    ['fr', 'Louise'],
    ['en', 'Louise / Louiza'],
  ])('names a Brussels stop in %s as %s', (language, expected) => {
    const stop = { localName: 'Louise / Louiza', nameNl: 'Louiza', nameFr: 'Louise', nameEn: null };

    expect(getStopName(stop, language)).toBe(expected);
  });
});

describe('findMunicipalityName', () => {
  it.each([
    ['Ixelles / Elsene', 'nl', 'Elsene'],
    ['Ixelles / Elsene', 'fr', 'Ixelles'],
    ['Ixelles / Elsene', 'en', 'Ixelles / Elsene'],
    ['Liège', 'nl', 'Liège'],
    [null, 'fr', null],
  ])('names %s in %s %s', (municipality, language, expected) => {
    expect(findMunicipalityName({ municipality }, language)).toBe(expected);
  });
});

describe('findNextStopName', () => {
  it.each([
    ['nl', 'Louiza'],
    ['fr', 'Louise'],
    ['en', 'Louise / Louiza'],
  ])('names a Brussels stop in %s as %s', (language, expected) => {
    const stop = { nextStopName: 'Louise / Louiza', nextStopNameNl: 'Louiza', nextStopNameFr: 'Louise' };

    expect(findNextStopName(stop, language)).toBe(expected);
  });
});

describe('getHeadsign', () => {
  it('keeps the local headsign when the language has no official one', () => {
    expect(getHeadsign({ headsign: 'Oostende', headsignNl: null, headsignFr: null }, 'fr')).toBe('Oostende');
  });
});

describe('findTranslation', () => {
  it('prefers the requested language', () => {
    expect(findTranslation({ nl: 'Werken', fr: 'Travaux' }, 'fr')).toEqual({
      language: 'fr',
      text: 'Travaux',
    });
  });

  it('prefers another interface language to German', () => {
    expect(findTranslation({ de: 'Arbeiten', nl: 'Werken' }, 'fr')).toEqual({
      language: 'nl',
      text: 'Werken',
    });
  });

  it('falls back to any language', () => {
    expect(findTranslation({ de: 'Arbeiten' }, 'fr')).toEqual({ language: 'de', text: 'Arbeiten' });
  });
});
