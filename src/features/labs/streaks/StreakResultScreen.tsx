import { type ReactElement, useMemo } from 'react';
import { analyzeStreak } from '../../../experiments/streakAnalysis';
import { isStreakRun, type StreakRun } from '../../../experiments/streakRun';
import type { SpinSequence } from '../../../experiments/streakSchema';
import { formatStreakSummary } from '../../../experiments/streakSummary';
import {
  describeApproximation,
  formatMeanRunLength,
  formatSpinRange,
} from '../../../experiments/streakWording';
import { formatInteger } from '../../../format/formatNumber';
import type { ScreenProps } from '../../../navigation/routes';
import { useRun } from '../../../storage/hooks';
import { StatTiles } from '../../../ui/charts/StatTiles';
import { useAnnouncement } from '../../../ui/feedback/useAnnouncement';
import { Screen } from '../../../ui/layout/Screen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { ScreenHeadline } from '../../../ui/text/ScreenHeadline';
import { RandomVariationLink } from '../randomVariation/RandomVariationLink';
import { MissingRunScreen } from '../result/MissingRunScreen';
import { ResultFooter } from '../result/ResultFooter';
import { describeEvent } from '../roulette/describeEvent';
import { IndependenceNote } from '../roulette/IndependenceNote';
import { JobStatus } from '../run/JobStatus';
import { ClustersCard } from './ClustersCard';
import { NextSpinCard } from './NextSpinCard';
import { RunDistributionCard } from './RunDistributionCard';
import { SpinPagesCard } from './SpinPagesCard';
import { useStreakRunner } from './useStreakRunner';

export function StreakResultScreen({
  navigation,
  route,
}: ScreenProps<'StreakResult'>): ReactElement {
  const { runId, isReadOnly, allSpins } = route.params;
  const run = useRun(runId);
  const { runActor, startRun } = useStreakRunner(navigation.setParams);

  if (run === undefined || !isStreakRun(run)) {
    return <MissingRunScreen />;
  }
  return (
    <Screen
      layout="presentation"
      footer={
        <>
          <JobStatus runActor={runActor} labType="roulette" />
          <ResultFooter
            runId={runId}
            summary={formatStreakSummary(run)}
            isReadOnly={isReadOnly}
            onRunAgain={() => startRun({ params: run.config.params, sampleSize: run.sampleSize })}
          />
        </>
      }
    >
      <StreakReport key={runId} run={run} spins={allSpins ?? run.streak.spins} />
    </Screen>
  );
}

function StreakReport({ run, spins }: { run: StreakRun; spins: SpinSequence }): ReactElement {
  const { longestRun, config } = run;
  const analysis = useMemo(() => analyzeStreak(run), [run]);
  const { label, probabilityText } = describeEvent(config.params);
  const meanText = formatMeanRunLength(analysis.distribution.mean);
  useAnnouncement(`Longest run: ${longestRun}. Expected longest run: ${meanText}.`);

  return (
    <>
      <ScreenHeadline
        title={label}
        subtitle={`${formatInteger(run.sampleSize)} spins · chance on each: ${probabilityText}`}
      />
      <TwoPane
        start={
          <>
            <StatTiles
              tiles={[
                {
                  label: 'Longest run',
                  value: formatInteger(longestRun),
                  caption:
                    longestRun === 0
                      ? 'It never occurred'
                      : formatSpinRange(run.streak.longestRunStartIndex, longestRun),
                  tone: 'observed',
                },
                {
                  label: 'Expected longest run',
                  value: meanText,
                  caption: describeApproximation(analysis.approximation),
                  tone: 'primary',
                },
              ]}
            />
            <SpinPagesCard run={run} spins={spins} />
            <IndependenceNote />
            <RunDistributionCard analysis={analysis} />
          </>
        }
        end={
          <>
            <NextSpinCard run={run} />
            <ClustersCard run={run} analysis={analysis} />
            <RandomVariationLink setup={{ labType: 'roulette', params: config.params }} />
          </>
        }
      />
    </>
  );
}
