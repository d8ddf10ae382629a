import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { themes, type Colors, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(themes.day);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the styles once for each palette and returns a hook that selects the current ones. */
export function createStyleHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByPalette = {
    day: buildStyles(themes.day.colors),
    night: buildStyles(themes.night.colors),
  };
  return function useStyles() {
    return stylesByPalette[useTheme().palette];
  };
}
