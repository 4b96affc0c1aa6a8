import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS, useIsDarkTheme } from './colors';

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
