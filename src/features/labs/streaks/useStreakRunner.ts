import {
  createStreakJob,
  type StreakRequest,
  type StreakResult,
} from '../../../experiments/streakJob';
import type { RouteParams } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesProvider';
import { useStorage } from '../../../storage/hooks';
import { type RunActor, useJobRunner } from '../run/useJobRunner';

interface StreakRunner {
  runActor: RunActor<StreakResult>;
  startRun(request: StreakRequest): void;
}

/** Generates spins, starts saving the run, and passes the result route's params to `onFinished`. */
export function useStreakRunner(
  onFinished: (routeParams: RouteParams['StreakResult']) => void,
): StreakRunner {
  const services = useServices();
  const { saveRun } = useStorage();
  const { runActor, startJob } = useJobRunner<StreakResult>(({ run, allSpins }) => {
    saveRun(run);
    onFinished({ runId: run.id, isReadOnly: false, allSpins });
  });
  return { runActor, startRun: request => startJob(() => createStreakJob(request, services)) };
}
