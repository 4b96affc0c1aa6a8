import type Fraction from 'fraction.js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercentage } from '../../../format/formatNumber';
import { convertToNumber } from '../../../probability/ratio';
import { ValueSlider } from '../../../ui/controls/ValueSlider';
import type { ColorName } from '../../../ui/theme/colors';
import { SPACING } from '../../../ui/theme/dimensions';

interface PercentageSliderProps {
  label: string;
  /** The parsed text, or null while it is empty or invalid. */
  probability: Fraction | null;
  onChangeText: (text: string) => void;
  color: ColorName;
}

/** Writes a whole percentage into the text box that it accompanies. */
export function PercentageSlider({
  label,
  probability,
  onChangeText,
  color,
}: PercentageSliderProps): ReactElement {
  const sliderValue = probability ? Math.round(convertToNumber(probability) * 100) : 0;

  function handleChange(percentage: number): void {
    // A slider that reports the position it was given must not round the typed text.
    if (percentage !== sliderValue) {
      onChangeText(`${percentage}%`);
    }
  }

  return (
    <View style={styles.slider}>
      <ValueSlider
        label={label}
        value={sliderValue}
        valueText={probability ? formatPercentage(probability) : 'Not set'}
        minValue={0}
        maxValue={100}
        onChange={handleChange}
        color={probability ? color : 'borderStrong'}
      />
    </View>
  );
}

// The touch target is taller than the track, and supplies part of the space below it.
const styles = StyleSheet.create({ slider: { marginBottom: -SPACING.sm } });
