import { memoizeByIdentity } from '@/utils/memoize';
import type { Segment } from '../../geometry/segment';
import { getDistance, getNormal } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { createFaceId } from '../graph/boundary';
import type { Run } from '../graph/boundary';
import { getExposedSegment } from '../graph/clearRegion';
import type { ClearRegion } from '../graph/clearRegion';
import { getFloorLayout, getSide } from '../graph/floorLayout';
import type { BoundedFace, FloorLayout } from '../graph/floorLayout';
import type { HalfEdge } from '../graph/wallGraph';
import type { RoomMeasurement, WallFace } from '../measurementTypes';
import type { Floor, Room } from '../types';

/** A floor's layout with its bounded faces identified as rooms. */
export type RoomLayout = {
  layout: FloorLayout;
  /** In the order of `floor.rooms`. */
  measurements: RoomMeasurement[];
  measurementByBoundedFace: Map<BoundedFace | undefined, RoomMeasurement>;
};

const getRoomLayoutByLayout = memoizeByIdentity((layout: FloorLayout) =>
  memoizeByIdentity((rooms: Room[]) => buildRoomLayout(layout, rooms)),
);
const latestMeasurements = new WeakMap<ClearRegion, RoomMeasurement>();

export function getRoomLayout(floor: Floor): RoomLayout {
  return getRoomLayoutByLayout(getFloorLayout(floor))(floor.rooms);
}

/** Returns the half-edge from the room's first vertex to its second, which has the room on its right. */
function findRoomEdge(layout: FloorLayout, { vertexIds }: Room): HalfEdge | undefined {
  return layout.outgoingByVertexId.get(vertexIds[0])?.find((edge) => edge.end.id === vertexIds[1]);
}

export function findBoundedFaceOfRoom(layout: FloorLayout, room: Room): BoundedFace | undefined {
  const edge = findRoomEdge(layout, room);
  return edge && layout.boundedFaceByCycle[edge.cycleIndex];
}

/** Returns the room on the right of `edge`. */
export function findRoomOfEdge(roomLayout: RoomLayout, edge: HalfEdge): RoomMeasurement | undefined {
  return roomLayout.measurementByBoundedFace.get(roomLayout.layout.boundedFaceByCycle[edge.cycleIndex]);
}

/** Returns the room's wall face along `edge`; undefined outside rooms and where other walls cover it. */
export function findRoomFaceOfEdge(roomLayout: RoomLayout, edge: HalfEdge): WallFace | undefined {
  const faceId = getSide(roomLayout.layout, edge).run.id;
  return findRoomOfEdge(roomLayout, edge)?.faces.find((face) => face.id === faceId);
}

export function doesWallBoundRoom({ boundedFaceByCycle }: FloorLayout, edge: HalfEdge): boolean {
  return Boolean(boundedFaceByCycle[edge.cycleIndex] ?? boundedFaceByCycle[edge.twin.cycleIndex]);
}

/** A wall that bounds no room has one face: its centreline. */
export function createFreeWallFace({ wall, start, end, length, direction }: HalfEdge): WallFace {
  return {
    id: createFaceId(wall.id, 'inside'),
    start: { x: start.x, y: start.y },
    end: { x: end.x, y: end.y },
    length,
    normal: getNormal(direction),
    roomId: null,
    wallIds: [wall.id],
  };
}

function buildRoomLayout(layout: FloorLayout, rooms: Room[]): RoomLayout {
  const measurements: RoomMeasurement[] = [];
  const measurementByBoundedFace: RoomLayout['measurementByBoundedFace'] = new Map();
  rooms.forEach((room) => {
    const boundedFace = findBoundedFaceOfRoom(layout, room);
    if (!boundedFace) return;
    const measurement = getMeasurement(boundedFace.region, room.id);
    measurements.push(measurement);
    measurementByBoundedFace.set(boundedFace, measurement);
  });
  return { layout, measurements, measurementByBoundedFace };
}

function getMeasurement(region: ClearRegion, roomId: string): RoomMeasurement {
  const latest = latestMeasurements.get(region);
  if (latest?.id === roomId) return latest;
  const { area, outline, holes } = region;
  const faces = createRoomFaces(region, roomId);
  const measurement = { id: roomId, area, perimeter: getPerimeter(outline), outline, holes, faces };
  latestMeasurements.set(region, measurement);
  return measurement;
}

function createRoomFaces(region: ClearRegion, roomId: string): WallFace[] {
  const faces: WallFace[] = [];
  region.boundaries.forEach((boundary) =>
    boundary.runs.forEach((run) => {
      const segment = getExposedSegment(run, region);
      if (segment) faces.push(createRoomFace(run, segment, roomId));
    }),
  );
  return faces;
}

function createRoomFace({ id, direction, wallIds }: Run, { start, end }: Segment, roomId: string): WallFace {
  return { id, start, end, length: getDistance(start, end), normal: getNormal(direction), roomId, wallIds };
}

function getPerimeter(ring: Point[]): number {
  return ring.reduce((sum, point, index) => sum + getDistance(point, ring[(index + 1) % ring.length]), 0);
}
