import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StreakRun } from '../../../experiments/streakRun';
import { formatObservedProportion } from '../../../experiments/streakWording';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { FrequencyBar } from '../../../ui/charts/FrequencyBar';
import { LegendItem } from '../../../ui/charts/LegendItem';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/dimensions';
import { describeEvent } from '../roulette/describeEvent';

/** How often the event occurred overall, and straight after 1, 2 and 3 successes in a row. */
export function NextSpinCard({ run }: { run: StreakRun }): ReactElement {
  const styles = useStyles();
  const { params, theoreticalP } = run.config;
  const { percentage, probabilityText } = describeEvent(params);
  const rows = [
    { label: 'All spins', successCount: run.successes, trialCount: run.sampleSize },
    ...run.streak.nextSpinCounts.map((counts, index) => ({
      label: `After ${index + 1} in a row`,
      ...counts,
    })),
  ].map(({ label, successCount, trialCount }) => ({
    label,
    proportion: trialCount === 0 ? 0 : successCount / trialCount,
    valueText:
      trialCount === 0 ? 'No such spins' : formatObservedProportion(successCount, trialCount),
  }));
  // The axis ends on a multiple of 10%, with room to show a deviation on either side of theory.
  const greatestProportion = Math.max(2 * theoreticalP, ...rows.map(row => row.proportion));
  const maxPercentage = Math.min(100, 10 * Math.ceil(10 * greatestProportion));

  return (
    <Card title="Does a run change the next spin?">
      <AppText>{`No. Whatever came before, the chance is ${probabilityText}.`}</AppText>
      {rows.map(({ label, proportion, valueText }) => (
        <AccessibleImage key={label} description={`${label}: ${valueText}`} style={styles.row}>
          <View style={styles.labels}>
            <AppText preset="label">{label}</AppText>
            <AppText preset="caption" color="textMuted">
              {valueText}
            </AppText>
          </View>
          <View style={styles.track}>
            <FrequencyBar
              value={proportion}
              markValue={theoreticalP}
              maxValue={maxPercentage / 100}
              color="observed"
            />
          </View>
        </AccessibleImage>
      ))}
      <View aria-hidden style={[styles.labels, styles.axis]}>
        <ChartLabel>0%</ChartLabel>
        <ChartLabel>{`${maxPercentage}%`}</ChartLabel>
      </View>
      <LegendItem label={`Theoretical: ${percentage}`} color="primary" swatch="verticalMark" />
      <AppText preset="caption" color="textMuted">
        Each bar is how often the event occurred. With fewer spins, it tends to stray further from
        theory.
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  axis: { marginTop: -SPACING.sm },
  track: { flexDirection: 'row', borderRadius: 6, backgroundColor: colors.surfaceMuted },
}));
