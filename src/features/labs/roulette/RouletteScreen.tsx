import Play from 'lucide-react-native/icons/play';
import StepForward from 'lucide-react-native/icons/step-forward';
import { type ReactElement, useState } from 'react';
import { createRouletteExperiment } from '../../../experiments/labs/roulette';
import type { LabSetup } from '../../../experiments/labSetup';
import { formatInteger } from '../../../format/formatNumber';
import { parseEstimate } from '../../../format/parseNumber';
import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/layout/Card';
import { Screen } from '../../../ui/layout/Screen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { JobStatus } from '../run/JobStatus';
import { useLabRunner } from '../run/useLabRunner';
import { EstimateField } from '../setup/EstimateField';
import { SampleSizeField } from '../setup/SampleSizeField';
import { EventPicker } from './EventPicker';
import { IndependenceNote } from './IndependenceNote';
import { ProbabilityWheel } from './ProbabilityWheel';
import { useSpinSetup } from './useSpinSetup';

export function RouletteScreen({ navigation, route }: ScreenProps<'Roulette'>): ReactElement {
  const { params, setParams, isEventValid, sampleSize, sampleSizeText, setSampleSizeText } =
    useSpinSetup(route.params);
  const [estimateText, setEstimateText] = useState('');
  const { runActor, startRun } = useLabRunner(runId =>
    navigation.navigate('RunResult', { runId, isReadOnly: false }),
  );

  const setup: LabSetup = { labType: 'roulette', params };
  const parsedEstimate = parseEstimate(estimateText);
  const estimate = parsedEstimate.isValid ? parsedEstimate.value : null;
  const isEstimateAccepted = parsedEstimate.isValid || parsedEstimate.error === 'required';
  const isSetupValid = isEventValid && isEstimateAccepted;

  function runTrials(): void {
    if (sampleSize !== null) {
      startRun({ setup, estimate, sampleSize });
    }
  }

  function openStepThrough(): void {
    navigation.navigate('StepThrough', {
      setup,
      estimateFraction: estimate && estimate.toFraction(),
    });
  }

  return (
    <Screen
      layout="wide"
      footer={
        <>
          <JobStatus runActor={runActor} labType="roulette" />
          <Button
            label={sampleSize === null ? 'Run trials' : `Run ${formatInteger(sampleSize)} trials`}
            icon={Play}
            isDisabled={!isSetupValid || sampleSize === null}
            onPress={runTrials}
          />
        </>
      }
    >
      <TwoPane
        start={
          <>
            <ProbabilityWheel params={params} />
            <IndependenceNote extraText={'pockets' in params ? undefined : '0 counts as a miss.'} />
          </>
        }
        end={
          <>
            <EventPicker params={params} onChange={setParams} />
            <Card>
              <EstimateField
                text={estimateText}
                onChangeText={setEstimateText}
                prompt={createRouletteExperiment(params).estimatePrompt}
                isOptional
              />
            </Card>
            <Card>
              <SampleSizeField text={sampleSizeText} onChangeText={setSampleSizeText} />
            </Card>
            <Button
              variant="link"
              label="Step through trials"
              icon={StepForward}
              isDisabled={!isSetupValid}
              onPress={openStepThrough}
            />
          </>
        }
      />
    </Screen>
  );
}
