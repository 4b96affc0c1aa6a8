import * as v from 'valibot';
import howLikely from './challenges/how-likely.json';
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

const catalog = createCatalog(challengeSchema, [howLikely]);

/** Returns every challenge in course order. */
export const getChallenges = catalog.getAll;
export const findChallenge = catalog.findById;
