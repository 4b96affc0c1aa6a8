import { createActor } from 'xstate';
import { calculateScore, challengeMachine } from './challengeMachine';

const QUESTIONS = [{ correctIndex: 1 }, { correctIndex: 1 }];
const CORRECT = { type: 'answer', choiceIndex: 1 };
const INCORRECT = { type: 'answer', choiceIndex: 0 };
const NEXT = { type: 'next' };
const RETRY = { type: 'retry' };

test.each([
  ['saves nothing before the end', [CORRECT, NEXT, CORRECT], []],
  ['saves once when next is sent twice at the end', [CORRECT, NEXT, CORRECT, NEXT, NEXT], [2]],
  ['scores the first answer to a question', [INCORRECT, CORRECT, NEXT, CORRECT, NEXT], [1]],
  ['does not skip an unanswered question', [CORRECT, NEXT, NEXT], []],
  [
    'scores a retry from zero',
    [CORRECT, NEXT, CORRECT, NEXT, RETRY, INCORRECT, NEXT, INCORRECT, NEXT],
    [2, 0],
  ],
])('%s', (_name, events, expectedScores) => {
  const savedScores = [];
  const machine = challengeMachine.provide({
    actions: { saveAttempt: ({ context }) => savedScores.push(calculateScore(context)) },
  });
  const actor = createActor(machine, { input: QUESTIONS }).start();

  events.forEach(event => actor.send(event));

  expect(savedScores).toEqual(expectedScores);
});
