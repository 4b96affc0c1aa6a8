import { createTestServices } from '../../test/createTestServices';
import { seedStorage } from '../../test/seedStorage';
import { openStorage, type AppStorage } from './appStorage';

const LESSON_ID = 'how-likely';
const CORRECT_ANSWER = { stepId: 'check-1', choiceIndex: 2, isCorrect: true };
const WRONG_ANSWER = { stepId: 'check-1', choiceIndex: 0, isCorrect: false };

async function applyAndRestart(applyChanges: (storage: AppStorage) => void) {
  const services = createTestServices({ getCurrentTime: () => new Date('2026-03-14T09:30:00Z') });
  await seedStorage(services, applyChanges);
  return openStorage(services);
}

describe('lesson progress', () => {
  test('is undefined for a lesson that was never opened', async () => {
    const storage = await openStorage(createTestServices());

    expect(storage.getLessonProgress(LESSON_ID)).toBeUndefined();
  });

  test('saveLessonStep starts the lesson at that step', async () => {
    const storage = await applyAndRestart(({ saveLessonStep }) => saveLessonStep(LESSON_ID, 3));

    expect(storage.getLessonProgress(LESSON_ID)).toEqual({
      lessonId: LESSON_ID,
      status: 'in_progress',
      stepIndex: 3,
      checkCorrect: 0,
      checkTotal: 0,
      answers: {},
      updatedAt: '2026-03-14T09:30:00.000Z',
    });
  });

  test.each([
    [CORRECT_ANSWER, 1],
    [WRONG_ANSWER, 0],
  ])('saveCheckAnswer(%j) gives checkCorrect %i of 1', async (answer, checkCorrect) => {
    const storage = await applyAndRestart(({ saveCheckAnswer }) =>
      saveCheckAnswer(LESSON_ID, answer),
    );

    expect(storage.getLessonProgress(LESSON_ID)).toMatchObject({ checkCorrect, checkTotal: 1 });
  });

  test('saveCheckAnswer ignores a second answer to the same step', async () => {
    const storage = await applyAndRestart(({ saveCheckAnswer }) => {
      saveCheckAnswer(LESSON_ID, WRONG_ANSWER);
      saveCheckAnswer(LESSON_ID, CORRECT_ANSWER);
    });

    expect(storage.getLessonProgress(LESSON_ID)).toMatchObject({
      answers: { 'check-1': WRONG_ANSWER.choiceIndex },
      checkCorrect: 0,
      checkTotal: 1,
    });
  });

  test.each(['saveLessonStep', 'restartLesson'] as const)(
    '%s keeps a completed lesson completed',
    async operation => {
      const storage = await applyAndRestart(initialStorage => {
        initialStorage.completeLesson(LESSON_ID);
        initialStorage[operation](LESSON_ID, 1);
      });

      expect(storage.getLessonProgress(LESSON_ID)?.status).toBe('completed');
    },
  );

  test('restartLesson clears the step, the answers and the score', async () => {
    const storage = await applyAndRestart(({ saveLessonStep, saveCheckAnswer, restartLesson }) => {
      saveLessonStep(LESSON_ID, 5);
      saveCheckAnswer(LESSON_ID, CORRECT_ANSWER);
      restartLesson(LESSON_ID);
    });

    expect(storage.getLessonProgress(LESSON_ID)).toEqual(
      expect.objectContaining({ stepIndex: 0, answers: {}, checkCorrect: 0, checkTotal: 0 }),
    );
  });
});

describe('app state', () => {
  test('saveLessonStep sets the Continue position', async () => {
    const storage = await applyAndRestart(({ saveLessonStep }) => saveLessonStep(LESSON_ID, 3));

    expect(storage.getAppState()).toMatchObject({ lastLessonId: LESSON_ID, lastStepIndex: 3 });
  });

  // In a cell of its own, the tabular persister would reload `true` as 1.
  test('seenEducationNotice reloads as a boolean', async () => {
    const storage = await applyAndRestart(({ markEducationNoticeSeen }) =>
      markEducationNoticeSeen(),
    );

    expect(storage.getAppState().seenEducationNotice).toBe(true);
  });
});

test('saveChallengeAttempt keeps every attempt', async () => {
  const storage = await applyAndRestart(({ saveChallengeAttempt }) => {
    saveChallengeAttempt({ challengeId: LESSON_ID, score: 4, total: 5 });
    saveChallengeAttempt({ challengeId: LESSON_ID, score: 2, total: 5 });
  });

  expect(storage.listChallengeAttempts().map(attempt => attempt.score)).toEqual([4, 2]);
});
