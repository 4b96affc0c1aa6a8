import { captureState } from '../captureState';
import { test } from '../previewTest';

test('Home on first launch', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Labs,/ }).waitFor();
  await captureState(page, 'home-first-launch');
});
