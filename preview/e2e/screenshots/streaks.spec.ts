import { type Page, expect } from '@playwright/test';
import { captureState } from '../captureState';
import { failCommits } from '../databaseActions';
import { openHomeTile, pressButton, selectOption, test } from '../previewTest';
import { runSpins } from '../streakActions';

async function selectAllPocketsExceptZero(page: Page) {
  await selectOption(page, 'Custom');
  for (const pocket of await page.getByRole('checkbox', { name: /black$/ }).all()) {
    await pocket.click();
  }
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openHomeTile(page, 'Streak Lab');
});

test('streak setup', async ({ page }) => {
  await captureState(page, 'streak-setup');
  await selectOption(page, 'Custom');
  await pressButton(page, 'Clear all');
  await captureState(page, 'streak-setup-invalid');
});

test('streak result', async ({ page }) => {
  await runSpins(page, '1,000');
  await captureState(page, 'streak-result');
});

test('streak result of a rare event', async ({ page }) => {
  await selectOption(page, 'Single');
  await runSpins(page, '10');
  await captureState(page, 'streak-result-rare');
});

test('streak result with a run longer than a page', async ({ page }) => {
  await selectAllPocketsExceptZero(page);
  await runSpins(page, '100,000');
  await captureState(page, 'streak-result-long-run');
});

test('saved streak result', async ({ page }) => {
  await runSpins(page, '10,000');
  await page.reload();
  await openHomeTile(page, 'Review');
  await pressButton(page, /^Red/);
  await expect(page.getByRole('group', { name: /^Longest run/ })).toBeVisible();
  await captureState(page, 'streak-result-saved');
});

test('streak result that failed to save', async ({ page }) => {
  await failCommits(page);
  await pressButton(page, 'Run 1,000 spins');
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor();
  await captureState(page, 'streak-result-save-failed');
});
