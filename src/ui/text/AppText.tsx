import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, useColors } from '../theme/colors';
import { useDisplayScale } from '../theme/displayScale';
import { MAX_FONT_SCALE } from '../theme/fontScale';
import { TEXT_PRESETS, type TextPreset } from '../theme/typography';

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  preset = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const displayScale = useDisplayScale();
  const { fontFamily, fontSize, lineHeight } = TEXT_PRESETS[preset];
  const presetStyle = {
    fontFamily,
    fontSize: fontSize * displayScale,
    lineHeight: lineHeight * displayScale,
    color: colors[color],
    textAlign: align,
  };
  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} style={[presetStyle, style]} />
  );
}
