import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../text/AppText';
import { useDisplayScale } from '../theme/displayScale';
import { TEXT_PRESETS } from '../theme/typography';

// Larger labels would cover the plot. Each chart's numbers are also given as scalable text.
const MAX_LABEL_FONT_SCALE = 1.3;
const AVERAGE_CHARACTER_WIDTH = 7.2;

export function ChartLabel(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      preset="axis"
      color="textMuted"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...props}
    />
  );
}

/** The size of a ChartLabel's text, for reserving room and thinning labels. */
export function useChartLabelMetrics(): { characterWidth: number; lineHeight: number } {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const scale = fontScale * useDisplayScale();
  return {
    characterWidth: AVERAGE_CHARACTER_WIDTH * scale,
    lineHeight: TEXT_PRESETS.axis.lineHeight * scale,
  };
}
