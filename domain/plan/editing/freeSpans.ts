import { findMinBy } from '@/utils/findMinBy';
import { clamp } from '@/utils/numbers';
import { EPSILON } from '../../geometry/vector';
import { getFloorLayout } from '../graph/floorLayout';
import { getClearSpan } from '../queries/openingShapes';
import type { Span } from '../queries/openingShapes';
import type { Floor, Opening } from '../types';

/** Returns the parts of the wall's clear span between its openings, ignoring `excludedOpeningId`. */
export function getFreeSpans(floor: Floor, wallId: string, excludedOpeningId?: string): Span[] {
  const layout = getFloorLayout(floor);
  const clearSpan = getClearSpan(layout, layout.edgeByWallId.get(wallId)!);
  const openings = floor.openings
    .filter((opening) => opening.wallId === wallId && opening.id !== excludedOpeningId)
    .sort((a, b) => a.offset - b.offset);
  const starts = [clearSpan.start, ...openings.map(({ offset, width }) => offset + width)];
  return starts.map((start, index) => ({ start, end: openings[index]?.offset ?? clearSpan.end }));
}

/** Returns the span between the corners or openings on either side of `opening`. */
export function getOwnFreeSpan(floor: Floor, { id, wallId, offset, width }: Opening): Span {
  return (
    findNearestSpan(getFreeSpans(floor, wallId, id), offset, width) ?? { start: offset, end: offset + width }
  );
}

/** Returns the span in which an opening of `width` fits nearest to `offset`. */
export function findNearestSpan(spans: Span[], offset: number, width: number): Span | null {
  const getShift = ({ start, end }: Span) => Math.abs(clamp(offset, start, end - width) - offset);
  const wideSpans = spans.filter(({ start, end }) => end - start >= width - EPSILON);
  return findMinBy(wideSpans, getShift) ?? null;
}

export function findNearestOffset(spans: Span[], offset: number, width: number): number | null {
  const span = findNearestSpan(spans, offset, width);
  return span && clamp(offset, span.start, span.end - width);
}
