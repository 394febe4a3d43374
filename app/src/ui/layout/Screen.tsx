import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surface } from '../primitives/Surface';

interface ScreenProps {
  surface?: 'background' | 'card';
  children: ReactNode;
}

/** Clears the status bar and side cut-outs. The tab bar, or else the screen's list, clears the bottom. */
export function Screen({ surface = 'background', children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Surface name={surface} style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </Surface>
  );
}
