import { areParallel, getDistanceAlong } from '../../geometry/direction';
import type { Segment } from '../../geometry/segment';
import { EPSILON, getDirection, offsetPoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { getOffsetAcross } from './snapLines';
import type { SnapLine } from './snapLines';

/**
 * Returns the end of `edge` once it has `length`. A slanted edge that ends on one of `lines` pivots so that
 * it still does, as its angle was only sketched. Any other edge keeps its direction.
 */
export function getStretchedEnd({ start, end }: Segment, length: number, lines: SnapLine[]): Point {
  const direction = getDirection(start, end);
  const endLine = lines.find(
    (line) =>
      Math.abs(getOffsetAcross(line, end)) < EPSILON &&
      Math.abs(getOffsetAcross(line, start)) < length &&
      !areParallel(line.direction, direction) &&
      !areParallel(line.normal, direction),
  );
  if (!endLine) return offsetPoint(start, direction, length);
  const distanceToLine = getOffsetAcross(endLine, start);
  const sign = Math.sign(getDistanceAlong(start, endLine.direction, end));
  const foot = offsetPoint(start, endLine.normal, -distanceToLine);
  return offsetPoint(foot, endLine.direction, sign * Math.sqrt(length ** 2 - distanceToLine ** 2));
}
