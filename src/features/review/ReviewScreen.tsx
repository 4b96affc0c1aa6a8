import { useCallback, useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ExperimentRun } from '../../experiments/experimentRun';
import { isStreakRun } from '../../experiments/streakRun';
import type { ScreenProps } from '../../navigation/routes';
import { useRunHistory, useStorage, useStorageValue } from '../../storage/hooks';
import { LoadingIndicator } from '../../ui/feedback/LoadingIndicator';
import { announceMessage } from '../../ui/feedback/useAnnouncement';
import { Screen } from '../../ui/layout/Screen';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { SPACING } from '../../ui/theme/dimensions';
import { EmptyReview } from './EmptyReview';
import { ReviewOverview } from './ReviewOverview';
import { RunHistoryList } from './RunHistoryList';
import { useCurrentTime } from './useCurrentTime';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const { isWide } = useWindowClass();
  const { resetUserData, discardDeletedRuns } = useStorage();
  const currentTime = useCurrentTime();
  const runs = useRunHistory();
  const deletedRuns = useStorageValue(storage => storage.listDeletedRuns());
  const hasRecords = useStorageValue(storage => storage.getRunCount() > 0 || storage.hasProgress());
  const isDatabaseCorrupt = useStorageValue(
    storage => storage.getWriteFailure()?.cause === 'corrupt',
  );

  // Undo is offered until the learner leaves Review.
  useEffect(() => discardDeletedRuns, [discardDeletedRuns]);

  const openRun = useCallback(
    (run: ExperimentRun) => {
      const routeName = isStreakRun(run) ? 'StreakResult' : 'RunResult';
      navigation.navigate(routeName, { runId: run.id, isReadOnly: true });
    },
    [navigation],
  );

  function openLabs(): void {
    navigation.navigate('LabList');
  }

  function resetData(): void {
    resetUserData();
    announceMessage('All data reset');
  }

  if (runs === null) {
    return (
      <Screen isScrollable={false}>
        <LoadingIndicator illustration="barChart" label="Opening your history" />
      </Screen>
    );
  }

  // The banner of a damaged database sends the learner here for Reset.
  if (!hasRecords && deletedRuns.length === 0 && !isDatabaseCorrupt) {
    return (
      <EmptyReview onOpenLabs={openLabs} onOpenLessons={() => navigation.navigate('LessonList')} />
    );
  }

  const overview = <ReviewOverview runs={runs} currentTime={currentTime} onReset={resetData} />;
  return (
    <Screen layout={isWide ? 'wide' : 'text'} isScrollable={false}>
      <View style={styles.panes}>
        {isWide && (
          <ScrollView style={styles.overviewPane} contentContainerStyle={styles.overviewContent}>
            {overview}
          </ScrollView>
        )}
        <RunHistoryList
          runs={runs}
          deletedRuns={deletedRuns}
          currentTime={currentTime}
          header={isWide ? undefined : overview}
          onOpenRun={openRun}
          onOpenLabs={openLabs}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  overviewPane: { flex: 1 },
  overviewContent: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
