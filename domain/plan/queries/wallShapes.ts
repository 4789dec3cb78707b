import { concatArrays } from '@/utils/concatArrays';
import { memoizeByIdentity } from '@/utils/memoize';
import { getBounds } from '../../geometry/bounds';
import type { Bounds } from '../../geometry/bounds';
import { areParallel } from '../../geometry/direction';
import { uniteRings } from '../../geometry/ringUnion';
import { EPSILON, getCrossProduct, getDirection, getNormal } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { Side } from '../graph/boundary';
import { doBoundariesNeedClipping } from '../graph/clearRegion';
import { getFloorLayout, getSide } from '../graph/floorLayout';
import type { FloorLayout } from '../graph/floorLayout';
import type { HalfEdge } from '../graph/wallGraph';
import type { WallShape } from '../measurementTypes';
import type { Floor, Wall } from '../types';
import { findRoomOfEdge, getRoomLayout } from './roomLayout';
import type { RoomLayout } from './roomLayout';

/** A shape with the sides that it was built from. */
type CachedShape = {
  shape: WallShape;
  inside: Side;
  outside: Side;
  insideBevel: Point | null;
  outsideBevel: Point | null;
};

const latestShapes = new WeakMap<Wall, CachedShape>();

export const getWallShapesByLayout = memoizeByIdentity((roomLayout: RoomLayout) =>
  roomLayout.layout.edges.map((edge) => getWallShape(roomLayout, edge)),
);

/** Returns the outer rings of the wall bodies that no room encloses. */
export const getExteriorRings = memoizeByIdentity(({ exteriorBoundaries }: FloorLayout) => {
  const rings = exteriorBoundaries.map((boundary) => boundary.ring);
  return doBoundariesNeedClipping(exteriorBoundaries) ? uniteRings(rings, 'counterclockwise') : rings;
});

const getSilhouetteByLayout = memoizeByIdentity((layout: FloorLayout) =>
  getExteriorRings(layout).concat(concatArrays(layout.boundedFaces.map(({ region }) => region.rings))),
);

const getBoundsByLayout = memoizeByIdentity(({ exteriorBoundaries }: FloorLayout) =>
  exteriorBoundaries.length > 0 ? getBounds(exteriorBoundaries.flatMap((boundary) => boundary.ring)) : null,
);

/** In the order of `floor.walls`. A wall that an edit did not touch keeps its `WallShape` object. */
export function getWallShapes(floor: Floor): WallShape[] {
  return getWallShapesByLayout(getRoomLayout(floor));
}

/** Returns rings whose even-odd fill is the union of all wall bodies. Openings are not cut out. */
export function getWallSilhouette(floor: Floor): Point[][] {
  return getSilhouetteByLayout(getFloorLayout(floor));
}

/** Returns the bounds of the wall bodies, or null for a floor without walls. */
export function getFloorBounds(floor: Floor): Bounds | null {
  return getBoundsByLayout(getFloorLayout(floor));
}

function getWallShape(roomLayout: RoomLayout, edge: HalfEdge): WallShape {
  const { layout } = roomLayout;
  const inside = getSide(layout, edge);
  const outside = getSide(layout, edge.twin);
  const latest = latestShapes.get(edge.wall);
  const isCurrent =
    latest?.shape.inside.roomId === getRoomId(roomLayout, edge) &&
    latest.shape.outside.roomId === getRoomId(roomLayout, edge.twin) &&
    ((latest.inside === inside && latest.outside === outside) || hasSameGeometry(latest, layout, edge));
  if (isCurrent) return latest.shape;
  const shape = buildWallShape(roomLayout, edge);
  const insideBevel = findBevelPoint(layout, edge);
  const outsideBevel = findBevelPoint(layout, edge.twin);
  latestShapes.set(edge.wall, { shape, inside, outside, insideBevel, outsideBevel });
  return shape;
}

/** A side is replaced whenever any wall of its boundary changes, even if its own coordinates do not. */
function hasSameGeometry(
  { shape, insideBevel, outsideBevel }: CachedShape,
  layout: FloorLayout,
  edge: HalfEdge,
): boolean {
  const inside = getSide(layout, edge);
  const outside = getSide(layout, edge.twin);
  return (
    hasSameCoordinates(shape.start, edge.start) &&
    hasSameCoordinates(shape.end, edge.end) &&
    hasSameCoordinates(shape.inside.start, inside.start) &&
    hasSameCoordinates(shape.inside.end, inside.end) &&
    hasSameCoordinates(shape.outside.start, outside.end) &&
    hasSameCoordinates(shape.outside.end, outside.start) &&
    insideBevel === findBevelPoint(layout, edge) &&
    outsideBevel === findBevelPoint(layout, edge.twin)
  );
}

function hasSameCoordinates(a: Point, b: Point): boolean {
  return a.x === b.x && a.y === b.y;
}

function getRoomId(roomLayout: RoomLayout, edge: HalfEdge): string | null {
  return findRoomOfEdge(roomLayout, edge)?.id ?? null;
}

function buildWallShape(roomLayout: RoomLayout, edge: HalfEdge): WallShape {
  const inside = getSide(roomLayout.layout, edge);
  const outside = getSide(roomLayout.layout, edge.twin);
  return {
    wall: edge.wall,
    start: { x: edge.start.x, y: edge.start.y },
    end: { x: edge.end.x, y: edge.end.y },
    length: edge.length,
    direction: edge.direction,
    normal: getNormal(edge.direction),
    inside: { start: inside.start, end: inside.end, roomId: getRoomId(roomLayout, edge) },
    outside: { start: outside.end, end: outside.start, roomId: getRoomId(roomLayout, edge.twin) },
    outline: buildOutline(roomLayout.layout, edge),
  };
}

function buildOutline(layout: FloorLayout, edge: HalfEdge): Point[] {
  return buildHalfOutline(layout, edge.twin).concat(buildHalfOutline(layout, edge));
}

/** Returns the side of `edge` backwards, then the cap at `edge.start` up to the twin's side. */
function buildHalfOutline(layout: FloorLayout, edge: HalfEdge): Point[] {
  const { start, end } = getSide(layout, edge);
  const points = hasSameCoordinates(start, end) ? [start] : [end, start];
  const bevelPoint = findBevelPoint(layout, edge.twin);
  const capEnd = bevelPoint ?? getSide(layout, edge.twin).end;
  if (!areParallel(getDirection(start, edge.start), getDirection(edge.start, capEnd))) {
    points.push({ x: edge.start.x, y: edge.start.y });
  }
  if (bevelPoint) points.push(bevelPoint);
  return points;
}

/** The wall that arrives at a bevel covers its triangle. Returns the bevel's point on the next wall. */
function findBevelPoint(layout: FloorLayout, edge: HalfEdge): Point | null {
  if (getCrossProduct(edge.direction, edge.next.direction) > -EPSILON) return null;
  const nextStart = getSide(layout, edge.next).start;
  return nextStart === getSide(layout, edge).end ? null : nextStart;
}
