import { WALL_LENGTH_RANGE } from '@/constants/limits';
import type { Segment } from '@/domain/geometry/segment';
import { EPSILON, getDistance, getMidpoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { Outline } from '@/domain/plan/snapping/alignOutline';
import { createAxisLines } from '@/domain/plan/snapping/snapLines';
import { snapChainPoint, snapPoint, X_AXIS } from '@/domain/plan/snapping/snapPoint';
import type { ChainSnapOptions } from '@/domain/plan/snapping/snapPoint';
import { draftChanged } from '@/services/redux/draftSlice';
import { annotateDraft } from '../canvas/annotations/draftAnnotations';
import { annotateGuides } from '../canvas/annotations/measurements';
import { mergeAnnotations } from '../canvas/annotations/types';
import { closeDraft, commitDraft } from './draftCompletion';
import {
  appendDraftPoint,
  getDraftEdges,
  getDraftSnapLines,
  isOnWall,
  MIN_ROOM_POINT_COUNT,
  moveDraftPoint,
  roundLastEdge,
} from './draftEdits';
import type { DraftKind } from './draftEdits';
import { addWallChain, tryAddRoomAlongWalls } from './draftFloorEdits';
import { createSnapFeedback, createSnapOptions } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer, DragHandler, PressHandler } from './types';

/** Points. */
const POINT_HIT_RADIUS = 20;
const MIN_EDGE_POINTS = 6;

type DraftTool = { context: PlanToolContext; kind: DraftKind; options: ChainSnapOptions };

/** What the finger's position would make of the draft. */
type DraftStep = { outline: Outline; guides: Segment[]; isClosing: boolean };

/** Returns the index of the draft point nearest to `point` within a finger's reach, or -1. */
function findPointIndex({ context }: DraftTool, points: Point[], point: Point): number {
  const distances = points.map((other) => getDistance(other, point));
  const minDistance = Math.min(...distances);
  return minDistance * context.transform.scale <= POINT_HIT_RADIUS ? distances.indexOf(minDistance) : -1;
}

/** The new point can show which side of a wall the room is on, which moves the earlier points. It is snapped from there. */
function alignEarlierPoints({ context, kind, options }: DraftTool, outline: Outline, point: Point): Outline {
  const trialPoint = snapChainPoint(outline.points, point, options).point;
  const { points } = appendDraftPoint(context.floor, kind, outline, trialPoint);
  return { ...outline, points: points.slice(0, -1) };
}

function getNextStep(tool: DraftTool, outline: Outline, point: Point): DraftStep {
  const { context, kind, options } = tool;
  if (outline.points.length >= MIN_ROOM_POINT_COUNT && findPointIndex(tool, outline.points, point) === 0) {
    return { outline, guides: [], isClosing: true };
  }
  const alignedOutline = alignEarlierPoints(tool, outline, point);
  const { point: nextPoint, guides } = snapChainPoint(alignedOutline.points, point, options);
  const minLength = Math.max(WALL_LENGTH_RANGE.min - EPSILON, MIN_EDGE_POINTS / context.transform.scale);
  if (alignedOutline.points.some((other) => getDistance(other, nextPoint) < minLength)) {
    return { outline, guides: [], isClosing: false };
  }
  const nextOutline = appendDraftPoint(context.floor, kind, alignedOutline, nextPoint);
  if (guides.length > 0) return { outline: nextOutline, guides, isClosing: false };
  const roundOutline = roundLastEdge(context.floor, kind, nextOutline, options.resolution.lengthStep);
  return { outline: roundOutline, guides, isClosing: false };
}

/** A chain that has crossed free space and reached a wall is complete. */
function tryCompleteOnWall({ context: { floor }, kind }: DraftTool, outline: Outline) {
  const lastEdge = getDraftEdges(outline.points).pop();
  if (
    !lastEdge ||
    !isOnWall(floor, lastEdge.end) ||
    isOnWall(floor, getMidpoint(lastEdge.start, lastEdge.end))
  ) {
    return null;
  }
  return kind === 'wall' ? addWallChain(floor, outline) : tryAddRoomAlongWalls(floor, outline);
}

function applyStep(tool: DraftTool, { outline, isClosing }: DraftStep): void {
  const { context, kind } = tool;
  if (isClosing) return closeDraft(context, kind, outline);
  if (outline === context.draft) return;
  context.dispatch(draftChanged(outline));
  const result = tryCompleteOnWall(tool, outline);
  if (result) commitDraft(context, kind, outline, result);
}

function startStepDrag(tool: DraftTool, getStep: (point: Point) => DraftStep): DragHandler {
  const { context, kind } = tool;
  const reportSnaps = createSnapFeedback(context);
  let step: DraftStep | null = null;
  return {
    onMove(pointer) {
      step = getStep(pointer.plan);
      reportSnaps(step.guides.length);
      const draft = { kind, outline: step.outline, isClosing: step.isClosing, finger: pointer.screen };
      const parts = [annotateGuides(step.guides, context), annotateDraft(context.floor, draft, context)];
      context.showPreview({ annotations: mergeAnnotations(parts) });
    },
    onRelease: () => step && applyStep(tool, step),
  };
}

/** Aims the next point. The first drag of a draft also places its first point, where the finger landed. */
function startEdgeDrag(tool: DraftTool, start: CanvasPointer): DragHandler {
  const { draft } = tool.context;
  const outline = draft.points.length > 0 ? draft : getNextStep(tool, draft, start.plan).outline;
  return startStepDrag(tool, (point) => getNextStep(tool, outline, point));
}

function startPointDrag(tool: DraftTool, pointIndex: number): DragHandler {
  const { draft } = tool.context;
  const otherPoints = draft.points.filter((_point, index) => index !== pointIndex);
  const lines = [...tool.options.lines, ...otherPoints.flatMap((point) => createAxisLines(point, X_AXIS))];
  return startStepDrag(tool, (point) => {
    const snapped = snapPoint(point, { ...tool.options, lines }, draft.points[pointIndex]);
    const isOnOtherPoint = otherPoints.some(
      (other) => getDistance(other, snapped.point) < WALL_LENGTH_RANGE.min,
    );
    const outline = isOnOtherPoint ? draft : moveDraftPoint(draft, pointIndex, snapped.point);
    return { outline, guides: snapped.guides, isClosing: false };
  });
}

/** The free-shape room tool and the wall tool: a tap or a drag adds a point; dragging an earlier point moves it. */
export function pressDraftTool(
  context: PlanToolContext,
  kind: DraftKind,
  pointer: CanvasPointer,
): PressHandler {
  const lines = getDraftSnapLines(context.snapFloors, kind);
  const options = { ...createSnapOptions(lines, context), isCenterline: kind === 'wall' };
  const tool = { context, kind, options };
  const pointIndex = findPointIndex(tool, context.draft.points, pointer.plan);
  const isEarlierPoint = pointIndex >= 0 && pointIndex < context.draft.points.length - 1;
  return {
    onTap() {
      const step = getNextStep(tool, context.draft, pointer.plan);
      if (step.guides.length > 0 || step.isClosing) context.playSnapHaptic();
      applyStep(tool, step);
    },
    startDrag: () => (isEarlierPoint ? startPointDrag(tool, pointIndex) : startEdgeDrag(tool, pointer)),
  };
}
