import { expect } from '@playwright/test';
import {
  enterText,
  navigateBack,
  openHomeTile,
  pressButton,
  selectOption,
  test,
} from '../previewTest';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openHomeTile(page, 'Calculator');
});

test('answers a fraction typed key by key, through its invalid prefix', async ({ page }) => {
  await selectOption(page, 'At least one');
  await enterText(page, 'Number of tries (n)', '150');
  await enterText(page, 'Chance each try (p)', '');
  await page.getByText('Enter a probability').waitFor();

  await page.keyboard.type('1/216');

  await expect(page.getByText('50.15%', { exact: true })).toBeVisible();
});

test('answers the largest binomial input', async ({ page }) => {
  await selectOption(page, 'Binomial');

  await enterText(page, 'Chance each try (p)', '499999999979/999999999989');
  await enterText(page, 'Number of tries (n)', '1,000');
  await enterText(page, 'Successes', '500');

  await expect(page.getByText('51.26%', { exact: true })).toBeVisible();
});

test('keeps the answer during a visit to the related lesson', async ({ page }) => {
  await enterText(page, 'Favourable', '39');

  await pressButton(page, /^Related lesson/);
  await navigateBack(page);

  await expect(page.getByText('75%', { exact: true })).toBeVisible();
});
