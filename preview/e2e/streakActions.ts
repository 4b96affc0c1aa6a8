import { type Page, expect } from '@playwright/test';
import { pressButton, selectOption } from './previewTest';

/** From the streak setup, runs a preset sample size and waits until its result is saved. */
export async function runSpins(page: Page, sampleSizeText: string) {
  await selectOption(page, sampleSizeText);
  await pressButton(page, `Run ${sampleSizeText} spins`);
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
}
