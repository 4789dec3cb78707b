import { SIZES } from '@/constants/theme';
import { expandBounds, isPointInBounds } from '@/domain/geometry/bounds';
import { getDistance } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import {
  findRoomMeasurement,
  findWallFace,
  getOppositeEnd,
  measureOpening,
  releaseLengthConstraint,
  SEGMENT_ENDS,
} from '@/domain/plan';
import type { WallFace } from '@/domain/plan/measurementTypes';
import { pickCornerVertexId } from '@/domain/plan/snapping/picking';
import type { SegmentEnd } from '@/domain/plan/types';
import { distanceEditRequested, lengthEditRequested, movingEndChosen } from '@/services/redux/editorSlice';
import { findFaceConstraintId, findMovingFace, getFacePill } from '../canvas/annotations/faceAnnotations';
import { MIN_DISPLAYED_DISTANCE } from '../canvas/annotations/measurements';
import { annotateOpening, findOpeningShape } from '../canvas/annotations/openingAnnotations';
import { getPillBounds, getPillWidth, PILL_HEIGHT, PILL_LOCK_WIDTH, toPillPoint } from '../canvas/pillLayout';
import { startCornerDrag } from './cornerDrag';
import { startFaceDrag } from './faceDrag';
import { startOpeningDrag } from './openingDrag';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, PressHandler } from './types';

/** Points. */
const HANDLE_HIT_RADIUS = SIZES.touchTarget / 2;
const PILL_HIT_MARGIN = (SIZES.touchTarget - PILL_HEIGHT) / 2;
const PILL_LOCK_HIT_WIDTH = PILL_LOCK_WIDTH + 6;

/** The handles of a short face leave its middle third free. */
function isOnHandle(
  { transform }: PlanToolContext,
  face: WallFace,
  corner: Point,
  pointer: CanvasPointer,
): boolean {
  return getDistance(corner, pointer.plan) <= Math.min(HANDLE_HIT_RADIUS / transform.scale, face.length / 3);
}

function createCornerDrag(context: PlanToolContext, face: WallFace, end: SegmentEnd, pointer: CanvasPointer) {
  const vertexId = pickCornerVertexId(context.floor, face, face[end]);
  const vertex = context.floor.vertices.find(({ id }) => id === vertexId);
  return vertex && (() => startCornerDrag(context, vertex, pointer));
}

export function releaseLock(context: PlanToolContext, constraintId: string): void {
  context.commitEdit(releaseLengthConstraint(context.floor, { constraintId }), 'editWall');
}

/** Selecting the face again resets its moving end, so the user's choice is restored. */
function editSelectedLength({ dispatch, movingEnd }: PlanToolContext, face: WallFace): void {
  dispatch(lengthEditRequested({ faceId: face.id }));
  if (movingEnd) dispatch(movingEndChosen(movingEnd));
}

function pressFacePill(
  context: PlanToolContext,
  face: WallFace,
  pointer: CanvasPointer,
): PressHandler | null {
  const pill = getFacePill(context.floor, face, context);
  const { x, y } = toPillPoint(pointer.screen, pill);
  const halfWidth = getPillWidth(pill) / 2;
  if (Math.abs(x) > halfWidth + PILL_HIT_MARGIN || Math.abs(y) > PILL_HEIGHT / 2 + PILL_HIT_MARGIN)
    return null;
  const constraintId = findFaceConstraintId(context.floor, face);
  const isOnLock = constraintId !== null && x > halfWidth - PILL_LOCK_HIT_WIDTH;
  return {
    onTap: () => (isOnLock ? releaseLock(context, constraintId) : editSelectedLength(context, face)),
    startDrag: () => startFaceDrag(context, face, pointer),
  };
}

/** A tap on either handle switches the moving end. The arrow drags the dashed wall; the dot drags its corner. */
function pressFaceHandle(
  context: PlanToolContext,
  face: WallFace,
  pointer: CanvasPointer,
): PressHandler | null {
  const { movingEnd } = context;
  if (!movingEnd) return null;
  const fixedEnd = getOppositeEnd(movingEnd);
  const end = [movingEnd, fixedEnd].find((candidate) => isOnHandle(context, face, face[candidate], pointer));
  if (!end) return null;
  const movingFace = end === movingEnd ? findMovingFace(context.floor, face, end) : null;
  return {
    onTap: () => context.dispatch(movingEndChosen(fixedEnd)),
    startDrag: movingFace
      ? () => startFaceDrag(context, movingFace, pointer)
      : createCornerDrag(context, face, end, pointer),
  };
}

/** A tap on a corner distance edits it, and a drag from there slides the opening. */
function pressOpeningPill(
  context: PlanToolContext,
  openingId: string,
  pointer: CanvasPointer,
): PressHandler | null {
  const { floor } = context;
  const shape = findOpeningShape(floor, openingId);
  if (!shape) return null;
  const measurement = measureOpening(floor, openingId);
  const displayedEnds = SEGMENT_ENDS.filter((end) => measurement[`${end}Distance`] >= MIN_DISPLAYED_DISTANCE);
  const pillIndex = annotateOpening(floor, { shape, finger: null }, context).pills.findIndex((pill) =>
    isPointInBounds(pointer.screen, expandBounds(getPillBounds(pill), PILL_HIT_MARGIN)),
  );
  if (pillIndex < 0) return null;
  return {
    onTap: () => context.dispatch(distanceEditRequested(displayedEnds[pillIndex])),
    startDrag: () => startOpeningDrag(context, shape, pointer),
  };
}

function pressRoomCorner(
  context: PlanToolContext,
  roomId: string,
  pointer: CanvasPointer,
): PressHandler | null {
  const faces = findRoomMeasurement(context.floor, roomId)?.faces ?? [];
  const face = faces.find((candidate) => isOnHandle(context, candidate, candidate.start, pointer));
  return face ? { startDrag: createCornerDrag(context, face, 'start', pointer) } : null;
}

/** The handles and pills of the selected face, opening or room. */
export function pressSelectionControl(context: PlanToolContext, pointer: CanvasPointer): PressHandler | null {
  const { floor, selection } = context;
  if (selection?.kind === 'room') return pressRoomCorner(context, selection.roomId, pointer);
  if (selection?.kind === 'opening') return pressOpeningPill(context, selection.openingId, pointer);
  const face = selection?.kind === 'face' ? findWallFace(floor, selection.faceId) : null;
  return face && (pressFaceHandle(context, face, pointer) ?? pressFacePill(context, face, pointer));
}
