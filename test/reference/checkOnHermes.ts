// The entry point of `npm run check:hermes`. Hermes limits the size of a BigInt, and Node does not.
import * as v from 'valibot';

import { createExperiment } from '../../src/experiments/createExperiment';
import { experimentRunSchema } from '../../src/experiments/experimentRun';
import { formatRunSummary } from '../../src/experiments/runSummary';
import { createTestRun } from '../createTestRun';
import { LIMIT_SETUPS, LONGEST_ESTIMATE } from '../limitSetups';
import { ALL_CASES, findMismatches } from './findMismatches';

const failures = ALL_CASES.flatMap(referenceCase =>
  findMismatches(referenceCase).map(mismatch => `${referenceCase.id}: ${JSON.stringify(mismatch)}`),
);
if (failures.length > 0) {
  throw new Error(`${failures.length} values differ on Hermes:\n${failures.join('\n')}`);
}
console.log(`${ALL_CASES.length} reference and limit cases match on Hermes`);

const setups = Object.values(LIMIT_SETUPS);
for (const setup of setups) {
  const run = v.parse(experimentRunSchema, createTestRun({ setup, estimate: LONGEST_ESTIMATE }));
  formatRunSummary(run);
  createExperiment(setup).describeWorking();
}
console.log(`${setups.length} labs at their limits run without an error on Hermes`);
