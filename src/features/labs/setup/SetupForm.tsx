import { useNavigation, useRoute } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import StepForward from 'lucide-react-native/icons/step-forward';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { formatInteger } from '../../../format/formatNumber';
import { parseEstimate, parseSampleSize } from '../../../format/parseNumber';
import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/layout/Card';
import { Screen } from '../../../ui/layout/Screen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { SPACING } from '../../../ui/theme/dimensions';
import { JobStatus } from '../run/JobStatus';
import { RunButton } from '../run/RunButton';
import { useLabRunner } from '../run/useLabRunner';
import { EstimateField } from './EstimateField';
import { SampleSizeField } from './SampleSizeField';
import { TheoreticalValueToggle } from './TheoreticalValueToggle';
import type { SetupValidation } from './validateSetup';

const DEFAULT_SAMPLE_SIZE = 1_000;

interface SetupFormProps {
  lab: SetupValidation['lab'];
  /** The cards with this lab's own parameters. */
  children: ReactNode;
}

/** The part of the setup screen that is the same for every lab. */
export function SetupForm({ lab, children }: SetupFormProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'LabSetup'>['navigation']>();
  const { params } = useRoute<ScreenProps<'LabSetup'>['route']>();
  const { isWide } = useWindowClass();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [parametersHeight, setParametersHeight] = useState(0);
  const [estimateText, setEstimateText] = useState('');
  const [sampleSizeText, setSampleSizeText] = useState(
    formatInteger(params.sampleSize ?? DEFAULT_SAMPLE_SIZE),
  );
  const { runActor, startRun } = useLabRunner(runId =>
    navigation.navigate('RunResult', { runId, isReadOnly: false }),
  );

  const estimate = parseEstimate(estimateText);
  const sampleSize = parseSampleSize(sampleSizeText);
  const isEstimateEmpty = !estimate.isValid && estimate.error === 'required';
  const canStepThrough = lab !== null && (estimate.isValid || isEstimateEmpty);
  const hasFieldError = !canStepThrough || !sampleSize.isValid;

  function runTrials(trialCount: number): void {
    if (lab && estimate.isValid) {
      startRun({ setup: lab.setup, estimate: estimate.value, sampleSize: trialCount });
    }
  }

  function openStepThrough(): void {
    if (lab) {
      const estimateFraction = estimate.isValid ? estimate.value.toFraction() : null;
      navigation.navigate('StepThrough', { setup: lab.setup, estimateFraction });
    }
  }

  const footer = (
    <>
      <JobStatus runActor={runActor} labType={params.setup.labType} />
      {isEstimateEmpty && !hasFieldError && (
        <View style={styles.estimatePrompt}>
          <Button
            label="Make your estimate first"
            variant="link"
            icon={Pencil}
            onPress={() => scrollRef.current?.scrollTo({ y: isWide ? 0 : parametersHeight })}
          />
        </View>
      )}
      <RunButton
        sampleSize={sampleSize.isValid ? sampleSize.value : null}
        areOtherFieldsValid={canStepThrough}
        isAwaitingEstimate={isEstimateEmpty}
        unit="trials"
        onRun={runTrials}
      />
    </>
  );

  return (
    <Screen layout="wide" footer={footer} scrollRef={scrollRef}>
      <TwoPane
        start={
          <View
            style={styles.parameters}
            onLayout={event => setParametersHeight(event.nativeEvent.layout.height)}
          >
            {children}
          </View>
        }
        end={
          <>
            <Card>
              <EstimateField
                text={estimateText}
                onChangeText={setEstimateText}
                prompt={lab?.experiment.estimatePrompt ?? 'How often will the event happen?'}
              />
            </Card>
            <Card>
              <SampleSizeField text={sampleSizeText} onChangeText={setSampleSizeText} />
            </Card>
            <Button
              label="Step through trials"
              variant="secondary"
              icon={StepForward}
              isDisabled={!canStepThrough}
              onPress={openStepThrough}
            />
            <TheoreticalValueToggle theoretical={lab?.theoretical ?? null} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  parameters: { gap: SPACING.md },
  estimatePrompt: { marginVertical: -SPACING.sm },
});
