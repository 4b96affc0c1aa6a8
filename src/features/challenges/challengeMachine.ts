import { assign, setup } from 'xstate';
import type { CheckStep } from '../../content/stepSchema';

export interface ChallengeAnswers {
  questions: readonly CheckStep[];
  /** The chosen index of each question answered so far. */
  answerIndexes: readonly number[];
}

interface ChallengeContext extends ChallengeAnswers {
  questionIndex: number;
}

type ChallengeEvent =
  { type: 'answer'; choiceIndex: number } | { type: 'next' } | { type: 'retry' };

export function calculateScore({ questions, answerIndexes }: ChallengeAnswers): number {
  return questions.filter((question, index) => answerIndexes[index] === question.correctIndex)
    .length;
}

/** The screen provides saveAttempt, which runs once on each entry to `finished`. */
export const challengeMachine = setup({
  types: {} as { input: readonly CheckStep[]; context: ChallengeContext; events: ChallengeEvent },
  actions: { saveAttempt: () => {} },
}).createMachine({
  id: 'challenge',
  context: ({ input }) => ({ questions: input, answerIndexes: [], questionIndex: 0 }),
  initial: 'unanswered',
  states: {
    unanswered: {
      on: {
        answer: {
          target: 'answered',
          actions: assign({
            answerIndexes: ({ context, event }) => [...context.answerIndexes, event.choiceIndex],
          }),
        },
      },
    },
    answered: {
      on: {
        next: [
          {
            guard: ({ context }) => context.answerIndexes.length === context.questions.length,
            target: 'finished',
          },
          {
            target: 'unanswered',
            actions: assign({ questionIndex: ({ context }) => context.questionIndex + 1 }),
          },
        ],
      },
    },
    finished: {
      entry: 'saveAttempt',
      on: {
        retry: { target: 'unanswered', actions: assign({ answerIndexes: [], questionIndex: 0 }) },
      },
    },
  },
});
