import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { formatInteger } from '../../../format/formatNumber';
import { MAX_NUMBER_TEXT_LENGTH, parseSampleSize } from '../../../format/parseNumber';
import { ChipGroup } from '../../../ui/controls/ChipGroup';
import { FieldRow } from '../../../ui/controls/FieldRow';
import { TextBox } from '../../../ui/controls/TextBox';
import { SPACING } from '../../../ui/theme/dimensions';

/** In a narrower window the five presets do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 380;
const PRESET_OPTIONS = [10, 100, 1_000, 10_000, 100_000].map(value => ({
  value,
  label: formatInteger(value),
}));

interface SampleSizeFieldProps {
  /** Read it with parseSampleSize. */
  text: string;
  onChangeText: (text: string) => void;
}

export function SampleSizeField({ text, onChangeText }: SampleSizeFieldProps): ReactElement {
  const { width } = useWindowDimensions();
  const sampleSize = parseSampleSize(text);
  return (
    <View style={styles.field}>
      <FieldRow label="Sample size" errorMessage={sampleSize.message}>
        <TextBox
          label="Sample size"
          value={text}
          onChangeText={onChangeText}
          keypad="integer"
          maxLength={MAX_NUMBER_TEXT_LENGTH}
          errorMessage={sampleSize.message}
          appearance="filled"
          width={96}
        />
      </FieldRow>
      <ChipGroup
        label="Sample size presets"
        options={PRESET_OPTIONS}
        columnCount={width < MIN_SINGLE_ROW_WIDTH ? 3 : undefined}
        selectedValue={sampleSize.isValid ? sampleSize.value : null}
        onSelect={value => onChangeText(formatInteger(value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
