import type { WeightedParams } from '../../../../experiments/labs/weighted';
import { parseWeight } from '../../../../format/parseNumber';
import { convertToNumber } from '../../../../probability/ratio';
import { getSectorLetter } from '../../../../ui/illustrations/objectAppearance';
import { type SetupValidation, validateSetup } from '../validateSetup';

/** Too small to see beside a valid weight, and still gives a spinner when no weight is valid. */
const INVALID_SECTOR_WEIGHT = 1e-12;

/** The form's state: the parameters with each label and weight as typed. */
export type WeightedDraft = WeightedParams;

interface WeightedValidation extends SetupValidation {
  sectorWeights: number[];
}

export function validateWeightedDraft(draft: WeightedDraft): WeightedValidation {
  const weights = draft.outcomes.map(outcome => parseWeight(outcome.weight));
  const outcomes = weights.map((weight, index) => ({
    label: draft.outcomes[index].label,
    weight: weight.isValid ? weight.value.toString() : '',
  }));
  const validation = validateSetup(
    { labType: 'weighted', params: { ...draft, outcomes } },
    Object.fromEntries(weights.map(({ message }, index) => [`outcomes.${index}.weight`, message])),
  );
  const sectorWeights = weights.map(weight =>
    weight.isValid ? convertToNumber(weight.value) : INVALID_SECTOR_WEIGHT,
  );
  return { ...validation, sectorWeights };
}

/** The new outcome gets the first unused label from its own letter onwards. */
export function addOutcome(draft: WeightedDraft): WeightedDraft {
  const labels = draft.outcomes.map(outcome => outcome.label);
  let letterIndex = labels.length;
  while (labels.includes(getDefaultLabel(letterIndex))) {
    letterIndex++;
  }
  const outcome = { label: getDefaultLabel(letterIndex), weight: '1' };
  return { ...draft, outcomes: [...draft.outcomes, outcome] };
}

/** The event stays on its outcome, or moves to the first if its own is removed. */
export function removeOutcome(draft: WeightedDraft, outcomeIndex: number): WeightedDraft {
  const outcomes = draft.outcomes.filter((_, index) => index !== outcomeIndex);
  return {
    outcomes,
    targetIndex: Math.max(0, outcomes.indexOf(draft.outcomes[draft.targetIndex])),
  };
}

export function getDefaultLabel(outcomeIndex: number): string {
  return `Outcome ${getSectorLetter(outcomeIndex)}`;
}
