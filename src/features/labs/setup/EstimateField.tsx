import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercentage } from '../../../format/formatNumber';
import { MAX_NUMBER_TEXT_LENGTH, parseEstimate } from '../../../format/parseNumber';
import { convertToNumber } from '../../../probability/ratio';
import { FieldRow } from '../../../ui/controls/FieldRow';
import { TextBox } from '../../../ui/controls/TextBox';
import { ValueSlider } from '../../../ui/controls/ValueSlider';
import { AppText } from '../../../ui/text/AppText';
import { SPACING } from '../../../ui/theme/dimensions';

interface EstimateFieldProps {
  /** Read it with parseEstimate. Empty text gives the error 'required', which is not displayed. */
  text: string;
  onChangeText: (text: string) => void;
  prompt: string;
  isOptional?: boolean;
}

export function EstimateField({
  text,
  onChangeText,
  prompt,
  isOptional = false,
}: EstimateFieldProps): ReactElement {
  const estimate = parseEstimate(text);
  const errorMessage =
    estimate.isValid || estimate.error === 'required' ? undefined : estimate.message;
  const sliderValue = estimate.isValid ? Math.round(convertToNumber(estimate.value) * 100) : 0;

  function handleSliderChange(percentage: number): void {
    // A slider that reports the position it was given must not round the typed text.
    if (percentage !== sliderValue) {
      onChangeText(`${percentage}%`);
    }
  }

  return (
    <View style={styles.field}>
      <FieldRow
        label={isOptional ? 'Your estimate (optional)' : 'Your estimate'}
        hint={prompt}
        errorMessage={errorMessage}
      >
        <TextBox
          label="Your estimate"
          value={text}
          onChangeText={onChangeText}
          keypad="fraction"
          maxLength={MAX_NUMBER_TEXT_LENGTH}
          placeholder="? %"
          errorMessage={errorMessage}
          appearance="estimate"
          width={text.length > 6 ? 132 : 96}
        />
      </FieldRow>
      {estimate.isValid && !text.includes('%') && (
        <AppText preset="captionStrong" color="estimate" align="right">
          Read as {formatPercentage(estimate.value)}
        </AppText>
      )}
      <ValueSlider
        label="Estimate slider"
        value={sliderValue}
        valueText={estimate.isValid ? formatPercentage(estimate.value) : 'No estimate yet'}
        minValue={0}
        maxValue={100}
        onChange={handleSliderChange}
        color={estimate.isValid ? 'estimate' : 'borderStrong'}
      />
    </View>
  );
}

// The slider's touch target is taller than its track, and supplies the space below the field.
const styles = StyleSheet.create({ field: { marginBottom: -SPACING.sm } });
