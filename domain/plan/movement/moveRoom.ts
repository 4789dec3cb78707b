import { isPointInRing } from '../../geometry/polygon';
import { getMagnitude, scaleVector } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { acceptEdit, refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import type { BoundedFace, FloorLayout } from '../graph/floorLayout';
import { SELECTION_NOT_FOUND, findFiniteError } from '../limits';
import { findBoundedFaceOfRoom } from '../queries/roomLayout';
import type { Floor, Vertex } from '../types';
import { dockRoom } from './dockRoom';
import { findDragLimit, finishDrag } from './drag';
import type { DragOptions } from './drag';
import { createMovedFloor, translateVertices } from './movedFloor';

const LIMIT_RESOLUTION = 0.01;

/** True when the room's walls are connected to no other room's. */
export function isRoomFreeStanding(floor: Floor, roomId: string): boolean {
  const boundedFace = findBoundedFaceById(floor, roomId);
  if (!boundedFace) return false;
  const layout = getFloorLayout(floor);
  const vertices = getConnectedVertices(layout, boundedFace);
  return layout.boundedFaces.every((other) => other === boundedFace || !vertices.has(other.cycle[0].start));
}

/**
 * Moves a free-standing room with its furniture and the walls inside it. It stops at other walls, and
 * shares a parallel wall that it reaches.
 */
export function moveRoom(
  floor: Floor,
  { roomId, displacement }: { roomId: string; displacement: Point },
  options: DragOptions = {},
): EditResult {
  const positionError = findFiniteError([displacement]);
  if (positionError) return refuseEdit(positionError);
  const boundedFace = findBoundedFaceById(floor, roomId);
  if (!boundedFace) return refuseEdit(SELECTION_NOT_FOUND);
  if (!isRoomFreeStanding(floor, roomId)) return refuseEdit({ code: 'roomNotFreeStanding' });
  const fullDistance = getMagnitude(displacement);
  if (fullDistance === 0) return acceptEdit(floor);

  const movingVertexIds = getMovingVertexIds(floor, boundedFace);
  const getDisplacement = (distance: number) => scaleVector(displacement, distance / fullDistance);
  const tryDistance = (distance: number) => {
    const vertices = translateVertices(floor.vertices, movingVertexIds, getDisplacement(distance));
    return createMovedFloor(floor, { vertices, walls: floor.walls }, findBoundedFaceOfRoom);
  };
  const tryDocking = (distance: number) =>
    dockRoom(floor, roomId, movingVertexIds, getDisplacement(distance));

  const result = tryDistance(fullDistance);
  if (result.ok) return finishDrag(floor, result, options);
  const docked = tryDocking(fullDistance);
  if (docked) return docked;
  const limit = findDragLimit(floor, tryDistance, fullDistance, LIMIT_RESOLUTION);
  return tryDocking(limit.distance) ?? finishDrag(floor, limit.result, options);
}

function getMovingVertexIds(floor: Floor, boundedFace: BoundedFace): Set<string> {
  const connectedVertices = getConnectedVertices(getFloorLayout(floor), boundedFace);
  const { centerline } = boundedFace.region.boundaries[0];
  const isMoving = (vertex: Vertex) => connectedVertices.has(vertex) || isPointInRing(vertex, centerline);
  return new Set(floor.vertices.filter(isMoving).map(({ id }) => id));
}

function findBoundedFaceById(floor: Floor, roomId: string): BoundedFace | undefined {
  const room = floor.rooms.find(({ id }) => id === roomId);
  return room && findBoundedFaceOfRoom(getFloorLayout(floor), room);
}

function getConnectedVertices({ outgoingByVertexId }: FloorLayout, { cycle }: BoundedFace): Set<Vertex> {
  const vertices = new Set([cycle[0].start]);
  // A Set's forEach also visits the members that are added during the iteration.
  vertices.forEach(({ id }) => outgoingByVertexId.get(id)!.forEach(({ end }) => vertices.add(end)));
  return vertices;
}
