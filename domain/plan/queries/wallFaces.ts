import { concatArrays } from '@/utils/concatArrays';
import { memoizeByIdentity } from '@/utils/memoize';
import { EPSILON, getDirection } from '../../geometry/vector';
import { getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import type { WallFace } from '../measurementTypes';
import type { Floor, SegmentEnd } from '../types';
import { createFreeWallFace, doesWallBoundRoom, findRoomFaceOfEdge, getRoomLayout } from './roomLayout';
import type { RoomLayout } from './roomLayout';

/** A wall face with the half-edges behind it, from its start to its end. */
export type ResolvedFace = { face: WallFace; edges: HalfEdge[] };

const getWallFacesByLayout = memoizeByIdentity(({ layout, measurements }: RoomLayout) =>
  concatArrays(measurements.map((room) => room.faces)).concat(
    layout.edges.filter((edge) => !doesWallBoundRoom(layout, edge)).map(createFreeWallFace),
  ),
);

/** Returns the faces of every room, then one face for each wall that bounds no room. */
export function getWallFaces(floor: Floor): WallFace[] {
  return getWallFacesByLayout(getRoomLayout(floor));
}

/** Also finds a face that has taken another id because a wall joined it. */
export function findWallFace(floor: Floor, faceId: string): WallFace | null {
  return resolveFace(floor, faceId)?.face ?? null;
}

export function resolveFace(floor: Floor, faceId: string): ResolvedFace | null {
  const roomLayout = getRoomLayout(floor);
  const separatorIndex = faceId.lastIndexOf(':');
  const edge = roomLayout.layout.edgeByWallId.get(faceId.slice(0, separatorIndex));
  if (!edge) return null;
  return resolveFaceOfEdge(roomLayout, faceId.slice(separatorIndex + 1) === 'inside' ? edge : edge.twin);
}

export function resolveFaceOfEdge(roomLayout: RoomLayout, edge: HalfEdge): ResolvedFace | null {
  if (!doesWallBoundRoom(roomLayout.layout, edge)) {
    return edge.side === 'inside' ? { face: createFreeWallFace(edge), edges: [edge] } : null;
  }
  const face = findRoomFaceOfEdge(roomLayout, edge);
  return face ? { face, edges: getRunEdges(edge) } : null;
}

/** Returns the right end, or the lower end of a face that is nearer vertical. */
export function getDefaultMovingEnd({ start, end }: WallFace): SegmentEnd {
  const direction = getDirection(start, end);
  const isNearerVertical = Math.abs(direction.y) > Math.abs(direction.x) + EPSILON;
  return (isNearerVertical ? direction.y : direction.x) > 0 ? 'end' : 'start';
}
