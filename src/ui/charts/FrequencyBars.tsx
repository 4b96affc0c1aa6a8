import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { useWindowClass } from '../layout/useWindowClass';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { useFontScale } from '../theme/fontScale';
import { FrequencyBar } from './FrequencyBar';

const CHARACTER_WIDTH = 8;
const MAX_THICK_BAR_COUNT = 4;
/** Labels that would take more of a row than this move above their bars. */
const MAX_INLINE_LABEL_SHARE = 0.34;

interface LabeledBar {
  label: string;
  value: number;
  valueLabel: string;
  markValue?: number;
  isHighlighted: boolean;
}

interface FrequencyBarsProps {
  /** The text equivalent, with the chart's numbers. */
  description: string;
  bars: readonly LabeledBar[];
}

/** Horizontal bars, for a few outcomes with labels of any length. */
export function FrequencyBars({ description, bars }: FrequencyBarsProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const { isTablet } = useWindowClass();
  const textScale = useFontScale() * useDisplayScale();

  function getColumnWidth(texts: readonly string[]): number {
    return ((max(texts, text => text.length) ?? 0) + 0.5) * CHARACTER_WIDTH * textScale;
  }

  const maxValue = max(bars, bar => Math.max(bar.value, bar.markValue ?? 0)) || 1;
  const labelWidth = getColumnWidth(bars.map(bar => bar.label));
  const valueWidth = getColumnWidth(bars.map(bar => bar.valueLabel));
  const isLabelInline = labelWidth <= width * MAX_INLINE_LABEL_SHARE;

  return (
    <View accessible role="img" aria-label={description} style={styles.chart} onLayout={onLayout}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.row}>
          <AppText
            preset="label"
            color={bar.isHighlighted ? 'text' : 'textMuted'}
            style={isLabelInline ? { width: labelWidth } : styles.stackedLabel}
          >
            {bar.label}
          </AppText>
          <FrequencyBar
            value={bar.value}
            markValue={bar.markValue}
            maxValue={maxValue}
            isThick={isTablet && bars.length <= MAX_THICK_BAR_COUNT}
            color={bar.isHighlighted ? 'observed' : 'observedMuted'}
          />
          <AppText preset="label" align="right" style={{ minWidth: valueWidth }}>
            {bar.valueLabel}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  stackedLabel: { width: '100%' },
});
