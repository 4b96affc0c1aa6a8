import { min, pairs, sort } from 'd3-array';

const MIN_BAR_WIDTH = 4;
const MAX_BAR_WIDTH = 44;

interface LabelBounds {
  left: number;
  width: number;
}

/** Maps `domainValues` onto the beam, so that evenly spaced bars are centered on equal columns. */
export function createBeamScale(
  domainValues: readonly number[],
  barCount: number,
  beamWidth: number,
): (value: number) => number {
  const minValue = Math.min(...domainValues);
  const span = Math.max(...domainValues) - minValue;
  const inset = beamWidth / (2 * Math.max(barCount, 4));
  return value =>
    span === 0 ? beamWidth / 2 : inset + ((value - minValue) / span) * (beamWidth - 2 * inset);
}

export function getBarWidth(positions: readonly number[]): number {
  const minDistance = min(pairs(sort(positions), (left, right) => right - left)) ?? Infinity;
  return Math.max(MIN_BAR_WIDTH, Math.min(MAX_BAR_WIDTH, minDistance * 0.75));
}

/** Centers a label on `x`, shifted if necessary to stay within the beam. */
export function getLabelBounds(x: number, width: number, beamWidth: number): LabelBounds {
  return { left: Math.max(0, Math.min(beamWidth - width, x - width / 2)), width };
}

/** Keeps the two outermost labels first, then each other label that overlaps no kept one. */
export function omitOverlappingLabels<Label extends LabelBounds>(
  labels: readonly Label[],
): Label[] {
  const [first, ...others] = sort(labels, label => label.left);
  const keptLabels = [first];
  for (const label of others.reverse()) {
    const isOverlapping = keptLabels.some(
      kept => label.left < kept.left + kept.width && kept.left < label.left + label.width,
    );
    if (!isOverlapping) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}
