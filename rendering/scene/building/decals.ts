import { getFootprintBox } from '@/domain/furniture/footprint';
import type { FurnitureItem } from '@/domain/furniture/types';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import {
  addVectors,
  getDirection,
  getDotProduct,
  getMidpoint,
  offsetPoint,
  subtractVectors,
} from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { findRoomAt, measureRooms } from '@/domain/plan';
import type { RoomMeasurement, WallFace } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import { getFurnitureMesh } from '../furniture';
import type { Range } from '../parts';
import { SLAB_THICKNESS } from '../sceneStyle';
import { findOccludedEnds } from './faceCorners';
import { CEILING_INSET } from './roomSurfaces';
import type { Facing } from './triangulate';
import { isIndoorRoom } from './wallLayout';
import type { WallLayout } from './wallLayout';

type Exposure = readonly [red: number, green: number, blue: number];

/** A blurred horizontal rectangle that darkens or brightens what lies under it. */
export type Decal = {
  box: OrientedBox;
  /** Metres over which the edge fades, to each side. */
  blur: number;
  /** Change of linear brightness at full coverage, in stops. */
  exposure: Exposure;
  strength: number;
  height: number;
  facing: Facing;
  /** The decal is clipped to this outline, so that it does not pass under walls. */
  outline: Point[] | undefined;
};

/** In the order in which the layers are added to a view: without walls, in the dollhouse, in walk mode. */
export type DecalLayers = Record<'furniture' | 'walls' | 'ceiling', Decal[]>;

const WARM_SHADE: Exposure = [-1, -1.08, -1.2];
const COOL_SHADE: Exposure = [-1, -0.92, -0.72];
const DAYLIGHT: Exposure = [0.85, 1, 1.25];

const CONTACT_SHADOW = { blur: 0.3, spread: 0.02, strength: 3.6, offset: { x: -0.015, y: -0.02 } };
const WALL_SHADOW = { blur: 0.6, halfDepth: 0.15, floorStrength: 1.5, ceilingStrength: 0.75 };
const WINDOW_LIGHT = { blur: 0.7, halfDepth: 0.6, distance: 0.95, strength: 0.32 };
const GROUND_SHADOW = {
  blur: 0.9,
  halfDepth: 0.5,
  inset: 0.25,
  strength: 0.9,
  height: -SLAB_THICKNESS - 0.05,
};
/** Clears the top of a rug. */
const RUG_DECAL_HEIGHT = 0.024;

function getContactShadow(item: FurnitureItem, room: RoomMeasurement | null, height: number): Decal {
  const { center, axis, halfWidth, halfDepth } = getFootprintBox(item);
  const { blur, spread, strength, offset } = CONTACT_SHADOW;
  return {
    box: {
      center: addVectors(center, offset),
      axis,
      halfWidth: halfWidth + spread,
      halfDepth: halfDepth + spread,
    },
    blur: Math.min(blur, halfWidth + halfDepth),
    exposure: WARM_SHADE,
    strength: strength * getFurnitureMesh(item).shadowOpacity,
    height,
    facing: 'up',
    outline: room?.outline,
  };
}

/** Returns the ranges along `face` that doorways leave solid at floor level. */
function findSolidRanges(face: WallFace, [start, end]: Range, layout: WallLayout): Range[] {
  const direction = getDirection(face.start, face.end);
  const doorways = face.wallIds
    .flatMap((wallId) => layout.wallsById.get(wallId)?.openings ?? [])
    .filter(({ opening }) => opening.sillHeight === 0);
  const doorwayEdges = doorways
    .flatMap((doorway) => [doorway.start, doorway.end])
    .map((point) => getDotProduct(subtractVectors(point, face.start), direction))
    .sort((a, b) => a - b);
  const edges = [start, ...doorwayEdges, end];
  return Array.from({ length: edges.length / 2 }, (_, index) => [edges[index * 2], edges[index * 2 + 1]]);
}

function getWallShadow(face: WallFace, [start, end]: Range, room: RoomMeasurement): Decal {
  const { blur, halfDepth, floorStrength } = WALL_SHADOW;
  const axis = getDirection(face.start, face.end);
  const center = offsetPoint(offsetPoint(face.start, axis, (start + end) / 2), face.normal, -halfDepth);
  return {
    box: { center, axis, halfWidth: (end - start) / 2, halfDepth },
    blur,
    exposure: WARM_SHADE,
    strength: floorStrength,
    height: 0,
    facing: 'up',
    outline: room.outline,
  };
}

function addWallShadows(
  layers: DecalLayers,
  room: RoomMeasurement,
  hasCeiling: boolean,
  layout: WallLayout,
): void {
  room.faces.forEach((face) => {
    // The shadow runs on into an inside corner, so that it does not fade before the next wall.
    const { isStartOccluded, isEndOccluded } = findOccludedEnds(face, room);
    const range: Range = [
      isStartOccluded ? -WALL_SHADOW.blur : 0,
      face.length + (isEndOccluded ? WALL_SHADOW.blur : 0),
    ];
    findSolidRanges(face, range, layout).forEach((solid) =>
      layers.walls.push(getWallShadow(face, solid, room)),
    );
    if (!hasCeiling) return;
    const shadow = getWallShadow(face, range, room);
    shadow.strength = WALL_SHADOW.ceilingStrength;
    shadow.height = layout.wallHeight - CEILING_INSET;
    shadow.facing = 'down';
    layers.ceiling.push(shadow);
  });
}

function getWindowLights(room: RoomMeasurement, height: number, layout: WallLayout): Decal[] {
  const { blur, halfDepth, distance, strength } = WINDOW_LIGHT;
  return room.faces.flatMap((face) =>
    face.wallIds
      .map((wallId) => layout.wallsById.get(wallId))
      .flatMap((wall) => (wall?.outwardNormal ? wall.openings : []))
      .filter(({ opening }) => opening.kind === 'window' || opening.kind === 'slidingBay')
      .map(({ opening, start, end, wallShape }) => ({
        box: {
          center: offsetPoint(getMidpoint(start, end), face.normal, distance),
          axis: wallShape.direction,
          halfWidth: opening.width / 2,
          halfDepth,
        },
        blur,
        exposure: DAYLIGHT,
        strength,
        height,
        facing: 'up',
        outline: room.outline,
      })),
  );
}

export function createDecalLayers(floor: Floor, layout: WallLayout): DecalLayers {
  const layers: DecalLayers = { furniture: [], walls: [], ceiling: [] };
  const indoorRoomIds = new Set(floor.rooms.filter(isIndoorRoom).map((room) => room.id));
  const rugs = floor.furniture.filter((item) => item.overlapGroup === 'rug');
  const roomsWithRug = new Set(rugs.map((rug) => findRoomAt(floor, rug)));
  const getHeight = (room: RoomMeasurement | null) => (roomsWithRug.has(room) ? RUG_DECAL_HEIGHT : 0);

  floor.furniture.forEach((item) => {
    if (item.mount !== 'floor' || item.overlapGroup === 'rug') return;
    const room = findRoomAt(floor, item);
    layers.furniture.push(getContactShadow(item, room, getHeight(room)));
  });
  measureRooms(floor).forEach((room) => {
    const isIndoors = indoorRoomIds.has(room.id);
    addWallShadows(layers, room, isIndoors, layout);
    if (isIndoors) layers.walls.push(...getWindowLights(room, getHeight(room), layout));
  });
  return layers;
}

/** Returns a band of shade under each outer wall. The blurred bands add up to the building's shadow. */
export function createGroundShadow(layout: WallLayout): Decal[] {
  const { blur, halfDepth, inset, strength, height } = GROUND_SHADOW;
  return layout.walls.flatMap(({ shape, outwardNormal, rooms }) => {
    if (rooms.inside && rooms.outside) return [];
    const middle = getMidpoint(shape.start, shape.end);
    const center = outwardNormal ? offsetPoint(middle, outwardNormal, -inset) : middle;
    const box = { center, axis: shape.direction, halfWidth: shape.length / 2, halfDepth };
    return [
      {
        box,
        blur,
        exposure: COOL_SHADE,
        strength,
        height,
        facing: 'up',
        outline: undefined,
      },
    ];
  });
}
