import { range, sum } from 'd3-array';
import { DECK, type Card } from '../../src/experiments/labs/deck';
import { approximateBinomialDistribution } from '../../src/probability/binomial';
import { createRatio } from '../../src/probability/ratio';

/** Every outcome of an experiment, so that an answer can be found by enumeration. */
type SampleSpace<Outcome> = { outcome: Outcome; probability: number }[];
type Predicate<Outcome> = (outcome: Outcome) => boolean;

export function createWeightedSpace<Outcome>(outcomes: readonly Outcome[], weights: number[]) {
  const totalWeight = sum(weights);
  return outcomes.map((outcome, index) => ({ outcome, probability: weights[index] / totalWeight }));
}

export function createUniformSpace<Outcome>(outcomes: readonly Outcome[]) {
  return outcomes.map(outcome => ({ outcome, probability: 1 / outcomes.length }));
}

export function createBinarySpace(probability: number) {
  return createWeightedSpace([true, false], [probability, 1 - probability]);
}

/** Two binary stages, as a tree diagram shows them. Without `bGivenNotA` they are independent. */
export function createTreeSpace(aProbability: number, bGivenA: number, bGivenNotA = bGivenA) {
  return createBinarySpace(aProbability).flatMap(first =>
    createBinarySpace(first.outcome ? bGivenA : bGivenNotA).map(second => ({
      outcome: { a: first.outcome, b: second.outcome },
      probability: first.probability * second.probability,
    })),
  );
}

/** The sequences of `trialCount` independent trials. */
export function repeatTrial<Outcome>(
  space: SampleSpace<Outcome>,
  trialCount: number,
): SampleSpace<Outcome[]> {
  if (trialCount === 0) {
    return [{ outcome: [], probability: 1 }];
  }
  return repeatTrial(space, trialCount - 1).flatMap(prefix =>
    space.map(({ outcome, probability }) => ({
      outcome: [...prefix.outcome, outcome],
      probability: prefix.probability * probability,
    })),
  );
}

/** The ordered draws without replacement. */
export function drawItems<Item>(items: Iterable<Item>, drawCount: number): SampleSpace<Item[]> {
  if (drawCount === 0) {
    return [{ outcome: [], probability: 1 }];
  }
  const pool = [...items];
  return pool.flatMap((item, index) =>
    drawItems(pool.toSpliced(index, 1), drawCount - 1).map(({ outcome, probability }) => ({
      outcome: [item, ...outcome],
      probability: probability / pool.length,
    })),
  );
}

/** The unordered selections from the integers 1 to `itemCount`. */
export function chooseItems(itemCount: number, selectionCount: number) {
  const ascendingDraws = drawItems(listIntegers(itemCount), selectionCount)
    .map(({ outcome }) => outcome)
    .filter(draw => draw.every((item, index) => index === 0 || draw[index - 1] < item));
  return createUniformSpace(ascendingDraws);
}

export function listIntegers(maxValue: number) {
  return range(1, maxValue + 1);
}

/** Each outcome is a string such as `HTH`. */
export function flipCoins(flipCount: number, headsProbability = 0.5) {
  return repeatTrial(createBinarySpace(headsProbability), flipCount).map(entry => ({
    ...entry,
    outcome: entry.outcome.map(isHeads => (isHeads ? 'H' : 'T')).join(''),
  }));
}

export function countHeads(flips: string) {
  return flips.replaceAll('T', '').length;
}

export function getProbability<Outcome>(
  space: SampleSpace<Outcome>,
  event: Predicate<Outcome>,
  condition: Predicate<Outcome> = () => true,
) {
  const entries = space.filter(({ outcome }) => condition(outcome));
  const successes = entries.filter(({ outcome }) => event(outcome));
  return sum(successes, entry => entry.probability) / sum(entries, entry => entry.probability);
}

export function countOutcomes<Outcome>(space: SampleSpace<Outcome>, event: Predicate<Outcome>) {
  return space.filter(({ outcome }) => event(outcome)).length;
}

export function getMean(space: SampleSpace<number>, transform = (value: number) => value) {
  return sum(space, ({ outcome, probability }) => transform(outcome) * probability);
}

export function getStandardDeviation(space: SampleSpace<number>) {
  const mean = getMean(space);
  return Math.sqrt(getMean(space, value => (value - mean) ** 2));
}

/** The success count at p = numerator/denominator, where sequences are too many to enumerate. */
export function createBinomialSpace(trialCount: number, numerator: number, denominator: number) {
  const weights = approximateBinomialDistribution(trialCount, createRatio(numerator, denominator));
  return createWeightedSpace(range(trialCount + 1), weights);
}

export const DIE = createUniformSpace(listIntegers(6));
export const TWO_DICE = repeatTrial(DIE, 2);
export const CARD = createUniformSpace(DECK);

export function isHeart(card: Card) {
  return card.suit === 'heart';
}
