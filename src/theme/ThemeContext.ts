import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette } from './tokens';

export type ColorScheme = keyof typeof palettes;

export const ThemeContext = createContext<ColorScheme>('light');

export function useColors(): Palette {
  return palettes[use(ThemeContext)];
}

/** Returns a hook for the styles of the current color scheme. Both are created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(palettes.light)),
    dark: StyleSheet.create(createStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ThemeContext)];
  };
}
