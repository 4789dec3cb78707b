import {
  getClosestPointOnSegment,
  getDistanceToSegment,
  getProjectionRatio,
  intersectLines,
} from '../../geometry/segment';
import { EPSILON, getDirection, getDistance } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { Vertex } from '../types';
import { insertSegment } from './insertSegment';
import { getOtherVertex, getWallsAt, removeDraftWall } from './wallDraft';
import type { DraftWall, WallDraft } from './wallDraft';

/** How far a wall is extended to reach a centreline, in thicknesses of the wall that it joins. */
const MAX_EXTENSION_RATIO = 2;

/** Joins each free end that the edit drew inside another wall's body to that wall. */
export function joinFreeEnds(draft: WallDraft): void {
  draft.vertices.slice(draft.floor.vertices.length).forEach((vertex) => {
    const walls = getWallsAt(draft, vertex);
    if (walls.length === 1) joinFreeEnd(draft, walls[0], vertex);
  });
}

/** Returns the wall among `walls` whose body is nearest to `point` and within `margin` of it. */
export function findWallAround(walls: DraftWall[], point: Point, margin = EPSILON): DraftWall | null {
  let nearest: DraftWall | null = null;
  let smallestGap = margin;
  for (const draftWall of walls) {
    const gap = getDistanceToSegment(point, draftWall) - draftWall.wall.thickness / 2;
    if (gap > smallestGap) continue;
    nearest = draftWall;
    smallestGap = gap;
  }
  return nearest;
}

/** Returns where a wall that reaches `point` along `direction` meets the line of `host`, or else `point`. */
export function findJoinPoint(point: Point, direction: Point, host: DraftWall): Point {
  const hostLine = { origin: host.start, direction: getDirection(host.start, host.end) };
  const crossing = intersectLines({ origin: point, direction }, hostLine);
  return crossing && getDistance(point, crossing) <= MAX_EXTENSION_RATIO * host.wall.thickness
    ? crossing
    : point;
}

/** Adds the wall, if any is needed, that continues `host` to `point`. */
export function connectToWall(draft: WallDraft, point: Point, host: DraftWall, thickness: number): void {
  insertSegment(draft, { start: getClosestPointOnSegment(point, host), end: point }, thickness);
}

function joinFreeEnd(draft: WallDraft, draftWall: DraftWall, tip: Vertex): void {
  const base = getOtherVertex(draftWall, tip);
  const neighbors = getWallsAt(draft, base).filter((other) => other !== draftWall);
  if (neighbors.length > 1 && findWallAround(neighbors, tip)) {
    // The wall crosses a centreline and ends before it leaves that wall's body.
    removeDraftWall(draft, draftWall);
    return;
  }
  const unconnectedWalls = draft.walls.filter((other) => other !== draftWall && !neighbors.includes(other));
  // The end of a thick wall reaches through a thin one that it meets, and must not take the tip from it.
  const wallsAlongside = unconnectedWalls.filter((other) => isAlongside(other, tip));
  const host = findWallAround(wallsAlongside, tip) ?? findWallAround(unconnectedWalls, tip);
  if (!host || isPastFreeEnd(draft, host, tip)) return;

  const crossing = findJoinPoint(tip, getDirection(base, tip), host);
  const joinPoint = getDistance(base, crossing) > getDistance(base, tip) ? crossing : tip;
  insertSegment(draft, { start: tip, end: joinPoint }, draftWall.wall.thickness);
  connectToWall(draft, joinPoint, host, Math.min(host.wall.thickness, draftWall.wall.thickness));
}

/** A body ends square at a free end, and continues into the mitre at a corner. */
function isPastFreeEnd(draft: WallDraft, draftWall: DraftWall, point: Point): boolean {
  if (isAlongside(draftWall, point)) return false;
  const ratio = getProjectionRatio(point, draftWall);
  return getWallsAt(draft, ratio < 0 ? draftWall.start : draftWall.end).length === 1;
}

function isAlongside(draftWall: DraftWall, point: Point): boolean {
  const ratio = getProjectionRatio(point, draftWall);
  return ratio > -EPSILON && ratio < 1 + EPSILON;
}
