import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPercentage } from '../../../format/formatNumber';
import { MAX_NUMBER_TEXT_LENGTH, parseEstimate } from '../../../format/parseNumber';
import { FieldRow } from '../../../ui/controls/FieldRow';
import { TextBox } from '../../../ui/controls/TextBox';
import { AppText } from '../../../ui/text/AppText';
import { PercentageSlider } from './PercentageSlider';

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

  return (
    <View>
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
      <PercentageSlider
        label="Estimate slider"
        probability={estimate.isValid ? estimate.value : null}
        onChangeText={onChangeText}
        color="estimate"
      />
    </View>
  );
}
