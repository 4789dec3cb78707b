import { findRoomAt, getWallShapes } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import type { Surface } from '@/rendering/scene/surface';
import {
  addRectangle,
  addWallPath,
  buildRectangleFloor,
  getFaceAt,
  unwrapFloor,
} from '@/test/builders/floors';
import { applyMaterial, resolveMaterialTarget } from './materialTarget';
import type { MaterialScope, MaterialTarget } from './materialTarget';

/** A 6 x 3 room, with two rooms behind its lower wall whose partition splits that wall in two. */
const FLOOR = addWallPath(addRectangle(buildRectangleFloor(6, 3), 0, 3.15, 6, 3), [
  [3, 3.075],
  [3, 6.225],
]);
const ROOM_ID = findRoomAt(FLOOR, { x: 1, y: 1 })!.id;

function getWallSurface(wallId: string, roomId: string | null): Surface {
  const shape = getWallShapes(FLOOR).find(({ wall }) => wall.id === wallId)!;
  return {
    kind: 'wall',
    floorId: FLOOR.id,
    wallId,
    side: shape.inside.roomId === roomId ? 'inside' : 'outside',
    roomId,
  };
}

const FLOOR_SURFACE: Surface = { kind: 'floor', floorId: FLOOR.id, roomId: ROOM_ID };
const SPLIT_WALL_SURFACE = getWallSurface(getFaceAt(FLOOR, 1, 2.9).wallIds[0], ROOM_ID);
const OUTSIDE_SURFACE = getWallSurface(getFaceAt(FLOOR, 0.1, 1.5).wallIds[0], null);

function resolveTarget(surface: Surface, scope: MaterialScope, floor: Floor = FLOOR): MaterialTarget {
  return resolveMaterialTarget([floor], { surface, scope })!;
}

describe('resolveMaterialTarget', () => {
  it('takes every stored wall behind the tapped face as one wall', () => {
    expect(resolveTarget(SPLIT_WALL_SURFACE, 'wall').surfaces).toHaveLength(2);
  });

  it('takes every side that faces the room as all walls', () => {
    expect(resolveTarget(FLOOR_SURFACE, 'allWalls').surfaces).toHaveLength(5);
  });

  it('takes a whole facade as one outside wall', () => {
    expect(resolveTarget(OUTSIDE_SURFACE, 'wall').surfaces).toHaveLength(2);
  });

  it('offers no single wall for a tapped floor', () => {
    expect(resolveTarget(FLOOR_SURFACE, 'floor').availableScopes).toEqual(['floor', 'allWalls']);
  });

  it('offers no floor for an outside wall', () => {
    expect(resolveTarget(OUTSIDE_SURFACE, 'wall').availableScopes).toEqual(['wall', 'allWalls']);
  });

  it('has no material when the walls differ', () => {
    const floor = unwrapFloor(applyMaterial(FLOOR, resolveTarget(SPLIT_WALL_SURFACE, 'wall'), 'paint-sage'));

    expect(resolveTarget(SPLIT_WALL_SURFACE, 'allWalls', floor).material).toBeNull();
  });

  it('is null once the room is deleted', () => {
    expect(resolveTarget(FLOOR_SURFACE, 'floor', { ...FLOOR, rooms: [] })).toBeNull();
  });
});

describe('applyMaterial', () => {
  it('changes the floor of the room', () => {
    const floor = unwrapFloor(applyMaterial(FLOOR, resolveTarget(FLOOR_SURFACE, 'floor'), 'carpet-blue'));

    expect(floor.rooms.find(({ id }) => id === ROOM_ID)?.floorMaterial).toBe('carpet-blue');
  });

  it('leaves the far side of a shared wall unchanged', () => {
    const neighbor: Surface = { ...FLOOR_SURFACE, roomId: findRoomAt(FLOOR, { x: 1, y: 4 })!.id };

    const floor = unwrapFloor(applyMaterial(FLOOR, resolveTarget(FLOOR_SURFACE, 'allWalls'), 'paint-sage'));

    expect(resolveTarget(FLOOR_SURFACE, 'allWalls', floor).material?.id).toBe('paint-sage');
    expect(resolveTarget(neighbor, 'allWalls', floor).material?.id).toBe('paint-white');
  });
});
