import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_WEIGHTED_OUTCOME_COUNT,
  MIN_WEIGHTED_OUTCOME_COUNT,
  type WeightedParams,
} from '../../../../experiments/labs/weighted';
import { useLeaveConfirmation } from '../../../../navigation/useLeaveConfirmation';
import { Button } from '../../../../ui/controls/Button';
import { ChipGroup } from '../../../../ui/controls/ChipGroup';
import { AccessibleImage } from '../../../../ui/diagrams/AccessibleImage';
import { Dialog } from '../../../../ui/feedback/Dialog';
import { Spinner } from '../../../../ui/illustrations/Spinner';
import { Card } from '../../../../ui/layout/Card';
import { useWindowClass } from '../../../../ui/layout/useWindowClass';
import { SPACING } from '../../../../ui/theme/dimensions';
import { getSectorLetter } from '../../../../ui/illustrations/objectAppearance';
import { ObjectPanel } from '../../ObjectPanel';
import { EventField } from '../EventField';
import { SetupForm } from '../SetupForm';
import { OutcomeFields, OutcomeHeadings } from './OutcomeFields';
import {
  type WeightedDraft,
  addOutcome,
  getDefaultLabel,
  removeOutcome,
  validateWeightedDraft,
} from './weightedDraft';

export function WeightedSetup({ initialParams }: { initialParams: WeightedParams }): ReactElement {
  const { isTablet } = useWindowClass();
  const [draft, setDraft] = useState<WeightedDraft>(initialParams);
  const { lab, errors, sectorWeights } = validateWeightedDraft(draft);
  const { outcomes } = draft;
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(
    outcomes !== initialParams.outcomes,
  );

  function replaceOutcome(outcomeIndex: number, outcome: WeightedDraft['outcomes'][number]): void {
    setDraft({
      ...draft,
      outcomes: outcomes.map((current, index) => (index === outcomeIndex ? outcome : current)),
    });
  }

  return (
    <SetupForm lab={lab}>
      <Card>
        <ObjectPanel labType="weighted">
          <AccessibleImage
            description={`A spinner with ${lab?.experiment.setupDescription ?? `${outcomes.length} outcomes`}`}
          >
            <Spinner
              size={isTablet ? 200 : 140}
              sectors={sectorWeights.map((weight, index) => ({
                weight,
                label: getSectorLetter(index),
              }))}
            />
          </AccessibleImage>
        </ObjectPanel>
        <View style={styles.outcomes}>
          <OutcomeHeadings />
          {outcomes.map((outcome, index) => (
            <OutcomeFields
              key={index}
              outcome={outcome}
              outcomeIndex={index}
              errors={errors}
              isRemovable={outcomes.length > MIN_WEIGHTED_OUTCOME_COUNT}
              onChange={changedOutcome => replaceOutcome(index, changedOutcome)}
              onRemove={() => setDraft(removeOutcome(draft, index))}
            />
          ))}
        </View>
        {outcomes.length < MAX_WEIGHTED_OUTCOME_COUNT && (
          <View style={styles.addAction}>
            <Button
              label="Add an outcome"
              variant="link"
              icon={Plus}
              onPress={() => setDraft(addOutcome(draft))}
            />
          </View>
        )}
      </Card>
      <Card>
        <EventField lab={lab}>
          <ChipGroup
            label="Outcome that counts"
            options={outcomes.map(({ label }, index) => ({
              value: index,
              label: label.trim() || getDefaultLabel(index),
            }))}
            selectedValue={draft.targetIndex}
            onSelect={targetIndex => setDraft({ ...draft, targetIndex })}
          />
        </EventField>
      </Card>
      {isConfirming && (
        <Dialog
          title="Leave this spinner?"
          message="The names and weights that you typed will be cleared. Saved runs stay in Review."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={confirmLeave}
          onCancel={cancelLeave}
        />
      )}
    </SetupForm>
  );
}

const styles = StyleSheet.create({
  outcomes: { gap: SPACING.sm },
  addAction: { alignItems: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
