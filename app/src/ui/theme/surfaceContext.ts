import { createContext, useContext } from 'react';
import { useTheme } from './themeContext';
import { TONE_COLORS, type ColorName, type Tone } from './themes';

export type SurfaceName = 'background' | 'card' | 'inverse';

export const SurfaceContext = createContext<SurfaceName>('background');

export function useSurfaceColor(): string {
  return useTheme().colors[useContext(SurfaceContext)];
}

/** A neutral control has the card colour on the screen background, and the fill colour on a card. */
export function useToneColors(tone: Tone): { foreground: ColorName; backgroundColor: string } {
  const { colors } = useTheme();
  const isOnBackground = useContext(SurfaceContext) === 'background';
  const { foreground, background } = TONE_COLORS[tone];
  return { foreground, backgroundColor: colors[tone === 'neutral' && isOnBackground ? 'card' : background] };
}
