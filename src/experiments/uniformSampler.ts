import type { Sampler } from './experiment';

/** Samples one of `outcomeCount` equally likely outcomes, such as a face or a pocket. */
export function createUniformSampler(outcomeCount: number): Sampler {
  const { floor } = Math;
  return generateRandomNumber => floor(generateRandomNumber() * outcomeCount);
}
