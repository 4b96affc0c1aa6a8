import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import { getCorrectChoice, getIncorrectChoice } from '../../../test/openLessonStep';
import { pressSystemBack } from '../../../test/pressSystemBack';
import { openHomeTile, pressButton, renderApp, selectOption } from '../../../test/renderApp';
import { getChallenges } from '../../content/challenges';
import { findLesson } from '../../content/lessons';
import { openStorage } from '../../storage/appStorage';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/controls/DoubleTapGuard';

const [{ id: challengeId, topic, lessonId, questions }] = getChallenges();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openChallenge() {
  const services = await renderApp();
  await openHomeTile('Challenges');
  await pressButton(`${topic}, Not tried, 5 questions`);
  return services;
}

/** Answers the first `score` questions correctly and the rest incorrectly. */
async function answerQuestions(score) {
  for (const [index, question] of questions.entries()) {
    await selectOption(index < score ? getCorrectChoice(question) : getIncorrectChoice(question));
    await pressButton(/^(Next|See my score)$/);
  }
}

async function finishChallenge(score) {
  await answerQuestions(score);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

test('explains each answer', async () => {
  await openChallenge();

  await selectOption(getCorrectChoice(questions[0]));

  expect(screen.getByText(questions[0].explanation)).toBeOnTheScreen();
});

test('shows the score at the end', async () => {
  await openChallenge();

  await finishChallenge(3);

  expect(screen.getByLabelText('3 of 5 correct')).toBeOnTheScreen();
});

test.each(['Try again', 'Done'])(
  'keeps the score on screen when the second tap of a double tap hits %s',
  async buttonName => {
    await openChallenge();
    await answerQuestions(3);

    await pressButton(buttonName);

    expect(screen.getByLabelText('3 of 5 correct')).toBeOnTheScreen();
  },
);

test('recaps only the missed questions', async () => {
  await openChallenge();

  await finishChallenge(3);

  expect(questions.filter(({ body }) => screen.queryByText(body))).toEqual(questions.slice(3));
});

test('stores one attempt', async () => {
  const services = await openChallenge();

  await finishChallenge(4);
  await screen.unmountAsync();

  expect((await openStorage(services)).listChallengeAttempts()).toMatchObject([
    { challengeId, score: 4, total: 5 },
  ]);
});

test('links to the lesson at the end', async () => {
  await openChallenge();
  await finishChallenge(0);

  await pressButton(/^Related lesson/);

  expect(
    screen.getByRole('heading', { name: findLesson(lessonId).steps[0].title }),
  ).toBeOnTheScreen();
});

test('lists the best score after a worse attempt', async () => {
  await openChallenge();
  await finishChallenge(4);

  await pressButton('Try again');
  await finishChallenge(1);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: `${topic}, Best 4/5, 5 questions` })).toBeOnTheScreen();
});

describe('leaving', () => {
  test('needs no confirmation before the first answer', async () => {
    await openChallenge();

    await pressSystemBack();

    expect(screen.getAllByRole('button', { name: /Not tried/ })).toHaveLength(12);
  });

  test('keeps the answers when it is cancelled part-way', async () => {
    await openChallenge();
    await selectOption(getCorrectChoice(questions[0]));

    await pressSystemBack();
    await pressButton('Keep going');

    expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();
  });

  test('records no attempt when it is confirmed part-way', async () => {
    await openChallenge();
    await selectOption(getCorrectChoice(questions[0]));

    await pressSystemBack();
    await pressButton('Leave');

    expect(screen.getAllByRole('button', { name: /Not tried/ })).toHaveLength(12);
  });
});
