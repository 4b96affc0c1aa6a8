import * as v from 'valibot';
import { idSchema, textSchema } from './fieldSchemas';
import { figureSchema } from './figureSchema';

const visualIdSchema = v.picklist([
  'trialGrid',
  'dieEvent',
  'diceSums',
  'cardVenn',
  'unitSquare',
  'atLeastOneCurve',
  'drawTree',
  'conditionDots',
  'galtonBoard',
  'balanceBeam',
  'runningProportions',
  'sequenceComparison',
]);

const baseEntries = {
  id: idSchema,
  title: textSchema,
  /** The only field that may contain glossary links, and never in a check. */
  body: textSchema,
  figure: v.optional(figureSchema),
};

export const checkStepSchema = v.strictObject({
  ...baseEntries,
  type: v.literal('check'),
  choices: v.pipe(v.array(textSchema), v.minLength(3), v.maxLength(4)),
  correctIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  explanation: textSchema,
  explanationFigure: v.optional(figureSchema),
});

export const stepSchema = v.variant('type', [
  v.strictObject({ ...baseEntries, type: v.literal('question') }),
  v.strictObject({
    ...baseEntries,
    type: v.literal('definition'),
    keyStatement: v.optional(textSchema),
  }),
  v.strictObject({
    ...baseEntries,
    type: v.literal('formula'),
    lines: v.pipe(v.array(textSchema), v.nonEmpty()),
    symbols: v.pipe(
      v.array(v.strictObject({ symbol: textSchema, meaning: textSchema })),
      v.nonEmpty(),
    ),
  }),
  v.strictObject({
    ...baseEntries,
    type: v.literal('example'),
    lines: v.pipe(
      v.array(v.strictObject({ text: textSchema, math: v.optional(textSchema) })),
      v.minLength(2),
    ),
  }),
  v.strictObject({ ...baseEntries, type: v.literal('visual'), visualId: visualIdSchema }),
  checkStepSchema,
]);

export type VisualId = v.InferOutput<typeof visualIdSchema>;
export type Step = v.InferOutput<typeof stepSchema>;
export type CheckStep = v.InferOutput<typeof checkStepSchema>;
