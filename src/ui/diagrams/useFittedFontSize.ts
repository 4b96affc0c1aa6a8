import { useChartLabelMetrics } from '../charts/ChartLabel';
import { useDisplayScale } from '../theme/displayScale';
import { TEXT_PRESETS, type TextPreset } from '../theme/typography';

/** The preset's font size, reduced until a ChartLabel of `characterCount` fits in `width`. */
export function useFittedFontSize(
  preset: TextPreset,
  characterCount: number,
  width: number,
): number {
  const { characterWidth } = useChartLabelMetrics();
  const fittingSize = (TEXT_PRESETS.axis.fontSize * width) / (characterCount * characterWidth);
  return Math.min(TEXT_PRESETS[preset].fontSize, fittingSize) * useDisplayScale();
}
