import { max, pairs, sort } from 'd3-array';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/dimensions';

const LABEL_GAP = 3;

export interface ChartPoint {
  x: number;
  y: number;
}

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
  bounds: { left: number; top: number; width: number; height: number };
}

/**
 * The lowest label sits below its line if there is room, and the others above theirs. Each takes
 * the rightmost position that is clear of the other labels and, if possible, of the data line.
 */
export function positionReferenceLabels(
  lines: readonly ReferenceLine[],
  points: readonly ChartPoint[],
  layout: PlotLayout,
): ReferenceLabel[] {
  const segments = pairs(points.map(({ x, y }) => ({ x: layout.getX(x), y: layout.getY(y) })));
  const labels: ReferenceLabel[] = [];
  const ascendingLines = sort(lines, ({ value }) => value);
  for (const line of ascendingLines) {
    const top = getLabelTop(line, ascendingLines, layout);
    const width = line.label.length * layout.characterWidth;
    const maxLeft = layout.right - SPACING.sm - width;
    const candidates = [maxLeft, Math.max(layout.left, maxLeft - width), layout.left].map(left => ({
      left,
      top,
      width,
      height: layout.lineHeight,
    }));
    const [bounds] = sort(
      candidates,
      candidate => labels.some(label => overlapsBox(candidate, getCorners(label.bounds))),
      candidate => segments.some(segment => overlapsBox(candidate, segment)),
    );
    labels.push({ line, bounds });
  }
  return labels;
}

function getLabelTop(
  line: ReferenceLine,
  ascendingLines: readonly ReferenceLine[],
  { getY, bottom, lineHeight }: PlotLayout,
): number {
  const lineY = getY(line.value);
  const labelExtent = LABEL_GAP + lineHeight;
  if (line === ascendingLines[0] && lineY + labelExtent <= bottom) {
    return lineY + LABEL_GAP;
  }
  // The label also clears any line that would run through it.
  const nearbyLineYs = ascendingLines
    .map(({ value }) => getY(value))
    .filter(y => y >= lineY - labelExtent);
  return Math.min(...nearbyLineYs) - labelExtent;
}

function getCorners({
  left,
  top,
  width,
  height,
}: ReferenceLabel['bounds']): [ChartPoint, ChartPoint] {
  return [
    { x: left, y: top },
    { x: left + width, y: top + height },
  ];
}

/** Whether `bounds` overlaps the box with the two given opposite corners. */
function overlapsBox(
  bounds: ReferenceLabel['bounds'],
  [first, second]: [ChartPoint, ChartPoint],
): boolean {
  const [start, end] = getCorners(bounds);
  return (
    Math.max(first.x, second.x) > start.x &&
    Math.min(first.x, second.x) < end.x &&
    Math.max(first.y, second.y) > start.y &&
    Math.min(first.y, second.y) < end.y
  );
}
