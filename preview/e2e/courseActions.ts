import type { Page } from '@playwright/test';
import { pressButton } from './previewTest';

export async function answerCheck(page: Page, check, isCorrect = true) {
  const choiceIndex = (check.correctIndex + (isCorrect ? 0 : 1)) % check.choices.length;
  await page.getByRole('radio', { name: check.choices[choiceIndex], exact: true }).click();
}

/** Answers a check or reveals a worked example, so that the step can be left. */
export async function completeStep(page: Page, step, isCorrect = true) {
  if (step.type === 'check') {
    await answerCheck(page, step, isCorrect);
  } else if (step.type === 'example') {
    for (let lineIndex = 0; lineIndex < step.lines.length; lineIndex++) {
      await pressButton(page, /^Show (first|next) line$/);
    }
  }
}

export async function pressForward(page: Page) {
  await pressButton(page, /^(Next|Finish|See my score)$/);
}

export async function passSteps(page: Page, steps) {
  for (const step of steps) {
    await completeStep(page, step);
    await pressForward(page);
  }
}
