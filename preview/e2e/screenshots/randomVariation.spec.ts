import type { Page } from '@playwright/test';
import type { LabSetup } from '../../../src/experiments/labSetup';
import { createTestRun } from '../../../test/createTestRun';
import {
  createBallBagSetup,
  createBinarySetup,
  createRouletteSetup,
} from '../../../test/labSetups';
import { LIMIT_SETUPS } from '../../../test/limitSetups';
import { captureState } from '../captureState';
import { openWithRecords } from '../databaseActions';
import { suspendNextRun } from '../labActions';
import { openHomeTile, pressButton, test } from '../previewTest';

const SETUPS_BY_STATE = {
  'variation-ball-bag': createBallBagSetup({ red: 3, blue: 2 }, { drawCount: 2, count: 2 }),
  'variation-roulette': createRouletteSetup('single', [17]),
  'variation-rare': createBinarySetup('1/500'),
  'variation-very-rare': createBinarySetup('1/649740'),
  'variation-impossible': createBinarySetup('0'),
  'variation-certain': createBinarySetup('1'),
};

async function openSavedResult(page: Page, setup: LabSetup) {
  const run = createTestRun({ setup });
  await openWithRecords(page, storage => storage.saveRun(run));
  await openHomeTile(page, 'Review');
  await pressButton(page, new RegExp(`^${run.config.eventLabel},`));
}

for (const [stateName, setup] of Object.entries(SETUPS_BY_STATE)) {
  test(stateName, async ({ page }) => {
    await openSavedResult(page, setup);
    await pressButton(page, /^Random variation/);
    await page.getByRole('heading', { name: '10 trials' }).waitFor();
    await captureState(page, stateName);
  });
}

test('random variation in progress and cancelled', async ({ page }) => {
  await openSavedResult(page, LIMIT_SETUPS['300 balls, 150 draws']);
  await suspendNextRun(page);
  await pressButton(page, /^Random variation/);
  await page.getByRole('progressbar', { name: 'Trials run' }).waitFor();
  await captureState(page, 'variation-running');
  await pressButton(page, 'Cancel');
  await captureState(page, 'variation-cancelled');
});
