import type { ReactElement } from 'react';
import type { RunAnalysis } from '../../../experiments/analyzeRun';
import type { ExperimentRun } from '../../../experiments/experimentRun';
import {
  formatInteger,
  formatPercentage,
  formatPointDifference,
} from '../../../format/formatNumber';
import { Note } from '../../../ui/feedback/Note';
import { useAnnouncement } from '../../../ui/feedback/useAnnouncement';
import { AppText } from '../../../ui/text/AppText';
import { ScreenHeadline } from '../../../ui/text/ScreenHeadline';
import { ComparisonTiles } from './ComparisonTiles';
import { describeEstimate, describeExtremeResult, describeObserved } from './resultWording';

interface RunOverviewProps {
  run: ExperimentRun;
  analysis: RunAnalysis;
}

/** The event, the three numbers and what they mean. */
export function RunOverview({ run, analysis }: RunOverviewProps): ReactElement {
  const { experiment, estimate, theoretical, observed } = analysis;
  const extremeResultText = describeExtremeResult(analysis, run.sampleSize);
  useAnnouncement(
    `${experiment.eventLabel}: observed ${formatPercentage(observed)}, theoretical ${formatPercentage(theoretical)}`,
  );

  return (
    <>
      <ScreenHeadline
        title={experiment.eventLabel}
        subtitle={`${experiment.setupDescription} · ${formatInteger(run.sampleSize)}\u00A0trials`}
      />
      <ComparisonTiles
        estimate={estimate}
        theoretical={theoretical}
        successCount={run.successes}
        trialCount={run.sampleSize}
      />
      <AppText>
        {estimate && (
          <>
            <AppText preset="bodyStrong">
              Absolute error: {formatPointDifference(estimate, theoretical)}.
            </AppText>{' '}
            {describeEstimate(estimate, theoretical)}{' '}
          </>
        )}
        {describeObserved(analysis)}
      </AppText>
      {extremeResultText === null ? null : <Note text={extremeResultText} color="text" />}
    </>
  );
}
