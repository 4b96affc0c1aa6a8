import { expect } from '@playwright/test';
import { getChallenges } from '../../../src/content/challenges';
import { getLessons } from '../../../src/content/lessons';
import { passSteps } from '../courseActions';
import { enterText, openHomeTile, pressButton, test } from '../previewTest';

test('a lesson resumes at its step after a reload', async ({ page }) => {
  const { steps } = getLessons()[2];
  const stepHeading = page.getByRole('heading', { name: steps[3].title });
  await page.goto('/');
  await openHomeTile(page, 'Lessons');
  await pressButton(page, /^3\. /);
  await passSteps(page, steps.slice(0, 3));
  await stepHeading.click();

  await page.reload();
  await pressButton(page, /^Continue/);

  await expect(stepHeading).toBeVisible();
});

test('a finished lesson leads to its related lab', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, /^Start here/);
  await passSteps(page, getLessons()[0].steps);

  await pressButton(page, 'Try the related lab');

  await expect(page.getByRole('heading', { name: 'Binary trials' })).toBeVisible();
});

test('a finished challenge shows its best score in the list', async ({ page }) => {
  const [{ topic, questions }] = getChallenges();
  await page.goto('/');
  await openHomeTile(page, 'Challenges');
  await pressButton(page, `${topic}, Not tried, 5 questions`);

  await passSteps(page, questions);
  await pressButton(page, 'Done');

  await expect(page.getByText('Best 5/5')).toBeVisible();
});

test('a glossary search leads to the related lesson', async ({ page }) => {
  await page.goto('/');
  await openHomeTile(page, 'Glossary');

  await enterText(page, 'Search terms', 'disjoint');
  await pressButton(page, /^Mutually exclusive events:/);
  await pressButton(page, /^Related lesson/);

  await expect(page.getByRole('heading', { name: getLessons()[3].steps[0].title })).toBeVisible();
});
