import { getChallenges } from '../../../src/content/challenges';
import { getLessons } from '../../../src/content/lessons';
import { captureState } from '../captureState';
import { answerCheck, completeStep, passSteps, pressForward } from '../courseActions';
import { enterText, navigateBack, openHomeTile, pressButton, test } from '../previewTest';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Got it' }).waitFor();
});

test('Home and the lesson list, from first launch to a completed course', async ({ page }) => {
  const [firstLesson, secondLesson, ...laterLessons] = getLessons();
  await captureState(page, 'home-first-launch');
  await pressButton(page, 'Got it');

  await pressButton(page, /^Start here/);
  await passSteps(page, firstLesson.steps);
  await navigateBack(page);
  await captureState(page, 'home-lesson-completed');

  await pressButton(page, /Up next/);
  await passSteps(page, secondLesson.steps.slice(0, -1));
  await navigateBack(page);
  await captureState(page, 'home-continue');
  await openHomeTile(page, 'Lessons');
  await captureState(page, 'lesson-list');

  await pressButton(page, /^2\. /);
  await passSteps(page, secondLesson.steps.slice(-1));
  for (const { steps } of laterLessons) {
    await pressButton(page, /^Next lesson/);
    await passSteps(page, steps);
  }
  await captureState(page, 'lesson-completed-last');
  await navigateBack(page);
  await navigateBack(page);
  await captureState(page, 'home-course-completed');
});

test('each type of lesson step', async ({ page }) => {
  const { steps } = getLessons()[2];
  await openHomeTile(page, 'Lessons');
  await pressButton(page, /^3\. /);

  for (const step of steps) {
    const isFirstOfType = step === steps.find(({ type }) => type === step.type);
    if (isFirstOfType) {
      await captureState(page, `lesson-${step.type}`);
    }
    await completeStep(page, step, !isFirstOfType);
    if (isFirstOfType && ['check', 'example'].includes(step.type)) {
      await captureState(page, `lesson-${step.type}-revealed`);
    }
    await pressForward(page);
  }
  await captureState(page, 'lesson-completed');

  await pressButton(page, 'Restart lesson');
  await captureState(page, 'lesson-restart-dialog');
  await pressButton(page, 'Restart');
  await pressForward(page);
  await page.getByRole('link', { name: 'compound event' }).click();
  await captureState(page, 'lesson-term');
});

test('challenges', async ({ page }) => {
  const { topic, questions } = getChallenges()[7];
  await openHomeTile(page, 'Challenges');
  await pressButton(page, `${topic}, Not tried, 5 questions`);
  await captureState(page, 'challenge-question');
  await answerCheck(page, questions[0]);
  await captureState(page, 'challenge-answered');
  await navigateBack(page);
  await captureState(page, 'challenge-leave-dialog');
  await pressButton(page, 'Keep going');
  await pressForward(page);
  await answerCheck(page, questions[1], false);
  await pressForward(page);
  await passSteps(page, questions.slice(2));
  await captureState(page, 'challenge-score');
  await pressButton(page, 'Try again');
  await passSteps(page, questions);
  await captureState(page, 'challenge-full-marks');
  await pressButton(page, 'Done');
  await captureState(page, 'challenge-list');
});

test('glossary', async ({ page }) => {
  await openHomeTile(page, 'Glossary');
  await captureState(page, 'glossary');
  await enterText(page, 'Search terms', 'xyzq');
  await captureState(page, 'glossary-no-match');
  await enterText(page, 'Search terms', 'depend');
  await captureState(page, 'glossary-matches');
  await pressButton(page, /^Independent events:/);
  await captureState(page, 'glossary-term');
});
