import {
  getClosestPointOnSegment,
  getDistanceToSegment,
  getProjectionRatio,
  intersectSegments,
} from '../../geometry/segment';
import type { Segment } from '../../geometry/segment';
import { areSegmentBoundsApart } from '../../geometry/segmentContact';
import { arePointsEqual, getDistance } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { Vertex } from '../types';
import { appendVertex, appendWall, splitDraftWall } from './wallDraft';
import type { DraftWall, WallDraft } from './wallDraft';

/** A point nearer than this to a vertex or a centreline is on it. */
export const WELD_DISTANCE = 0.001;

/** Adds walls along `segment`, split at every junction and crossing. Existing collinear walls are kept. */
export function insertSegment(draft: WallDraft, { start, end }: Segment, thickness: number): void {
  if (getDistance(start, end) <= WELD_DISTANCE) return;
  const segment = { start: weldVertex(draft, start), end: weldVertex(draft, end) };
  const vertices = new Set([segment.start, segment.end]);
  for (const draftWall of draft.walls.filter(
    (other) => !areSegmentBoundsApart(other, segment, WELD_DISTANCE),
  )) {
    findJunctions(draft, draftWall, segment).forEach((vertex) => vertices.add(vertex));
  }
  const sorted = [...vertices].sort(
    (a, b) => getProjectionRatio(a, segment) - getProjectionRatio(b, segment),
  );
  for (let index = 1; index < sorted.length; index++) {
    if (!areConnected(draft, sorted[index - 1], sorted[index])) {
      appendWall(draft, sorted[index - 1], sorted[index], thickness);
    }
  }
}

/** Returns the vertex at `point`: an existing one, a new one that splits a wall, or a new free one. */
function weldVertex(draft: WallDraft, point: Point): Vertex {
  const pointSegment = { start: point, end: point };
  const nearWalls = draft.walls.filter((other) => !areSegmentBoundsApart(other, pointSegment, WELD_DISTANCE));
  const existing = nearWalls
    .flatMap(({ start, end }) => [start, end])
    .find((vertex) => arePointsEqual(vertex, point, WELD_DISTANCE));
  if (existing) return existing;

  const host = nearWalls.find((other) => getDistanceToSegment(point, other) <= WELD_DISTANCE);
  const vertex = appendVertex(draft, host ? getClosestPointOnSegment(point, host) : point);
  if (host) splitDraftWall(draft, host, vertex);
  return vertex;
}

function findJunctions(draft: WallDraft, draftWall: DraftWall, segment: Segment): Vertex[] {
  const endsOnSegment = [draftWall.start, draftWall.end].filter(
    (vertex) => getDistanceToSegment(vertex, segment) <= WELD_DISTANCE,
  );
  if (endsOnSegment.length > 0) return endsOnSegment;
  const crossing = intersectSegments(draftWall, segment);
  return crossing ? [weldVertex(draft, crossing)] : [];
}

function areConnected(draft: WallDraft, a: Vertex, b: Vertex): boolean {
  return draft.walls.some(({ start, end }) => (start === a && end === b) || (start === b && end === a));
}
