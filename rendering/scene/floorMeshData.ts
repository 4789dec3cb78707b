import type { Floor } from '@/domain/plan/types';
import { buildSurfaces, findArrivingStairs } from './building/buildSurfaces';
import type { StackedFloor } from './building/buildSurfaces';
import { placeFurniture, placeItem } from './building/placements';
import type { Placement } from './building/placements';
import { createWallLayout } from './building/wallLayout';
import type { WallLayout } from './building/wallLayout';
import { createDecalLayers } from './decals/decalLayers';
import { placeJoinery } from './joinery/placeJoinery';

/** Metres. Keeps the top tread off the plane of the floor that overlaps it. */
const TOP_TREAD_DROP = 0.02;

function placeModels(stackedFloor: StackedFloor, layout: WallLayout): Placement[] {
  const joinery = layout.walls.flatMap((wall) => wall.openings.flatMap((shape) => placeJoinery(shape, wall)));
  const arrivingStairs = findArrivingStairs(stackedFloor).map((stairs) =>
    placeItem(stairs, -stairs.height - TOP_TREAD_DROP, { kind: 'arrivingStairs' }),
  );
  return placeFurniture(stackedFloor.floor, layout).concat(joinery, arrivingStairs);
}

export function stackFloors(floors: Floor[]): StackedFloor[] {
  return floors.map((floor, index) => ({
    floor,
    furnitureBelow: floors[index - 1]?.furniture,
    hasRoomsAbove: floors[index + 1]?.rooms.length > 0,
  }));
}

export function areStackedFloorsEqual(a: StackedFloor, b: StackedFloor): boolean {
  return a.floor === b.floor && a.furnitureBelow === b.furnitureBelow && a.hasRoomsAbove === b.hasRoomsAbove;
}

function buildFloorMeshData(source: StackedFloor) {
  const layout = createWallLayout(source.floor);
  return {
    source,
    layout,
    surfaces: buildSurfaces(source, layout),
    placements: placeModels(source, layout),
    decalLayers: createDecalLayers(source.floor, layout),
  };
}

type FloorMeshData = ReturnType<typeof buildFloorMeshData>;

/** Only one is kept: a cache by floor would hold the geometry of every undo snapshot. */
let latestMeshData: FloorMeshData | null = null;

/** Returns the part of a floor's model that needs no GL context, and so outlives one. */
export function getFloorMeshData(source: StackedFloor): FloorMeshData {
  if (!latestMeshData || !areStackedFloorsEqual(latestMeshData.source, source)) {
    latestMeshData = buildFloorMeshData(source);
  }
  return latestMeshData;
}
