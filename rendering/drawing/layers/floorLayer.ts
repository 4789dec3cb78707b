import { getFloorMaterial } from '@/content/materials';
import type { FloorMaterial } from '@/content/materials';
import { doBoundsOverlap } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import type { DrawingPath, Viewport } from '../drawingTypes';
import type { FloorGeometry, RoomGeometry } from '../floorGeometry';
import { memoizeByTransform } from '../memoizeByTransform';
import { createPath, PathBatch } from '../pathBatch';
import { traceRing } from '../pathData';
import { PLAN_COLORS, PLAN_STROKES } from '../planStyle';
import type { ViewTransform } from '../viewTransform';
import { traceFloorJoints } from './floorJoints';

type FloorPaint = Pick<FloorMaterial, 'id' | 'planFill' | 'planJoint'>;

const SELECTED_PAINT: FloorPaint = {
  id: 'selected',
  planFill: PLAN_COLORS.selectionSurface,
  planJoint: PLAN_COLORS.selectionJoint,
};

export function buildFloorLayer(
  geometry: FloorGeometry,
  viewport: Viewport,
  selectedRoomId?: string,
): DrawingPath[] {
  const fills = new PathBatch<FloorPaint>();
  const joints = new PathBatch<FloorPaint>();
  geometry.rooms.forEach((room) => {
    if (!doBoundsOverlap(room.bounds, viewport.bounds)) return;
    const trace = getRoomTrace(room, viewport.transform);
    const paint = room.room.id === selectedRoomId ? SELECTED_PAINT : trace.material;
    fills.add(paint, trace.fill);
    joints.add(paint, trace.joints);
  });
  return fills.getPaints().flatMap((paint) => [
    ...createPath(`floor-${paint.id}`, fills.getData(paint), { fill: paint.planFill, fillRule: 'evenodd' }),
    ...createPath(`joints-${paint.id}`, joints.getData(paint), {
      stroke: paint.planJoint,
      strokeWidth: PLAN_STROKES.floorJoint,
    }),
  ]);
}

export function buildRoomOutline({ rings }: RoomGeometry, transform: ViewTransform): DrawingPath[] {
  const style = { stroke: PLAN_COLORS.selection, strokeWidth: PLAN_STROKES.selectionOutline };
  return createPath('selected-room', traceRings(rings, transform), style);
}

const getRoomTrace = memoizeByTransform(({ room, rings }: RoomGeometry, transform) => {
  const material = getFloorMaterial(room.floorMaterial);
  return {
    material,
    fill: traceRings(rings, transform),
    joints: traceFloorJoints(rings, material.planPattern, transform),
  };
});

function traceRings(rings: Point[][], transform: ViewTransform): string {
  return rings.map((ring) => traceRing(ring, transform)).join('');
}
