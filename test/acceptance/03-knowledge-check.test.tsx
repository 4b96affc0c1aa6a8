import { screen } from '@testing-library/react-native';
import { openStorage } from '../../src/storage/appStorage';
import { getIncorrectChoice, openLessonStep } from '../openLessonStep';
import { selectOption } from '../renderApp';

async function answerCheckIncorrectly() {
  const openedStep = await openLessonStep(step => step.type === 'check');
  await selectOption(getIncorrectChoice(openedStep.step));
  return openedStep;
}

test('marks a wrong choice as incorrect', async () => {
  const { step } = await answerCheckIncorrectly();

  expect(
    screen.getByRole('radio', { name: `${getIncorrectChoice(step)}, incorrect` }),
  ).toBeChecked();
});

test('shows the explanation', async () => {
  const { step } = await answerCheckIncorrectly();

  expect(screen.getByText(step.explanation)).toBeOnTheScreen();
});

test('increments checkTotal without increasing checkCorrect', async () => {
  const { services, lesson } = await answerCheckIncorrectly();
  await screen.unmountAsync();

  const storage = await openStorage(services);

  expect(storage.getLessonProgress(lesson.id)).toMatchObject({ checkTotal: 1, checkCorrect: 0 });
});
