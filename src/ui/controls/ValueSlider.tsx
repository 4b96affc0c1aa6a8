import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { type ColorName, useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/dimensions';

interface ValueSliderProps {
  /** The accessible name. */
  label: string;
  /** An integer, so that no floating-point error reaches a displayed number. */
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  minValue: number;
  maxValue: number;
  step?: number;
  onChange: (value: number) => void;
  color?: ColorName;
}

export function ValueSlider({
  label,
  value,
  valueText,
  minValue,
  maxValue,
  step = 1,
  onChange,
  color = 'primary',
}: ValueSliderProps): ReactElement {
  const colors = useColors();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const delta = nativeEvent.actionName === 'increment' ? step : -step;
    onChange(Math.min(maxValue, Math.max(minValue, value + delta)));
  }

  // The native slider speaks its position as a percentage, so the wrapper supplies the semantics.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={minValue}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={minValue}
          maximumValue={maxValue}
          step={step}
          tapToSeek
          onValueChange={sliderValue => onChange(Math.round(sliderValue))}
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors[color]}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
