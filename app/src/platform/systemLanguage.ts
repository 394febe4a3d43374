import { atom, type ReadableAtom } from 'nanostores';
import { getLocales } from 'react-native-localize';

function getSystemLanguageTag(): string {
  return getLocales()[0]?.languageTag ?? 'en';
}

/** Android keeps the app running while the rider changes the language in the system settings. */
export function observeSystemLanguage(isInForeground: ReadableAtom<boolean>): ReadableAtom<string> {
  const languageTag = atom(getSystemLanguageTag());
  isInForeground.listen(() => languageTag.set(getSystemLanguageTag()));
  return languageTag;
}
