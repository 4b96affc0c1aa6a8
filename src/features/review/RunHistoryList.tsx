import { useCallback, useMemo, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import type { ExperimentRun } from '../../experiments/experimentRun';
import { useStorage } from '../../storage/hooks';
import { LinkCard } from '../../ui/controls/LinkCard';
import { announceMessage } from '../../ui/feedback/useAnnouncement';
import { SectionHeading } from '../../ui/text/SectionHeading';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../ui/theme/dimensions';
import { DeletedRunRow } from './DeletedRunRow';
import { formatDayHeading } from './formatDate';
import { groupRunsByDay } from './groupRunsByDay';
import { RunRow } from './RunRow';

interface RunHistoryListProps {
  runs: readonly ExperimentRun[];
  deletedRuns: readonly ExperimentRun[];
  currentTime: Date;
  header?: ReactElement;
  onOpenRun: (run: ExperimentRun) => void;
  onOpenLabs: () => void;
}

export function RunHistoryList({
  runs,
  deletedRuns,
  currentTime,
  header,
  onOpenRun,
  onOpenLabs,
}: RunHistoryListProps): ReactElement {
  const styles = useStyles();
  const storage = useStorage();

  const sections = useMemo(
    () =>
      groupRunsByDay([...runs, ...deletedRuns]).map(day => ({
        key: day.date.toISOString(),
        title: formatDayHeading(day.date, currentTime),
        data: day.runs,
      })),
    [runs, deletedRuns, currentTime],
  );

  const deleteRun = useCallback(
    (run: ExperimentRun) => {
      storage.deleteRun(run.id);
      announceMessage('Run deleted');
    },
    [storage],
  );

  function restoreRun(run: ExperimentRun): void {
    storage.restoreRun(run.id);
    announceMessage('Run restored');
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <LinkCard
          illustration="twoDice"
          caption="No runs yet"
          title="Run a lab"
          onPress={onOpenLabs}
        />
      }
      renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
      renderItem={({ item: run, index, section }) => (
        // Each row draws its own part of the day's card, so that rows can be virtualised.
        <View
          style={[
            styles.cardPart,
            index === 0 && styles.cardTop,
            index === section.data.length - 1 && styles.cardBottom,
          ]}
        >
          {index > 0 && <View style={styles.divider} />}
          <View style={styles.row}>
            {deletedRuns.includes(run) ? (
              <DeletedRunRow run={run} onRestore={restoreRun} />
            ) : (
              <RunRow run={run} onOpen={onOpenRun} onDelete={deleteRun} />
            )}
          </View>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  // Reaches over the screen's margins, so that the scroll indicator does not cover the cards.
  list: { flex: 1, marginHorizontal: -SPACING.lg },
  listContent: { padding: SPACING.lg, paddingTop: SPACING.xs },
  cardPart: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: {
    marginTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
  },
  cardBottom: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
  divider: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
}));
