import fc from 'fast-check';
import { addVectors, interpolatePoints, offsetPoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import * as plan from '@/domain/plan';
import type { EditResult, Floor, LengthResolution, SegmentEnd } from '@/domain/plan';
import { DOOR_STYLE, WINDOW_STYLE, getRectangleCorners } from './floors';

/** An edit that applies to any floor: `targetIndex` selects among the faces, rooms or openings it has. */
export type RandomEdit = {
  kind: keyof typeof EDITS;
  targetIndex: number;
  points: Point[];
  displacement: Point;
  lengths: number[];
  ratio: number;
  thickness: number;
  end: SegmentEnd;
  resolution: LengthResolution | undefined;
};

function selectTarget<Item>(items: Item[], { targetIndex }: RandomEdit): Item | undefined {
  return items[targetIndex % items.length];
}

const getFaceId = (floor: Floor, edit: RandomEdit) => selectTarget(plan.getWallFaces(floor), edit)?.id ?? '';
const getRoomId = (floor: Floor, edit: RandomEdit) => selectTarget(floor.rooms, edit)?.id ?? '';
const getOpeningId = (floor: Floor, edit: RandomEdit) => selectTarget(floor.openings, edit)?.id ?? '';

function getPointOnFace(floor: Floor, edit: RandomEdit): Point {
  const face = selectTarget(plan.getWallFaces(floor), edit);
  return face ? interpolatePoints(face.start, face.end, edit.ratio) : edit.points[0];
}

/** Returns a rectangle that stands on the outside of one of the floor's walls, from one of its ends. */
function getAttachedCorners(floor: Floor, edit: RandomEdit): Point[] {
  const shape = selectTarget(plan.getWallShapes(floor), edit);
  if (!shape) return getRectangleCorners(0, 0, edit.lengths[0], edit.lengths[1]);
  const origin = offsetPoint(shape.inside.start, shape.normal, -shape.wall.thickness);
  return getRectangleCorners(0, 0, edit.lengths[0], -edit.lengths[1]).map(({ x, y }) =>
    offsetPoint(offsetPoint(origin, shape.direction, x), shape.normal, y),
  );
}

const EDITS = {
  addRectangle: (floor: Floor, { points: [{ x, y }], lengths }: RandomEdit) =>
    plan.addRoom(floor, getRectangleCorners(x, y, lengths[0], lengths[1])),
  attachRectangle: (floor: Floor, edit: RandomEdit) =>
    plan.addRoom(floor, getAttachedCorners(floor, edit), {
      lockedEdgeIndices: edit.end === 'start' ? [0, 1] : [],
    }),
  addPolygon: (floor: Floor, edit: RandomEdit) => plan.addRoom(floor, edit.points),
  addRoomAlongWalls: (floor: Floor, edit: RandomEdit) => {
    const [first, ...others] = getAttachedCorners(floor, edit);
    return plan.addRoomAlongWalls(floor, [...others, first]);
  },
  addWall: (floor: Floor, { points: [start, end], thickness }: RandomEdit) =>
    plan.addWall(floor, { start, end, thickness }),
  addPartition: (floor: Floor, edit: RandomEdit) => {
    const start = getPointOnFace(floor, edit);
    const normal = selectTarget(plan.getWallFaces(floor), edit)?.normal ?? { x: 1, y: 0 };
    return plan.addWall(floor, {
      start,
      end: offsetPoint(start, normal, edit.lengths[0]),
      thickness: edit.thickness,
    });
  },
  setWallLength: (floor: Floor, edit: RandomEdit) =>
    plan.setWallLength(floor, {
      faceId: getFaceId(floor, edit),
      length: edit.lengths[0],
      movingEnd: edit.end,
      resolution: edit.resolution,
    }),
  setWallThickness: (floor: Floor, edit: RandomEdit) =>
    plan.setWallThickness(floor, { faceId: getFaceId(floor, edit), thickness: edit.thickness }),
  moveWallFace: (floor: Floor, edit: RandomEdit) =>
    plan.moveWallFace(floor, { faceId: getFaceId(floor, edit), distance: edit.displacement.x }),
  moveCorner: (floor: Floor, edit: RandomEdit) => {
    const vertex = selectTarget(floor.vertices, edit) ?? { id: '', x: 0, y: 0 };
    return plan.moveCorner(floor, { vertexId: vertex.id, position: addVectors(vertex, edit.displacement) });
  },
  moveRoom: (floor: Floor, edit: RandomEdit) =>
    plan.moveRoom(floor, { roomId: getRoomId(floor, edit), displacement: edit.displacement }),
  splitWallFace: (floor: Floor, edit: RandomEdit) =>
    plan.splitWallFace(floor, { faceId: getFaceId(floor, edit), position: getPointOnFace(floor, edit) }),
  deleteWallFace: (floor: Floor, edit: RandomEdit) =>
    plan.deleteWallFace(floor, { faceId: getFaceId(floor, edit) }),
  deleteRoom: (floor: Floor, edit: RandomEdit) => {
    const roomId = getRoomId(floor, edit);
    return plan.deleteRoom(floor, { roomId, mergeIntoRoomId: plan.getMergeCandidates(floor, roomId)[0] });
  },
  addOpening: (floor: Floor, edit: RandomEdit) =>
    plan.addOpening(floor, {
      wallId: selectTarget(floor.walls, edit)?.id ?? '',
      position: edit.points[0],
      style: edit.end === 'start' ? DOOR_STYLE : WINDOW_STYLE,
    }),
  moveOpening: (floor: Floor, edit: RandomEdit) =>
    plan.moveOpening(floor, { openingId: getOpeningId(floor, edit), position: edit.points[0] }),
  setOpeningSize: (floor: Floor, edit: RandomEdit) =>
    plan.setOpeningSize(floor, { openingId: getOpeningId(floor, edit), width: edit.lengths[0] / 2 }),
  setOpeningDistance: (floor: Floor, edit: RandomEdit) =>
    plan.setOpeningDistance(floor, {
      openingId: getOpeningId(floor, edit),
      fromEnd: edit.end,
      distance: edit.ratio,
    }),
};

/** The edits that users make most are listed again, to be drawn more often. */
const EDIT_KINDS = [
  ...Object.keys(EDITS),
  ...Array(6).fill('setWallLength'),
  ...Array(3).fill('attachRectangle'),
  ...Array(2).fill('addOpening'),
] as RandomEdit['kind'][];

/** Coarse values make walls coincide, which is where the special cases are. */
function createDecimalArbitrary(min: number, max: number): fc.Arbitrary<number> {
  const createSteps = (stepsPerMetre: number) =>
    fc
      .integer({ min: Math.ceil(min * stepsPerMetre), max: Math.floor(max * stepsPerMetre) })
      .map((count) => count / stepsPerMetre);
  return fc.noBias(fc.oneof(createSteps(1), createSteps(20), createSteps(100)));
}

function createPointArbitrary(min: number, max: number): fc.Arbitrary<Point> {
  return fc.record({ x: createDecimalArbitrary(min, max), y: createDecimalArbitrary(min, max) });
}

const randomEditArbitrary: fc.Arbitrary<RandomEdit> = fc.record({
  kind: fc.noBias(fc.constantFrom(...EDIT_KINDS)),
  targetIndex: fc.nat(200),
  points: fc.array(createPointArbitrary(0, 8), { minLength: 3, maxLength: 5 }),
  displacement: createPointArbitrary(-3, 3),
  lengths: fc.array(createDecimalArbitrary(0.1, 6), { minLength: 2, maxLength: 2 }),
  ratio: createDecimalArbitrary(0, 1),
  thickness: fc.constantFrom(0.15, 0.05, 0.1, 0.3, 0.6),
  end: fc.constantFrom(...plan.SEGMENT_ENDS),
  resolution: fc.constantFrom(undefined, undefined, 'changeBoth', 'moveCornerOnly'),
});

export const editSequenceArbitrary = fc.array(randomEditArbitrary, {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

export function applyRandomEdit(floor: Floor, edit: RandomEdit): EditResult {
  return EDITS[edit.kind](floor, edit);
}
