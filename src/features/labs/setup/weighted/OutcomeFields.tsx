import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_OUTCOME_LABEL_LENGTH } from '../../../../experiments/labs/weighted';
import { MAX_NUMBER_TEXT_LENGTH } from '../../../../format/parseNumber';
import { ChartLabel } from '../../../../ui/charts/ChartLabel';
import { FieldError } from '../../../../ui/controls/FieldError';
import { IconButton } from '../../../../ui/controls/IconButton';
import { TextBox } from '../../../../ui/controls/TextBox';
import { Ball } from '../../../../ui/illustrations/Ball';
import { SECTOR_COLORS } from '../../../../ui/illustrations/Spinner';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../ui/theme/dimensions';
import { getSectorLetter } from '../../../../ui/illustrations/objectAppearance';
import type { SetupValidation } from '../validateSetup';
import type { WeightedDraft } from './weightedDraft';

const SWATCH_SIZE = 26;

type OutcomeDraft = WeightedDraft['outcomes'][number];

interface OutcomeFieldsProps {
  outcome: OutcomeDraft;
  outcomeIndex: number;
  errors: SetupValidation['errors'];
  isRemovable: boolean;
  onChange: (outcome: OutcomeDraft) => void;
  onRemove: () => void;
}

export function OutcomeFields({
  outcome,
  outcomeIndex,
  errors,
  isRemovable,
  onChange,
  onRemove,
}: OutcomeFieldsProps): ReactElement {
  const letter = getSectorLetter(outcomeIndex);
  // The schema reports a duplicate label on the outcome itself.
  const labelError = errors[`outcomes.${outcomeIndex}.label`] ?? errors[`outcomes.${outcomeIndex}`];
  const weightError = errors[`outcomes.${outcomeIndex}.weight`];
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <Ball color={SECTOR_COLORS[outcomeIndex]} letter={letter} size={SWATCH_SIZE} />
        <View style={styles.labelColumn}>
          <TextBox
            label={`Name of outcome ${letter}`}
            value={outcome.label}
            onChangeText={label => onChange({ ...outcome, label })}
            keypad="text"
            maxLength={MAX_OUTCOME_LABEL_LENGTH}
            errorMessage={labelError}
            appearance="filled"
          />
        </View>
        <View style={styles.weightColumn}>
          <TextBox
            label={`Weight of outcome ${letter}`}
            value={outcome.weight}
            onChangeText={weight => onChange({ ...outcome, weight })}
            keypad="decimal"
            maxLength={MAX_NUMBER_TEXT_LENGTH}
            errorMessage={weightError}
            appearance="filled"
          />
        </View>
        <IconButton
          icon={X}
          aria-label={`Remove outcome ${letter}`}
          isDisabled={!isRemovable}
          onPress={onRemove}
        />
      </View>
      <FieldError message={labelError} />
      <FieldError message={weightError} />
    </View>
  );
}

export function OutcomeHeadings(): ReactElement {
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      <ChartLabel preset="label" align="center" style={styles.labelColumn}>
        Name
      </ChartLabel>
      <ChartLabel preset="label" align="center" style={styles.weightColumn}>
        Weight
      </ChartLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  headings: { paddingLeft: SWATCH_SIZE, paddingRight: MIN_TOUCH_SIZE },
  labelColumn: { flex: 5, marginLeft: SPACING.sm },
  weightColumn: { flex: 3, marginLeft: SPACING.sm },
});
