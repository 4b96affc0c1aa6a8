import type { ReactElement, ReactNode } from 'react';
import { MAX_NUMBER_TEXT_LENGTH, parseCount } from '../../../format/parseNumber';
import { FieldRow } from '../../../ui/controls/FieldRow';
import { Stepper } from '../../../ui/controls/Stepper';
import { TextBox } from '../../../ui/controls/TextBox';

interface CountFieldProps {
  label: string;
  accessibleName?: string;
  leading?: ReactNode;
  text: string;
  onChangeText: (text: string) => void;
  minValue: number;
  maxValue: number;
  errorMessage?: string;
}

/** A count that can be stepped or typed. A step brings an out-of-range count into range. */
export function CountField({
  label,
  accessibleName = label,
  leading,
  text,
  onChangeText,
  minValue,
  maxValue,
  errorMessage,
}: CountFieldProps): ReactElement {
  const count = parseCount(text, 0, Number.MAX_SAFE_INTEGER);
  return (
    <FieldRow label={label} leading={leading} errorMessage={errorMessage}>
      <Stepper
        label={accessibleName}
        value={count.isValid ? count.value : 0}
        minValue={minValue}
        maxValue={maxValue}
        onChange={value => onChangeText(String(value))}
      >
        <TextBox
          label={accessibleName}
          value={text}
          onChangeText={onChangeText}
          keypad="integer"
          maxLength={MAX_NUMBER_TEXT_LENGTH}
          errorMessage={errorMessage}
          appearance="filled"
          width={52}
        />
      </Stepper>
    </FieldRow>
  );
}
