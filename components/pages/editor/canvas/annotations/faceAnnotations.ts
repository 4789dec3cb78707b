import { getAngleDeg, normalizeDegrees } from '@/domain/geometry/angle';
import {
  arePointsEqual,
  getCrossProduct,
  getDirection,
  offsetPoint,
  scaleVector,
} from '@/domain/geometry/vector';
import { findRoom, getConstraintSpans, getOppositeEnd, getWallFaces } from '@/domain/plan';
import type { WallFace } from '@/domain/plan/measurementTypes';
import type { Floor, SegmentEnd } from '@/domain/plan/types';
import { PLAN_STROKES } from '@/rendering/drawing/planStyle';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { Pill } from '../pillLayout';
import { createDimensionStrokes, createStroke, getVisibleMidpoint, toScreenSegment } from './measurements';
import type { Annotations, AnnotationView } from './types';

/** Points from the far side of the wall to the dimension line. */
const DIMENSION_GAP = 20;

/** The sine of 15°. A typed length moves only the corner when the adjoining face is closer to collinear. */
const MIN_ADJOINING_SINE = 0.26;
const TRIANGLE_FACE_COUNT = 3;

export function findAdjoiningFace(floor: Floor, face: WallFace, end: SegmentEnd): WallFace | null {
  const adjoiningFace = getWallFaces(floor).find(
    (other) =>
      other !== face && other.roomId === face.roomId && arePointsEqual(other[getOppositeEnd(end)], face[end]),
  );
  return adjoiningFace ?? null;
}

/** Returns the face whose wall a typed length moves, or null when it moves the corner only. */
export function findMovingFace(floor: Floor, face: WallFace, movingEnd: SegmentEnd): WallFace | null {
  const adjoiningFace = findAdjoiningFace(floor, face, movingEnd);
  const room = findRoom(floor, face.roomId);
  if (!adjoiningFace || room?.vertexIds.length === TRIANGLE_FACE_COUNT) return null;
  return Math.abs(getCrossProduct(face.normal, adjoiningFace.normal)) > MIN_ADJOINING_SINE
    ? adjoiningFace
    : null;
}

export function findFaceConstraintId(floor: Floor, face: WallFace): string | null {
  return getConstraintSpans(floor).find(({ faceId }) => faceId === face.id)?.constraintId ?? null;
}

function getDimensionOffset(floor: Floor, face: WallFace, { transform }: AnnotationView): number {
  const walls = floor.walls.filter(({ id }) => face.wallIds.includes(id));
  return Math.max(...walls.map(({ thickness }) => thickness)) * transform.scale + DIMENSION_GAP;
}

/** Returns the angle of a line in [-90, 90), at which text along it is never upside down. */
function getUprightAngleDeg({ start, end }: WallFace): number {
  return (normalizeDegrees(Math.round(getAngleDeg(getDirection(start, end))) + 90) % 180) - 90;
}

export function getFacePill(floor: Floor, face: WallFace, view: AnnotationView): Pill {
  const midpoint = getVisibleMidpoint(toScreenSegment(face, view.transform), view);
  return {
    center: offsetPoint(midpoint, face.normal, -getDimensionOffset(floor, face, view)),
    text: view.formatLength(face.length),
    variant: 'solid',
    angleDeg: getUprightAngleDeg(face),
    isLocked: findFaceConstraintId(floor, face) !== null,
  };
}

export function annotateFaceHighlight(face: WallFace, { transform }: AnnotationView): Partial<Annotations> {
  // The line stands beside a room's face, so that it shows which side of a thin wall is selected.
  const offset = face.roomId === null ? 0 : PLAN_STROKES.selectedFace / 2 / transform.scale;
  const points = [face.start, face.end].map((corner) => offsetPoint(corner, face.normal, offset));
  return { strokes: [createStroke('glow', points, transform), createStroke('face', points, transform)] };
}

/** The selected face's dimension, its two corner handles, and the wall that a typed length would move. */
export function annotateFaceControls(
  floor: Floor,
  { face, movingEnd }: { face: WallFace; movingEnd: SegmentEnd },
  view: AnnotationView,
): Annotations {
  const { transform } = view;
  const fixedCorner = face[getOppositeEnd(movingEnd)];
  const movingFace = findMovingFace(floor, face, movingEnd);
  const offset = getDimensionOffset(floor, face, view);
  return {
    strokes: [
      ...createDimensionStrokes(toScreenSegment(face, transform), scaleVector(face.normal, -1), offset),
      ...(movingFace ? [createStroke('movingWall', [movingFace.start, movingFace.end], transform)] : []),
    ],
    pills: [getFacePill(floor, face, view)],
    handles: [
      { kind: 'corner', center: toScreenPoint(fixedCorner, transform) },
      {
        kind: 'arrow',
        center: toScreenPoint(face[movingEnd], transform),
        direction: getDirection(fixedCorner, face[movingEnd]),
      },
    ],
  };
}
