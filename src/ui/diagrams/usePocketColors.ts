import { OBJECT_COLORS, useIsDarkTheme } from '../theme/colors';

const LIGHT_POCKET_COLORS = {
  red: OBJECT_COLORS.red,
  black: OBJECT_COLORS.ink,
  green: OBJECT_COLORS.green,
};
const DARK_POCKET_COLORS = { ...LIGHT_POCKET_COLORS, black: OBJECT_COLORS.slate };

export type PocketColors = typeof LIGHT_POCKET_COLORS;

/** The fill of each roulette pocket color. White text has a contrast of at least 4.5 on all. */
export function usePocketColors(): PocketColors {
  return useIsDarkTheme() ? DARK_POCKET_COLORS : LIGHT_POCKET_COLORS;
}
