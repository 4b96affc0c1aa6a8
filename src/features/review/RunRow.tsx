import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { analyzeRun } from '../../experiments/analyzeRun';
import type { ExperimentRun } from '../../experiments/experimentRun';
import { LAB_NAMES } from '../../experiments/labSetup';
import { isStreakRun } from '../../experiments/streakRun';
import { formatInteger, formatPercentage, formatPointDifference } from '../../format/formatNumber';
import { IconButton } from '../../ui/controls/IconButton';
import { Touchable } from '../../ui/controls/Touchable';
import { Badge } from '../../ui/feedback/Badge';
import { LAB_APPEARANCES } from '../../ui/illustrations/labAppearances';
import { Thumbnail } from '../../ui/illustrations/Thumbnail';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';
import { SPACING } from '../../ui/theme/dimensions';
import type { Tone } from '../../ui/theme/tones';

export const THUMBNAIL_SIZE = 44;
const NO_BREAK_SPACE = '\u00A0';

interface RunRowProps {
  run: ExperimentRun;
  onOpen: (run: ExperimentRun) => void;
  onDelete: (run: ExperimentRun) => void;
}

// Memoised because analyzeRun recomputes the exact theoretical value.
export const RunRow = memo(function RunRowContent({
  run,
  onOpen,
  onDelete,
}: RunRowProps): ReactElement {
  const { isNarrow, hasLargeText } = useWindowClass();
  const { eventLabel, labType } = run.config;
  const labName = isStreakRun(run) ? 'Streak Lab' : LAB_NAMES[labType];
  const sampleSizeText = `${formatInteger(run.sampleSize)} ${isStreakRun(run) ? 'spins' : 'trials'}`;
  const { label, spokenLabel, tone } = describeResult(run);
  const runName = `${eventLabel}, ${labName}, ${sampleSizeText}`;

  return (
    <>
      <Touchable
        aria-label={`${runName}, ${spokenLabel}`}
        onPress={() => onOpen(run)}
        style={styles.link}
      >
        <Thumbnail
          name={isStreakRun(run) ? 'streak' : LAB_APPEARANCES[labType].illustration}
          size={THUMBNAIL_SIZE}
        />
        <View style={isNarrow || hasLargeText ? styles.stackedContent : styles.content}>
          <View style={styles.text}>
            <AppText preset="bodyStrong">{eventLabel}</AppText>
            <AppText preset="caption" color="textMuted">
              {`${labName} · ${sampleSizeText.replace(' ', NO_BREAK_SPACE)}`}
            </AppText>
          </View>
          <Badge label={label} tone={tone} />
        </View>
      </Touchable>
      <IconButton icon={Trash} aria-label={`Delete ${runName}`} onPress={() => onDelete(run)} />
    </>
  );
});

function describeResult(run: ExperimentRun): { label: string; spokenLabel: string; tone: Tone } {
  if (isStreakRun(run)) {
    return {
      label: `Run of ${run.longestRun}`,
      spokenLabel: `longest run ${run.longestRun}`,
      tone: 'observed',
    };
  }
  const { estimate, theoretical, observed } = analyzeRun(run);
  if (estimate === null) {
    const label = `${formatPercentage(observed)} observed`;
    return { label, spokenLabel: label, tone: 'observed' };
  }
  const errorText = formatPointDifference(estimate, theoretical);
  return {
    label: errorText.replace(/points?$/, 'off'),
    spokenLabel: `estimate ${errorText} off`,
    tone: 'estimate',
  };
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  text: { flexShrink: 1, maxWidth: '100%' },
});
