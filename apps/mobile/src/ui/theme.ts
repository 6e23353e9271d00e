import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens.ts';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };
export const STAGE_THEME: Theme = { colorScheme: 'dark', colors: { ...DARK_COLORS, background: '#000000' } };

/** A tablet's detail pane is set off from the list by its background. */
export const DETAIL_PANE_THEMES = {
  light: { colorScheme: 'light', colors: { ...LIGHT_COLORS, background: LIGHT_COLORS.surface } },
  dark: { colorScheme: 'dark', colors: { ...DARK_COLORS, background: DARK_COLORS.surface } },
} satisfies Record<Theme['colorScheme'], Theme>;

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that gives the styles for the current theme. `buildStyles` runs once per theme.
 *
 * @example const useStyles = createThemedStyles(({ colors }) => ({ card: { backgroundColor: colors.surface } }));
 */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
