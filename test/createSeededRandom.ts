import { randomLcg } from 'd3-random';

export function createSeededRandom(seed = 1) {
  return randomLcg(seed);
}
