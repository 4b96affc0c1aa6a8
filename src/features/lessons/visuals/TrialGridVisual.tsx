import { range } from 'd3-array';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, memo, useState } from 'react';
import { View } from 'react-native';
import { formatDecimal, formatPercentage } from '../../../format/formatNumber';
import { createRatio } from '../../../probability/ratio';
import { useServices } from '../../../services/ServicesProvider';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { Grid } from '../../../ui/layout/Grid';
import { Fade } from '../../../ui/motion/Fade';
import { AppText } from '../../../ui/text/AppText';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { OBJECT_COLORS } from '../../../ui/theme/colors';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { ActionHeader } from './ActionHeader';
import { SliderRow } from './SliderRow';
import { VisualFrame } from './VisualFrame';

const DAY_COUNT = 100;
const CELL_RADIUS = 6;

function describeDays(rainPercent: number, wetDayCount: number): string {
  if (rainPercent === 0) {
    return 'Rain is impossible, so every day is dry.';
  }
  if (rainPercent === 100) {
    return 'Rain is certain, so no day can be dry.';
  }
  return `Expect about ${rainPercent} wet days. This time: ${wetDayCount}.`;
}

export function TrialGridVisual(): ReactElement {
  const styles = useStyles();
  const { generateRandomNumber } = useServices();
  const [rainPercent, setRainPercent] = useState(70);
  // Each day keeps its random number, so raising the probability only ever adds wet days.
  const [randomNumbers, setRandomNumbers] = useState(generateDays);

  function generateDays(): number[] {
    return range(DAY_COUNT).map(() => generateRandomNumber());
  }

  const probability = createRatio(rainPercent, 100);
  const isWetByDay = randomNumbers.map(randomNumber => randomNumber < rainPercent / 100);
  const wetDayCount = isWetByDay.filter(Boolean).length;
  const countsText = `${wetDayCount} wet, ${DAY_COUNT - wetDayCount} dry`;
  const formula = `P(rain) = ${formatDecimal(probability)} = ${formatPercentage(probability)}`;

  return (
    <VisualFrame
      readout={<FormulaBlock lines={[formula]} />}
      summary={describeDays(rainPercent, wetDayCount)}
    >
      <ActionHeader
        icon={RefreshCw}
        label="New days"
        onPress={() => setRandomNumbers(generateDays())}
      >
        <AppText preset="heading">{countsText}</AppText>
      </ActionHeader>
      <AccessibleImage
        description={`${DAY_COUNT} simulated days: ${countsText}`}
        style={styles.grid}
      >
        <Grid columnCount={10} gap={3}>
          {isWetByDay.map((isWet, dayIndex) => (
            <MemoizedDayCell key={dayIndex} isWet={isWet} />
          ))}
        </Grid>
      </AccessibleImage>
      <SliderRow
        label="Chance of rain"
        caption="Chance of rain"
        captionWidth={116}
        value={rainPercent}
        valueText={formatPercentage(probability)}
        minValue={0}
        maxValue={100}
        step={5}
        onChange={setRainPercent}
      />
    </VisualFrame>
  );
}

function DayCell({ isWet }: { isWet: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <View style={styles.sun} />
      <Fade isVisible={isWet} hiddenScale={0.4} style={styles.wetDay}>
        <View style={styles.raindrop} />
      </Fade>
    </View>
  );
}

const MemoizedDayCell = memo(DayCell);

const useStyles = createThemedStyles(colors => ({
  grid: { alignSelf: 'center', width: '100%', maxWidth: 380 },
  day: {
    aspectRatio: 1.25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
    backgroundColor: colors.surfaceMuted,
  },
  sun: { width: 11, height: 11, borderRadius: 6, backgroundColor: OBJECT_COLORS.amber },
  wetDay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
    backgroundColor: OBJECT_COLORS.blue,
  },
  raindrop: {
    width: 9,
    height: 9,
    borderRadius: 4.5,
    borderTopLeftRadius: 0,
    backgroundColor: OBJECT_COLORS.white,
    transform: [{ translateY: 1 }, { scaleY: 1.15 }, { rotate: '45deg' }],
  },
}));
