import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ExperimentRun } from '../../experiments/experimentRun';
import { LineChart } from '../../ui/charts/LineChart';
import type { ReferenceLine } from '../../ui/charts/lineChartLayout';
import { Card } from '../../ui/layout/Card';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';
import { SPACING } from '../../ui/theme/dimensions';
import { calculateErrorTrend, type ErrorTrend } from './errorTrend';

const MAX_MARKER_COUNT = 31;

interface ErrorTrendCardProps {
  runs: readonly ExperimentRun[];
  currentTime: Date;
}

export function ErrorTrendCard({ runs, currentTime }: ErrorTrendCardProps): ReactElement {
  const trend = useMemo(() => calculateErrorTrend(runs, currentTime), [runs, currentTime]);
  return (
    <Card title="Estimate error over time" style={styles.card}>
      {trend === null ? (
        <AppText preset="caption" color="textMuted">
          Make an estimate in any lab, and this chart will show how close you get.
        </AppText>
      ) : (
        <TrendChart trend={trend} />
      )}
    </Card>
  );
}

function TrendChart({ trend }: { trend: ErrorTrend }): ReactElement {
  const { isTablet } = useWindowClass();
  const { subject, points, ...axes } = trend;
  const summary = summarizeTrend(trend);
  // One point draws no line, so its level is labelled and shaded across the whole chart.
  const [{ y: firstY, errorText }] = points;
  const isSinglePoint = points.length === 1;
  const shadedPoints = isSinglePoint ? axes.xDomain.map(x => ({ x, y: firstY })) : points;
  const levelLine: ReferenceLine = {
    value: firstY,
    label: errorText,
    color: 'estimate',
    pattern: 'dotted',
  };

  return (
    <>
      <AppText preset="caption" color="textMuted">
        {subject}, in percentage points.
      </AppText>
      <LineChart
        {...axes}
        description={`Estimate error chart. ${summary}`}
        points={points}
        describePoint={index => `${points[index].errorText} off ${points[index].timeText}`}
        color="estimate"
        band={{
          color: 'estimateSoft',
          ranges: shadedPoints.map(({ x, y }) => ({ x, minY: 0, maxY: y })),
        }}
        referenceLines={isSinglePoint ? [levelLine] : []}
        marksEveryPoint={points.length <= MAX_MARKER_COUNT}
        plotHeight={isTablet ? 200 : 112}
      />
      <AppText preset="caption" style={styles.summary}>
        {summary}
      </AppText>
    </>
  );
}

function summarizeTrend({ points }: ErrorTrend): string {
  const first = points[0];
  const last = points[points.length - 1];
  return first === last
    ? `Your estimate was ${last.errorText} off. Run another lab to start a trend.`
    : `You went from ${first.errorText} off ${first.timeText} to ${last.errorText} off ${last.timeText}. Lower is closer.`;
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs }, summary: { marginTop: SPACING.sm } });
