import { expect } from '@playwright/test';
import { openLab } from '../labActions';
import { openHomeTile, pressButton, test } from '../previewTest';

test('stepped trials are saved as an ordinary run', async ({ page }) => {
  await page.goto('/');
  await openLab(page, 'Two dice');
  await pressButton(page, 'Step through trials');
  await pressButton(page, '+1 trial');
  await pressButton(page, '+100 trials');

  await pressButton(page, 'Finish and compare');
  await page.getByRole('button', { name: 'Saved', exact: true }).waitFor();
  await page.reload();
  await openHomeTile(page, 'Review');

  await expect(page.getByText('Two dice · 101 trials')).toBeVisible();
});
