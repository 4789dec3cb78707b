import { intersectLines } from '../../geometry/segment';
import { EPSILON, getDotProduct, getNormal, scaleVector } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { RoomEdge } from './roomEdges';

const NO_DISPLACEMENT: Point = { x: 0, y: 0 };
/** Two reused walls fix the room's position only when they are at least 30° apart. */
const MAX_ALIGNMENT_COSINE = 0.87;

/** Returns the translation that puts the edges on the faces of the walls that they reuse, where one exists. */
export function getAlignmentDisplacement(edges: RoomEdge[]): Point {
  const reusingEdges = edges.filter((edge) => edge.faceOffset !== null);
  const alignableEdges = reusingEdges.filter((edge) =>
    reusingEdges.every((other) => canAlignBoth(edge, other)),
  );
  const [first] = alignableEdges;
  if (!first) return NO_DISPLACEMENT;

  const second = alignableEdges.find((edge) => !areNearlyParallel(edge, first));
  const firstLine = { origin: getFaceDisplacement(first), direction: first.direction };
  const displacement = second
    ? intersectLines(firstLine, { origin: getFaceDisplacement(second), direction: second.direction })
    : firstLine.origin;
  return displacement ?? NO_DISPLACEMENT;
}

function getFaceDisplacement({ direction, faceOffset }: RoomEdge): Point {
  return scaleVector(getNormal(direction), faceOffset ?? 0);
}

function areNearlyParallel(a: RoomEdge, b: RoomEdge): boolean {
  return Math.abs(getDotProduct(a.direction, b.direction)) > MAX_ALIGNMENT_COSINE;
}

function canAlignBoth(a: RoomEdge, b: RoomEdge): boolean {
  if (!areNearlyParallel(a, b)) return true;
  return (
    Math.abs(getDotProduct(getFaceDisplacement(a), getNormal(b.direction)) - (b.faceOffset ?? 0)) < EPSILON
  );
}
