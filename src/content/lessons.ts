import { createCatalog } from './createCatalog';
import andOr from './lessons/and-or.json';
import atLeastOne from './lessons/at-least-one.json';
import conditionalProbability from './lessons/conditional-probability.json';
import countingOutcomes from './lessons/counting-outcomes.json';
import dependentEvents from './lessons/dependent-events.json';
import distributions from './lessons/distributions.json';
import expectedValue from './lessons/expected-value.json';
import howLikely from './lessons/how-likely.json';
import independentEvents from './lessons/independent-events.json';
import largeNumbers from './lessons/large-numbers.json';
import outcomesAndEvents from './lessons/outcomes-and-events.json';
import randomVariation from './lessons/random-variation.json';
import { lessonSchema } from './lessonSchema';

const catalog = createCatalog(lessonSchema, [
  howLikely,
  outcomesAndEvents,
  countingOutcomes,
  andOr,
  independentEvents,
  atLeastOne,
  dependentEvents,
  conditionalProbability,
  distributions,
  expectedValue,
  largeNumbers,
  randomVariation,
]);

/** Returns every lesson in course order. */
export const getLessons = catalog.getAll;
export const findLesson = catalog.findById;
