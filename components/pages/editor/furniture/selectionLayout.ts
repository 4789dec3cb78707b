import { SIZES } from '@/constants/theme';
import { getFootprintBox, getSideDirection } from '@/domain/furniture';
import type { Clearance, FurnitureItem, FurnitureSide } from '@/domain/furniture/types';
import { doBoundsOverlap, expandBounds, getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { clipSegment } from '@/domain/geometry/clipSegment';
import { doBoxesOverlap, fromBoxPoint, getBoxBounds } from '@/domain/geometry/orientedBox';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import type { Segment } from '@/domain/geometry/segment';
import {
  EPSILON,
  getDistance,
  getDotProduct,
  getMidpoint,
  getNormal,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import type { AnnotationView } from '../canvas/annotations/types';
import { getPillBounds, getPillWidth, PILL_HEIGHT, placeReadout } from '../canvas/pillLayout';
import type { Pill } from '../canvas/pillLayout';

export type ResizeHandle = { center: ScreenPoint; widthSide: FurnitureSide; depthSide: FurnitureSide };

type ClearanceLayout = {
  side: FurnitureSide;
  start: ScreenPoint;
  direction: Point;
  length: number;
  pill: Pill;
};

/** Sizes are in screen points. */
export const TOUCH_RADIUS = SIZES.touchTarget / 2;
export const RESIZE_HANDLE_SIZE = 12;
export const ROTATION_HANDLE_SIZE = 28;
/** From the frame's front side to the centre of the rotation handle. */
export const ROTATION_HANDLE_OFFSET = 30;

/** The frame is at least this large, so that the handles of a small item leave its body free to drag. */
const MIN_FRAME_HALF_SIZE = 18;
const PILL_MARGIN = 4;
const MIN_VISIBLE_LINE_LENGTH = 12;

export function getScreenBox(item: FurnitureItem, transform: ViewTransform): OrientedBox {
  const { center, axis, halfWidth, halfDepth } = getFootprintBox(item);
  const { scale } = transform;
  return {
    center: toScreenPoint(center, transform),
    axis,
    halfWidth: halfWidth * scale,
    halfDepth: halfDepth * scale,
  };
}

export function getFrameHalfSize(halfSize: number): number {
  return Math.max(halfSize, MIN_FRAME_HALF_SIZE);
}

/** Returns the rectangle whose corners carry the resize handles. */
export function getFrameBox(item: FurnitureItem, transform: ViewTransform): OrientedBox {
  const box = getScreenBox(item, transform);
  return { ...box, halfWidth: getFrameHalfSize(box.halfWidth), halfDepth: getFrameHalfSize(box.halfDepth) };
}

export function getResizeHandles(frame: OrientedBox): ResizeHandle[] {
  return [-1, 1].flatMap((signX) =>
    [-1, 1].map((signY): ResizeHandle => ({
      center: fromBoxPoint(frame, { x: signX * frame.halfWidth, y: signY * frame.halfDepth }),
      widthSide: signX < 0 ? 'left' : 'right',
      depthSide: signY < 0 ? 'back' : 'front',
    })),
  );
}

export function getRotationHandleCenter(frame: OrientedBox): ScreenPoint {
  return fromBoxPoint(frame, { x: 0, y: frame.halfDepth + ROTATION_HANDLE_OFFSET });
}

export function getRotationHandleBounds(frame: OrientedBox): Bounds {
  return expandBounds(getBounds([getRotationHandleCenter(frame)]), ROTATION_HANDLE_SIZE / 2);
}

/** Omits the sides that are inside a wall, and those whose clearance is out of view. */
export function layOutClearances(
  item: FurnitureItem,
  clearances: Clearance[],
  view: AnnotationView,
): ClearanceLayout[] {
  const frame = getFrameBox(item, view.transform);
  const occupiedBounds = [getRotationHandleBounds(frame)];
  const isFree = (bounds: Bounds) =>
    !doBoxesOverlap(toBox(bounds), frame, 0) &&
    !occupiedBounds.some((occupied) => doBoundsOverlap(occupied, bounds));
  const layouts: ClearanceLayout[] = [];
  if (!doBoundsOverlap(getBoxBounds(frame), view.visibleBounds)) return layouts;
  for (const { side, start, end, distance } of clearances) {
    if (distance < -EPSILON) continue;
    const line = {
      side,
      start: toScreenPoint(start, view.transform),
      direction: getSideDirection(item, side),
      length: Math.max(distance, 0) * view.transform.scale,
    };
    const visiblePart = clipSegment(
      { start: line.start, end: toScreenPoint(end, view.transform) },
      view.visibleBounds,
    );
    if (!visiblePart) continue;
    const text = view.formatLength(distance);
    const pill = selectFreePill(
      getPillCenters(visiblePart, line.direction, text, frame.center),
      text,
      isFree,
      view.visibleBounds,
    );
    occupiedBounds.push(getPillBounds(pill));
    layouts.push({ ...line, pill });
  }
  return layouts;
}

/** In order of preference: on a long line, beside a shorter one, and past the end of a very short one. */
function getPillCenters(
  { start, end }: Segment,
  direction: Point,
  text: string,
  itemCenter: ScreenPoint,
): ScreenPoint[] {
  // An off-centre line tries its outer side first, which is the farther from the rotation handle.
  const isLeftOfCenter = getDotProduct(subtractVectors(start, itemCenter), getNormal(direction)) < -1;
  const normal = scaleVector(getNormal(direction), isLeftOfCenter ? -1 : 1);
  const pillWidth = getPillWidth({ text });
  const getReach = ({ x, y }: Point) =>
    (Math.abs(x) * pillWidth + Math.abs(y) * PILL_HEIGHT) / 2 + PILL_MARGIN;
  const length = getDistance(start, end);
  const reach = getReach(direction);
  const middle = offsetPoint(start, direction, Math.max(length / 2, reach + PILL_MARGIN));
  const pastEnd = offsetPoint(start, direction, Math.max(length, RESIZE_HANDLE_SIZE / 2) + reach);
  const getBothSides = (offset: number) => [
    offsetPoint(middle, normal, offset),
    offsetPoint(middle, normal, -offset),
  ];
  return [
    ...(length >= Math.max(2 * reach - PILL_MARGIN, 2 * PILL_HEIGHT) ? [getMidpoint(start, end)] : []),
    ...(length >= MIN_VISIBLE_LINE_LENGTH ? getBothSides(getReach(normal)) : [pastEnd]),
    ...getBothSides(getReach(normal) + ROTATION_HANDLE_SIZE / 2),
    pastEnd,
    offsetPoint(pastEnd, direction, 2 * reach),
    ...getBothSides(2 * getReach(normal) + ROTATION_HANDLE_SIZE / 2),
  ];
}

function selectFreePill(
  centers: ScreenPoint[],
  text: string,
  isFree: (bounds: Bounds) => boolean,
  visibleBounds: Bounds,
): Pill {
  const createPill = (center: ScreenPoint) =>
    placeReadout({ center, text, variant: 'outlined' }, null, visibleBounds);
  for (const center of centers) {
    const pill = createPill(center);
    if (isFree(getPillBounds(pill))) return pill;
  }
  return createPill(centers[0]);
}

function toBox(bounds: Bounds): OrientedBox {
  return {
    center: getBoundsCenter(bounds),
    axis: { x: 1, y: 0 },
    halfWidth: (bounds.maxX - bounds.minX) / 2,
    halfDepth: (bounds.maxY - bounds.minY) / 2,
  };
}
