import { DEFAULT_WALL_THICKNESS } from '@/constants/limits';
import { getDistanceAlong } from '@/domain/geometry/direction';
import { getSignedArea } from '@/domain/geometry/polygon';
import type { Segment } from '@/domain/geometry/segment';
import { getDirection, getNormal, offsetPoint, scaleVector } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { Outline } from '@/domain/plan/snapping/alignOutline';
import type { Floor } from '@/domain/plan/types';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import {
  findStartFace,
  findDraftCrossing,
  getDraftEdges,
  getMeasuredEdge,
  MIN_ROOM_POINT_COUNT,
} from '../../tools/draftEdits';
import type { DraftKind } from '../../tools/draftEdits';
import { dropOverlappingPills } from '../pillLayout';
import type { Pill } from '../pillLayout';
import { annotateDistance, createReadout, createStroke } from './measurements';
import { mergeAnnotations } from './types';
import type { Annotations, AnnotationView, Handle, Stroke } from './types';

type DraftAppearance = {
  kind: DraftKind;
  outline: Outline;
  /** The finger is on the first point, so the closing edge is drawn as the last one. */
  isClosing?: boolean;
  finger: ScreenPoint | null;
  /** Where the last attempt to finish failed. */
  errorPosition?: Point;
};

function getWallBody({ start, end }: Segment): Point[] {
  const normal = getNormal(getDirection(start, end));
  const halfThickness = DEFAULT_WALL_THICKNESS / 2;
  return [
    offsetPoint(start, normal, -halfThickness),
    offsetPoint(end, normal, -halfThickness),
    offsetPoint(end, normal, halfThickness),
    offsetPoint(start, normal, halfThickness),
  ];
}

function createStrokes(
  kind: DraftKind,
  chain: Point[],
  hasError: boolean,
  { transform }: AnnotationView,
): Stroke[] {
  if (chain.length < 2) return [];
  const line = createStroke(hasError ? 'error' : 'outline', chain, transform);
  if (kind === 'wall') {
    return [
      ...getDraftEdges(chain).map((edge) => createStroke('wallBody', getWallBody(edge), transform, true)),
      line,
    ];
  }
  if (chain.length < MIN_ROOM_POINT_COUNT) return [line];
  const closingEdge = createStroke('pending', [chain[chain.length - 1], chain[0]], transform);
  return [createStroke('area', chain, transform, true), closingEdge, line];
}

/** Pills stand outside the shape. The last edge's pill comes first, so that it wins any overlap. */
function createPills(floor: Floor, draft: DraftAppearance, chain: Point[], view: AnnotationView): Pill[] {
  const outwardSign = getSignedArea(chain) < 0 ? 1 : -1;
  const edges = getDraftEdges(chain);
  const pills = edges.map((edge, index) => {
    const isLast = index === edges.length - 1;
    const options = {
      side: scaleVector(getNormal(getDirection(edge.start, edge.end)), outwardSign),
      variant: isLast ? ('solid' as const) : ('outlined' as const),
      finger: isLast ? draft.finger : null,
      isLocked: draft.outline.lockedEdgeIndices.includes(index),
    };
    return createReadout(getMeasuredEdge(floor, draft.kind, edge), options, view);
  });
  return pills.reverse();
}

/** The clear distance from each side of the first wall of a chain to the corners of the face that it leaves. */
function annotateWallPosition(floor: Floor, { outline, finger }: DraftAppearance, view: AnnotationView) {
  const [firstEdge] = getDraftEdges(outline.points);
  const face = firstEdge && findStartFace(floor, firstEdge);
  if (!face) return [];
  const direction = getDirection(face.start, face.end);
  const offset = getDistanceAlong(face.start, direction, firstEdge.start);
  const halfThickness = DEFAULT_WALL_THICKNESS / 2;
  const ranges = [
    [0, offset - halfThickness],
    [offset + halfThickness, face.length],
  ];
  return ranges
    .filter(([from, to]) => to > from)
    .map(([from, to]) => ({
      start: offsetPoint(face.start, direction, from),
      end: offsetPoint(face.start, direction, to),
    }))
    .map((edge) => annotateDistance(edge, { side: face.normal, finger }, view));
}

function getHandleKind(index: number, pointCount: number): Exclude<Handle['kind'], 'arrow'> {
  if (index === pointCount - 1) return 'active';
  return index === 0 && pointCount >= MIN_ROOM_POINT_COUNT ? 'closing' : 'corner';
}

export function annotateDraft(floor: Floor, draft: DraftAppearance, view: AnnotationView): Annotations {
  const { points } = draft.outline;
  const chain = draft.isClosing ? [...points, points[0]] : points;
  const errorPosition = draft.errorPosition ?? (draft.kind === 'freeRoom' ? findDraftCrossing(points) : null);
  const handles = points.map((point, index): Handle => ({
    kind: getHandleKind(index, points.length),
    center: toScreenPoint(point, view.transform),
  }));
  if (errorPosition) handles.push({ kind: 'error', center: toScreenPoint(errorPosition, view.transform) });
  const annotations = mergeAnnotations([
    {
      strokes: createStrokes(draft.kind, chain, errorPosition !== null, view),
      pills: createPills(floor, draft, chain, view),
      handles,
    },
    ...(draft.kind === 'wall' ? annotateWallPosition(floor, draft, view) : []),
  ]);
  return { ...annotations, pills: dropOverlappingPills(annotations.pills) };
}
