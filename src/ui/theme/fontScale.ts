import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** The scale at which text is drawn. The system's own fontScale reaches 3.57 on iOS. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
