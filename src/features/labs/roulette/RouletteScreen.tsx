import StepForward from 'lucide-react-native/icons/step-forward';
import { type ReactElement, useState } from 'react';
import { createRouletteExperiment } from '../../../experiments/labs/roulette';
import type { LabSetup } from '../../../experiments/labSetup';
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
import { RunButton } from '../run/RunButton';
import { useSpinSetup } from './useSpinSetup';

export function RouletteScreen({ navigation, route }: ScreenProps<'Roulette'>): ReactElement {
  const { params, ...form } = useSpinSetup(route.params);
  const [estimateText, setEstimateText] = useState('');
  const { runActor, startRun } = useLabRunner(runId =>
    navigation.navigate('RunResult', { runId, isReadOnly: false }),
  );

  const setup: LabSetup = { labType: 'roulette', params };
  const parsedEstimate = parseEstimate(estimateText);
  const estimate = parsedEstimate.isValid ? parsedEstimate.value : null;
  const isEstimateAccepted = parsedEstimate.isValid || parsedEstimate.error === 'required';
  const isSetupValid = form.isEventValid && isEstimateAccepted;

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
          <RunButton
            sampleSize={form.sampleSize}
            areOtherFieldsValid={isSetupValid}
            unit="trials"
            onRun={sampleSize => startRun({ setup, estimate, sampleSize })}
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
            <EventPicker params={params} onChange={form.setParams} />
            <Card>
              <EstimateField
                text={estimateText}
                onChangeText={setEstimateText}
                prompt={createRouletteExperiment(params).estimatePrompt}
                isOptional
              />
            </Card>
            <Card>
              <SampleSizeField text={form.sampleSizeText} onChangeText={form.setSampleSizeText} />
            </Card>
            <Button
              variant="secondary"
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
