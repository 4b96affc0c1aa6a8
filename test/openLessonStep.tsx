import { getLessons } from '../src/content/lessons';
import { createTestServices } from './createTestServices';
import { pressButton, renderApp } from './renderApp';
import { seedStorage } from './seedStorage';

/** Opens the app at the first step of the lesson that `isTargetStep` accepts. */
export async function openLessonStep(isTargetStep, lesson = getLessons()[2]) {
  const stepIndex = lesson.steps.findIndex(isTargetStep);
  const services = createTestServices();
  await seedStorage(services, storage => storage.saveLessonStep(lesson.id, stepIndex));
  await renderApp(services);
  await pressButton(/^Continue/);
  return { services, lesson, stepIndex, step: lesson.steps[stepIndex] };
}

export function getCorrectChoice(check) {
  return check.choices[check.correctIndex];
}

export function getIncorrectChoice(check) {
  return check.choices[(check.correctIndex + 1) % check.choices.length];
}
