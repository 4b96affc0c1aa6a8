import * as v from 'valibot';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const lessonProgressSchema = v.pipe(
  v.object({
    lessonId: v.string(),
    status: v.picklist(['not_started', 'in_progress', 'completed']),
    stepIndex: countSchema,
    checkCorrect: countSchema,
    checkTotal: countSchema,
    /** The choice index of the first answer to each check, by step id. */
    answers: v.record(v.string(), v.optional(countSchema)),
    updatedAt: timestampSchema,
  }),
  v.check(
    ({ checkCorrect, checkTotal }) => checkCorrect <= checkTotal,
    'checkCorrect exceeds checkTotal',
  ),
);

export const challengeAttemptSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.uuid()),
    challengeId: v.string(),
    score: countSchema,
    total: v.pipe(countSchema, v.minValue(1)),
    createdAt: timestampSchema,
  }),
  v.check(({ score, total }) => score <= total, 'score exceeds total'),
);

export const APP_STATE_ROW_ID = 'appState';

export const appStateSchema = v.object({
  lastLessonId: v.nullable(v.string()),
  lastStepIndex: v.nullable(countSchema),
  seenEducationNotice: v.boolean(),
});

export type LessonProgress = v.InferOutput<typeof lessonProgressSchema>;
export type ChallengeAttempt = v.InferOutput<typeof challengeAttemptSchema>;
export type AppState = v.InferOutput<typeof appStateSchema>;
