import type { FurnitureItem } from '@/domain/furniture/types';
import { findRoom, findRoomAt, measureRooms } from '@/domain/plan';
import type { RoomMeasurement } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import { addLowerShaft, addRoomSurfaces, addSlabStyles, addWellRim, addWellShaft } from './roomSurfaces';
import type { SlabContext } from './roomSurfaces';
import { findStairs, getStairwell } from './stairwells';
import { SurfaceBuilder } from './surfaceBuilder';
import type { SurfaceGeometry } from './surfaceBuilder';
import { isIndoorRoom } from './wallLayout';
import type { WallLayout } from './wallLayout';
import { addWallStyles } from './wallStyles';
import { addWallSurfaces } from './wallSurfaces';

/** A floor with what its neighbours contribute to it. */
export type StackedFloor = {
  floor: Floor;
  furnitureBelow: FurnitureItem[] | undefined;
  hasRoomsAbove: boolean;
};

/** Returns the stairs of the floor below that arrive in a room of this floor. */
export function findArrivingStairs({ floor, furnitureBelow = [] }: StackedFloor): FurnitureItem[] {
  return findStairs(furnitureBelow).filter((stairs) => findRoomAt(floor, stairs) !== null);
}

function findIndoorStairs(floor: Floor): FurnitureItem[] {
  return findStairs(floor.furniture).filter((stairs) => {
    const roomId = findRoomAt(floor, stairs)?.id;
    return isIndoorRoom(findRoom(floor, roomId));
  });
}

export function buildSurfaces(stackedFloor: StackedFloor, layout: WallLayout): SurfaceGeometry {
  const { floor, hasRoomsAbove } = stackedFloor;
  const builder = new SurfaceBuilder();
  const arrivingStairs = findArrivingStairs(stackedFloor);
  const context: SlabContext = {
    builder,
    wallHeight: floor.wallHeight,
    floorWells: arrivingStairs.map(getStairwell),
    ceilingWells: findIndoorStairs(floor).map(getStairwell),
    tags: addSlabStyles(builder),
  };
  const measurements = new Map<string | null, RoomMeasurement>(
    measureRooms(floor).map((measurement) => [measurement.id, measurement]),
  );
  const floorStyleIndices = new Map<string | null, number>();
  floor.rooms.forEach((room) => {
    const measurement = measurements.get(room.id);
    if (measurement) floorStyleIndices.set(room.id, addRoomSurfaces(context, room, measurement));
  });
  context.floorWells.forEach((well) => addWellRim(context, well));
  arrivingStairs.forEach((stairs) => addLowerShaft(context, getStairwell(stairs), stairs.height));
  if (!hasRoomsAbove) context.ceilingWells.forEach((well) => addWellShaft(context, well));

  layout.walls.forEach((wall) => {
    const { inside, outside } = wall.shape;
    const thresholdRoomId = isIndoorRoom(wall.rooms.inside)
      ? inside.roomId
      : (outside.roomId ?? inside.roomId);
    addWallSurfaces({
      builder,
      wall,
      height: floor.wallHeight,
      styles: addWallStyles(builder, wall, measurements),
      thresholdStyleIndex: floorStyleIndices.get(thresholdRoomId) ?? context.tags.slab.styleIndex,
    });
  });
  return builder.toGeometry();
}
