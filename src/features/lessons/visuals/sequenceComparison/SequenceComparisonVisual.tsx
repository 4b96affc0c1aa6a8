import { range } from 'd3-array';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatPercentage } from '../../../../format/formatNumber';
import { useServices } from '../../../../services/ServicesProvider';
import { Reveal } from '../../../../ui/motion/Reveal';
import { AppText } from '../../../../ui/text/AppText';
import { createThemedStyles } from '../../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../../ui/theme/dimensions';
import { ActionHeader } from '../ActionHeader';
import { VisualFrame } from '../VisualFrame';
import {
  type CoinSide,
  FLIP_COUNT,
  analyzeSequence,
  calculateLongerRunProbability,
  generateSequence,
} from './flipSequence';
import { SequenceEntry } from './SequenceEntry';
import { SequenceStrip } from './SequenceStrip';

const GENERATED_SEQUENCE_COUNT = 4;

function describeLongestRun(flips: readonly CoinSide[]): string {
  const { length } = analyzeSequence(flips).longestRun;
  const percentage = formatPercentage(calculateLongerRunProbability(length));
  return `Your longest streak is ${length}. The chance that ${FLIP_COUNT} real flips hold a longer one is ${percentage}.`;
}

export function SequenceComparisonVisual(): ReactElement {
  const styles = useStyles();
  const { generateRandomNumber } = useServices();
  const [flips, setFlips] = useState<CoinSide[]>([]);
  const [generatedSequences, setGeneratedSequences] = useState(generateSequences);

  function generateSequences(): CoinSide[][] {
    return range(GENERATED_SEQUENCE_COUNT).map(() => generateSequence(generateRandomNumber));
  }

  if (flips.length < FLIP_COUNT) {
    return (
      <VisualFrame summary={`${flips.length} of ${FLIP_COUNT} flips`}>
        <SequenceEntry flips={flips} onChange={setFlips} />
      </VisualFrame>
    );
  }

  return (
    <VisualFrame summary={describeLongestRun(flips)}>
      <ActionHeader label="Try again" icon={RotateCcw} onPress={() => setFlips([])}>
        <AppText preset="heading">Invented</AppText>
      </ActionHeader>
      <View style={styles.inventedSequence}>
        <SequenceStrip name="You" flips={flips} />
      </View>
      <ActionHeader
        label="Flip again"
        icon={RefreshCw}
        onPress={() => setGeneratedSequences(generateSequences())}
      >
        <AppText preset="heading">Generated</AppText>
      </ActionHeader>
      {generatedSequences.map((sequence, index) => (
        <Reveal key={`${index}:${sequence.join()}`} offsetY={8 * (index + 1)}>
          <SequenceStrip name={`Coin ${index + 1}`} flips={sequence} />
        </Reveal>
      ))}
    </VisualFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  inventedSequence: { paddingBottom: SPACING.md, borderBottomWidth: 1, borderColor: colors.border },
}));
