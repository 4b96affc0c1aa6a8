import type { Page } from '@playwright/test';
import { captureState } from '../captureState';
import { fillBag, openLab } from '../labActions';
import { enterText, openHomeTile, pressButton, test } from '../previewTest';

async function addTrials(page: Page, buttonName: string, trialNumber: string) {
  await pressButton(page, buttonName);
  await page.getByText(`Trial ${trialNumber}:`).waitFor();
}

test.beforeEach(({ page }) => page.goto('/'));

for (const labName of [
  'Binary trials',
  'One die',
  'Two dice',
  'Card draws',
  'Ball bag',
  'Weighted outcomes',
]) {
  test(`steps through ${labName}`, async ({ page }) => {
    await openLab(page, labName);
    await enterText(page, 'Your estimate', '10');
    await pressButton(page, 'Step through trials');
    await addTrials(page, '+100 trials', '100');
    await captureState(page, `step-${labName.toLowerCase().replace(' ', '-')}`);
  });
}

test('steps through a bag of 300 balls', async ({ page }) => {
  await openLab(page, 'Ball bag');
  await fillBag(page);
  await pressButton(page, 'Step through trials');
  await captureState(page, 'step-empty');
  await addTrials(page, '+1,000 trials', '1,000');
  await pressButton(page, 'Reveal the theoretical value');
  await captureState(page, 'step-full-bag-revealed');
});

test('steps through the roulette model to the limit', async ({ page }) => {
  await openHomeTile(page, 'Roulette Model');
  await pressButton(page, 'Step through trials');
  await addTrials(page, '+1 trial', '1');
  await captureState(page, 'step-roulette');
  await page.getByRole('button', { name: '+1,000 trials' }).evaluate((button: HTMLElement) => {
    for (let pressIndex = 0; pressIndex < 100; pressIndex++) {
      button.click();
    }
  });
  await page.getByText('Trial 100,000:').waitFor();
  await captureState(page, 'step-limit');
});
