import { figureSchema } from '../../../src/content/figureSchema';
import { captureState } from '../captureState';
import { pressButton, selectOption, test } from '../previewTest';
import { dragSlider, openStep, openVisual, toggleCheckbox } from '../visualActions';

test('trialGrid visual', async ({ page }) => {
  await openVisual(page, 'trialGrid');
  await captureState(page, 'visual-trial-grid');
  await dragSlider(page, 'Chance of rain', 0);
  await captureState(page, 'visual-trial-grid-impossible');
  await dragSlider(page, 'Chance of rain', 1);
  await captureState(page, 'visual-trial-grid-certain');
});

test('dieEvent visual', async ({ page }) => {
  await openVisual(page, 'dieEvent');
  await captureState(page, 'visual-die-event');
  await toggleCheckbox(page, 'Face 6');
  await captureState(page, 'visual-die-event-empty');
  for (const face of [1, 2, 3, 4, 5]) {
    await toggleCheckbox(page, `Face ${face}`);
  }
  await captureState(page, 'visual-die-event-five-faces');
});

test('diceSums visual', async ({ page }) => {
  await openVisual(page, 'diceSums');
  await captureState(page, 'visual-dice-sums');
  await dragSlider(page, 'Sum', 1);
  await captureState(page, 'visual-dice-sums-twelve');
});

test('cardVenn visual', async ({ page }) => {
  await openVisual(page, 'cardVenn');
  await captureState(page, 'visual-card-venn');
  await toggleCheckbox(page, 'Hearts only');
  await toggleCheckbox(page, 'Face cards only');
  await captureState(page, 'visual-card-venn-union');
  await toggleCheckbox(page, 'Hearts only');
  await toggleCheckbox(page, 'Neither');
  await captureState(page, 'visual-card-venn-outside');
});

test('unitSquare visual', async ({ page }) => {
  await openVisual(page, 'unitSquare');
  await captureState(page, 'visual-unit-square');
  await dragSlider(page, 'Chance that the bus is late', 0.05);
  await dragSlider(page, 'Chance of a surprise quiz', 0.05);
  await captureState(page, 'visual-unit-square-smallest');
  await dragSlider(page, 'Chance that the bus is late', 1);
  await dragSlider(page, 'Chance of a surprise quiz', 0);
  await captureState(page, 'visual-unit-square-no-overlap');
});

test('atLeastOneCurve visual', async ({ page }) => {
  await openVisual(page, 'atLeastOneCurve');
  await captureState(page, 'visual-at-least-one');
  await dragSlider(page, 'Rolls', 7 / 19);
  await captureState(page, 'visual-at-least-one-eight');
  await dragSlider(page, 'Rolls', 1);
  await captureState(page, 'visual-at-least-one-twenty');
});

test('drawTree visual', async ({ page }) => {
  await openVisual(page, 'drawTree');
  await captureState(page, 'visual-draw-tree');
  await page.getByRole('switch', { name: 'Replacement' }).click();
  await selectOption(page, 'Blue 2/5, then red 3/4');
  await captureState(page, 'visual-draw-tree-no-replacement');
});

test('conditionDots visual', async ({ page }) => {
  await openVisual(page, 'conditionDots');
  await captureState(page, 'visual-condition-dots');
  await selectOption(page, 'Allergic');
  await captureState(page, 'visual-condition-dots-allergic');
  await selectOption(page, 'Tested positive');
  await captureState(page, 'visual-condition-dots-positive');
});

test('galtonBoard visual', async ({ page }) => {
  await openVisual(page, 'galtonBoard');
  await captureState(page, 'visual-galton-board');
  await pressButton(page, 'Drop 10 balls');
  await page.getByText(/^10 balls:/).waitFor();
  await captureState(page, 'visual-galton-board-few');
  for (let dropIndex = 0; dropIndex < 10; dropIndex++) {
    await pressButton(page, 'Drop 100 balls');
  }
  await page.getByText(/^1,010 balls:/).waitFor();
  await captureState(page, 'visual-galton-board-many');
});

test('balanceBeam visual', async ({ page }) => {
  await openVisual(page, 'balanceBeam');
  await captureState(page, 'visual-balance-beam');
  for (let matchCount = 1; matchCount < 10; matchCount++) {
    await pressButton(page, 'Add a match with 4 goals');
  }
  await captureState(page, 'visual-balance-beam-highest');
});

test('runningProportions visual', async ({ page }) => {
  await openVisual(page, 'runningProportions');
  await captureState(page, 'visual-running-proportions');
  await dragSlider(page, 'Flips', 1);
  await captureState(page, 'visual-running-proportions-thousand');
});

test('sequenceComparison visual', async ({ page }) => {
  async function enterFlips(letters: string) {
    for (const letter of letters) {
      await pressButton(page, letter === 'H' ? 'Heads' : 'Tails');
    }
  }

  await openVisual(page, 'sequenceComparison');
  await captureState(page, 'visual-sequence');
  await enterFlips('HTHHTHTTHTHHHTHTT');
  await captureState(page, 'visual-sequence-partial');
  await enterFlips('HTHHTTHTHTTHT');
  await captureState(page, 'visual-sequence-compared');
});

for (const kind of figureSchema.options.map(({ entries }) => entries.kind.literal)) {
  test(`${kind} figure`, async ({ page }) => {
    await openStep(page, step => step.figure?.kind === kind);
    await captureState(page, `figure-${kind}`);
  });
}
