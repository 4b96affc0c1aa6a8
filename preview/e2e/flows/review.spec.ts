import { expect, type Page } from '@playwright/test';

import { saveSampleRecords } from '../../../test/seedStorage';
import { createTestRun } from '../../../test/createTestRun';
import {
  failCommits,
  openWithDatabaseFile,
  openWithRecords,
  waitForCommits,
} from '../databaseActions';
import { openHomeTile, pressButton, test } from '../previewTest';

function getDeleteButtons(page: Page) {
  return page.getByRole('button', { name: /^Delete / });
}

async function reloadReview(page: Page) {
  await waitForCommits(page);
  await page.reload();
  await openHomeTile(page, 'Review');
}

test.describe('with two saved runs', () => {
  test.beforeEach(async ({ page }) => {
    await openWithRecords(page, storage => {
      saveSampleRecords(storage);
      storage.saveRun(createTestRun());
    });
    await openHomeTile(page, 'Review');
  });

  test('a deletion survives a reload', async ({ page }) => {
    await getDeleteButtons(page).first().click();
    await reloadReview(page);

    await expect(getDeleteButtons(page)).toHaveCount(1);
  });

  test('Undo survives a reload', async ({ page }) => {
    await getDeleteButtons(page).first().click();
    await pressButton(page, /^Undo /);
    await reloadReview(page);

    await expect(getDeleteButtons(page)).toHaveCount(2);
  });

  test('a double tap on Delete deletes one run', async ({ page }) => {
    await getDeleteButtons(page).first().dblclick({ delay: 60 });

    await expect(getDeleteButtons(page)).toHaveCount(1);
  });

  test('Retry commits a change that failed to save', async ({ page }) => {
    const endFault = await failCommits(page);
    await getDeleteButtons(page).first().click();
    await page.getByRole('alert').waitFor();
    await endFault();

    await pressButton(page, 'Retry');
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await reloadReview(page);

    await expect(getDeleteButtons(page)).toHaveCount(1);
  });

  test('a reset survives a reload', async ({ page }) => {
    await pressButton(page, 'Reset all data');
    await pressButton(page, 'Reset');
    await reloadReview(page);

    await expect(page.getByText('Run a lab or start a lesson')).toBeVisible();
  });
});

test('resetting a corrupt database opens the app', async ({ page }) => {
  await openWithDatabaseFile(page, new Uint8Array(4096).fill(7));

  await pressButton(page, 'Reset all data');
  await pressButton(page, 'Reset');

  await expect(page.getByRole('button', { name: /^Labs,/ })).toBeVisible();
});
