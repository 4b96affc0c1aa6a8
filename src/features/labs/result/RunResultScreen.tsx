import { type ReactElement, useLayoutEffect, useMemo } from 'react';
import { analyzeRun } from '../../../experiments/analyzeRun';
import type { ExperimentRun } from '../../../experiments/experimentRun';
import { LAB_NAMES } from '../../../experiments/labSetup';
import { formatRunSummary } from '../../../experiments/runSummary';
import type { ScreenProps } from '../../../navigation/routes';
import { useRun } from '../../../storage/hooks';
import { Screen } from '../../../ui/layout/Screen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { RandomVariationLink } from '../randomVariation/RandomVariationLink';
import { IndependenceNote } from '../roulette/IndependenceNote';
import { JobStatus } from '../run/JobStatus';
import { useLabRunner } from '../run/useLabRunner';
import { MissingRunScreen } from './MissingRunScreen';
import { OutcomeFrequencyCard } from './OutcomeFrequencyCard';
import { ResultFooter } from './ResultFooter';
import { RunningProportionCard } from './RunningProportionCard';
import { RunOverview } from './RunOverview';
import { WorkingCard } from './WorkingCard';

export function RunResultScreen(props: ScreenProps<'RunResult'>): ReactElement {
  const run = useRun(props.route.params.runId);
  return run ? <RunResult {...props} run={run} /> : <MissingRunScreen />;
}

function RunResult({
  navigation,
  route,
  run,
}: ScreenProps<'RunResult'> & { run: ExperimentRun }): ReactElement {
  const { config: setup, sampleSize } = run;
  const { isWide } = useWindowClass();
  const analysis = useMemo(() => analyzeRun(run), [run]);
  const summary = useMemo(() => formatRunSummary(run), [run]);
  const { runActor, startRun } = useLabRunner(runId => navigation.setParams({ runId }));
  const { experiment, estimate } = analysis;

  useLayoutEffect(() => {
    navigation.setOptions({ title: `${LAB_NAMES[setup.labType]} result` });
  }, [navigation, setup.labType]);

  const workingCard = <WorkingCard experiment={experiment} />;
  const footer = (
    <>
      <JobStatus runActor={runActor} labType={setup.labType} />
      <ResultFooter
        runId={run.id}
        summary={summary}
        isReadOnly={route.params.isReadOnly}
        onRunAgain={() => startRun({ setup, estimate, sampleSize })}
      />
    </>
  );

  return (
    <Screen layout="presentation" footer={footer}>
      {/* The key announces a new run even when its numbers equal the last run's. */}
      <RunOverview key={run.id} run={run} analysis={analysis} />
      {setup.labType === 'roulette' && <IndependenceNote />}
      <TwoPane
        start={
          <>
            <RunningProportionCard run={run} theoretical={analysis.theoretical} />
            {isWide && workingCard}
          </>
        }
        end={
          <>
            <OutcomeFrequencyCard
              setup={setup}
              outcomes={experiment.outcomes}
              counts={run.counts}
            />
            {!isWide && workingCard}
            <RandomVariationLink setup={setup} />
          </>
        }
      />
    </Screen>
  );
}
