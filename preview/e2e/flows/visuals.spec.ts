import { expect } from '@playwright/test';
import { pressButton, test } from '../previewTest';
import { dragSlider, openVisual } from '../visualActions';

test('dragging a slider updates the formula', async ({ page }) => {
  await openVisual(page, 'diceSums');

  await dragSlider(page, 'Sum', 1);

  await expect(page.getByText('P(sum = 12) = 1/36')).toBeVisible();
});

test('a tap inside a circle but outside its checkbox toggles the Venn region', async ({ page }) => {
  await openVisual(page, 'cardVenn');
  const intersection = page.getByRole('checkbox', { name: 'Both' });
  await intersection.hover();
  const { x, y, width } = await intersection.boundingBox();

  await page.mouse.click(x + width / 2, y - 30);

  await expect(intersection).not.toBeChecked();
});

test('the Galton board counts every ball of overlapping drops', async ({ page }) => {
  await openVisual(page, 'galtonBoard');

  await pressButton(page, 'Drop 100 balls');
  await pressButton(page, 'Drop 10 balls');
  await pressButton(page, 'Drop 1 ball');

  await expect(page.getByText(/^111 balls:/)).toBeVisible();
});

test('the pivot of the beam moves to the new mean', async ({ page }) => {
  async function getCenterX(text: string) {
    const { x, width } = await page.getByText(text, { exact: true }).boundingBox();
    return Math.round(x + width / 2);
  }
  await openVisual(page, 'balanceBeam');

  for (let pressIndex = 0; pressIndex < 5; pressIndex++) {
    await pressButton(page, 'Add a match with 4 goals');
  }

  await expect.poll(() => getCenterX('Mean 2')).toBe(await getCenterX('2 goals'));
});
