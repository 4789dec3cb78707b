import { sumValues } from '@/utils/numbers';
import { getDistanceAcross, getDistanceAlong } from '../../geometry/direction';
import type { Segment } from '../../geometry/segment';
import { areSegmentBoundsApart } from '../../geometry/segmentContact';
import { EPSILON, getMidpoint } from '../../geometry/vector';
import { getFloorLayout } from '../graph/floorLayout';
import type { FloorLayout } from '../graph/floorLayout';
import type { HalfEdge } from '../graph/wallGraph';
import { getOppositeEnd, getOppositeSide } from '../opposites';
import { getClearSpan, getOpeningSegment } from '../queries/openingShapes';
import type { OpeningExtent, Span } from '../queries/openingShapes';
import type { Floor, Opening } from '../types';
import { WELD_DISTANCE } from './insertSegment';
import { replaceRecords, updateRecord } from './records';

/** `movedCount` openings had to slide. `squeezedOpening` fits nowhere. */
type OpeningPlacement = { openings: Opening[]; movedCount: number } | { squeezedOpening: Opening };

/** A weld can bend a wall by up to `WELD_DISTANCE` at each end. */
const ON_WALL_DISTANCE = 2 * WELD_DISTANCE;
/** An offset that changes by less keeps its value, so that rounding does not replace the record. */
const OFFSET_TOLERANCE = 1e-10;

/**
 * Slides each opening into the clear span of its wall. An opening in `segmentByOpening` first moves to the
 * wall of `layout` under that segment, because its own wall was split, merged or moved.
 */
export function placeOpenings(
  layout: FloorLayout,
  openings: Opening[],
  segmentByOpening: Map<Opening, Segment>,
): OpeningPlacement {
  const openingsByEdge = new Map<HalfEdge, Opening[]>();
  for (const opening of openings) {
    const segment = segmentByOpening.get(opening);
    const edges = segment
      ? findEdgesUnder(layout, segment, opening)
      : [layout.edgeByWallId.get(opening.wallId)!];
    const edge = edges.find((candidate) =>
      hasSpace(layout, candidate, openingsByEdge.get(candidate) ?? [], opening),
    );
    if (!edge) return { squeezedOpening: opening };
    const attached = segment ? attachOpening(opening, edge, segment) : opening;
    openingsByEdge.set(edge, (openingsByEdge.get(edge) ?? []).concat(attached));
  }

  const placedOpenings: Opening[] = [];
  let movedCount = 0;
  openingsByEdge.forEach((wallOpenings, edge) => {
    wallOpenings.sort((a, b) => a.offset - b.offset);
    const offsets = packOpenings(wallOpenings, getClearSpan(layout, edge));
    wallOpenings.forEach((opening, index) => {
      if (Math.abs(offsets[index] - opening.offset) > EPSILON) movedCount++;
      placedOpenings.push(setOffset(opening, offsets[index]));
    });
  });
  return { openings: replaceRecords(openings, placedOpenings), movedCount };
}

/** Returns the positions of the openings whose wall was split or merged. */
export function locateDetachedOpenings(previous: Floor, layout: FloorLayout): Map<Opening, Segment> {
  const { edgeByWallId } = getFloorLayout(previous);
  const segmentByOpening = new Map<Opening, Segment>();
  for (const opening of previous.openings) {
    const edge = edgeByWallId.get(opening.wallId)!;
    if (layout.edgeByWallId.get(opening.wallId)?.wall !== edge.wall) {
      segmentByOpening.set(opening, getOpeningSegment(opening, edge));
    }
  }
  return segmentByOpening;
}

/** Returns the offsets nearest to those of `openings` that keep their order, apart and within `span`. */
export function packOpenings(openings: OpeningExtent[], span: Span): number[] {
  let limit = span.start;
  const offsets = openings.map(({ offset, width }) => {
    const packedOffset = Math.max(offset, limit);
    limit = packedOffset + width;
    return packedOffset;
  });
  limit = span.end;
  for (let index = openings.length - 1; index >= 0; index--) {
    offsets[index] = Math.min(offsets[index], limit - openings[index].width);
    limit = offsets[index];
  }
  return offsets;
}

function hasSpace(layout: FloorLayout, edge: HalfEdge, wallOpenings: Opening[], opening: Opening): boolean {
  const span = getClearSpan(layout, edge);
  return sumValues(wallOpenings.map(({ width }) => width)) + opening.width <= span.end - span.start + EPSILON;
}

/** Returns the walls that `segment` lies along, the one with the longest overlap first. */
function findEdgesUnder(layout: FloorLayout, segment: Segment, { wallId, width }: Opening): HalfEdge[] {
  const ownEdge = layout.edgeByWallId.get(wallId);
  if (ownEdge && getOverlap(ownEdge, segment) > width - EPSILON) return [ownEdge];
  return layout.edges
    .filter(
      (edge) =>
        !areSegmentBoundsApart(edge, segment, ON_WALL_DISTANCE) && getOverlap(edge, segment) > EPSILON,
    )
    .sort((a, b) => getOverlap(b, segment) - getOverlap(a, segment));
}

function getOverlap({ start, direction, length }: HalfEdge, segment: Segment): number {
  const points = [segment.start, segment.end];
  if (points.some((point) => Math.abs(getDistanceAcross(start, direction, point)) > ON_WALL_DISTANCE))
    return 0;
  const distances = points.map((point) => getDistanceAlong(start, direction, point));
  return Math.min(length, Math.max(...distances)) - Math.max(0, Math.min(...distances));
}

/** Keeps the hinge, the swing and the anchor in the same place when the new wall runs the other way. */
function attachOpening(opening: Opening, { wall, start, direction }: HalfEdge, segment: Segment): Opening {
  const offset =
    getDistanceAlong(start, direction, getMidpoint(segment.start, segment.end)) - opening.width / 2;
  const attached = setOffset(updateRecord(opening, { wallId: wall.id }), offset);
  if (getDistanceAlong(segment.start, direction, segment.end) > 0) return attached;
  return {
    ...attached,
    hingeSide: getOppositeEnd(opening.hingeSide),
    swingSide: getOppositeSide(opening.swingSide),
    anchorEnd: getOppositeEnd(opening.anchorEnd),
  };
}

function setOffset(opening: Opening, offset: number): Opening {
  return Math.abs(offset - opening.offset) < OFFSET_TOLERANCE ? opening : { ...opening, offset };
}
