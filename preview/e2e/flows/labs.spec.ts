import { expect } from '@playwright/test';
import { openWithRecords } from '../databaseActions';
import { fillBag, openLab, runLab, startRun, suspendNextRun } from '../labActions';
import { enterText, openHomeTile, pressButton, test } from '../previewTest';

test.beforeEach(({ page }) => openWithRecords(page, storage => storage.markEducationNoticeSeen()));

test('a run of 100,000 trials is in Review after a reload', async ({ page }) => {
  await openLab(page, 'One die');
  await runLab(page, { estimate: '20', sampleSize: '100,000' });
  await page.getByRole('button', { name: 'Saved' }).waitFor();

  await page.reload();
  await openHomeTile(page, 'Review');

  await expect(page.getByRole('button', { name: /^Rolling a 6, .*100,000 trials/ })).toBeVisible();
});

test('Share summary opens the share sheet with the summary', async ({ page }) => {
  await openLab(page, 'Ball bag');
  await runLab(page);

  await pressButton(page, 'Share summary');

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText('Theoretical: 30%');
});

test('a cancelled run can be started again', async ({ page }) => {
  await openLab(page, 'Ball bag');
  await fillBag(page);
  await suspendNextRun(page);
  await startRun(page, { sampleSize: '100,000' });

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Run 100,000 trials');

  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
});

test('the prompt above Run scrolls to the estimate', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLab(page, 'Ball bag');

  await pressButton(page, 'Make your estimate first');

  await expect(page.getByRole('textbox', { name: 'Your estimate' })).toBeInViewport({ ratio: 1 });
});

test('tapping the middle of the slider sets an estimate of about 50%', async ({ page }) => {
  await openLab(page, 'One die');

  await page.getByLabel('Estimate slider').click();

  await expect(page.getByRole('textbox', { name: 'Your estimate' })).toHaveValue(/^(49|50|51)%$/);
});

test('the slider does not round a typed estimate', async ({ page }) => {
  await openLab(page, 'One die');

  await enterText(page, 'Your estimate', '12.5');
  await pressButton(page, 'Run 1,000 trials');

  await expect(page.getByLabel(/^Estimate: 12\.5%/)).toBeVisible();
});

test('the scrub readout follows the touch and ends with it', async ({ page }) => {
  await openLab(page, 'One die');
  await runLab(page, { sampleSize: '10,000' });
  const chart = page.getByRole('img', { name: /^Running proportion/ });
  const readout = page.getByText(/^[\d.]+%: .* trials$/);
  await chart.hover();
  await page.mouse.down();
  await readout.waitFor();
  const { x, y, width, height } = await chart.boundingBox();

  // In a browser, a long press reports each position one event late, so the steps are small.
  await page.mouse.move(x + width, y + height / 2, { steps: 20 });
  await expect(readout).toHaveText(/of 10,000 trials$/);
  await page.mouse.up();

  await expect(readout).toBeHidden();
});
