import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { formatInteger } from '../../../format/formatNumber';
import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/layout/Card';
import { Screen } from '../../../ui/layout/Screen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { EventPicker } from '../roulette/EventPicker';
import { IndependenceNote } from '../roulette/IndependenceNote';
import { useSpinSetup } from '../roulette/useSpinSetup';
import { JobStatus } from '../run/JobStatus';
import { SampleSizeField } from '../setup/SampleSizeField';
import { ScreenHeadline } from '../../../ui/text/ScreenHeadline';
import { SampleSpinsCard } from './SampleSpinsCard';
import { useStreakRunner } from './useStreakRunner';

export function StreakSetupScreen({ navigation, route }: ScreenProps<'StreakLab'>): ReactElement {
  const { params, setParams, isEventValid, sampleSize, sampleSizeText, setSampleSizeText } =
    useSpinSetup(route.params);
  const { runActor, startRun } = useStreakRunner(routeParams =>
    navigation.navigate('StreakResult', routeParams),
  );

  function runTrials(): void {
    if (sampleSize !== null) {
      startRun({ params, sampleSize });
    }
  }

  return (
    <Screen
      layout="wide"
      footer={
        <>
          <JobStatus runActor={runActor} labType="roulette" />
          <Button
            label={sampleSize === null ? 'Run spins' : `Run ${formatInteger(sampleSize)} spins`}
            icon={Play}
            isDisabled={!isEventValid || sampleSize === null}
            onPress={runTrials}
          />
        </>
      }
    >
      <ScreenHeadline
        title="How long can a streak get?"
        subtitle="Pick an event and see how many times in a row it occurs."
      />
      <TwoPane
        start={
          <>
            <SampleSpinsCard params={params} />
            <IndependenceNote />
          </>
        }
        end={
          <>
            <EventPicker params={params} onChange={setParams} />
            <Card>
              <SampleSizeField text={sampleSizeText} onChangeText={setSampleSizeText} />
            </Card>
          </>
        }
      />
    </Screen>
  );
}
