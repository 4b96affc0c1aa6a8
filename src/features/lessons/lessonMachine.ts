import { assign, setup } from 'xstate';
import type { Step } from '../../content/stepSchema';
import type { LessonProgress } from '../../storage/records';

interface LessonInput {
  steps: readonly Step[];
  progress: Pick<LessonProgress, 'status' | 'stepIndex'> | undefined;
}

interface LessonContext {
  steps: readonly Step[];
  stepIndex: number;
  /** The visible lines of a worked example. */
  revealedLineCount: number;
}

type LessonEvent = { type: 'next' } | { type: 'back' } | { type: 'restart' };

function countExampleLines(step: Step): number {
  return step.type === 'example' ? step.lines.length : 0;
}

export function hasHiddenLines({ steps, stepIndex, revealedLineCount }: LessonContext): boolean {
  return revealedLineCount < countExampleLines(steps[stepIndex]);
}

/** A finished lesson is stored with stepIndex = steps.length, and opens again at its start. */
function getInitialStepIndex({ steps, progress }: LessonInput): number {
  const stepIndex = progress?.stepIndex ?? 0;
  if (stepIndex < steps.length) {
    return stepIndex;
  }
  return progress?.status === 'completed' ? 0 : steps.length - 1;
}

/** The screen provides the storage actions and the isAwaitingAnswer guard. */
export const lessonMachine = setup({
  types: {} as { input: LessonInput; context: LessonContext; events: LessonEvent },
  actions: {
    saveStep: () => {},
    saveCompletion: () => {},
    clearAnswers: () => {},
    revealLine: assign({ revealedLineCount: ({ context }) => context.revealedLineCount + 1 }),
    showNextStep: assign({
      stepIndex: ({ context }) => context.stepIndex + 1,
      revealedLineCount: 0,
    }),
    showPreviousStep: assign(({ context: { steps, stepIndex } }) => ({
      stepIndex: stepIndex - 1,
      revealedLineCount: countExampleLines(steps[stepIndex - 1]),
    })),
    showFirstStep: assign({ stepIndex: 0, revealedLineCount: 0 }),
  },
  guards: {
    isAwaitingAnswer: () => false,
    hasHiddenLines: ({ context }) => hasHiddenLines(context),
    hasPreviousStep: ({ context }) => context.stepIndex > 0,
    isLastStep: ({ context }) => context.stepIndex === context.steps.length - 1,
  },
}).createMachine({
  id: 'lesson',
  context: ({ input }) => ({
    steps: input.steps,
    stepIndex: getInitialStepIndex(input),
    revealedLineCount: 0,
  }),
  initial: 'reading',
  on: { restart: { target: '.reading', actions: ['showFirstStep', 'clearAnswers'] } },
  states: {
    reading: {
      entry: 'saveStep',
      on: {
        next: [
          { guard: 'isAwaitingAnswer' },
          { guard: 'hasHiddenLines', actions: 'revealLine' },
          { guard: 'isLastStep', target: 'completed', actions: 'showNextStep' },
          { actions: ['showNextStep', 'saveStep'] },
        ],
        back: { guard: 'hasPreviousStep', actions: ['showPreviousStep', 'saveStep'] },
      },
    },
    completed: { entry: ['saveCompletion', 'saveStep'] },
  },
});
