import { expect } from '@playwright/test';
import { openHomeTile, pressButton, selectOption, test } from '../previewTest';
import { runSpins } from '../streakActions';

test.beforeEach(({ page }) => page.goto('/'));

test('a custom roulette event runs and leads to its random variation', async ({ page }) => {
  await openHomeTile(page, 'Roulette Model');
  await selectOption(page, 'Custom');
  await page.getByRole('checkbox', { name: '0 green' }).click();

  await pressButton(page, 'Run 1,000 trials');
  await pressButton(page, /^Random variation/);

  await expect(page.getByText('Theoretical: 51.35%')).toHaveCount(3);
});

test('the slider reaches the last of 100,000 spins', async ({ page }) => {
  await openHomeTile(page, 'Streak Lab');
  await runSpins(page, '100,000');

  await page
    .getByRole('slider', { name: 'Page of spins' })
    .dragTo(page.getByRole('button', { name: 'Later spins' }), { force: true });

  await expect(page.getByText('Spins 99,801 to 100,000')).toBeVisible();
});

test('a streak result reopens from Review with the same spins after a reload', async ({ page }) => {
  const strip = page.getByRole('img', { name: /Longest run, outlined/ });
  await openHomeTile(page, 'Streak Lab');
  await runSpins(page, '10,000');
  const expected = await strip.getAttribute('aria-label');

  await page.reload();
  await openHomeTile(page, 'Review');
  await pressButton(page, /^Red, Streak Lab/);

  await expect(strip).toHaveAccessibleName(expected);
});
