import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RouletteParams } from '../experiments/labs/roulette';
import type { LabSetup } from '../experiments/labSetup';
import type { SpinSequence } from '../experiments/streakSchema';

export interface SpinPreset {
  params: RouletteParams;
  sampleSize: number;
}

export type RouteParams = {
  Home: undefined;
  LessonList: undefined;
  Lesson: { lessonId: string };
  Glossary: undefined;
  ChallengeList: undefined;
  Challenge: { challengeId: string };
  LabList: undefined;
  LabSetup: { setup: Exclude<LabSetup, { labType: 'roulette' }>; sampleSize?: number };
  RunResult: { runId: string; isReadOnly: boolean };
  StepThrough: { setup: LabSetup; estimateFraction: string | null };
  Roulette: SpinPreset | undefined;
  StreakLab: undefined;
  /** Only a new run has `allSpins`; a saved run holds the pages of its longest run. */
  StreakResult: { runId: string; isReadOnly: boolean; allSpins?: SpinSequence };
  RandomVariation: { setup: LabSetup };
  Calculator: undefined;
  Review: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;
