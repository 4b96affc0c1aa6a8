import * as v from 'valibot';
import { sampleSizeSchema } from '../experiments/experimentRun';
import { labSetupSchema } from '../experiments/labSetup';
import { createIntegerSchema } from '../experiments/validation';
import { idSchema, textSchema } from './fieldSchemas';
import { illustrationNameSchema } from './figureSchema';
import { stepSchema } from './stepSchema';

const positiveIntegerSchema = createIntegerSchema(1, Infinity);

const relatedLabSchema = v.variant('type', [
  v.strictObject({
    type: v.literal('lab'),
    setup: labSetupSchema,
    sampleSize: sampleSizeSchema,
  }),
  v.strictObject({ type: v.literal('streakLab') }),
]);

export const lessonSchema = v.strictObject({
  id: idSchema,
  order: positiveIntegerSchema,
  title: textSchema,
  topic: textSchema,
  section: v.picklist(['Foundations', 'Combining events', 'The long run']),
  illustration: illustrationNameSchema,
  minutes: positiveIntegerSchema,
  takeaway: textSchema,
  relatedLab: relatedLabSchema,
  steps: v.pipe(v.array(stepSchema), v.nonEmpty()),
});

export type Lesson = v.InferOutput<typeof lessonSchema>;
