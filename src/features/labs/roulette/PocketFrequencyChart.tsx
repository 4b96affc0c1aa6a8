import { max, range } from 'd3-array';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPocketColor, POCKETS } from '../../../experiments/labs/rouletteWheel';
import { FrequencyBar } from '../../../ui/charts/FrequencyBar';
import type { FrequencyBars } from '../../../ui/charts/FrequencyBars';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { usePocketColors } from '../../../ui/diagrams/usePocketColors';
import { useMeasuredWidth } from '../../../ui/layout/useMeasuredWidth';
import { AppText } from '../../../ui/text/AppText';
import { OBJECT_COLORS } from '../../../ui/theme/colors';
import { SPACING } from '../../../ui/theme/dimensions';
import { useDisplayScale } from '../../../ui/theme/displayScale';
import { useFontScale } from '../../../ui/theme/fontScale';

const MIN_COLUMN_WIDTH = 120;
const POCKET_LABEL_WIDTH = 24;
const CHARACTER_WIDTH = 7;

/** Takes one bar per pocket, in pocket order, and sets them in as many columns as fit. */
export function PocketFrequencyChart({
  description,
  bars,
}: ComponentProps<typeof FrequencyBars>): ReactElement {
  const pocketColors = usePocketColors();
  const { width, onLayout } = useMeasuredWidth();
  const textScale = useFontScale() * useDisplayScale();
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * textScale)));
  const rowCount = Math.ceil(POCKETS.length / columnCount);
  const maxValue = max(bars, bar => Math.max(bar.value, bar.markValue ?? 0)) || 1;
  const valueWidth =
    ((max(bars, bar => bar.valueLabel.length) ?? 0) + 0.4) * CHARACTER_WIDTH * textScale;

  function renderRow(pocket: number): ReactElement {
    const { value, valueLabel, markValue, isHighlighted } = bars[pocket];
    const backgroundColor = pocketColors[getPocketColor(pocket)];
    return (
      <View key={pocket} style={styles.row}>
        <View style={[styles.pocket, { backgroundColor, width: POCKET_LABEL_WIDTH * textScale }]}>
          <AppText preset="axisStrong" align="center" style={styles.pocketLabel}>
            {pocket}
          </AppText>
        </View>
        <AppText
          preset={isHighlighted ? 'axisStrong' : 'axis'}
          color={isHighlighted ? 'text' : 'textMuted'}
          style={{ minWidth: valueWidth }}
        >
          {valueLabel}
        </AppText>
        <FrequencyBar
          value={value}
          markValue={markValue}
          maxValue={maxValue}
          color={isHighlighted ? 'observed' : 'observedMuted'}
        />
      </View>
    );
  }

  return (
    <AccessibleImage description={description} style={styles.chart} onLayout={onLayout}>
      {range(0, POCKETS.length, rowCount).map(firstPocket => (
        <View key={firstPocket} style={styles.column}>
          {POCKETS.slice(firstPocket, firstPocket + rowCount).map(renderRow)}
        </View>
      ))}
    </AccessibleImage>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  pocket: { paddingVertical: 1, borderRadius: 6 },
  pocketLabel: { color: OBJECT_COLORS.white },
});
