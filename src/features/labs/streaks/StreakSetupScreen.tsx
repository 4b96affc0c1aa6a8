import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { Card } from '../../../ui/layout/Card';
import { Screen } from '../../../ui/layout/Screen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { ScreenHeadline } from '../../../ui/text/ScreenHeadline';
import { EventPicker } from '../roulette/EventPicker';
import { IndependenceNote } from '../roulette/IndependenceNote';
import { RunButton } from '../run/RunButton';
import { useSpinSetup } from '../roulette/useSpinSetup';
import { JobStatus } from '../run/JobStatus';
import { SampleSizeField } from '../setup/SampleSizeField';
import { SampleSpinsCard } from './SampleSpinsCard';
import { useStreakRunner } from './useStreakRunner';

export function StreakSetupScreen({ navigation }: ScreenProps<'StreakLab'>): ReactElement {
  const { params, ...form } = useSpinSetup();
  const { runActor, startRun } = useStreakRunner(routeParams =>
    navigation.navigate('StreakResult', routeParams),
  );

  return (
    <Screen
      layout="presentation"
      footer={
        <>
          <JobStatus runActor={runActor} labType="roulette" />
          <RunButton
            sampleSize={form.sampleSize}
            areOtherFieldsValid={form.isEventValid}
            unit="spins"
            onRun={sampleSize => startRun({ params, sampleSize })}
          />
        </>
      }
    >
      <ScreenHeadline
        title="Chance comes in clusters"
        subtitle="See how many times in a row an event occurs."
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
            <EventPicker params={params} onChange={form.setParams} />
            <Card>
              <SampleSizeField text={form.sampleSizeText} onChangeText={form.setSampleSizeText} />
            </Card>
          </>
        }
      />
    </Screen>
  );
}
