/** Each value is both the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  display: 'BricolageGrotesque-Bold',
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  monospace: 'JetBrainsMono-Medium',
};

/** For Svg text. Without the weight, iOS substitutes the family's regular face. */
export const SVG_BOLD_FONT = { fontFamily: FONTS.bold, fontWeight: '700' };

export const TEXT_PRESETS = {
  hero: { fontFamily: FONTS.display, fontSize: 38, lineHeight: 44 },
  display: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.display, fontSize: 23, lineHeight: 29 },
  heading: { fontFamily: FONTS.display, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 23 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  axisStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  formula: { fontFamily: FONTS.monospace, fontSize: 17, lineHeight: 24 },
  formulaSmall: { fontFamily: FONTS.monospace, fontSize: 14, lineHeight: 22 },
};

export type TextPreset = keyof typeof TEXT_PRESETS;
