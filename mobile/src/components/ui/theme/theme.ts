import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
}

export const themes = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(darkColors)),
    light: StyleSheet.create(buildStyles(lightColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
