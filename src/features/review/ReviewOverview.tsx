import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExperimentRun } from '../../experiments/experimentRun';
import { formatInteger } from '../../format/formatNumber';
import { useRunCount } from '../../storage/hooks';
import { MAX_RUN_COUNT } from '../../storage/runOperations';
import { Banner } from '../../ui/feedback/Banner';
import { Note } from '../../ui/feedback/Note';
import { SPACING } from '../../ui/theme/dimensions';
import { BestScoresCard } from './BestScoresCard';
import { ErrorTrendCard } from './ErrorTrendCard';
import { ProgressTiles } from './ProgressTiles';
import { ResetButton } from './ResetButton';

interface ReviewOverviewProps {
  runs: readonly ExperimentRun[];
  currentTime: Date;
  onReset: () => void;
}

/** Everything but the history. Reset is here because the end of a long history is out of reach. */
export function ReviewOverview({ runs, currentTime, onReset }: ReviewOverviewProps): ReactElement {
  const storedRunCount = useRunCount();
  const skippedRunCount = storedRunCount - runs.length;

  return (
    <View style={styles.overview}>
      {skippedRunCount > 0 && <Banner tone="info" message={describeSkippedRuns(skippedRunCount)} />}
      {storedRunCount >= MAX_RUN_COUNT && (
        <Banner
          tone="info"
          message={`History is full at ${formatInteger(MAX_RUN_COUNT)} runs. Delete some to save new ones.`}
        />
      )}
      <ProgressTiles />
      <ErrorTrendCard runs={runs} currentTime={currentTime} />
      <BestScoresCard />
      <View style={styles.resetRow}>
        <View style={styles.privacyNote}>
          <Note icon={ShieldCheck} text="Only on this device" />
        </View>
        <ResetButton onReset={onReset} />
      </View>
    </View>
  );
}

function describeSkippedRuns(runCount: number): string {
  return runCount === 1
    ? '1 saved run could not be read and is not shown.'
    : `${formatInteger(runCount)} saved runs could not be read and are not shown.`;
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  resetRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
  },
  privacyNote: { flexGrow: 1, flexBasis: 150 },
});
