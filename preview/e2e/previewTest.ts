import { type Page, test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught exception or a console error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errorMessages.push(message.text());
      }
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function enterText(page: Page, name: string | RegExp, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openHomeTile(page: Page, title: string) {
  await pressButton(page, new RegExp(`^${title},`));
}

export async function navigateBack(page: Page) {
  await page
    .getByLabel(/(, back|Go back)$/)
    .filter({ visible: true })
    .click();
}
