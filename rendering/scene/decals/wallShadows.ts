import type { OrientedBox } from '@/domain/geometry/orientedBox';
import { getDirection, getMidpoint, offsetPoint } from '@/domain/geometry/vector';
import type { RoomMeasurement, WallFace } from '@/domain/plan';
import { findOccludedEnds } from '../building/faceCorners';
import { CEILING_INSET } from '../building/roomSurfaces';
import type { WallLayout } from '../building/wallLayout';
import { getCenter, getLength } from '../parts';
import type { Range } from '../parts';
import { SLAB_THICKNESS } from '../sceneStyle';
import { COOL_SHADE, DAYLIGHT, WARM_SHADE } from './decal';
import type { Decal, DecalPlane } from './decal';
import { findSolidRanges, getFaceOpenings } from './solidRanges';

/** The box stays within a thin wall, or it would shade the floor on the wall's other side as well. */
const EDGE_SHADOW = {
  blur: 0.6,
  halfDepth: 0.05,
  cornerOverrun: 0.1,
  floorStrength: 3.1,
  ceilingStrength: 1.4,
};
const WINDOW_LIGHT = { blur: 0.7, halfDepth: 0.6, distance: 0.95, strength: 0.32 };
const GROUND_SHADOW = { blur: 0.9, halfDepth: 0.5, inset: 0.25, strength: 0.9 };

export const FLOOR_PLANE: DecalPlane = { kind: 'horizontal', height: 0, facing: 'up' };
const GROUND_PLANE: DecalPlane = { kind: 'horizontal', height: -SLAB_THICKNESS - 0.05, facing: 'up' };

/** The shadow runs on into an inside corner, so that it does not fade before the next wall. */
function getShadowRange(face: WallFace, room: RoomMeasurement): Range {
  const { isStartOccluded, isEndOccluded } = findOccludedEnds(face, room);
  const { cornerOverrun } = EDGE_SHADOW;
  return [isStartOccluded ? -cornerOverrun : 0, face.length + (isEndOccluded ? cornerOverrun : 0)];
}

/** The two faces of a wall that stands free in a room cast one shadow between them. */
function getShadowFraction(face: WallFace, layout: WallLayout): number {
  const rooms = layout.wallsById.get(face.wallIds[0])?.rooms;
  return rooms?.inside === rooms?.outside ? 0.5 : 1;
}

function getEdgeBox(face: WallFace, range: Range): OrientedBox {
  const { halfDepth } = EDGE_SHADOW;
  const axis = getDirection(face.start, face.end);
  const center = offsetPoint(offsetPoint(face.start, axis, getCenter(range)), face.normal, -halfDepth);
  return { center, axis, halfWidth: getLength(range) / 2, halfDepth };
}

export function getFloorEdgeShadows(room: RoomMeasurement, layout: WallLayout): Decal[] {
  return room.faces.flatMap((face) =>
    findSolidRanges(face, getShadowRange(face, room), layout).map((range) => ({
      plane: FLOOR_PLANE,
      box: getEdgeBox(face, range),
      blur: EDGE_SHADOW.blur,
      exposure: WARM_SHADE,
      strength: EDGE_SHADOW.floorStrength * getShadowFraction(face, layout),
      outline: room.outline,
    })),
  );
}

export function getCeilingEdgeShadows(room: RoomMeasurement, layout: WallLayout): Decal[] {
  const plane: DecalPlane = { kind: 'horizontal', height: layout.wallHeight - CEILING_INSET, facing: 'down' };
  return room.faces.map((face) => ({
    plane,
    box: getEdgeBox(face, getShadowRange(face, room)),
    blur: EDGE_SHADOW.blur,
    exposure: WARM_SHADE,
    strength: EDGE_SHADOW.ceilingStrength * getShadowFraction(face, layout),
    outline: room.outline,
  }));
}

/** Returns a pool of daylight in front of each window and bay in the room's outer walls. */
export function getWindowLights(room: RoomMeasurement, layout: WallLayout, plane: DecalPlane): Decal[] {
  const { blur, halfDepth, distance, strength } = WINDOW_LIGHT;
  return room.faces.flatMap((face) =>
    getFaceOpenings(face, layout)
      .filter(({ opening }) => opening.kind === 'window' || opening.kind === 'slidingBay')
      .filter(({ opening }) => layout.wallsById.get(opening.wallId)?.outwardNormal)
      .map(({ opening, start, end, wallShape }) => {
        const center = offsetPoint(getMidpoint(start, end), face.normal, distance);
        const box = { center, axis: wallShape.direction, halfWidth: opening.width / 2, halfDepth };
        return { plane, box, blur, exposure: DAYLIGHT, strength, outline: room.outline };
      }),
  );
}

/** Returns a band of shade under each outer wall. The blurred bands add up to the building's shadow. */
export function getGroundShadows(layout: WallLayout): Decal[] {
  const { blur, halfDepth, inset, strength } = GROUND_SHADOW;
  return layout.walls
    .filter(({ rooms }) => !rooms.inside || !rooms.outside)
    .map(({ shape, outwardNormal }) => {
      const middle = getMidpoint(shape.start, shape.end);
      const center = outwardNormal ? offsetPoint(middle, outwardNormal, -inset) : middle;
      const box = { center, axis: shape.direction, halfWidth: shape.length / 2, halfDepth };
      return { plane: GROUND_PLANE, box, blur, exposure: COOL_SHADE, strength, outline: undefined };
    });
}
