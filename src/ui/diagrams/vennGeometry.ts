export const VENN_REGIONS = ['leftOnly', 'both', 'rightOnly', 'neither'] as const;

export type VennRegion = (typeof VENN_REGIONS)[number];

/** Room for the circles' stroke. */
const VERTICAL_MARGIN = 2;

interface VennGeometry {
  height: number;
  radius: number;
  leftX: number;
  rightX: number;
  centerY: number;
}

/** Each circle passes through the other's center, so the three inner regions are equally wide. */
export function getVennGeometry(width: number): VennGeometry {
  const radius = width * 0.31;
  const centerY = radius + VERTICAL_MARGIN;
  return {
    height: 2 * centerY,
    radius,
    leftX: (width - radius) / 2,
    rightX: (width + radius) / 2,
    centerY,
  };
}

export function getRegionPath(
  { radius, leftX, rightX, centerY }: VennGeometry,
  region: Exclude<VennRegion, 'neither'>,
): string {
  const middleX = (leftX + rightX) / 2;
  const halfChord = (radius * Math.sqrt(3)) / 2;
  const top = `${middleX} ${centerY - halfChord}`;
  const bottom = `${middleX} ${centerY + halfChord}`;
  const arc = `A${radius} ${radius} 0`;
  return {
    leftOnly: `M${top} ${arc} 1 0 ${bottom} ${arc} 0 1 ${top}Z`,
    both: `M${top} ${arc} 0 0 ${bottom} ${arc} 0 0 ${top}Z`,
    rightOnly: `M${top} ${arc} 1 1 ${bottom} ${arc} 0 0 ${top}Z`,
  }[region];
}

export function findRegionAt(
  { radius, leftX, rightX, centerY }: VennGeometry,
  x: number,
  y: number,
): VennRegion {
  const isInLeft = Math.hypot(x - leftX, y - centerY) <= radius;
  const isInRight = Math.hypot(x - rightX, y - centerY) <= radius;
  if (isInLeft) {
    return isInRight ? 'both' : 'leftOnly';
  }
  return isInRight ? 'rightOnly' : 'neither';
}
