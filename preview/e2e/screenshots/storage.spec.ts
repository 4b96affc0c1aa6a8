import { saveSampleRecords } from '../../../test/seedStorage';
import { captureState } from '../captureState';
import { failCommits, openWithDatabaseFile, openWithRecords } from '../databaseActions';
import { openHomeTile, pressButton, test } from '../previewTest';

test('loading', async ({ page }) => {
  // The request for SQLite is never answered.
  await page.route(/\.wasm$/, () => {});
  await page.goto('/');
  await page.getByText('Opening Probability Lab').waitFor();
  await captureState(page, 'storage-loading');
});

test('a corrupt database', async ({ page }) => {
  await openWithDatabaseFile(page, new Uint8Array(4096).fill(7));
  await page.getByText('Your saved data is damaged').waitFor();
  await captureState(page, 'storage-load-corrupt');
  await pressButton(page, 'Continue without saving');
  await captureState(page, 'storage-unsaved');
});

test('a database of a newer format', async ({ page }) => {
  await openWithRecords(page, saveSampleRecords, 'PRAGMA user_version = 1000');
  await pressButton(page, 'Retry');
  await page.getByText('The retry did not work.').waitFor();
  await captureState(page, 'storage-load-newer-format');
});

test('a full disk', async ({ page }) => {
  await openWithRecords(page, saveSampleRecords);
  await openHomeTile(page, 'Review');
  await failCommits(page, 'database or disk is full');
  await pressButton(page, /^Delete /);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState(page, 'storage-save-failed');
});

test('a skipped record', async ({ page }) => {
  await openWithRecords(page, saveSampleRecords, "UPDATE challengeAttempts SET record = '{}'");
  await page.getByText(/could not be read/).waitFor();
  await captureState(page, 'storage-skipped-record');
});
