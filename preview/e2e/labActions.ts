import type { Page } from '@playwright/test';
import { enterText, openHomeTile, pressButton } from './previewTest';

const BALL_COLORS = ['Red', 'Blue', 'Green', 'Yellow', 'Purple', 'Orange'];

/** Starts from Home. */
export async function openLab(page: Page, labName: string) {
  await openHomeTile(page, 'Labs');
  await pressButton(page, new RegExp(`^${labName},`));
}

export async function startRun(page: Page, { estimate = '36', sampleSize = '10,000' } = {}) {
  await enterText(page, 'Your estimate', estimate);
  await enterText(page, 'Sample size', sampleSize);
  await pressButton(page, `Run ${sampleSize} trials`);
}

export async function runLab(page: Page, options?: Parameters<typeof startRun>[1]) {
  await startRun(page, options);
  await page.getByRole('button', { name: 'Run again' }).waitFor();
}

/** 300 balls and 150 draws: 51 outcomes, and the slowest kind of trial. */
export async function fillBag(page: Page) {
  for (let colorCount = 2; colorCount < BALL_COLORS.length; colorCount++) {
    await pressButton(page, 'Add a colour');
  }
  for (const color of BALL_COLORS) {
    await enterText(page, `${color} balls`, '50');
  }
  await enterText(page, 'Balls drawn', '150');
}

/** Lets the next run simulate one time slice and withholds the timer of its second. */
export async function suspendNextRun(page: Page) {
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    let timerCount = 0;
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs?: number) =>
        handler.name === 'runTimeSlice' && ++timerCount === 1 ? 0 : scheduleTimer(handler, delayMs),
    });
  });
}
