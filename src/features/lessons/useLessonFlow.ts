import { useMachine } from '@xstate/react';
import type { Lesson } from '../../content/lessonSchema';
import type { CheckStep, Step } from '../../content/stepSchema';
import { useLessonProgress, useStorage } from '../../storage/hooks';
import { hasHiddenLines, lessonMachine } from './lessonMachine';

export interface LessonFlow {
  isCompleted: boolean;
  stepIndex: number;
  revealedLineCount: number;
  hasHiddenLines: boolean;
  getAnswerIndex(step: Step): number | undefined;
  isAwaitingAnswer(step: Step): boolean;
  answerCheck(step: CheckStep, choiceIndex: number): void;
  goForward(): void;
  goBack(): void;
  restartLesson(): void;
}

/** Runs the lesson machine against storage. */
export function useLessonFlow({ id: lessonId, steps }: Lesson): LessonFlow {
  const storage = useStorage();
  const progress = useLessonProgress(lessonId);

  function getAnswerIndex(step: Step): number | undefined {
    return progress?.answers[step.id];
  }

  function isAwaitingAnswer(step: Step): boolean {
    return step.type === 'check' && getAnswerIndex(step) === undefined;
  }

  const [state, send] = useMachine(
    lessonMachine.provide({
      actions: {
        saveStep: ({ context }) => storage.saveLessonStep(lessonId, context.stepIndex),
        saveCompletion: () => storage.completeLesson(lessonId),
        clearAnswers: () => storage.restartLesson(lessonId),
      },
      guards: { isAwaitingAnswer: ({ context }) => isAwaitingAnswer(steps[context.stepIndex]) },
    }),
    { input: { steps, progress } },
  );

  return {
    isCompleted: state.matches('completed'),
    stepIndex: state.context.stepIndex,
    revealedLineCount: state.context.revealedLineCount,
    hasHiddenLines: state.matches('reading') && hasHiddenLines(state.context),
    getAnswerIndex,
    isAwaitingAnswer,
    answerCheck: (step, choiceIndex) =>
      storage.saveCheckAnswer(lessonId, {
        stepId: step.id,
        choiceIndex,
        isCorrect: choiceIndex === step.correctIndex,
      }),
    goForward: () => send({ type: 'next' }),
    goBack: () => send({ type: 'back' }),
    restartLesson: () => send({ type: 'restart' }),
  };
}
