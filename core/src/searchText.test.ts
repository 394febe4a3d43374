import { describe, expect, it } from 'vitest';
import { getCanonicalWord, splitSearchWords } from './searchText';

describe('splitSearchWords', () => {
  it.each([
    ['Liège-Guillemins', ['liege', 'guillemins']],
    ['Braine-l’Alleud', ['braine', 'l', 'alleud']],
    ['Aachener Straße 68', ['aachener', 'strasse', '68']],
    ['BELŒIL', ['beloeil']],
    [' - ', []],
  ])('splits %j', (text, expectedWords) => {
    expect(splitSearchWords(text)).toEqual(expectedWords);
  });
});

describe('getCanonicalWord', () => {
  it.each([
    ['st', 'sint'],
    ['sainte', 'sint'],
    ['gare', 'station'],
    ['markt', 'markt'],
  ])('maps %s to %s', (word, expectedWord) => {
    expect(getCanonicalWord(word)).toBe(expectedWord);
  });
});
