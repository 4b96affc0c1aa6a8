import { BALL_COLORS } from '../src/experiments/labs/balls';

/** 50 balls of each of the six colours. */
export const FULL_BAG = Object.fromEntries(BALL_COLORS.map(color => [color, 50]));

export const SAME_COLOR_EVENT = { type: 'sameColor' };

export function createBinarySetup(probability) {
  return { labType: 'binary', params: { probability } };
}

export function createDieSetup(faces) {
  return { labType: 'die', params: { faces } };
}

export function createTwoDiceSetup(comparison, sum) {
  return { labType: 'twoDice', params: { comparison, sum } };
}

export function createCardCountSetup({
  drawCount,
  withReplacement = false,
  comparison = 'exactly',
  count = 1,
  target = 'heart',
}) {
  const event = { type: 'count', comparison, count, target };
  return { labType: 'cards', params: { drawCount, withReplacement, event } };
}

export function createCardPatternSetup(pattern, { drawCount = 5, withReplacement = false } = {}) {
  const event = { type: 'pattern', pattern };
  return { labType: 'cards', params: { drawCount, withReplacement, event } };
}

/** `colorCounts` is like { red: 3, blue: 2 }. The event is a count of `color` unless it is given. */
export function createBallBagSetup(
  colorCounts,
  {
    drawCount,
    withReplacement = false,
    comparison = 'exactly',
    count = 1,
    color = 'red',
    event = { type: 'count', comparison, count, color },
  },
) {
  const balls = Object.keys(colorCounts).map(key => ({ color: key, count: colorCounts[key] }));
  return { labType: 'ballBag', params: { balls, drawCount, withReplacement, event } };
}

export function createWeightedSetup(weights, { labels = 'ABCDEFGHIJK', targetIndex = 0 } = {}) {
  const outcomes = weights.map((weight, index) => ({ label: labels[index], weight: `${weight}` }));
  return { labType: 'weighted', params: { outcomes, targetIndex } };
}

export function createRouletteSetup(event, pockets) {
  return { labType: 'roulette', params: pockets ? { event, pockets } : { event } };
}
