import { createActor } from 'xstate';
import { lessonMachine } from './lessonMachine';

const STEPS = [{ type: 'definition' }, { type: 'example', lines: [{}, {}] }, { type: 'check' }];

function startLesson({ stepIndex = 0, status = 'in_progress', isAwaitingAnswer = false } = {}) {
  const savedStepIndexes = [];
  const saveCompletion = jest.fn();
  const machine = lessonMachine.provide({
    actions: {
      saveStep: ({ context }) => savedStepIndexes.push(context.stepIndex),
      saveCompletion,
    },
    guards: { isAwaitingAnswer: () => isAwaitingAnswer },
  });
  const actor = createActor(machine, {
    input: { steps: STEPS, progress: { stepIndex, status } },
  }).start();
  return { actor, savedStepIndexes, saveCompletion };
}

test.each([
  { status: 'in_progress', stepIndex: 1, expected: 1 },
  { status: 'in_progress', stepIndex: 99, expected: 2 },
  { status: 'completed', stepIndex: 1, expected: 1 },
  { status: 'completed', stepIndex: 3, expected: 0 },
])(
  'opens at step $expected for $status progress at step $stepIndex',
  ({ expected, ...progress }) => {
    const { actor } = startLesson(progress);

    expect(actor.getSnapshot().context.stepIndex).toBe(expected);
  },
);

test('saves the step on opening, on next and on back', () => {
  const { actor, savedStepIndexes } = startLesson();

  actor.send({ type: 'next' });
  actor.send({ type: 'back' });

  expect(savedStepIndexes).toEqual([0, 1, 0]);
});

test('ignores back on the first step', () => {
  const { actor } = startLesson();

  actor.send({ type: 'back' });

  expect(actor.getSnapshot().context.stepIndex).toBe(0);
});

test('reveals every line of an example before it advances', () => {
  const { actor } = startLesson({ stepIndex: 1 });

  actor.send({ type: 'next' });
  actor.send({ type: 'next' });

  expect(actor.getSnapshot().context).toMatchObject({ stepIndex: 1, revealedLineCount: 2 });
});

test('shows an example whole on back', () => {
  const { actor } = startLesson({ stepIndex: 2 });

  actor.send({ type: 'back' });

  expect(actor.getSnapshot().context.revealedLineCount).toBe(2);
});

test('ignores next while a check is unanswered', () => {
  const { actor } = startLesson({ stepIndex: 2, isAwaitingAnswer: true });

  actor.send({ type: 'next' });

  expect(actor.getSnapshot().value).toBe('reading');
});

test('completes once when next is sent twice on the last step', () => {
  const { actor, saveCompletion } = startLesson({ stepIndex: 2 });

  actor.send({ type: 'next' });
  actor.send({ type: 'next' });

  expect(saveCompletion).toHaveBeenCalledTimes(1);
});
