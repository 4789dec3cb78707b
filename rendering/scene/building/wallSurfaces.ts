import { getJoineryStyle } from '@/content/joinery';
import { toBoxPoint } from '@/domain/geometry/orientedBox';
import { EPSILON } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { Opening } from '@/domain/plan/types';
import { clamp } from '@/utils/numbers';
import { traceArch } from '../joinery/arch';
import type { Point2 } from '../parts';
import { CUT_INDICES } from './cutaway';
import { addTop, createSection, createTags, getSectionEdge, WALL_BOTTOM } from './wallContext';
import type { CrossSection, WallContext } from './wallContext';
import { addJoint } from './wallJoints';

function getCorners(start: CrossSection, end: CrossSection): Point[] {
  return [start.outside, end.outside, end.inside, start.inside];
}

function addSides(context: WallContext, start: CrossSection, end: CrossSection): void {
  const { builder, styles, wall } = context;
  const inside = { start: start.inside, end: end.inside };
  const outside = { start: end.outside, end: start.outside };
  builder.addUpright(inside, start.heights, end.heights, createTags(styles.inside, wall.cutIndex));
  builder.addUpright(outside, end.heights, start.heights, createTags(styles.outside, wall.cutIndex));
}

function addPier(context: WallContext, start: CrossSection, end: CrossSection): void {
  if (end.distance - start.distance < EPSILON) return;
  addSides(context, start, end);
  addTop(
    context,
    getCorners(start, end),
    context.height,
    createTags(context.styles.edge, context.wall.cutIndex),
  );
}

/** Returns the top edge of the hole as distances along the wall and heights above the floor. */
function traceHead(opening: Opening, start: number, end: number): Point2[] {
  const { sillHeight, height } = opening;
  if (!getJoineryStyle(opening.styleId).isArched) {
    return [start, end].map((distance) => [distance, sillHeight + height]);
  }
  return traceArch({ width: end - start, height }).map(([x, y]) => [(start + end) / 2 + x, sillHeight + y]);
}

function addLintel(context: WallContext, head: Point2[]): void {
  const { builder, height, styles, wall } = context;
  const sections = head.map(([distance, y]) =>
    createSection(context, distance, [Math.min(y, height), height]),
  );
  sections.slice(1).forEach((end, index) => {
    const start = sections[index];
    const [startY, endY] = [start.heights[0], end.heights[0]];
    const tags = createTags(styles.edge, wall.cutIndex, Math.min(startY, endY));
    addSides(context, start, end);
    addTop(context, getCorners(start, end), height, tags);
    builder.addSoffit(getCorners(start, end), [startY, endY, endY, startY], tags);
  });
}

/** Adds the wall below and above the hole, and its reveals. Returns the sections at its two edges. */
function addOpening(context: WallContext, opening: Opening, start: number, end: number): CrossSection[] {
  const { builder, height, styles, wall } = context;
  const { sillHeight } = opening;
  const head = traceHead(opening, start, end);
  const jambHeights = [sillHeight, Math.min(head[0][1], height)];
  const edgeTags = createTags(styles.edge, wall.cutIndex);
  const [sillStart, sillEnd] = [start, end].map((distance) =>
    createSection(context, distance, [WALL_BOTTOM, sillHeight]),
  );
  const sillTags = sillHeight > 0 ? edgeTags : createTags(context.thresholdStyleIndex, CUT_INDICES.uncut);
  addSides(context, sillStart, sillEnd);
  addTop(context, getCorners(sillStart, sillEnd), sillHeight, sillTags);
  builder.addUpright(getSectionEdge(sillStart, 'end'), jambHeights, jambHeights, edgeTags);
  builder.addUpright(getSectionEdge(sillEnd, 'start'), jambHeights, jambHeights, edgeTags);
  addLintel(context, head);
  return [sillStart, sillEnd].map((section) => ({
    ...section,
    heights: [WALL_BOTTOM, ...jambHeights, height],
  }));
}

export function addWallSurfaces(input: Omit<WallContext, 'frame'>): void {
  const { shape, openings } = input.wall;
  const frame = {
    center: shape.start,
    axis: shape.direction,
    halfWidth: 0,
    halfDepth: shape.wall.thickness / 2,
  };
  const context = { ...input, frame };
  const getDistance = (point: Point) => toBoxPoint(frame, point).x;
  const squareStart = Math.max(getDistance(shape.inside.start), getDistance(shape.outside.start));
  const squareEnd = Math.min(getDistance(shape.inside.end), getDistance(shape.outside.end));
  const middle = (squareStart + squareEnd) / 2;
  const first = createSection(context, Math.min(squareStart, middle), [WALL_BOTTOM, input.height]);
  const last = createSection(context, Math.max(squareEnd, middle), [WALL_BOTTOM, input.height]);

  let previous = first;
  openings.forEach(({ opening }) => {
    const start = clamp(opening.offset, previous.distance, last.distance);
    const end = clamp(opening.offset + opening.width, start, last.distance);
    const [startSection, endSection] = addOpening(context, opening, start, end);
    addPier(context, previous, startSection);
    previous = endSection;
  });
  addPier(context, previous, last);

  const localOutline = shape.outline.map((point) => toBoxPoint(frame, point));
  addJoint(context, localOutline, first, 'start');
  addJoint(context, localOutline, last, 'end');
}
