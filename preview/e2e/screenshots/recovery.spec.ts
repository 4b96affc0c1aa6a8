import { test } from '@playwright/test';
import { captureState } from '../captureState';
import { openHomeTile } from '../previewTest';

// Playwright's own `test`, because this one logs an error on purpose.
test('render error', async ({ page }) => {
  await page.goto('/');
  await openHomeTile(page, 'Glossary');
  await page.evaluate(() => {
    Object.assign(String.prototype, { normalize: undefined });
  });
  await page.locator('input').fill('a');
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'recovery');
});
