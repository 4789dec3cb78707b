import { getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import {
  getDotProduct,
  getMidpoint,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { findRoomAt, getOpeningShapes, getWallShapes, isOutdoorRoom } from '@/domain/plan';
import type { OpeningShape, WallShape } from '@/domain/plan/measurementTypes';
import type { Floor, Room, SegmentEnd, WallSide } from '@/domain/plan/types';
import { CUT_INDICES } from './cutaway';

export type Junction = { cutIndex: number; shapes: WallShape[] };

/** A wall with what the scene needs to know of its surroundings. */
export type WallNode = {
  shape: WallShape;
  cutIndex: number;
  junctions: Record<SegmentEnd, Junction>;
  rooms: Record<WallSide, Room | undefined>;
  /** In order along the wall. */
  openings: OpeningShape[];
  /** Points away from the home; null for a partition. */
  outwardNormal: Point | null;
  /** True when the wall bounds an outdoor room and no indoor room. */
  isParapet: boolean;
  /** True for an outer wall with another wing or an outdoor room close behind it. */
  screensRoom: boolean;
};

export type WallLayout = {
  walls: WallNode[];
  wallsById: Map<string, WallNode>;
  wallHeight: number;
  cutCount: number;
};

/** Metres behind a wall at which it hides the floor from the dollhouse camera. */
const SCREENED_DISTANCES = [0.8, 1.8];

export function isIndoorRoom(room: Room | undefined): boolean {
  return room !== undefined && !isOutdoorRoom(room);
}

/** Indoors ranks above an outdoor room, which ranks above no room. */
function getEnclosureRank(room: Room | undefined): number {
  return room ? (isOutdoorRoom(room) ? 1 : 2) : 0;
}

/** `openPlanCenter` is the centre of a floor that has no room yet, whose walls all count as outer walls. */
function getOutwardNormal(
  shape: WallShape,
  rooms: WallNode['rooms'],
  openPlanCenter: Point | null,
): Point | null {
  const { normal, start, end } = shape;
  if (openPlanCenter) {
    const pointsOutwards =
      getDotProduct(normal, subtractVectors(getMidpoint(start, end), openPlanCenter)) > 0;
    return pointsOutwards ? normal : scaleVector(normal, -1);
  }
  const rankDifference = getEnclosureRank(rooms.outside) - getEnclosureRank(rooms.inside);
  return rankDifference === 0 ? null : scaleVector(normal, Math.sign(rankDifference));
}

function getProbesBehind({ start, end }: WallShape, outwardNormal: Point): Point[] {
  return SCREENED_DISTANCES.map((distance) => offsetPoint(getMidpoint(start, end), outwardNormal, distance));
}

export function createWallLayout(floor: Floor): WallLayout {
  const shapes = getWallShapes(floor);
  const roomsById = new Map<string | null, Room>(floor.rooms.map((room) => [room.id, room]));
  const openPlanCenter = floor.rooms.length === 0 ? getBoundsCenter(getBounds(floor.vertices)) : null;
  const junctionsByVertexId = new Map<string, Junction>();
  const firstJunctionCutIndex = CUT_INDICES.firstWall + shapes.length;

  const isInRoom = (point: Point) => findRoomAt(floor, point) !== null;

  function joinJunction(vertexId: string, shape: WallShape): Junction {
    const junction = junctionsByVertexId.get(vertexId) ?? {
      cutIndex: firstJunctionCutIndex + junctionsByVertexId.size,
      shapes: [],
    };
    junction.shapes.push(shape);
    junctionsByVertexId.set(vertexId, junction);
    return junction;
  }

  const walls = shapes.map((shape, index): WallNode => {
    const rooms = {
      inside: roomsById.get(shape.inside.roomId),
      outside: roomsById.get(shape.outside.roomId),
    };
    const outwardNormal = getOutwardNormal(shape, rooms, openPlanCenter);
    return {
      shape,
      cutIndex: CUT_INDICES.firstWall + index,
      junctions: {
        start: joinJunction(shape.wall.startVertexId, shape),
        end: joinJunction(shape.wall.endVertexId, shape),
      },
      rooms,
      openings: [],
      outwardNormal,
      screensRoom: outwardNormal !== null && getProbesBehind(shape, outwardNormal).some(isInRoom),
      isParapet: Math.max(getEnclosureRank(rooms.inside), getEnclosureRank(rooms.outside)) === 1,
    };
  });
  const wallsById = new Map(walls.map((wall) => [wall.shape.wall.id, wall]));
  getOpeningShapes(floor)
    .slice()
    .sort((a, b) => a.opening.offset - b.opening.offset)
    .forEach((shape) => wallsById.get(shape.opening.wallId)?.openings.push(shape));
  const cutCount = firstJunctionCutIndex + junctionsByVertexId.size;
  return { walls, wallsById, wallHeight: floor.wallHeight, cutCount };
}
