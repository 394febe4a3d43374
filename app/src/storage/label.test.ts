import { getLabelLength, isValidLabel, normalizeLabel, truncateLabel } from './label';

it.each([
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a flag', '🇧🇪'],
  ['a letter with a combining accent', 'e\u0301'],
])('counts %s as one character', (_description, text) => {
  expect(getLabelLength(text)).toBe(1);
});

it.each([
  ['40 emoji', '🏠'.repeat(40), true],
  ['40 letters between spaces', `  ${'a'.repeat(40)}  `, true],
  ['41 letters', 'a'.repeat(41), false],
  ['only white space', ' \u00a0\n', false],
  ['only zero-width characters', '\u200b\u200d', false],
])('decides whether a label of %s is valid', (_description, text, expectedIsValid) => {
  expect(isValidLabel(text)).toBe(expectedIsValid);
});

it('gives pasted text the same label as typed text', () => {
  expect(normalizeLabel('\ufeff\u200b Chez\u00a0\r\nmamy\t')).toBe('Chez mamy');
});

it('shortens a long name to 40 characters with an ellipsis', () => {
  expect(truncateLabel('Berchem-Sainte-Agathe / Sint-Agatha-Berchem')).toBe(
    'Berchem-Sainte-Agathe / Sint-Agatha-Ber…',
  );
});
