import { createStreakJob } from '../src/experiments/streakJob';
import { createSeededRandom } from './createSeededRandom';

/** A really simulated streak result: `{ run, allSpins }`. */
export function createTestStreak({
  params = { event: 'red' },
  sampleSize = 1_000,
  generateRandomNumber = createSeededRandom(),
} = {}) {
  const job = createStreakJob(
    { params, sampleSize },
    { generateRandomNumber, getCurrentTime: () => new Date('2026-03-14T10:00') },
  );
  job.advance(sampleSize);
  return job.getResult();
}

/** A generator whose nth value makes the wheel stop on `getPocket(n)`, counted from 0. */
export function createPocketGenerator(getPocket) {
  let spinIndex = 0;
  return () => (getPocket(spinIndex++) + 0.5) / 37;
}
