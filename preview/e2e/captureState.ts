import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { type Page, expect, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Measured layouts take several frames: resize, measure, render, animate. */
function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_AA_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/**
 * Writes screenshots/<viewport>/<stateName>.<theme>.png in both themes and checks each with axe.
 * A screen that scrolls also gets <stateName>.full.png, which shows all of its content.
 */
export async function captureState(page: Page, stateName: string) {
  const { metadata, use } = test.info().project;

  async function writeScreenshot(suffix: string) {
    await waitForLayout(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, metadata.viewportName, `${stateName}.${suffix}.png`),
    });
  }

  // A render during the switch of themes would make react-native-web miss the change event.
  await waitForLayout(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(colorScheme);
    expect.soft(await findViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
  }

  const overflow = await measureScrollOverflow(page);
  if (overflow > 0) {
    await page.setViewportSize({ ...use.viewport, height: use.viewport.height + overflow });
    await writeScreenshot('full');
    await page.setViewportSize(use.viewport);
  }
}
