import type { Page } from '@playwright/test';
import { getLessons } from '../../src/content/lessons';
import type { Step, VisualId } from '../../src/content/stepSchema';
import { openWithRecords } from './databaseActions';
import { pressButton } from './previewTest';

const THUMB_RADIUS = 10;

/** Opens the first step of the course that `isTargetStep` accepts. */
export async function openStep(page: Page, isTargetStep: (step: Step) => boolean) {
  const lesson = getLessons().find(({ steps }) => steps.some(isTargetStep));
  const stepIndex = lesson.steps.findIndex(isTargetStep);
  await openWithRecords(page, storage => storage.saveLessonStep(lesson.id, stepIndex));
  await pressButton(page, /^Continue/);
  await page.getByRole('heading', { name: lesson.steps[stepIndex].title }).waitFor();
}

export async function openVisual(page: Page, visualId: VisualId) {
  await openStep(page, step => step.type === 'visual' && step.visualId === visualId);
}

/** Drags a slider to `position`, from 0 at the start of its track to 1 at the end. */
export async function dragSlider(page: Page, name: string, position: number) {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + THUMB_RADIUS + position * (width - 2 * THUMB_RADIUS), y + height / 2, {
    steps: 3,
  });
  await page.mouse.up();
}

export async function toggleCheckbox(page: Page, name: string) {
  await page.getByRole('checkbox', { name }).click();
}
