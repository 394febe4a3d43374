import { resolveLanguage } from './resolveLanguage';

it.each([
  ['system', 'nl-BE', 'nl'],
  ['system', 'fr_FR', 'fr'],
  ['system', 'de-BE', 'en'],
  ['fr', 'nl-BE', 'fr'],
] as const)('resolves the setting %s on a %s phone to %s', (setting, systemLanguageTag, expected) => {
  expect(resolveLanguage(setting, systemLanguageTag)).toBe(expected);
});
