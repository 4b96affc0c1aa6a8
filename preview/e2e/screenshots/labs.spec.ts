import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { range } from 'd3-array';
import { MAX_RUN_COUNT } from '../../../src/storage/runOperations';
import { SAMPLE_RUN } from '../../../test/seedStorage';
import { captureState } from '../captureState';
import { failCommits, openWithRecords } from '../databaseActions';
import { fillBag, openLab, runLab, suspendNextRun, startRun } from '../labActions';
import {
  enterText,
  navigateBack,
  openHomeTile,
  pressButton,
  selectOption,
  test,
} from '../previewTest';

test.beforeEach(({ page }) => openWithRecords(page, storage => storage.markEducationNoticeSeen()));

async function toggleFaces(page: Page, faces: number[]) {
  for (const face of faces) {
    await page.getByRole('checkbox', { name: `Face ${face}` }).click();
  }
}

test('lab list', async ({ page }) => {
  await openHomeTile(page, 'Labs');
  await captureState(page, 'lab-list');
});

for (const [labName, stateName] of [
  ['Binary trials', 'binary'],
  ['One die', 'die'],
  ['Two dice', 'two-dice'],
  ['Card draws', 'cards'],
  ['Ball bag', 'ball-bag'],
  ['Weighted outcomes', 'weighted'],
]) {
  test(`${labName}: default setup and result`, async ({ page }) => {
    await openLab(page, labName);
    await captureState(page, `lab-setup-${stateName}`);
    await runLab(page);
    await captureState(page, `lab-result-${stateName}`);
  });
}

test('invalid setup', async ({ page }) => {
  await openLab(page, 'Ball bag');
  await enterText(page, 'Balls drawn', '6');
  await enterText(page, 'Your estimate', '120');
  await enterText(page, 'Sample size', '9');
  await captureState(page, 'lab-setup-invalid');
});

test('300 balls and 51 outcomes', async ({ page }) => {
  await openLab(page, 'Ball bag');
  await fillBag(page);
  await pressButton(page, /^Event:/);
  await selectOption(page, 'At least');
  await enterText(page, 'How many', '28');
  await enterText(page, 'Your estimate', '1/3');
  await pressButton(page, 'Show the theoretical value');
  await captureState(page, 'lab-setup-full-bag');
  await runLab(page, { estimate: '2' });
  await captureState(page, 'lab-result-full-bag');
});

test('run in progress', async ({ page }) => {
  await openLab(page, 'Ball bag');
  await fillBag(page);
  await suspendNextRun(page);
  await startRun(page, { sampleSize: '100,000' });
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'lab-running');
});

test('rare card pattern', async ({ page }) => {
  await openLab(page, 'Card draws');
  await pressButton(page, /^Event:/);
  await selectOption(page, 'Rank');
  await captureState(page, 'lab-setup-card-rank');
  await selectOption(page, 'Five-card pattern');
  await selectOption(page, 'A sequence in one suit');
  await captureState(page, 'lab-setup-card-pattern');
  await runLab(page, { estimate: '0.01', sampleSize: '100,000' });
  await captureState(page, 'lab-result-card-pattern');
});

for (const [probability, stateName] of [
  ['1/649740', 'lab-result-rare'],
  ['1/1000000000000', 'lab-result-rarest'],
]) {
  test(`p = ${probability}`, async ({ page }) => {
    await openLab(page, 'Binary trials');
    await enterText(page, 'Chance of success', probability);
    await runLab(page, { estimate: '0.001', sampleSize: '100,000' });
    await captureState(page, stateName);
  });
}

test('impossible event', async ({ page }) => {
  await openLab(page, 'Ball bag');
  await enterText(page, 'Red balls', '1');
  await captureState(page, 'lab-setup-impossible');
  await runLab(page, { estimate: '0', sampleSize: '100' });
  await captureState(page, 'lab-result-impossible');
});

test('certain event', async ({ page }) => {
  await openLab(page, 'One die');
  await toggleFaces(page, [1, 2, 3, 4, 5]);
  await runLab(page, { estimate: '100', sampleSize: '1,234' });
  await captureState(page, 'lab-result-certain');
});

test('ten outcomes with the longest labels, and ten trials', async ({ page }) => {
  await openLab(page, 'Weighted outcomes');
  for (let outcomeCount = 3; outcomeCount < 10; outcomeCount++) {
    await pressButton(page, 'Add an outcome');
  }
  await enterText(page, 'Name of outcome A', 'WWWWWWWWWWWWWWWWWWWW');
  await enterText(page, 'Name of outcome C', 'cloudy');
  await enterText(page, 'Weight of outcome D', '1,000');
  await captureState(page, 'lab-setup-weighted-invalid');
  await navigateBack(page);
  await captureState(page, 'lab-setup-weighted-leave');
  await pressButton(page, 'Stay');
  await enterText(page, 'Name of outcome C', 'Thunder and hailfall');
  await enterText(page, 'Weight of outcome D', '0.000001');
  await runLab(page, { sampleSize: '10' });
  await pressButton(page, 'Every count as a table');
  await captureState(page, 'lab-result-longest-labels');
});

test('scrub readout', async ({ page }) => {
  await openLab(page, 'Ball bag');
  await runLab(page);
  await page.getByRole('img', { name: /^Running proportion/ }).hover();
  await page.mouse.down();
  await page.getByText(/^[\d.]+%: .* trials$/).waitFor();
  await captureState(page, 'lab-result-scrub');
});

test('failed save', async ({ page }) => {
  await openLab(page, 'One die');
  await failCommits(page);
  await runLab(page);
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor();
  await captureState(page, 'lab-result-save-failed');
});

test('full history and a failed share', async ({ page }) => {
  await openWithRecords(page, storage => {
    range(MAX_RUN_COUNT).forEach(() => storage.saveRun({ ...SAMPLE_RUN, id: randomUUID() }));
  });
  await openLab(page, 'One die');
  await runLab(page);
  await captureState(page, 'lab-result-history-full');
  await page.evaluate(() => {
    HTMLDialogElement.prototype.showModal = () => {
      throw new Error('showModal() failed');
    };
  });
  await pressButton(page, 'Share summary');
  await captureState(page, 'lab-result-share-failed');
});
