import type { StyleSheet } from 'react-native';

import { type Theme, type ThemeName, useTheme } from './ThemeProvider';

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  const getStyles = (theme: Theme) => (stylesByTheme[theme.name] ??= buildStyles(theme));

  return function useStyles() {
    return getStyles(useTheme());
  };
}
