import { fireEventAsync, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import { listAnnouncements } from '../../../test/announcements';
import { getCorrectChoice, getIncorrectChoice, openLessonStep } from '../../../test/openLessonStep';
import { pressSystemBack } from '../../../test/pressSystemBack';
import { openHomeTile, pressButton, restartApp, selectOption } from '../../../test/renderApp';
import { findChallenge } from '../../content/challenges';
import { findGlossaryTerm } from '../../content/glossary';
import { getLessons } from '../../content/lessons';
import { parseGlossaryLinks } from '../../content/parseGlossaryLinks';
import { createExperiment } from '../../experiments/createExperiment';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/controls/DoubleTapGuard';

const isCheck = step => step.type === 'check';
const findLink = step => parseGlossaryLinks(step.body).find(segment => segment.termId);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function finishLastStep(lesson = getLessons()[2]) {
  const { step, services } = await openLessonStep(
    candidate => candidate === lesson.steps.at(-1),
    lesson,
  );
  if (isCheck(step)) {
    await selectOption(getCorrectChoice(step));
  }
  while (screen.queryByRole('button', { name: /^Show \w+ line$/ })) {
    await pressButton(/^Show \w+ line$/);
  }
  await pressButton('Finish');
  return services;
}

async function finishLesson(lesson?) {
  const services = await finishLastStep(lesson);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  return services;
}

describe('a check', () => {
  test('disables Next until it is answered', async () => {
    await openLessonStep(isCheck);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('marks the correct choice after a wrong answer', async () => {
    const { step } = await openLessonStep(isCheck);

    await selectOption(getIncorrectChoice(step));

    expect(
      screen.getByRole('radio', { name: `${getCorrectChoice(step)}, correct` }),
    ).toBeOnTheScreen();
  });

  test('announces the result with its explanation', async () => {
    const { step } = await openLessonStep(isCheck);

    await selectOption(getCorrectChoice(step));

    expect(listAnnouncements().at(-1)).toBe(`Correct. ${step.explanation}`);
  });

  test('keeps an answer when the app closes straight after it', async () => {
    const { step, services } = await openLessonStep(isCheck);
    await selectOption(getIncorrectChoice(step));

    await restartApp(services);
    await pressButton(/^Continue/);

    expect(
      screen.getByRole('radio', { name: `${getIncorrectChoice(step)}, incorrect` }),
    ).toBeChecked();
  });

  test('keeps the first score after Back and a second answer', async () => {
    const { step, services } = await openLessonStep(isCheck);
    await selectOption(getIncorrectChoice(step));

    await pressButton('Back');
    await pressButton('Next');
    await selectOption(`${getCorrectChoice(step)}, correct`);
    await restartApp(services);
    await openHomeTile('Lessons');

    expect(
      screen.getByRole('button', { name: /^3\. .*In progress, Checks 0\/1$/ }),
    ).toBeOnTheScreen();
  });
});

test('reveals a worked example one line at a time', async () => {
  const { step } = await openLessonStep(({ type }) => type === 'example');

  await pressButton('Show first line');

  expect(step.lines.filter(line => screen.queryByText(line.text))).toEqual([step.lines[0]]);
});

test('explains every symbol of a formula', async () => {
  const { step } = await openLessonStep(({ type }) => type === 'formula');

  expect(step.symbols.filter(({ meaning }) => screen.queryByText(meaning))).toEqual(step.symbols);
});

test('opens the definition of a glossary term in place', async () => {
  const { step } = await openLessonStep(findLink);
  const { text, termId } = findLink(step);

  await fireEventAsync.press(screen.getByRole('link', { name: text }));

  expect(screen.getByText(findGlossaryTerm(termId).definition)).toBeOnTheScreen();
});

describe('completion', () => {
  test('shows the score out of all checks', async () => {
    await finishLesson();

    expect(screen.getByLabelText('1 of 3 correct')).toBeOnTheScreen();
  });

  test('stays on screen when the second tap of a double tap hits its footer', async () => {
    await finishLastStep();

    await pressButton('Try the related lab');

    expect(screen.getByLabelText('1 of 3 correct')).toBeOnTheScreen();
  });

  test('keeps its score when the lesson is restarted higher in the stack', async () => {
    await finishLesson();
    await pressButton(/^Take the challenge/);
    for (const question of findChallenge(getLessons()[2].id).questions) {
      await selectOption(getCorrectChoice(question));
      await pressButton(/^(Next|See my score)$/);
    }
    await pressButton(/^Related lesson/);
    await pressButton('Restart lesson');
    await pressButton('Restart');

    await pressSystemBack();
    await pressSystemBack();

    expect(screen.getByLabelText('1 of 3 correct')).toBeOnTheScreen();
  });

  test('opens the next lesson', async () => {
    await finishLesson();

    await pressButton(/^Next lesson: 4\. /);

    expect(screen.getByRole('heading', { name: getLessons()[3].steps[0].title })).toBeOnTheScreen();
  });

  test('makes Home offer the next lesson', async () => {
    await restartApp(await finishLesson());

    expect(
      screen.getByRole('button', { name: /^Lesson 3 done · Up next,.*Lesson 4/ }),
    ).toBeOnTheScreen();
  });

  test('survives a restart of the lesson, which clears the answers', async () => {
    const services = await finishLesson();

    await pressButton('Restart lesson');
    await pressButton('Restart');
    await restartApp(services);
    await openHomeTile('Lessons');

    expect(screen.getByRole('button', { name: /^3\. .*Completed, \d+ min$/ })).toBeOnTheScreen();
  });

  test.each(getLessons().filter(lesson => lesson.relatedLab.type === 'lab'))(
    'of $id opens the related lab with the example of the lesson',
    async lesson => {
      await finishLesson(lesson);

      await pressButton('Try the related lab');

      expect(
        screen.getByText(createExperiment(lesson.relatedLab.setup).estimatePrompt),
      ).toBeOnTheScreen();
    },
  );

  test('of the last lesson opens the streak lab', async () => {
    await finishLesson(getLessons().at(-1));

    await pressButton('Try the related lab');

    expect(screen.getByRole('button', { name: 'Run 1,000 spins' })).toBeOnTheScreen();
  });
});
