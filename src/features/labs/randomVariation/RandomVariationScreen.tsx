import { useSelector } from '@xstate/react';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { createExperiment } from '../../../experiments/createExperiment';
import { calculateTheoreticalProbability } from '../../../experiments/experiment';
import {
  createRepeatedSamplesJob,
  type RepeatedSample,
} from '../../../experiments/repeatedSamples';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesProvider';
import { Button } from '../../../ui/controls/Button';
import { StatusMessage } from '../../../ui/feedback/StatusMessage';
import { announceMessage } from '../../../ui/feedback/useAnnouncement';
import { Screen } from '../../../ui/layout/Screen';
import { AppText } from '../../../ui/text/AppText';
import { ScreenHeadline } from '../../../ui/text/ScreenHeadline';
import { IndependenceNote } from '../roulette/IndependenceNote';
import { JobStatus } from '../run/JobStatus';
import { useJobRunner } from '../run/useJobRunner';
import { SampleHistograms } from './SampleHistograms';
import { describeMiddleRanges, getVariationHeadline } from './variationWording';

export function RandomVariationScreen({ route }: ScreenProps<'RandomVariation'>): ReactElement {
  const { setup } = route.params;
  const { generateRandomNumber } = useServices();
  // Held apart from the run machine, so that a cancelled repeat leaves the last one on screen.
  const [samples, setSamples] = useState<RepeatedSample[] | null>(null);
  const { runActor, startJob } = useJobRunner<RepeatedSample[]>(result => {
    setSamples(result);
    announceMessage(describeMiddleRanges(result));
  });
  const hasStopped = useSelector(
    runActor,
    snapshot => snapshot.matches('cancelled') || snapshot.matches('error'),
  );

  const repeatSamples = useCallback(
    () => startJob(() => createRepeatedSamplesJob(setup, generateRandomNumber)),
    [startJob, setup, generateRandomNumber],
  );
  useEffect(repeatSamples, [repeatSamples]);

  const experiment = useMemo(() => createExperiment(setup), [setup]);
  const theoretical = useMemo(() => calculateTheoreticalProbability(experiment), [experiment]);
  const { title, explanation } = getVariationHeadline(theoretical);

  return (
    <Screen
      layout="presentation"
      footer={
        <>
          <JobStatus runActor={runActor} labType={setup.labType} />
          <Button label="Repeat again" onPress={repeatSamples} />
        </>
      }
    >
      <ScreenHeadline title={title} subtitle={explanation} />
      {samples !== null && (
        <>
          <SampleHistograms samples={samples} theoretical={theoretical} />
          <AppText preset="caption" color="textMuted">
            {`Across: how often “${experiment.eventLabel}” occurred in a sample. Up: the number of samples. Shaded: the middle 95%.`}
          </AppText>
        </>
      )}
      {samples === null && hasStopped && (
        <StatusMessage
          illustration="dotPlot"
          title="The repeats were stopped"
          message="Tap Repeat again to see how much the results vary at each sample size."
        />
      )}
      {setup.labType === 'roulette' && <IndependenceNote />}
    </Screen>
  );
}
