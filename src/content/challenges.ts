import * as v from 'valibot';
import andOr from './challenges/and-or.json';
import atLeastOne from './challenges/at-least-one.json';
import conditionalProbability from './challenges/conditional-probability.json';
import countingOutcomes from './challenges/counting-outcomes.json';
import dependentEvents from './challenges/dependent-events.json';
import distributions from './challenges/distributions.json';
import expectedValue from './challenges/expected-value.json';
import howLikely from './challenges/how-likely.json';
import independentEvents from './challenges/independent-events.json';
import largeNumbers from './challenges/large-numbers.json';
import outcomesAndEvents from './challenges/outcomes-and-events.json';
import randomVariation from './challenges/random-variation.json';
import { createCatalog } from './createCatalog';
import { idSchema, textSchema } from './fieldSchemas';
import { checkStepSchema } from './stepSchema';

const QUESTION_COUNT = 5;

const challengeSchema = v.strictObject({
  id: idSchema,
  topic: textSchema,
  lessonId: idSchema,
  questions: v.pipe(v.array(checkStepSchema), v.length(QUESTION_COUNT)),
});

export type Challenge = v.InferOutput<typeof challengeSchema>;

const catalog = createCatalog(challengeSchema, [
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

/** Returns every challenge in course order. */
export const getChallenges = catalog.getAll;
export const findChallenge = catalog.findById;
