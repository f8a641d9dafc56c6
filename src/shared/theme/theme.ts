import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The user's text size setting, where 1 is the default. */
  fontScale: number;
}

export const ThemeContext = createContext<Theme>({
  isDark: true,
  colors: DARK_COLORS,
  fontScale: 1,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
