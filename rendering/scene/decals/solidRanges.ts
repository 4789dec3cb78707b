import { getDirection, getDotProduct, subtractVectors } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { OpeningShape, WallFace } from '@/domain/plan';
import type { WallLayout } from '../building/wallLayout';
import type { Range } from '../parts';

export function getDistanceAlongFace(face: WallFace, point: Point): number {
  return getDotProduct(subtractVectors(point, face.start), getDirection(face.start, face.end));
}

export function getFaceOpenings(face: WallFace, layout: WallLayout): OpeningShape[] {
  return face.wallIds.flatMap((wallId) => layout.wallsById.get(wallId)?.openings ?? []);
}

/** Returns the parts of `range`, in distances along `face`, that doorways leave solid at floor level. */
export function findSolidRanges(face: WallFace, range: Range, layout: WallLayout): Range[] {
  const doorwayEdges = getFaceOpenings(face, layout)
    .filter(({ opening }) => opening.sillHeight === 0)
    .flatMap(({ start, end }) => [getDistanceAlongFace(face, start), getDistanceAlongFace(face, end)])
    .sort((a, b) => a - b);
  const edges = [range[0], ...doorwayEdges, range[1]];
  return Array.from({ length: edges.length / 2 }, (_, index) => [edges[index * 2], edges[index * 2 + 1]]);
}
