import * as v from 'valibot';

import { createRatio } from '../../probability/ratio';
import type { Experiment } from '../experiment';
import { createUniformSampler } from '../uniformSampler';
import { createIntegerArraySchema, hasDistinctItems } from '../validation';
import { formatList } from '../wording';
import { formatResult } from '../working';

export const DIE_FACES = [1, 2, 3, 4, 5, 6] as const;

export const dieParamsSchema = v.object({
  faces: v.pipe(
    createIntegerArraySchema(1, DIE_FACES.length),
    v.nonEmpty('Pick at least one face'),
    v.check(hasDistinctItems, 'Pick each face only once'),
  ),
});

export type DieParams = v.InferOutput<typeof dieParamsSchema>;

export const DEFAULT_DIE_PARAMS: DieParams = { faces: [6] };

export function createDieExperiment({ faces }: DieParams): Experiment {
  const faceCount = DIE_FACES.length;
  const faceList = formatList(
    DIE_FACES.filter(face => faces.includes(face)),
    'or',
  );
  return {
    eventLabel: `Rolling a ${faceList}`,
    setupDescription: 'One fair six-sided die',
    estimatePrompt: `How often will you roll a ${faceList}?`,
    outcomes: DIE_FACES.map(face => ({
      label: String(face),
      probability: createRatio(1, faceCount),
      isSuccess: faces.includes(face),
    })),
    drawCount: 1,
    sampleOutcomeIndex: createUniformSampler(faceCount),
    describeTrial: ([randomNumber]) => {
      const face = getDieFace(randomNumber);
      return { labType: 'die', face, description: `a ${face}` };
    },
    describeWorking: () => [
      {
        explanation: `The die has ${faceCount} equally likely faces, and the event holds ${faces.length} of them.`,
        formula: formatResult([], createRatio(faces.length, faceCount)),
      },
    ],
  };
}

export function getDieFace(randomNumber: number): number {
  return DIE_FACES[Math.floor(randomNumber * DIE_FACES.length)];
}
