import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NUMBER_TEXT_LENGTH } from '../../../format/parseNumber';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { Button } from '../../../ui/controls/Button';
import { FieldError } from '../../../ui/controls/FieldError';
import { IconButton } from '../../../ui/controls/IconButton';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { TextBox, type TextBoxProps } from '../../../ui/controls/TextBox';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/dimensions';
import type {
  ExpectedValueField,
  ExpectedValueInput,
  ExpectedValueRow,
} from '../modes/expectedValue';
import type { PanelProps } from '../PanelLayout';

const MIN_ROW_COUNT = 2;
const MAX_ROW_COUNT = 10;
const EMPTY_ROW: ExpectedValueRow = { value: '', weight: '', probability: '' };

const LIKELIHOOD_OPTIONS = [
  { value: 'probability', label: 'Probabilities' },
  { value: 'weight', label: 'Weights' },
] as const;

const LIKELIHOOD_COLUMNS = {
  probability: { label: 'Probability', keypad: 'fraction' },
  weight: { label: 'Weight', keypad: 'decimal' },
} as const;

function Cell(props: Omit<TextBoxProps, 'maxLength'>): ReactElement {
  return (
    <View style={styles.cell}>
      <TextBox {...props} maxLength={MAX_NUMBER_TEXT_LENGTH} />
      <FieldError message={props.errorMessage} />
    </View>
  );
}

interface ExpectedValueFormProps extends PanelProps<ExpectedValueInput> {
  messages: Partial<Record<ExpectedValueField, string>>;
}

export function ExpectedValueForm({
  input,
  messages,
  onChange,
}: ExpectedValueFormProps): ReactElement {
  const { likelihoodField, rows } = input;
  const likelihoodColumn = LIKELIHOOD_COLUMNS[likelihoodField];

  function updateRow(rowIndex: number, changes: Partial<ExpectedValueRow>): void {
    onChange({
      rows: rows.map((row, index) => (index === rowIndex ? { ...row, ...changes } : row)),
    });
  }

  return (
    <>
      <SegmentedControl
        label="How likely each value is"
        options={LIKELIHOOD_OPTIONS}
        selectedValue={likelihoodField}
        onSelect={field => onChange({ likelihoodField: field })}
      />
      <View style={styles.table}>
        <View aria-hidden style={[styles.row, styles.header]}>
          {['Value', likelihoodColumn.label].map(label => (
            <ChartLabel key={label} preset="label" style={styles.cell}>
              {label}
            </ChartLabel>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Cell
              label={`Value ${rowIndex + 1}`}
              keypad="fraction"
              value={row.value}
              errorMessage={messages[`value${rowIndex}`]}
              onChangeText={value => updateRow(rowIndex, { value })}
            />
            <Cell
              label={`${likelihoodColumn.label} ${rowIndex + 1}`}
              keypad={likelihoodColumn.keypad}
              value={row[likelihoodField]}
              errorMessage={messages[`likelihood${rowIndex}`]}
              onChangeText={text => updateRow(rowIndex, { [likelihoodField]: text })}
            />
            <IconButton
              icon={X}
              aria-label={`Remove row ${rowIndex + 1}`}
              isDisabled={rows.length <= MIN_ROW_COUNT}
              onPress={() => onChange({ rows: rows.filter((_, index) => index !== rowIndex) })}
            />
          </View>
        ))}
        <FieldError message={messages.total} />
        <View style={styles.row}>
          <Button
            variant="link"
            icon={Plus}
            label="Add a value"
            isDisabled={rows.length >= MAX_ROW_COUNT}
            onPress={() => onChange({ rows: [...rows, EMPTY_ROW] })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  header: { paddingEnd: MIN_TOUCH_SIZE + SPACING.sm },
  cell: { flex: 1, gap: SPACING.xs },
});
