import * as v from 'valibot';
import { labSetupSchema } from '../experiments/labSetup';
import { idSchema, textSchema } from './fieldSchemas';
import { illustrationNameSchema } from './figureSchema';
import { stepSchema } from './stepSchema';

const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const relatedLabSchema = v.variant('type', [
  v.strictObject({
    type: v.literal('lab'),
    setup: labSetupSchema,
    sampleSize: positiveIntegerSchema,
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
