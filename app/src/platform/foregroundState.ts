import { atom, type ReadableAtom } from 'nanostores';
import { AppState } from 'react-native';

/** iOS's `inactive` counts as the foreground: the app is still visible behind a system prompt. */
export function observeForegroundState(): ReadableAtom<boolean> {
  const isInForeground = atom(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isInForeground.set(state !== 'background'));
  return isInForeground;
}
