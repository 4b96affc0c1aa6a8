import { countCombinations, countPermutations } from '../../probability/combinatorics';
import { calculateComplement, createRatio, type Ratio } from '../../probability/ratio';
import { formatAllDraws } from '../draws/countEventWording';
import { formatCountExpression, MAX_EXPANDED_DRAW_COUNT } from '../draws/countFormula';
import { drawItems, formatDraws, type Draws } from '../draws/draws';
import { describeSum } from '../draws/termWorking';
import { sumProbabilities, type Experiment, type Sampler, type WorkingStep } from '../experiment';
import { capitalizeText } from '../wording';
import { explainNotation, formatEquation, formatResult } from '../working';
import { countBalls, formatBallGroups, listBallColors, type BallGroup } from './balls';

/** Its outcomes are one for each group of `balls`, then one for mixed colours. */
export function createSameColorExperiment(balls: readonly BallGroup[], draws: Draws): Experiment {
  const subject = draws.drawCount === 1 ? 'all' : formatAllDraws(draws.drawCount);
  const colorOutcomes = balls.map(({ color, count }) => ({
    label: capitalizeText(`${subject} ${color}`),
    probability: calculateColorProbability(count, countBalls(balls), draws),
    isSuccess: true,
  }));
  const mixedProbability = calculateComplement(sumProbabilities(colorOutcomes));
  return {
    eventLabel: capitalizeText(`${subject} the same colour`),
    setupDescription: `${formatBallGroups(balls)} · ${formatDraws(draws)}`,
    estimatePrompt: `How often will ${subject} be the same colour?`,
    outcomes: [
      ...colorOutcomes,
      { label: 'Mixed', probability: mixedProbability, isSuccess: false },
    ],
    drawCount: draws.drawCount,
    sampleOutcomeIndex: createSampler(balls, draws),
    describeTrial: randomNumbers => {
      const colors = drawItems(listBallColors(balls), randomNumbers, draws.withReplacement);
      const isSameColor = colors.every(color => color === colors[0]);
      return {
        labType: 'ballBag',
        balls: colors.map(color => ({ color, isTarget: isSameColor })),
        description: isSameColor ? `${subject} ${colors[0]}` : 'mixed colours',
      };
    },
    describeWorking: () => explainNotation(describeWorking(balls, draws)),
  };
}

/** Unreduced, with the counts that formatCountExpression writes for the same draws. */
function calculateColorProbability(
  colorCount: number,
  ballCount: number,
  { drawCount, withReplacement }: Draws,
): Ratio {
  const countSelections =
    drawCount <= MAX_EXPANDED_DRAW_COUNT ? countPermutations : countCombinations;
  const countOutcomes = (itemCount: number): bigint =>
    withReplacement
      ? BigInt(itemCount) ** BigInt(drawCount)
      : countSelections(itemCount, drawCount);
  return createRatio(countOutcomes(colorCount), countOutcomes(ballCount));
}

/** The balls of a colour have adjacent indexes, so a draw matches the first if it is in that range. */
function createSampler(
  balls: readonly BallGroup[],
  { drawCount, withReplacement }: Draws,
): Sampler {
  const groupIndexes = balls.flatMap(({ count }, groupIndex) =>
    Array<number>(count).fill(groupIndex),
  );
  const startIndexes = balls.map((_, groupIndex) => groupIndexes.indexOf(groupIndex));
  const mixedIndex = balls.length;
  const { floor } = Math;
  return generateRandomNumber => {
    const groupIndex = groupIndexes[floor(generateRandomNumber() * groupIndexes.length)];
    const startIndex = startIndexes[groupIndex];
    const endIndex = startIndex + balls[groupIndex].count;
    for (let drawIndex = 1; drawIndex < drawCount; drawIndex++) {
      const removedCount = withReplacement ? 0 : drawIndex;
      const position = generateRandomNumber() * (groupIndexes.length - removedCount);
      if (position < startIndex || position >= endIndex - removedCount) {
        return mixedIndex;
      }
    }
    return groupIndex;
  };
}

function describeWorking(balls: readonly BallGroup[], draws: Draws): WorkingStep[] {
  const { drawCount, withReplacement } = draws;
  const possibleGroups = balls.filter(({ count }) => count >= (withReplacement ? 1 : drawCount));
  if (possibleGroups.length === 0) {
    const explanation = `No colour has ${drawCount} balls, so the event is impossible.`;
    return [{ explanation, formula: 'P = 0' }];
  }
  const itemCount = countBalls(balls);
  const terms = possibleGroups.map(({ color, count }) => ({
    name: `P(${color})`,
    probability: calculateColorProbability(count, itemCount, draws),
    expression: formatCountExpression({ ...draws, itemCount, targetCount: count }, drawCount),
    explanation: `Find the chance that every ball drawn is ${color}.`,
  }));
  if (terms.length === 1) {
    const [{ explanation, expression, probability }] = terms;
    const formula = formatResult([expression], probability);
    return [{ explanation: `Only one colour has enough balls. ${explanation}`, formula }];
  }
  return [
    ...terms.map(({ explanation, name, expression, probability }) => ({
      explanation,
      formula: formatEquation([name, expression], probability),
    })),
    describeSum(terms),
  ];
}
