import { extractValues, roundValue } from '../../test/content/arithmetic';
import { collectStrings, LESSON_STEPS } from '../../test/content/contentEntries';
import { createExperiment } from '../experiments/createExperiment';
import { calculateTheoreticalProbability } from '../experiments/experiment';
import { convertToNumber } from '../probability/ratio';
import { findLesson, getLessons } from './lessons';

test('lessons are numbered 1 to 12 in course order', () => {
  expect(getLessons().map(({ order }) => order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test('no two lessons share a visual', () => {
  const visualIds = LESSON_STEPS.filter(step => step.type === 'visual').map(step => step.visualId);

  expect([...new Set(visualIds)]).toEqual(visualIds);
});

describe.each(getLessons())('$id', lesson => {
  const stepTypes = lesson.steps.map(({ type }) => type);

  test('is the lesson that findLesson returns for its id', () => {
    expect(findLesson(lesson.id)).toBe(lesson);
  });

  test('has 8 to 12 steps', () => {
    expect([8, 9, 10, 11, 12]).toContain(stepTypes.length);
  });

  test('opens with a question', () => {
    expect(stepTypes[0]).toBe('question');
  });

  test('has all five step types', () => {
    expect(stepTypes).toEqual(
      expect.arrayContaining(['definition', 'formula', 'example', 'visual', 'check']),
    );
  });

  test('has three checks', () => {
    expect(stepTypes.filter(type => type === 'check')).toHaveLength(3);
  });
});

describe('related labs', () => {
  // The step that each preset reproduces, and the label of its event.
  const EXPECTED_PRESETS = {
    'how-likely': { stepId: 'forecast', eventLabel: 'Success' },
    'outcomes-and-events': { stepId: 'sixes-and-threes', eventLabel: 'Rolling a 6' },
    'counting-outcomes': { stepId: 'sum-of-nine', eventLabel: 'A sum of 9' },
    'and-or': { stepId: 'mutually-exclusive', eventLabel: 'A face card' },
    'independent-events': { stepId: 'two-spins', eventLabel: 'Red' },
    'at-least-one': { stepId: 'four-draws', eventLabel: 'At least one heart' },
    'dependent-events': { stepId: 'both-red', eventLabel: 'Both red' },
    'conditional-probability': { stepId: 'two-hearts', eventLabel: 'Both hearts' },
    distributions: { stepId: 'ten-or-more', eventLabel: 'A sum of at least 10' },
    'expected-value': { stepId: 'rovers', eventLabel: '1 goal' },
    'large-numbers': { stepId: 'typical-error', eventLabel: 'Success' },
  };
  const presets = getLessons().flatMap(({ id, relatedLab }) =>
    relatedLab.type === 'lab' ? { id, setup: relatedLab.setup } : [],
  );

  test.each(presets)('$id opens the event of its example', ({ id, setup }) => {
    expect(createExperiment(setup).eventLabel).toBe(EXPECTED_PRESETS[id].eventLabel);
  });

  test.each(presets)('$id has the theoretical value that its example states', ({ id, setup }) => {
    const step = LESSON_STEPS.find(({ key }) => key === `${id}/${EXPECTED_PRESETS[id].stepId}`);
    const statedValues = collectStrings(step)
      .flatMap(extractValues)
      .map(value => roundValue(value, 4));

    const probability = convertToNumber(calculateTheoreticalProbability(createExperiment(setup)));

    expect(statedValues).toContain(roundValue(probability, 4));
  });
});
