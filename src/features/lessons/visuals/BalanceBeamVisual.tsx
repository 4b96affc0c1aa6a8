import { sum } from 'd3-array';
import Fraction from 'fraction.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../experiments/wording';
import { formatNumber } from '../../../format/formatNumber';
import { calculateExpectedValue } from '../../../probability/expectedValue';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { IconButton } from '../../../ui/controls/IconButton';
import { BalanceBeam } from '../../../ui/diagrams/BalanceBeam';
import { AppText } from '../../../ui/text/AppText';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import { VisualFrame } from './VisualFrame';

/** Indexed by the number of goals in a match. */
const INITIAL_MATCH_COUNTS = [4, 7, 5, 3, 1];
const MAX_MATCH_COUNT = 10;
const MEAN_PLACE_COUNT = 2;
const GOAL_NOUN = { singular: 'goal', plural: 'goals' };
const MATCH_NOUN = { singular: 'match', plural: 'matches' };

export function BalanceBeamVisual(): ReactElement {
  const styles = useStyles();
  const [matchCounts, setMatchCounts] = useState(INITIAL_MATCH_COUNTS);
  const totalMatchCount = sum(matchCounts);
  const totalGoalCount = sum(matchCounts, (matchCount, goalCount) => matchCount * goalCount);
  const mean = calculateExpectedValue(
    matchCounts.map((matchCount, goalCount) => ({
      value: new Fraction(goalCount),
      weight: new Fraction(matchCount),
    })),
  );
  const meanText = formatNumber(mean, MEAN_PLACE_COUNT);
  const isExact = mean.round(MEAN_PLACE_COUNT).equals(mean);
  const positionText = `${isExact ? 'at' : 'near'} ${meanText}`;
  const division = `${formatCount(totalGoalCount, GOAL_NOUN)} ÷ ${formatCount(totalMatchCount, MATCH_NOUN)}`;
  const barTexts = matchCounts.map(
    (matchCount, goalCount) =>
      `${formatCount(matchCount, MATCH_NOUN)} with ${formatCount(goalCount, GOAL_NOUN)}`,
  );

  function changeMatchCount(goalCount: number, delta: number): void {
    setMatchCounts(
      matchCounts.map((count, index) => (index === goalCount ? count + delta : count)),
    );
  }

  return (
    <VisualFrame
      readout={<FormulaBlock lines={[`${division} ${isExact ? '=' : '≈'} ${meanText}`]} />}
      summary={
        mean.d === 1n
          ? `This time the beam balances on a whole number: ${meanText}.`
          : `It balances ${positionText}, an impossible score.`
      }
    >
      <BalanceBeam
        description={`A beam that balances ${positionText}. It holds ${barTexts.join(', ')}.`}
        bars={matchCounts.map((weight, value) => ({ value, weight, label: String(value) }))}
        mean={{ value: totalGoalCount / totalMatchCount, label: `Mean ${meanText}` }}
        maxBlockCount={MAX_MATCH_COUNT}
        plotHeight={130}
      />
      <View style={styles.columns}>
        {matchCounts.map((matchCount, goalCount) => {
          const goalsText = formatCount(goalCount, GOAL_NOUN);
          return (
            <View key={goalCount} style={styles.column}>
              <View style={styles.stepper}>
                <IconButton
                  icon={Plus}
                  color="text"
                  aria-label={`Add a match with ${goalsText}`}
                  isDisabled={matchCount === MAX_MATCH_COUNT}
                  onPress={() => changeMatchCount(goalCount, 1)}
                />
                <AppText preset="heading">{matchCount}</AppText>
                <IconButton
                  icon={Minus}
                  color="text"
                  aria-label={`Remove a match with ${goalsText}`}
                  isDisabled={matchCount === 0 || totalMatchCount === 1}
                  onPress={() => changeMatchCount(goalCount, -1)}
                />
              </View>
              <ChartLabel align="center">{goalsText}</ChartLabel>
            </View>
          );
        })}
      </View>
    </VisualFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  stepper: { alignItems: 'center', borderRadius: RADII.sm, backgroundColor: colors.surfaceMuted },
}));
