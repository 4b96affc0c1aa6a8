import { max, sort } from 'd3-array';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/dimensions';

const LABEL_GAP = 3;

export interface ChartTick {
  value: number;
  label: string;
}

export interface ReferenceLine extends ChartTick {
  color: ColorName;
  pattern: 'dashed' | 'dotted';
}

export interface ChartAxes {
  /** The two ends must differ. */
  xDomain: [number, number];
  /** Ascending. A label that would overlap a later one is left out. */
  xTicks: readonly ChartTick[];
  /** Ascending, at least two. The first and the last are the ends of the y axis. */
  yTicks: readonly ChartTick[];
}

interface ChartMetrics {
  width: number;
  plotHeight: number;
  characterWidth: number;
  lineHeight: number;
}

export interface PlotLayout extends ChartMetrics {
  left: number;
  right: number;
  top: number;
  bottom: number;
  getX(value: number): number;
  getY(value: number): number;
}

export function calculatePlotLayout(axes: ChartAxes, metrics: ChartMetrics): PlotLayout {
  const { xDomain, xTicks, yTicks } = axes;
  const { width, plotHeight, characterWidth, lineHeight } = metrics;
  const left = (max(yTicks, tick => tick.label.length) ?? 0) * characterWidth + lineHeight * 0.8;
  const lastLabelWidth = (xTicks[xTicks.length - 1]?.label.length ?? 0) * characterWidth;
  // The last label may reach into the padding of the card.
  const right = width - Math.max(SPACING.sm, lastLabelWidth / 2 - SPACING.sm);
  // Leaves room for the label of a reference line at the top of the axis.
  const top = lineHeight + LABEL_GAP;
  const bottom = top + plotHeight;
  const [minY, maxY] = [yTicks[0].value, yTicks[yTicks.length - 1].value];
  return {
    ...metrics,
    left,
    right,
    top,
    bottom,
    getX: value => left + ((value - xDomain[0]) / (xDomain[1] - xDomain[0])) * (right - left),
    getY: value => bottom - ((value - minY) / (maxY - minY)) * plotHeight,
  };
}

export function selectVisibleXTicks(xTicks: readonly ChartTick[], layout: PlotLayout): ChartTick[] {
  return xTicks.reduceRight<ChartTick[]>((laterTicks, tick) => {
    const isOverlapping = laterTicks.some(
      later =>
        layout.getX(later.value) - layout.getX(tick.value) <
        ((later.label.length + tick.label.length) / 2) * layout.characterWidth,
    );
    return isOverlapping ? laterTicks : [tick, ...laterTicks];
  }, []);
}

interface ReferenceLabel {
  line: ReferenceLine;
  bounds: { left: number; top: number; width: number };
}

/**
 * Labels sit at the right end of their lines: the lowest below its line if there is room, the
 * others above theirs. A label that would cover a lower one moves to the left of it.
 */
export function positionReferenceLabels(
  lines: readonly ReferenceLine[],
  { getY, right, bottom, characterWidth, lineHeight }: PlotLayout,
): ReferenceLabel[] {
  const labels: ReferenceLabel[] = [];
  for (const line of sort(lines, ({ value }) => value)) {
    const lineY = getY(line.value);
    const isBelow = labels.length === 0 && lineY + LABEL_GAP + lineHeight <= bottom;
    const top = isBelow ? lineY + LABEL_GAP : lineY - LABEL_GAP - lineHeight;
    const width = line.label.length * characterWidth;
    const obstacles = labels.filter(({ bounds }) => Math.abs(bounds.top - top) < lineHeight);
    const labelRight = Math.min(right - SPACING.sm, ...obstacles.map(({ bounds }) => bounds.left));
    labels.push({ line, bounds: { left: labelRight - width, top, width } });
  }
  return labels;
}
