import { arc } from 'd3-shape';

/** Where a shape sits inside its parent Svg: its center, its width and a rotation in degrees. */
export interface ShapePlacement {
  x: number;
  y: number;
  size: number;
  rotation?: number;
}

/** Shapes are drawn 100 units wide around the origin; this moves one into position. */
export function getShapeTransform({ x, y, size, rotation = 0 }: ShapePlacement): string {
  return `translate(${x} ${y}) rotate(${rotation}) scale(${size / 100})`;
}

/** Returns a ring sector around the origin. Angles are in turns, clockwise from the top. */
export function getSectorPath(
  startTurn: number,
  endTurn: number,
  outerRadius: number,
  innerRadius = 0,
): string {
  const startAngle = startTurn * 2 * Math.PI;
  const endAngle = endTurn * 2 * Math.PI;
  return arc()({ startAngle, endAngle, innerRadius, outerRadius }) ?? '';
}
