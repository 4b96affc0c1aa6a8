import * as v from 'valibot';

/** The character at index `pocket` encodes that pocket. Part of the storage format. */
const POCKET_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyzA';

export const MAX_PRECEDING_RUN = 3;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const spinSequenceSchema = v.object({
  /** Zero-based trial index of the first spin in `encodedPockets`. */
  startIndex: countSchema,
  /** One character of POCKET_ALPHABET per spin. */
  encodedPockets: v.pipe(v.string(), v.regex(new RegExp(`^[${POCKET_ALPHABET}]+$`))),
});

const nextSpinCountSchema = v.pipe(
  v.object({ trialCount: countSchema, successCount: countSchema }),
  v.check(count => count.successCount <= count.trialCount, 'successCount exceeds trialCount'),
);

/** What a saved streak run holds beside `longestRun`. */
export const streakSchema = v.object({
  /** Zero-based trial index at which the first longest run starts; 0 when `longestRun` is 0. */
  longestRunStartIndex: countSchema,
  /** The pages of spins that contain the whole longest run. */
  spins: spinSequenceSchema,
  /** Element `i` counts the spins whose `i + 1` preceding spins were all successes. */
  nextSpinCounts: v.pipe(v.array(nextSpinCountSchema), v.length(MAX_PRECEDING_RUN)),
});

export type Streak = v.InferOutput<typeof streakSchema>;
export type SpinSequence = Streak['spins'];

export function encodePockets(pockets: readonly number[]): string {
  return pockets.map(pocket => POCKET_ALPHABET[pocket]).join('');
}

export function decodePockets(encodedPockets: string): number[] {
  return Array.from(encodedPockets, character => POCKET_ALPHABET.indexOf(character));
}
