import { createContext, useContext } from 'react';

export const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EFECE5',
  surfaceRaised: '#FFFFFF',
  border: '#E3DFD6',
  controlBorder: '#DAD5C9',
  borderStrong: '#8B8CA0',
  text: '#191A2E',
  textMuted: '#5E6076',
  primary: '#4B3FD6',
  primaryMuted: '#C8C4F3',
  primarySoft: '#E9E7FC',
  onPrimary: '#FFFFFF',
  estimate: '#A85500',
  estimateSoft: '#FDEBCF',
  observed: '#00756B',
  observedMuted: '#AED4CF',
  observedSoft: '#D5F2EC',
  danger: '#C22B3E',
  dangerSoft: '#FCE3E4',
  infoSoft: '#DCECFB',
  highlight: '#FFDF9E',
  brand: '#4B3FD6',
  onBrand: '#FFFFFF',
  onBrandMuted: '#8179E2',
  scrim: 'rgba(17, 18, 30, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#11121E',
  surface: '#1C1D2E',
  surfaceMuted: '#272940',
  surfaceRaised: '#454869',
  border: '#32344D',
  controlBorder: '#484B6C',
  borderStrong: '#70739A',
  text: '#F3F2FA',
  textMuted: '#A6A8C0',
  primary: '#A59DFF',
  primaryMuted: '#4F4A8F',
  primarySoft: '#2B2858',
  onPrimary: '#15123F',
  estimate: '#FFB955',
  estimateSoft: '#3D2E17',
  observed: '#4AD9C4',
  observedMuted: '#2B6363',
  observedSoft: '#123A38',
  danger: '#FF8A94',
  dangerSoft: '#43202A',
  infoSoft: '#1A3049',
  highlight: '#6B4A14',
  brand: '#4B3FD6',
  onBrand: '#FFFFFF',
  onBrandMuted: '#8179E2',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Colors of drawn objects (dice, balls, cards), which are the same in both themes. */
export const OBJECT_COLORS = {
  indigo: '#5B4FE9',
  darkIndigo: '#3B31B5',
  teal: '#16B5A0',
  amber: '#FFB02E',
  orange: '#E8730C',
  red: '#D63545',
  blue: '#2470D6',
  green: '#0E8259',
  purple: '#9645D1',
  pink: '#F48FBF',
  slate: '#565978',
  ink: '#23243A',
  white: '#FFFFFF',
};

export type ObjectColorName = keyof typeof OBJECT_COLORS;

const LIGHT_OBJECT_COLORS: readonly ObjectColorName[] = [
  'amber',
  'orange',
  'pink',
  'teal',
  'white',
];

/** Returns a text color with a contrast of at least 4.5 on the given object color. */
export function getObjectTextColor(color: ObjectColorName): string {
  return LIGHT_OBJECT_COLORS.includes(color) ? OBJECT_COLORS.ink : OBJECT_COLORS.white;
}

/** App subscribes to the system theme once, instead of every text and control. */
export const DarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(DarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}
