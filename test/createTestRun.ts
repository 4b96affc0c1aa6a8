import Fraction from 'fraction.js';

import { createLabJob } from '../src/experiments/labJob';
import { createSeededRandom } from './createSeededRandom';

/** A really simulated run. `estimate` is anything that Fraction accepts, such as '1/5', or null. */
export function createTestRun({
  setup = { labType: 'die', params: { faces: [6] } },
  estimate = '1/5',
  sampleSize = 100,
  // Local time, so that the date is that of createTestServices in every time zone.
  createdAt = '2026-03-14T10:00',
  seed = 1,
} = {}) {
  const job = createLabJob(
    { setup, estimate: estimate === null ? null : new Fraction(estimate), sampleSize },
    { generateRandomNumber: createSeededRandom(seed), getCurrentTime: () => new Date(createdAt) },
  );
  job.advance(sampleSize);
  return job.getResult();
}
