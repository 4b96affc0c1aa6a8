import { expect } from '@playwright/test';
import { captureState } from '../captureState';
import { enterText, openHomeTile, pressButton, selectOption, test } from '../previewTest';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openHomeTile(page, 'Roulette Model');
});

test('roulette events', async ({ page }) => {
  await captureState(page, 'roulette-red');
  await selectOption(page, 'Column');
  await selectOption(page, '2, 5 … 35');
  await captureState(page, 'roulette-column');
  await selectOption(page, 'Single');
  await captureState(page, 'roulette-single');
});

test('roulette custom event', async ({ page }) => {
  await selectOption(page, 'Custom');
  await page.getByRole('checkbox', { name: '0 green' }).click();
  await captureState(page, 'roulette-custom');
  await pressButton(page, 'Clear all');
  await enterText(page, 'Your estimate', '101');
  await enterText(page, 'Sample size', '9');
  await captureState(page, 'roulette-invalid');
});

test('roulette result', async ({ page }) => {
  await selectOption(page, '100,000');
  await pressButton(page, 'Run 100,000 trials');
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  await captureState(page, 'roulette-result');
});
