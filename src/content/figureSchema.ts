import * as v from 'valibot';
import { textSchema } from './fieldSchemas';

export const illustrationNameSchema = v.picklist([
  'balanceBeam',
  'balls',
  'barChart',
  'calculator',
  'cards',
  'coins',
  'conditionDots',
  'convergence',
  'die',
  'dotPlot',
  'glossary',
  'spinner',
  'streak',
  'target',
  'twoDice',
  'vennDiagram',
  'wheel',
]);

const CARD_RANKS = ['A', '2', '3', '4', '5', '6', '7', '8', '9', '10', 'J', 'Q', 'K'] as const;

const figureObjectSchema = v.variant('kind', [
  v.strictObject({
    kind: v.literal('die'),
    face: v.picklist([1, 2, 3, 4, 5, 6]),
    color: v.picklist(['indigo', 'teal', 'amber']),
  }),
  v.strictObject({ kind: v.literal('coin'), side: v.picklist(['heads', 'tails']) }),
  v.strictObject({
    kind: v.literal('ball'),
    color: v.picklist(['red', 'blue', 'green', 'yellow']),
  }),
  v.strictObject({
    kind: v.literal('card'),
    rank: v.picklist(CARD_RANKS),
    suit: v.picklist(['hearts', 'diamonds', 'clubs', 'spades']),
  }),
]);

const dotCountSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100));

const leafSchema = v.strictObject({
  label: textSchema,
  probability: textSchema,
  isHighlighted: v.optional(v.boolean(), false),
});

const branchSchema = v.strictObject({
  label: textSchema,
  probability: textSchema,
  branches: v.strictTuple([leafSchema, leafSchema]),
});

const vennRegionSchema = v.picklist(['leftOnly', 'both', 'rightOnly', 'neither']);

/** A static picture. Screen readers announce `description` in its place. */
export const figureSchema = v.variant('kind', [
  v.strictObject({
    kind: v.literal('illustration'),
    description: textSchema,
    name: illustrationNameSchema,
  }),
  v.strictObject({
    kind: v.literal('objects'),
    description: textSchema,
    groups: v.array(v.strictObject({ caption: textSchema, objects: v.array(figureObjectSchema) })),
  }),
  v.strictObject({
    kind: v.literal('dotGrid'),
    description: textSchema,
    total: dotCountSchema,
    highlightedCount: dotCountSchema,
    caption: textSchema,
  }),
  v.strictObject({
    kind: v.literal('scale'),
    description: textSchema,
    marks: v.array(
      v.strictObject({
        label: textSchema,
        value: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
      }),
    ),
  }),
  v.strictObject({
    kind: v.literal('table'),
    description: textSchema,
    header: v.array(v.string()),
    rows: v.array(v.array(textSchema)),
  }),
  v.strictObject({
    kind: v.literal('bars'),
    description: textSchema,
    caption: textSchema,
    bars: v.array(
      v.strictObject({
        label: textSchema,
        value: v.pipe(v.number(), v.minValue(0)),
        valueLabel: textSchema,
        isHighlighted: v.optional(v.boolean(), false),
      }),
    ),
  }),
  v.strictObject({
    kind: v.literal('tree'),
    description: textSchema,
    branches: v.strictTuple([branchSchema, branchSchema]),
  }),
  v.strictObject({
    kind: v.literal('venn'),
    description: textSchema,
    leftLabel: textSchema,
    rightLabel: textSchema,
    regionLabels: v.strictObject(v.entriesFromList(vennRegionSchema.options, v.string())),
    shadedRegions: v.array(vennRegionSchema),
  }),
  v.strictObject({
    kind: v.literal('spinner'),
    description: textSchema,
    sectors: v.array(
      v.strictObject({ label: textSchema, weight: v.pipe(v.number(), v.gtValue(0)) }),
    ),
  }),
]);
