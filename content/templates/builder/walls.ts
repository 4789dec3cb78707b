import { getRingEdges } from '@/domain/geometry/polygon';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import type { Segment } from '@/domain/geometry/segment';
import { EPSILON, scaleVector } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { addWall, getWallShapes, isOutdoorRoom, setWallMaterial, WALL_SIDES } from '@/domain/plan';
import type { Floor, WallSide } from '@/domain/plan';
import type { Coordinates, FloorDefinition, Outline, RoomDefinition, Side } from './definitions';
import { getEditedFloor } from './getEditedFloor';
import { isFacingFromSide } from './roomSides';

/** With centrelines on a 0.1 m grid, these thicknesses keep every inside dimension on that grid. */
const OUTER_WALL_THICKNESS = 0.3;
const PARTITION_THICKNESS = 0.1;
const SIDES: Side[] = ['north', 'east', 'south', 'west'];

function isPolygon(outline: Outline): outline is Coordinates[] {
  return Array.isArray(outline[0]);
}

export function getOutlineCorners(outline: Outline): Point[] {
  if (isPolygon(outline)) return outline.map(([x, y]) => ({ x, y }));
  const [west, north, east, south] = outline;
  return [
    { x: west, y: north },
    { x: east, y: north },
    { x: east, y: south },
    { x: west, y: south },
  ];
}

function getOutlineEdges(outline: Outline): Segment[] {
  return getRingEdges(getOutlineCorners(outline));
}

function containsSegment(container: Segment, { start, end }: Segment): boolean {
  return getDistanceToSegment(start, container) < EPSILON && getDistanceToSegment(end, container) < EPSILON;
}

/** `addWall` keeps the walls that a new wall overlaps, so the outer walls are added first. */
export function addWalls(emptyFloor: Floor, { shells, rooms }: FloorDefinition): Floor {
  const outerWalls = shells
    .flatMap(getOutlineEdges)
    .map((edge) => ({ ...edge, thickness: OUTER_WALL_THICKNESS }));
  const partitions = rooms
    .flatMap(({ outline }) => getOutlineEdges(outline))
    .map((edge) => ({ ...edge, thickness: PARTITION_THICKNESS }));
  return [...outerWalls, ...partitions]
    .filter((wall, index, walls) => !walls.slice(0, index).some((other) => containsSegment(other, wall)))
    .reduce((floor, wall) => getEditedFloor(addWall(floor, wall), JSON.stringify(wall)), emptyFloor);
}

function getRoomWallMaterial(
  { facade, paint }: FloorDefinition,
  { type, walls, accentWalls = {} }: RoomDefinition,
  inwardNormal: Point,
): string {
  const side = SIDES.find((candidate) => isFacingFromSide(inwardNormal, candidate));
  return (side && accentWalls[side]) ?? walls ?? (isOutdoorRoom({ roomType: type }) ? facade : paint);
}

export function paintWalls(
  floor: Floor,
  definition: FloorDefinition,
  roomsById: Map<string | null, RoomDefinition>,
): Floor {
  const sidesByMaterialId = new Map<string, { wallId: string; side: WallSide }[]>();
  for (const shape of getWallShapes(floor)) {
    for (const side of WALL_SIDES) {
      const room = roomsById.get(shape[side].roomId);
      const inwardNormal = scaleVector(shape.normal, side === 'inside' ? 1 : -1);
      const materialId = room ? getRoomWallMaterial(definition, room, inwardNormal) : definition.facade;
      const sides = sidesByMaterialId.get(materialId) ?? [];
      sidesByMaterialId.set(materialId, [...sides, { wallId: shape.wall.id, side }]);
    }
  }
  return [...sidesByMaterialId].reduce(
    (painted, [materialId, sides]) =>
      getEditedFloor(setWallMaterial(painted, { sides, materialId }), materialId),
    floor,
  );
}
