import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the styles once per theme, and returns a hook that selects those of the current theme. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByThemeName = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByThemeName[useTheme().name];
  };
}
