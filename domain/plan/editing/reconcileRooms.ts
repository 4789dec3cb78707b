import { createId } from '@/utils/createId';
import { areParallel } from '../../geometry/direction';
import { getRingEdges } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';
import { getDirection, getMidpoint, getNormal, offsetPoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { ClearRegion } from '../graph/clearRegion';
import { findBoundedFaceAt, getFloorLayout } from '../graph/floorLayout';
import type { BoundedFace, FloorLayout } from '../graph/floorLayout';
import { findBoundedFaceOfRoom } from '../queries/roomLayout';
import { DEFAULT_FLOOR_MATERIAL } from '../types';
import type { Floor, Room, RoomType } from '../types';
import { reuseArray, updateRecord } from './records';

type Overlap = { room: Room; boundedFace: BoundedFace; area: number };

const PROBE_DISTANCE = 1e-4;

/**
 * Returns the rooms of `layout` after an edit that added or removed walls and moved none. The larger part of
 * a split room and the larger of merged rooms keep their record.
 */
export function reconcileRooms(previous: Floor, layout: FloorLayout): Room[] {
  const overlaps = findOverlaps(previous, layout).sort((a, b) => b.area - a.area);
  const boundedFaceByRoom = new Map<Room, BoundedFace>();
  const unmatchedFaces = new Set(layout.boundedFaces);
  for (const { room, boundedFace } of overlaps) {
    if (!boundedFaceByRoom.has(room) && unmatchedFaces.delete(boundedFace))
      boundedFaceByRoom.set(room, boundedFace);
  }

  const rooms = previous.rooms.flatMap((room) => {
    const boundedFace = boundedFaceByRoom.get(room);
    return boundedFace ? updateRoomShape(room, boundedFace) : [];
  });
  unmatchedFaces.forEach((boundedFace) => {
    const parent = overlaps.find((overlap) => overlap.boundedFace === boundedFace)?.room;
    const room: Room = {
      id: createId(),
      floorId: previous.id,
      name: '',
      roomType: 'room',
      ordinal: getFreeOrdinal(rooms, 'room'),
      kind: 'free',
      vertexIds: [],
      floorMaterial: parent?.floorMaterial ?? DEFAULT_FLOOR_MATERIAL,
      area: 0,
    };
    rooms.push(updateRoomShape(room, boundedFace));
  });
  return reuseArray(previous.rooms, rooms);
}

export function updateRoomShape(room: Room, { cycle, region }: BoundedFace): Room {
  const vertexIds = reuseArray(
    room.vertexIds,
    cycle.map((edge) => edge.start.id),
  );
  if (vertexIds === room.vertexIds && region.area === room.area) return room;
  return updateRecord(room, { vertexIds, area: region.area, kind: isRectangle(region) ? 'rect' : 'free' });
}

/** Returns the lowest ordinal that no room of `roomType` has. */
export function getFreeOrdinal(rooms: Room[], roomType: RoomType): number {
  const ordinals = new Set(rooms.filter((room) => room.roomType === roomType).map((room) => room.ordinal));
  let ordinal = 1;
  while (ordinals.has(ordinal)) ordinal++;
  return ordinal;
}

function isRectangle({ outline }: ClearRegion): boolean {
  if (outline.length !== 4) return false;
  const directions = getRingEdges(outline).map(({ start, end }) => getDirection(start, end));
  return directions
    .slice(1)
    .every((direction, index) => areParallel(direction, getNormal(directions[index])));
}

/** Walls were only added or only removed, so of two overlapping faces one contains the other. */
function findOverlaps(previous: Floor, layout: FloorLayout): Overlap[] {
  const previousLayout = getFloorLayout(previous);
  const faceByRegion = new Map(layout.boundedFaces.map((boundedFace) => [boundedFace.region, boundedFace]));
  const changedRooms = new Map<BoundedFace | undefined, Room>();
  const overlaps: Overlap[] = [];
  const addOverlap = (room: Room | undefined, boundedFace: BoundedFace | undefined) => {
    if (room && boundedFace)
      overlaps.push({ room, boundedFace, area: Math.min(room.area, boundedFace.region.area) });
  };

  for (const room of previous.rooms) {
    const previousFace = findBoundedFaceOfRoom(previousLayout, room)!;
    const unchangedFace = faceByRegion.get(previousFace.region);
    addOverlap(room, unchangedFace ?? findBoundedFaceAt(layout, getPointInside(previousFace)));
    if (unchangedFace) faceByRegion.delete(previousFace.region);
    else changedRooms.set(previousFace, room);
  }
  faceByRegion.forEach((boundedFace) => {
    addOverlap(changedRooms.get(findBoundedFaceAt(previousLayout, getPointInside(boundedFace))), boundedFace);
  });
  return overlaps;
}

function getPointInside({ cycle }: BoundedFace): Point {
  return getPointOnRight(cycle.reduce((longest, edge) => (edge.length > longest.length ? edge : longest)));
}

/** Returns a point of the bounded face on the right of the centreline segment. */
export function getPointOnRight({ start, end }: Segment): Point {
  return offsetPoint(getMidpoint(start, end), getNormal(getDirection(start, end)), PROBE_DISTANCE);
}
