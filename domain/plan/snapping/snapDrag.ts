import { roundToStep } from '@/utils/numbers';
import { areDirectionsEqual } from '../../geometry/direction';
import { translateSegment } from '../../geometry/segment';
import type { Segment } from '../../geometry/segment';
import {
  addVectors,
  EPSILON,
  getCrossProduct,
  getDotProduct,
  getMidpoint,
  offsetPoint,
  subtractVectors,
} from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { WallFace } from '../measurementTypes';
import { findSnapMatch, getGuide, getOffsetAcross } from './snapLines';
import type { SnapMatch, SnapOptions } from './snapLines';
import type { SnapResolution } from './snapResolution';

type SnappedDistance = { distance: number; guides: Segment[] };
export type SnappedDisplacement = { displacement: Point; guides: Segment[] };

/** Two faces constrain independent directions when they are at least 30° apart. */
const MIN_INDEPENDENT_SINE = 0.5;

/**
 * Snaps a drag of `face` along its normal: in line with another wall side, back to where it was, or to a
 * round distance from `referencePoint`, the far corner of an adjoining face.
 */
export function snapFaceDistance(
  face: WallFace,
  { distance, referencePoint }: { distance: number; referencePoint: Point },
  { lines, resolution }: SnapOptions,
): SnappedDistance {
  if (Math.abs(distance) < resolution.lengthStep / 2) return { distance: 0, guides: [] };
  const movedFace = translateSegment(face, offsetPoint({ x: 0, y: 0 }, face.normal, distance));
  const match = findSnapMatch(
    movedFace,
    { lines, resolution: { ...resolution, contactTolerance: resolution.alignmentTolerance } },
    (line) =>
      areDirectionsEqual(line.normal, face.normal) && Math.abs(getOffsetAcross(line, face.start)) > EPSILON,
  );
  if (match) {
    const guide = getGuide(match.line, getMidpoint(movedFace.start, movedFace.end));
    return { distance: distance + match.distance, guides: [guide] };
  }
  const referenceDistance = getDotProduct(subtractVectors(referencePoint, face.start), face.normal);
  const roundGap = roundToStep(referenceDistance - distance, resolution.lengthStep);
  return { distance: referenceDistance - roundGap, guides: [] };
}

type FaceMatch = SnapMatch & { face: Segment };

function findFaceMatches(faces: WallFace[], displacement: Point, options: SnapOptions): FaceMatch[] {
  return faces
    .flatMap((face) => {
      const movedFace = translateSegment(face, displacement);
      const match = findSnapMatch(movedFace, options, (line) => areDirectionsEqual(line.normal, face.normal));
      return match ? [{ ...match, face: movedFace }] : [];
    })
    .sort((a, b) => Number(b.isContact) - Number(a.isContact) || Math.abs(a.distance) - Math.abs(b.distance));
}

/** Returns the displacement that satisfies `first`, and `second` too by sliding along the first line. */
function getCorrection(first: SnapMatch, second: SnapMatch | undefined): Point {
  const correction = offsetPoint({ x: 0, y: 0 }, first.line.normal, first.distance);
  if (!second) return correction;
  const remainingDistance = second.distance - getDotProduct(correction, second.line.normal);
  const slideDistance = remainingDistance / getDotProduct(first.line.direction, second.line.normal);
  return offsetPoint(correction, first.line.direction, slideDistance);
}

/** Snaps a drag of the room that has `faces`. `options.lines` are the sides of the other walls. */
export function snapRoomDisplacement(
  faces: WallFace[],
  { x, y }: Point,
  options: SnapOptions,
): SnappedDisplacement {
  const { lengthStep } = options.resolution;
  const displacement = { x: roundToStep(x, lengthStep), y: roundToStep(y, lengthStep) };
  const [first, ...others] = findFaceMatches(faces, displacement, options);
  if (!first) return { displacement, guides: [] };
  const second = others.find(
    ({ line }) => Math.abs(getCrossProduct(line.direction, first.line.direction)) >= MIN_INDEPENDENT_SINE,
  );
  return {
    displacement: addVectors(displacement, getCorrection(first, second)),
    guides: (second ? [first, second] : [first]).map(({ line, face }) =>
      getGuide(line, getMidpoint(face.start, face.end)),
    ),
  };
}

/** Snaps a slide of `distance` towards the end corner: to the middle, or to a round distance from the nearer corner. */
export function snapOpeningDistance(
  { startDistance, endDistance }: { startDistance: number; endDistance: number },
  distance: number,
  { alignmentTolerance, lengthStep }: SnapResolution,
): { distance: number; isCentered: boolean } {
  const centeringDistance = (endDistance - startDistance) / 2;
  if (Math.abs(distance - centeringDistance) <= alignmentTolerance / 2) {
    return { distance: centeringDistance, isCentered: true };
  }
  const roundDistance =
    distance < centeringDistance
      ? roundToStep(startDistance + distance, lengthStep) - startDistance
      : endDistance - roundToStep(endDistance - distance, lengthStep);
  return { distance: roundDistance, isCentered: false };
}
