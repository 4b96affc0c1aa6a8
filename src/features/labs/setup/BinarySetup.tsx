import type Fraction from 'fraction.js';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { BinaryParams } from '../../../experiments/labs/binary';
import { formatPercentage } from '../../../format/formatNumber';
import { MAX_NUMBER_TEXT_LENGTH, parseProbability } from '../../../format/parseNumber';
import { calculateComplement, convertToNumber } from '../../../probability/ratio';
import { FieldRow } from '../../../ui/controls/FieldRow';
import { TextBox } from '../../../ui/controls/TextBox';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { Coin } from '../../../ui/illustrations/Coin';
import { Card } from '../../../ui/layout/Card';
import { DURATIONS_MS, useAnimatedNumber } from '../../../ui/motion/useAnimatedNumber';
import { AppText } from '../../../ui/text/AppText';
import { OBJECT_COLORS } from '../../../ui/theme/colors';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import { ObjectPanel } from '../ObjectPanel';
import { EventField } from './EventField';
import { PercentageSlider } from './PercentageSlider';
import { SetupForm } from './SetupForm';
import { validateSetup } from './validateSetup';

export function BinarySetup({ initialParams }: { initialParams: BinaryParams }): ReactElement {
  const [probabilityText, setProbabilityText] = useState(initialParams.probability);
  const parsed = parseProbability(probabilityText);
  const probability = parsed.isValid ? parsed.value : null;
  const { lab, errors } = validateSetup(
    { labType: 'binary', params: { probability: probability?.toFraction() ?? '' } },
    { probability: parsed.message },
  );

  return (
    <SetupForm lab={lab}>
      <Card>
        <ObjectPanel labType="binary">
          <ChanceBar probability={probability} />
        </ObjectPanel>
        <View>
          <FieldRow
            label="Chance of success"
            hint="Like 0.5, 1/2 or 50%"
            errorMessage={errors.probability}
          >
            <TextBox
              label="Chance of success"
              value={probabilityText}
              onChangeText={setProbabilityText}
              keypad="fraction"
              maxLength={MAX_NUMBER_TEXT_LENGTH}
              errorMessage={errors.probability}
              appearance="filled"
              width={104}
            />
          </FieldRow>
          <PercentageSlider
            label="Chance slider"
            probability={probability}
            onChangeText={setProbabilityText}
            color="primary"
          />
        </View>
        <EventField lab={lab} />
      </Card>
    </SetupForm>
  );
}

function ChanceBar({ probability }: { probability: Fraction | null }): ReactElement {
  const successText = probability ? formatPercentage(probability) : '?';
  const failureText = probability ? formatPercentage(calculateComplement(probability)) : '?';
  const percentage = useAnimatedNumber(probability ? convertToNumber(probability) * 100 : 0, {
    durationMs: DURATIONS_MS.short,
  });
  const widthStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  return (
    <AccessibleImage
      description={`Success ${successText}, failure ${failureText}`}
      style={styles.chanceBar}
    >
      <View style={styles.row}>
        <Coin letter="S" color="indigo" size={56} />
        <View style={[styles.track, !probability && styles.emptyTrack]}>
          <Animated.View style={[styles.successShare, widthStyle]} />
        </View>
        <Coin letter="F" color="teal" size={56} />
      </View>
      <View style={styles.row}>
        <AppText preset="label" style={styles.shareLabel}>
          Success {successText}
        </AppText>
        <AppText preset="label" align="right" style={styles.shareLabel}>
          Failure {failureText}
        </AppText>
      </View>
    </AccessibleImage>
  );
}

const styles = StyleSheet.create({
  chanceBar: { alignSelf: 'stretch', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: {
    flex: 1,
    height: 24,
    overflow: 'hidden',
    borderRadius: RADII.full,
    backgroundColor: OBJECT_COLORS.teal,
  },
  emptyTrack: { backgroundColor: OBJECT_COLORS.slate, opacity: 0.3 },
  successShare: { height: '100%', backgroundColor: OBJECT_COLORS.indigo },
  shareLabel: { flex: 1 },
});
