import type { LayoutChangeEvent } from 'react-native';
import { useChartLabelMetrics } from '../../../ui/charts/ChartLabel';
import {
  type ChartAxes,
  type PlotLayout,
  calculatePlotLayout,
} from '../../../ui/charts/lineChartLayout';
import { useMeasuredWidth } from '../../../ui/layout/useMeasuredWidth';
import { SPACING } from '../../../ui/theme/dimensions';

interface MeasuredPlotLayout {
  layout: PlotLayout;
  /** Includes the labels of the x axis. */
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Lays out a LineChartFrame across the measured width. */
export function usePlotLayout(axes: ChartAxes, plotHeight: number): MeasuredPlotLayout {
  const { width, onLayout } = useMeasuredWidth();
  const layout = calculatePlotLayout(axes, { ...useChartLabelMetrics(), width, plotHeight });
  return { layout, height: layout.bottom + SPACING.sm + layout.lineHeight, onLayout };
}
