import Fraction from 'fraction.js';
import { type ReactElement, useMemo, useState } from 'react';
import { createExperiment } from '../../../experiments/createExperiment';
import { createExperimentRun } from '../../../experiments/createExperimentRun';
import { calculateTheoreticalProbability } from '../../../experiments/experiment';
import { formatInteger, formatPercentage } from '../../../format/formatNumber';
import { MAX_SAMPLE_SIZE, MIN_SAMPLE_SIZE } from '../../../format/parseNumber';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesProvider';
import { useStorage } from '../../../storage/hooks';
import { Button } from '../../../ui/controls/Button';
import { ButtonRow } from '../../../ui/controls/ButtonRow';
import { Banner } from '../../../ui/feedback/Banner';
import { announceMessage } from '../../../ui/feedback/useAnnouncement';
import { Screen } from '../../../ui/layout/Screen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { ScreenHeadline } from '../../../ui/text/ScreenHeadline';
import { ComparisonTiles } from '../result/ComparisonTiles';
import { OutcomeFrequencyCard } from '../result/OutcomeFrequencyCard';
import { IndependenceNote } from '../roulette/IndependenceNote';
import { LatestTrialPanel } from './LatestTrialPanel';
import { useTrialStepper } from './useTrialStepper';

const STEP_SIZES = [1, 10, 100, 1000];

export function StepThroughScreen({ navigation, route }: ScreenProps<'StepThrough'>): ReactElement {
  const { setup, estimateFraction } = route.params;
  const services = useServices();
  const { saveRun } = useStorage();
  const experiment = useMemo(() => createExperiment(setup), [setup]);
  const theoretical = useMemo(() => calculateTheoreticalProbability(experiment), [experiment]);
  const { state, addTrials } = useTrialStepper(experiment);
  const [isTheoreticalVisible, setIsTheoreticalVisible] = useState(false);
  const estimate = estimateFraction === null ? null : new Fraction(estimateFraction);
  const { tally } = state;
  // The description of these two setups states the theoretical value.
  const isSetupHidden = !isTheoreticalVisible && ['binary', 'roulette'].includes(setup.labType);

  function revealTheoretical(): void {
    setIsTheoreticalVisible(true);
    announceMessage(`Theoretical: ${formatPercentage(theoretical)}`);
  }

  function finishRun(): void {
    // The second tap of a double tap arrives after this screen has been replaced.
    if (navigation.isFocused()) {
      const run = createExperimentRun({ setup, estimate, tally }, services);
      saveRun(run);
      navigation.replace('RunResult', { runId: run.id, isReadOnly: false });
    }
  }

  return (
    <Screen
      layout="presentation"
      footer={
        <StepControls sampleSize={tally.sampleSize} onAddTrials={addTrials} onFinish={finishRun} />
      }
    >
      <ScreenHeadline
        title={experiment.eventLabel}
        subtitle={isSetupHidden ? experiment.estimatePrompt : experiment.setupDescription}
      />
      <TwoPane
        start={
          <>
            <LatestTrialPanel setup={setup} state={state} />
            <ComparisonTiles
              estimate={estimate}
              theoretical={theoretical}
              successCount={tally.successes}
              trialCount={tally.sampleSize}
              onRevealTheoretical={isTheoreticalVisible ? undefined : revealTheoretical}
            />
            {setup.labType === 'roulette' && <IndependenceNote />}
          </>
        }
        end={
          <OutcomeFrequencyCard
            setup={setup}
            outcomes={experiment.outcomes}
            counts={tally.counts}
            showsExpected={isTheoreticalVisible}
          />
        }
      />
    </Screen>
  );
}

interface StepControlsProps {
  sampleSize: number;
  onAddTrials: (trialCount: number) => void;
  onFinish: () => void;
}

function StepControls({ sampleSize, onAddTrials, onFinish }: StepControlsProps): ReactElement {
  const canFinish = sampleSize >= MIN_SAMPLE_SIZE;
  const isAtLimit = sampleSize === MAX_SAMPLE_SIZE;
  return (
    <>
      {isAtLimit ? (
        <Banner
          tone="info"
          message={`That is the limit of ${formatInteger(MAX_SAMPLE_SIZE)} trials.`}
        />
      ) : (
        <ButtonRow>
          {STEP_SIZES.map(stepSize => (
            <Button
              key={stepSize}
              label={`+${formatInteger(stepSize)}`}
              aria-label={`+${formatInteger(stepSize)} ${stepSize === 1 ? 'trial' : 'trials'}`}
              flexGrow={1}
              onPress={() => onAddTrials(stepSize)}
            />
          ))}
        </ButtonRow>
      )}
      <Button
        label={canFinish ? 'Finish and compare' : `Finish after ${MIN_SAMPLE_SIZE} trials`}
        variant={isAtLimit ? 'primary' : 'secondary'}
        isDisabled={!canFinish}
        onPress={onFinish}
      />
    </>
  );
}
