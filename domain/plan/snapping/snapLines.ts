import { memoizeByIdentity } from '@/utils/memoize';
import { getDistanceAlong } from '../../geometry/direction';
import type { Segment } from '../../geometry/segment';
import { getDistance, getNormal, offsetPoint, scaleVector } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { getWallShapes } from '../queries/wallShapes';
import type { WallShape } from '../measurementTypes';
import type { Floor } from '../types';
import type { SnapResolution } from './snapResolution';

/** A segment that attracts along its whole extension. */
export type SnapLine = Segment & {
  direction: Point;
  length: number;
  /** For a wall side, points away from the wall. */
  normal: Point;
  /** Null for a line through a drawn point, which has no extent to touch. */
  wallId: string | null;
};

export type SnapOptions = { lines: SnapLine[]; resolution: SnapResolution };

/** `distance` is the signed displacement along `line.normal` that brings the probe onto `line`. */
export type SnapMatch = { line: SnapLine; distance: number; isContact: boolean };

/** A wall within 8° of a drawn edge counts as out of square, and the edge follows it. */
export const MIN_FOLLOWED_COSINE = 0.99;

/** Among equally distant lines, the one whose segment is nearest wins. */
const GAP_WEIGHT = 1e-4;

const getSideLinesOfShapes = memoizeByIdentity((shapes: WallShape[]): SnapLine[] =>
  shapes.flatMap(({ wall, direction, normal, inside, outside }) => [
    createWallLine(inside, direction, normal, wall.id),
    createWallLine(outside, direction, scaleVector(normal, -1), wall.id),
  ]),
);

const getCenterlinesOfShapes = memoizeByIdentity((shapes: WallShape[]): SnapLine[] =>
  shapes.map((shape) => createWallLine(shape, shape.direction, shape.normal, shape.wall.id)),
);

function createWallLine({ start, end }: Segment, direction: Point, normal: Point, wallId: string): SnapLine {
  return { start, end, direction, length: getDistance(start, end), normal, wallId };
}

/** Both sides of every wall: the targets of a room's inside outline. */
export function getWallSideLines(floors: Floor[]): SnapLine[] {
  return floors.flatMap((floor) => getSideLinesOfShapes(getWallShapes(floor)));
}

/** The targets of a wall's centreline. */
export function getWallCenterlines(floors: Floor[]): SnapLine[] {
  return floors.flatMap((floor) => getCenterlinesOfShapes(getWallShapes(floor)));
}

/** The two lines through `point` that are parallel and perpendicular to the unit vector `axis`. */
export function createAxisLines(point: Point, axis: Point): SnapLine[] {
  return [axis, getNormal(axis)].map((direction) => ({
    start: point,
    end: point,
    direction,
    length: 0,
    normal: getNormal(direction),
    wallId: null,
  }));
}

/** Returns the signed distance from `line` to `point`, along `line.normal`. */
export function getOffsetAcross(line: Pick<SnapLine, 'start' | 'normal'>, point: Point): number {
  return (point.x - line.start.x) * line.normal.x + (point.y - line.start.y) * line.normal.y;
}

/** Returns the distance along `line` between its segment and `probe`; 0 when they overlap. */
export function getGapAlong(line: Pick<SnapLine, 'start' | 'direction' | 'length'>, probe: Segment): number {
  const startOffset = getDistanceAlong(line.start, line.direction, probe.start);
  const endOffset = getDistanceAlong(line.start, line.direction, probe.end);
  return Math.max(Math.min(startOffset, endOffset) - line.length, -Math.max(startOffset, endOffset), 0);
}

/**
 * Finds the line that attracts `probe`: a point, or a segment parallel to the lines that `isCandidate`
 * accepts. A line that the probe would touch wins over one that it would only align with.
 */
export function findSnapMatch(
  probe: Segment,
  { lines, resolution }: SnapOptions,
  isCandidate: (line: SnapLine) => boolean,
): SnapMatch | null {
  const { contactTolerance, alignmentTolerance } = resolution;
  let bestMatch: SnapMatch | null = null;
  let bestScore = Infinity;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    const distance = -getOffsetAcross(line, probe.start);
    if (Math.abs(distance) > contactTolerance || !isCandidate(line)) continue;
    const gap = getGapAlong(line, probe);
    const isContact = line.wallId !== null && gap <= 2 * contactTolerance;
    const isInRange = isContact || line.wallId === null || Math.abs(distance) <= alignmentTolerance;
    const score = Math.abs(distance) + gap * GAP_WEIGHT + (isContact ? 0 : contactTolerance);
    if (isInRange && score < bestScore) {
      bestScore = score;
      bestMatch = { line, distance, isContact };
    }
  }
  return bestMatch;
}

/** Returns the guide line that covers the segment of `line` and its extension to `point`. */
export function getGuide(line: SnapLine, point: Point): Segment {
  const offset = getDistanceAlong(line.start, line.direction, point);
  return {
    start: offsetPoint(line.start, line.direction, Math.min(offset, 0)),
    end: offsetPoint(line.start, line.direction, Math.max(offset, line.length)),
  };
}
