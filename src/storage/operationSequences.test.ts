import { range } from 'd3-array';
import fc from 'fast-check';

import { createTestRun } from '../../test/createTestRun';
import { getStorageContent, loadStorageContent } from '../../test/seedStorage';
import { createFaultyServices, failCalls } from '../../test/storageFaults';
import { openStorage } from './appStorage';

// Few ids, so that operations often collide on one row.
const RUNS = range(3).map(index => createTestRun({ seed: index + 1, sampleSize: 10 }));
const runId = fc.constantFrom(...RUNS.map(run => run.id));
const lessonId = fc.constantFrom('how-likely', 'and-or');
const answer = fc.record({
  stepId: fc.constantFrom('check-1', 'check-2'),
  choiceIndex: fc.nat(3),
  isCorrect: fc.boolean(),
});
const attempt = fc.record({ challengeId: lessonId, score: fc.nat(5), total: fc.constant(5) });

const ARGUMENTS_BY_COMMAND: Record<string, fc.Arbitrary<unknown>[]> = {
  saveRun: [fc.constantFrom(...RUNS)],
  retrySaveRun: [runId],
  deleteRun: [runId],
  restoreRun: [runId],
  saveLessonStep: [lessonId, fc.nat(9)],
  saveCheckAnswer: [lessonId, answer],
  completeLesson: [lessonId],
  restartLesson: [lessonId],
  saveChallengeAttempt: [attempt],
  markEducationNoticeSeen: [],
  resetUserData: [],
  closeConnection: [],
  waitForWrites: [],
  advanceMicrotasks: [fc.nat(150)],
  startFault: [fc.constantFrom(/^INSERT/, /^DELETE/, /^(END|ROLLBACK)/, /Database$/)],
  endFault: [],
};

const command = fc.oneof(
  ...Object.entries(ARGUMENTS_BY_COMMAND).map(([name, argumentArbitraries]) =>
    fc.tuple(fc.constant(name), fc.tuple(...argumentArbitraries)),
  ),
);

/** Lets a write run part of the way. */
async function advanceMicrotasks(microtaskCount: number) {
  for (let index = 0; index < microtaskCount; index++) {
    await Promise.resolve();
  }
}

test('any sequence of operations and faults reloads to the state in memory', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(command, { maxLength: 60, size: 'max' }), async commands => {
      const services = createFaultyServices();
      const storage = await openStorage(services);
      const handlers = {
        ...storage,
        advanceMicrotasks,
        startFault: (callPattern: RegExp) => services.setInterceptor(failCalls(callPattern)),
        endFault: () => services.setInterceptor(),
      };

      for (const [name, commandArguments] of commands) {
        await handlers[name](...commandArguments);
      }
      handlers.endFault();
      storage.retryWrites();
      await storage.waitForWrites();

      expect(await loadStorageContent(services)).toEqual(getStorageContent(storage));
    }),
    { seed: 1, numRuns: 200 },
  );
});
