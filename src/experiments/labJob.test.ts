import Fraction from 'fraction.js';
import * as v from 'valibot';

import { createTestServices } from '../../test/createTestServices';
import { createBallBagSetup, createDieSetup, FULL_BAG } from '../../test/labSetups';
import { createLabJob } from './labJob';

function createTestJob(overrides) {
  const request = { setup: createDieSetup([6]), estimate: null, sampleSize: 100, ...overrides };
  return createLabJob(request, createTestServices());
}

test.each([
  ['a sampleSize of 9', { sampleSize: 9 }],
  ['a sampleSize of 100,001', { sampleSize: 100_001 }],
  ['a fractional sampleSize', { sampleSize: 10.5 }],
  ['an estimate above 1', { estimate: new Fraction(3, 2) }],
  ['an invalid setup', { setup: createDieSetup([]) }],
])('rejects %s', (_description, overrides) => {
  expect(() => createTestJob(overrides)).toThrow(v.ValiError);
});

test.each([
  [1, 5_000],
  [150, 33],
])('with drawCount=%i the chunkSize is %i', (drawCount, expected) => {
  expect(createTestJob({ setup: createBallBagSetup(FULL_BAG, { drawCount }) }).chunkSize).toBe(
    expected,
  );
});
