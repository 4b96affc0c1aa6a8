import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { useColors } from '../../../ui/theme/colors';
import { type BinomialInput, parseBinomialProblem, solveBinomial } from '../modes/binomial';
import { FieldGrid, FieldHint, NumberField } from '../NumberField';
import { PanelLayout, type PanelProps } from '../PanelLayout';
import { BinomialCards } from '../pictures/BinomialCards';
import { ProbabilityAnswerCard } from '../ProbabilityAnswerCard';
import { useDebouncedValue } from '../useDebouncedValue';
import { TrialFields } from './TrialFields';

// On Hermes, 200 trials take at most 2 ms and 1,000 take up to 40 ms, which would delay a keystroke.
const MAX_IMMEDIATE_TRIAL_COUNT = 200;
const DEBOUNCE_DELAY_MS = 150;

const COMPARISON_OPTIONS = [
  { value: 'exactly', label: 'Exactly' },
  { value: 'atLeast', label: 'At least' },
  { value: 'atMost', label: 'At most' },
  { value: 'between', label: 'Between' },
] as const;

function PendingCard(): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.pendingCard}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText preset="label" color="textMuted">
        Working it out…
      </AppText>
    </Card>
  );
}

export function BinomialPanel({ input, onChange }: PanelProps<BinomialInput>): ReactElement {
  const { messages, result: problem } = parseBinomialProblem(input);
  const slowInput = problem && problem.trialCount > MAX_IMMEDIATE_TRIAL_COUNT ? input : null;
  const debouncedInput = useDebouncedValue(slowInput, DEBOUNCE_DELAY_MS);
  const isPending = slowInput !== null && slowInput !== debouncedInput;
  const result = useMemo(
    () => (isPending ? null : solveBinomial(input).result),
    [input, isPending],
  );
  const isRange = input.comparison === 'between';
  const pendingCard = isPending ? <PendingCard /> : null;

  return (
    <PanelLayout
      form={
        <>
          <TrialFields input={input} messages={messages} onChange={onChange} />
          <SegmentedControl
            label="Number of successes"
            options={COMPARISON_OPTIONS}
            selectedValue={input.comparison}
            onSelect={comparison => onChange({ comparison })}
          />
          <FieldGrid>
            <NumberField
              label={isRange ? 'Fewest successes' : 'Successes'}
              keypad="integer"
              value={input.successCount}
              errorMessage={messages.successCount}
              onChangeText={successCount => onChange({ successCount })}
            />
            {isRange && (
              <NumberField
                label="Most successes"
                keypad="integer"
                value={input.upperSuccessCount}
                errorMessage={messages.upperSuccessCount}
                onChangeText={upperSuccessCount => onChange({ upperSuccessCount })}
              />
            )}
          </FieldGrid>
          {isRange && <FieldHint text="Both ends are included." />}
        </>
      }
      answer={result ? <ProbabilityAnswerCard answer={result.answer} /> : pendingCard}
      pictures={result && <BinomialCards result={result} />}
    />
  );
}

const styles = StyleSheet.create({
  // About as tall as the answer, so that the page does not scroll while the learner types.
  pendingCard: { minHeight: 320, alignItems: 'center', paddingTop: 48 },
});
