import type { ExperimentRun } from '../../../experiments/experimentRun';
import { type LabRequest, createLabJob } from '../../../experiments/labJob';
import { useServices } from '../../../services/ServicesProvider';
import { useStorage } from '../../../storage/hooks';
import { type RunActor, useJobRunner } from './useJobRunner';

interface LabRunner {
  runActor: RunActor<ExperimentRun>;
  startRun(request: LabRequest): void;
}

/** Simulates a lab, starts saving the run, and passes its id to `onFinished`. */
export function useLabRunner(onFinished: (runId: string) => void): LabRunner {
  const services = useServices();
  const { saveRun } = useStorage();
  const { runActor, startJob } = useJobRunner<ExperimentRun>(run => {
    saveRun(run);
    onFinished(run.id);
  });
  return { runActor, startRun: request => startJob(() => createLabJob(request, services)) };
}
