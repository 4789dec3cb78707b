import { getWallMaterial, getFloorMaterial } from '@/content/materials';
import type { SurfaceMaterial } from '@/content/materials';
import { getDotProduct, subtractVectors } from '@/domain/geometry/vector';
import { getWallFaces, getWallShapes, setFloorMaterial, setWallMaterial } from '@/domain/plan';
import type { EditResult } from '@/domain/plan/editResult';
import type { WallShape } from '@/domain/plan/measurementTypes';
import { WALL_SIDES } from '@/domain/plan/types';
import type { Floor, Room, WallSide } from '@/domain/plan/types';
import type { Surface } from '@/rendering/scene/surface';

export type MaterialScope = 'floor' | 'wall' | 'allWalls';

/** The surface that the user picked, and how far a material spreads from it. */
export type MaterialSelection = { surface: Surface; scope: MaterialScope };

/** A selection resolved against its floor. */
export type MaterialTarget = {
  floor: Floor;
  /** Null for the outside of the building. */
  room: Room | null;
  scope: MaterialScope;
  availableScopes: MaterialScope[];
  surfaces: Surface[];
  /** Null when the surfaces have different materials. */
  material: SurfaceMaterial | null;
};

type WallSurface = Extract<Surface, { kind: 'wall' }>;
type Side = { shape: WallShape; side: WallSide };

/** Metres between two wall sides that still read as one plane. */
const COPLANAR_TOLERANCE = 0.005;

/** Returns null once an undo has removed the selected surface. */
export function resolveMaterialTarget(
  floors: Floor[],
  { surface, scope }: MaterialSelection,
): MaterialTarget | null {
  const floor = floors.find(({ id }) => id === surface.floorId);
  const room = floor?.rooms.find(({ id }) => id === surface.roomId) ?? null;
  if (!floor || (surface.roomId !== null && !room)) return null;

  const availableScopes: MaterialScope[] = [
    ...(room ? (['floor'] as const) : []),
    ...(surface.kind === 'wall' ? (['wall'] as const) : []),
    'allWalls',
  ];
  const target = { floor, room, scope, availableScopes };
  if (scope === 'floor' && room) {
    return {
      ...target,
      surfaces: [{ kind: 'floor', floorId: floor.id, roomId: room.id }],
      material: getFloorMaterial(room.floorMaterial),
    };
  }

  const roomSides = getRoomSides(floor, surface.roomId);
  const sides =
    scope === 'wall' && surface.kind === 'wall' ? filterFaceSides(floor, roomSides, surface) : roomSides;
  if (sides.length === 0) return null;
  const materialIds = sides.map(({ shape: { wall }, side }) =>
    side === 'inside' ? wall.materialInside : wall.materialOutside,
  );
  return {
    ...target,
    surfaces: sides.map(({ shape, side }) => ({
      kind: 'wall',
      floorId: floor.id,
      wallId: shape.wall.id,
      side,
      roomId: surface.roomId,
    })),
    material: new Set(materialIds).size === 1 ? getWallMaterial(materialIds[0]) : null,
  };
}

export function applyMaterial(floor: Floor, { surfaces }: MaterialTarget, materialId: string): EditResult {
  const [surface] = surfaces;
  return surface.kind === 'floor'
    ? setFloorMaterial(floor, { roomId: surface.roomId, materialId })
    : setWallMaterial(floor, { sides: surfaces.filter((wall) => wall.kind === 'wall'), materialId });
}

function getRoomSides(floor: Floor, roomId: string | null): Side[] {
  return getWallShapes(floor).flatMap((shape) =>
    WALL_SIDES.filter((side) => shape[side].roomId === roomId).map((side) => ({ shape, side })),
  );
}

/** Returns the sides that make one straight wall with `surface`: a partition behind it splits it into several stored walls. */
function filterFaceSides(floor: Floor, roomSides: Side[], surface: WallSurface): Side[] {
  const picked = roomSides.find(
    ({ shape, side }) => shape.wall.id === surface.wallId && side === surface.side,
  );
  if (!picked) return [];
  const origin = picked.shape[picked.side].start;
  const normal = picked.shape.normal;
  const face = getWallFaces(floor).find(
    ({ roomId, wallIds }) => roomId !== null && roomId === surface.roomId && wallIds.includes(surface.wallId),
  );
  return roomSides.filter(({ shape, side }) => {
    const isCoplanar = [shape[side].start, shape[side].end].every(
      (corner) => Math.abs(getDotProduct(subtractVectors(corner, origin), normal)) < COPLANAR_TOLERANCE,
    );
    return isCoplanar && (!face || face.wallIds.includes(shape.wall.id));
  });
}
