import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Experiment } from '../../../experiments/experiment';
import { type StepperState, createTrialStepper } from '../../../experiments/trialStepper';
import { useServices } from '../../../services/ServicesProvider';

/** Keeps one simulation of the first `experiment` until the caller unmounts. */
export function useTrialStepper(experiment: Experiment): {
  state: StepperState;
  addTrials: (trialCount: number) => void;
} {
  const { generateRandomNumber } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [state, setState] = useState<StepperState>();
  const [stepper] = useState(() =>
    createTrialStepper(experiment, generateRandomNumber, {
      onStep: setState,
      onError: showBoundary,
    }),
  );
  useEffect(() => () => stepper.cancelPendingTrials(), [stepper]);

  return { state: state ?? stepper.initialState, addTrials: stepper.addTrials };
}
