import { arePointsEqual, getCrossProduct } from '@/domain/geometry/vector';
import type { RoomMeasurement, WallFace } from '@/domain/plan/measurementTypes';

/** The sine of the smallest turn that shades a corner: 20°. */
const MIN_TURN_SINE = 0.34;
const CORNER_TOLERANCE = 0.001;

function isInsideCorner(first: WallFace | undefined, second: WallFace | undefined): boolean {
  return !!first && !!second && getCrossProduct(first.normal, second.normal) > MIN_TURN_SINE;
}

/** Returns which ends of `face` are inside corners of `room`, where light is occluded. */
export function findOccludedEnds(face: WallFace, room: RoomMeasurement) {
  const previous = room.faces.find((other) => arePointsEqual(other.end, face.start, CORNER_TOLERANCE));
  const next = room.faces.find((other) => arePointsEqual(other.start, face.end, CORNER_TOLERANCE));
  return { isStartOccluded: isInsideCorner(previous, face), isEndOccluded: isInsideCorner(face, next) };
}
