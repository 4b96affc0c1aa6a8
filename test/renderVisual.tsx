import { fireEvent, render, screen } from '@testing-library/react-native';
import { LessonVisual } from '../src/features/lessons/visuals/LessonVisual';
import { ServicesProvider } from '../src/services/ServicesProvider';
import { createSeededRandom } from './createSeededRandom';
import { createTestServices } from './createTestServices';

export function renderVisual(visualId, generateRandomNumber = createSeededRandom()) {
  render(
    <ServicesProvider services={createTestServices({ generateRandomNumber })}>
      <LessonVisual visualId={visualId} />
    </ServicesProvider>,
  );
}

/** A generator that repeats `randomNumbers` in order. */
export function createCyclicRandom(randomNumbers) {
  let index = 0;
  return () => randomNumbers[index++ % randomNumbers.length];
}

export function pressControl(role, name, pressCount = 1) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
    fireEvent.press(screen.getByRole(role, { name }));
  }
}

/** Moves a slider as a screen reader does. A negative `stepCount` decrements. */
export function adjustSlider(name, stepCount) {
  const slider = screen.getByRole('adjustable', { name });
  const actionName = stepCount < 0 ? 'decrement' : 'increment';
  for (let stepIndex = 0; stepIndex < Math.abs(stepCount); stepIndex++) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }
}
