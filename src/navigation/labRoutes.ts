import type { LabSetup } from '../experiments/labSetup';

export type LabRouteParams = {
  LabList: undefined;
  LabSetup: { setup: Exclude<LabSetup, { labType: 'roulette' }>; sampleSize?: number };
  RunResult: { runId: string; isReadOnly: boolean };
  StepThrough: { setup: LabSetup; estimateFraction: string | null };
};
