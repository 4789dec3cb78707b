import { isPointInPolygon } from '../../geometry/polygon';
import { refuseEdit } from '../editResult';
import type { EditNotice, EditResult } from '../editResult';
import type { HalfEdge } from '../graph/wallGraph';
import { SELECTION_NOT_FOUND } from '../limits';
import { findRoomOfEdge, getRoomLayout } from '../queries/roomLayout';
import { resolveFace } from '../queries/wallFaces';
import type { Floor } from '../types';
import { commitDraft } from './commitDraft';
import { createCountNotices } from './finishEdit';
import { mergeStraightWalls } from './mergeStraightWalls';
import { removeRecords } from './records';
import { createWallDraft } from './wallDraft';

/** A wall of a room, directed with the room on its right, and the id of the room behind it. */
type RoomWall = { edge: HalfEdge; neighborId: string | null };

/** Deletes the walls behind the face, with their openings. Rooms that those walls separated merge. */
export function deleteWallFace(floor: Floor, { faceId }: { faceId: string }): EditResult {
  const resolved = resolveFace(floor, faceId);
  if (!resolved) return refuseEdit(SELECTION_NOT_FOUND);
  const roomLayout = getRoomLayout(floor);
  const roomIds = new Set([
    resolved.face.roomId,
    ...resolved.edges.map((edge) => findRoomOfEdge(roomLayout, edge.twin)?.id ?? null),
  ]);
  const reachesExterior = roomIds.delete(null);
  const roomNotices = reachesExterior
    ? createCountNotices('roomsOpened', roomIds.size)
    : createCountNotices('roomsMerged', roomIds.size > 1 ? roomIds.size : 0);
  return deleteWalls(floor, resolved.edges, [{ code: 'wallDeleted' }, ...roomNotices]);
}

/** Returns the rooms that the user must choose from, or nothing when `deleteRoom` needs no choice. */
export function getMergeCandidates(floor: Floor, roomId: string): string[] {
  const roomWalls = getRoomWalls(floor, roomId);
  const neighborIds = getEnclosingNeighborIds(roomWalls, roomId);
  return neighborIds.length > 1 ? neighborIds : [];
}

/**
 * Deletes the room's furniture and the walls that only it uses. A room that has neighbours on every side
 * merges into `mergeIntoRoomId`, which can be omitted when there is one neighbour.
 */
export function deleteRoom(
  floor: Floor,
  { roomId, mergeIntoRoomId }: { roomId: string; mergeIntoRoomId?: string },
): EditResult {
  const measurement = getRoomLayout(floor).measurements.find(({ id }) => id === roomId);
  if (!measurement) return refuseEdit(SELECTION_NOT_FOUND);
  const roomWalls = getRoomWalls(floor, roomId);
  const neighborIds = getEnclosingNeighborIds(roomWalls, roomId);
  const targetId =
    neighborIds.length === 1 ? neighborIds[0] : neighborIds.find((id) => id === mergeIntoRoomId);
  if (neighborIds.length > 1 && !targetId) return refuseEdit({ code: 'mergeRoomRequired' });

  const edges = roomWalls
    .filter(({ neighborId }) => neighborId === null || neighborId === roomId || neighborId === targetId)
    .map(({ edge }) => edge);
  const furniture = removeRecords(floor.furniture, (item) => isPointInPolygon(item, measurement));
  // Without its record, the deleted room cannot take over the merged room, even when it is the larger one.
  const rooms = removeRecords(floor.rooms, ({ id }) => id === roomId);
  return deleteWalls({ ...floor, furniture, rooms }, edges, [
    { code: 'roomDeleted' },
    ...createCountNotices('furnitureDeleted', floor.furniture.length - furniture.length),
  ]);
}

function getRoomWalls(floor: Floor, roomId: string): RoomWall[] {
  const roomLayout = getRoomLayout(floor);
  return roomLayout.layout.edges
    .flatMap((edge) => [edge, edge.twin])
    .filter((edge) => findRoomOfEdge(roomLayout, edge)?.id === roomId)
    .map((edge) => ({ edge, neighborId: findRoomOfEdge(roomLayout, edge.twin)?.id ?? null }));
}

/** Returns the room's neighbours when it has no exterior wall, and nothing otherwise. */
function getEnclosingNeighborIds(roomWalls: RoomWall[], roomId: string): string[] {
  if (roomWalls.some(({ neighborId }) => neighborId === null)) return [];
  return [
    ...new Set(
      roomWalls.flatMap(({ neighborId }) => (neighborId && neighborId !== roomId ? neighborId : [])),
    ),
  ];
}

function deleteWalls(floor: Floor, edges: HalfEdge[], notices: EditNotice[]): EditResult {
  const wallIds = new Set(edges.map((edge) => edge.wall.id));
  const openings = removeRecords(floor.openings, ({ wallId }) => wallIds.has(wallId));
  const draft = createWallDraft({ ...floor, openings });
  draft.walls = draft.walls.filter(({ wall }) => !wallIds.has(wall.id));
  mergeStraightWalls(draft);
  return commitDraft(draft, [
    ...notices,
    ...createCountNotices('openingsDeleted', floor.openings.length - openings.length),
  ]);
}
