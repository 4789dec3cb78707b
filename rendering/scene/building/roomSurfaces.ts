import { getFloorMaterial } from '@/content/materials';
import { getRingEdges } from '@/domain/geometry/polygon';
import { getDirection } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { isOutdoorRoom } from '@/domain/plan';
import type { RoomMeasurement } from '@/domain/plan/measurementTypes';
import type { Room } from '@/domain/plan/types';
import { SLAB_THICKNESS } from '../sceneStyle';
import { CUT_INDICES } from './cutaway';
import { CEILING_FINISH, COPING_FINISH } from './finishes';
import { subtractStairwells } from './stairwells';
import { ALWAYS_VISIBLE } from './surfaceBuilder';
import type { FaceTags, SurfaceBuilder } from './surfaceBuilder';

export type SlabContext = {
  builder: SurfaceBuilder;
  wallHeight: number;
  floorWells: Point[][];
  ceilingWells: Point[][];
  tags: Record<'ceiling' | 'roof' | 'slab' | 'shaft' | 'lowerShaft', FaceTags>;
};

/** The ceiling meets the walls below their top edge, so that no crack opens between them. */
export const CEILING_INSET = 0.004;
/** The slab's underside stays above the ceiling of the floor below. */
const UNDERSIDE_HEIGHT = -SLAB_THICKNESS / 2;
const SHAFT_HEIGHT = 1.6;

export function addSlabStyles(builder: SurfaceBuilder): SlabContext['tags'] {
  const ceilingStyleIndex = builder.addStyle({ finish: CEILING_FINISH });
  const copingStyleIndex = builder.addStyle({ finish: COPING_FINISH });
  return {
    ceiling: { styleIndex: ceilingStyleIndex, cutIndex: CUT_INDICES.ceiling, base: 0 },
    roof: { styleIndex: copingStyleIndex, cutIndex: CUT_INDICES.ceiling, base: 0 },
    slab: { styleIndex: copingStyleIndex, cutIndex: CUT_INDICES.uncut, base: ALWAYS_VISIBLE },
    shaft: { styleIndex: copingStyleIndex, cutIndex: CUT_INDICES.shaft, base: 0 },
    lowerShaft: { styleIndex: copingStyleIndex, cutIndex: CUT_INDICES.lowerShaft, base: 0 },
  };
}

/** Boards and tiles run along the room's longest face, from one of its corners. */
function getPatternFrame({ faces }: RoomMeasurement) {
  if (faces.length === 0) return undefined;
  const longest = faces.reduce((best, face) => (face.length > best.length ? face : best));
  return { origin: longest.start, axis: getDirection(longest.start, longest.end) };
}

/** Adds the floor, and for an indoor room the ceiling and the roof. Returns the floor's style index. */
export function addRoomSurfaces(context: SlabContext, room: Room, measurement: RoomMeasurement): number {
  const { builder, wallHeight, tags } = context;
  const styleIndex = builder.addStyle({
    finish: getFloorMaterial(room.floorMaterial),
    pickTarget: { kind: 'floor', floorId: room.floorId, roomId: room.id },

    patternFrame: getPatternFrame(measurement),
  });
  subtractStairwells(measurement, context.floorWells).forEach((polygon) => {
    builder.addHorizontal(polygon, 0, 'up', { ...tags.slab, styleIndex });
    builder.addHorizontal(polygon, UNDERSIDE_HEIGHT, 'down', tags.slab);
  });
  if (isOutdoorRoom(room)) return styleIndex;
  subtractStairwells(measurement, context.ceilingWells).forEach((polygon) => {
    builder.addHorizontal(polygon, wallHeight - CEILING_INSET, 'down', tags.ceiling);
    builder.addHorizontal(polygon, wallHeight, 'up', tags.roof);
  });
  return styleIndex;
}

function addWellSides(builder: SurfaceBuilder, well: Point[], heights: number[], tags: FaceTags): void {
  getRingEdges(well).forEach((edge) => builder.addUpright(edge, heights, heights, tags));
}

/** Adds the edge of the slab around a hole in the floor. */
export function addWellRim({ builder, tags }: SlabContext, well: Point[]): void {
  addWellSides(builder, well, [-SLAB_THICKNESS - CEILING_INSET, 0], tags.slab);
}

/** Closes the hole in the floor down to `depth`, while the floor below is not displayed. */
export function addLowerShaft({ builder, tags }: SlabContext, well: Point[], depth: number): void {
  addWellSides(builder, well, [-depth, -SLAB_THICKNESS - CEILING_INSET], tags.lowerShaft);
  builder.addHorizontal({ outline: well, holes: [] }, -depth, 'up', tags.lowerShaft);
}

/** Closes the hole above stairs that lead to no drawn floor. */
export function addWellShaft({ builder, wallHeight, tags }: SlabContext, well: Point[]): void {
  const top = wallHeight + SHAFT_HEIGHT;
  addWellSides(builder, well, [wallHeight - CEILING_INSET, top], tags.shaft);
  builder.addHorizontal({ outline: well, holes: [] }, top, 'down', tags.shaft);
}
