import { getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getDistance, offsetPoint } from '@/domain/geometry/vector';
import type { DrawingLabel } from '../drawingTypes';
import type { ScreenPoint, Size } from '../viewTransform';
import type { Annotations } from './annotations';
import { subtractObstacles } from './freeRectangles';
import { createUprightObstacle } from './labelSpace';
import type { LabelSpace, Obstacle } from './labelSpace';
import { CAPTION_LINE_HEIGHT_EM, CAPTION_PADDING, toVerticalCaption } from './roomCaptions';
import type { Caption } from './roomCaptions';

/** `bounds` are the room's, in screen points. `captions` are alternatives, the preferred one first. */
type RoomLabelRequest = { roomId: string; bounds: Bounds; captions: Caption[] };

type CaptionPosition = { caption: Caption; center: ScreenPoint };

/** A slanted wall is approximated by a staircase of at most this many steps, each at least this many points. */
const MAX_STEP_COUNT = 8;
const MIN_STEP_SIZE = 4;
/** Points of free margin that a position gives up for each point nearer the room's centre. */
const CENTER_PREFERENCE = 0.25;
/** Positions tried across a room without free space, as fractions of its free width or height. */
const SAMPLE_RATIOS = [0.5, 0.15, 0.85];

/** Puts the caption in free floor space, or else over the furniture. Returns false when none fits the room. */
export function placeRoomLabel(
  annotations: Annotations,
  space: LabelSpace,
  request: RoomLabelRequest,
): boolean {
  const { roomId, bounds, captions } = request;
  const position =
    findCaptionPosition(space, bounds, captions) ??
    findCaptionPosition(space, bounds, captions.map(toVerticalCaption));
  if (!position) return false;
  const { caption, center } = position;
  space.labels.push(createUprightObstacle(center, caption.width, caption.height));
  annotations.labels.push(...createLineLabels(roomId, position));
  return true;
}

function createLineLabels(roomId: string, { caption, center }: CaptionPosition): DrawingLabel[] {
  const { lines, width, height, isVertical } = caption;
  const angleDeg = isVertical ? -90 : 0;
  const stackDirection = isVertical ? { x: 1, y: 0 } : { x: 0, y: 1 };
  let lineTop = CAPTION_PADDING.height - (isVertical ? width : height) / 2;
  return lines.map(({ text, style }, index) => {
    const lineHeight = style.fontSize * CAPTION_LINE_HEIGHT_EM;
    const { x, y } = offsetPoint(center, stackDirection, lineTop + lineHeight / 2);
    lineTop += lineHeight;
    const { bounds: hitBox } = createUprightObstacle(
      { x, y },
      isVertical ? lineHeight : width,
      isVertical ? height : lineHeight,
    );
    return { key: `room-${roomId}-${index}`, text, x, y, angleDeg, style, hitBox, roomId };
  });
}

function findCaptionPosition(space: LabelSpace, bounds: Bounds, captions: Caption[]): CaptionPosition | null {
  const fitting = captions.filter((caption) => canHold(bounds, caption));
  if (fitting.length === 0) return null;
  const minSize = { width: Infinity, height: Infinity };
  fitting.forEach(({ width, height }) => {
    minSize.width = Math.min(minSize.width, width);
    minSize.height = Math.min(minSize.height, height);
  });
  const blocked = space.blocked.flatMap(getStepBounds).concat(space.labels.map(getObstacleBounds));
  const roomRectangles = subtractObstacles([bounds], blocked, minSize).filter((rectangle) =>
    space.containsPoint(getBoundsCenter(rectangle)),
  );
  const freeRectangles = subtractObstacles(roomRectangles, space.avoided.map(getObstacleBounds), minSize);
  const evenRectangles = subtractObstacles(freeRectangles, space.rugs?.flatMap(getEdgeBounds) ?? [], minSize);
  const roomCenter = getBoundsCenter(bounds);
  for (const caption of fitting) {
    const rectangle =
      findBestRectangle(evenRectangles, caption, roomCenter) ??
      findBestRectangle(freeRectangles, caption, roomCenter);
    if (rectangle) return { caption, center: getBoundsCenter(rectangle) };
  }
  // Over furniture, a smaller caption hides less.
  for (const caption of fitting.filter(({ isCompact }) => isCompact)) {
    const center = findLeastCoveredCenter(roomRectangles, caption, space.avoided, roomCenter);
    if (center) return { caption, center };
  }
  return null;
}

function getObstacleBounds({ bounds }: Obstacle): Bounds {
  return bounds;
}

function getEdgeBounds(bounds: Bounds): Bounds[] {
  const { minX, minY, maxX, maxY } = bounds;
  return [
    { ...bounds, maxX: minX },
    { ...bounds, minX: maxX },
    { ...bounds, maxY: minY },
    { ...bounds, minY: maxY },
  ];
}

function getStepBounds({ box, bounds }: Obstacle): Bounds[] {
  const slant = Math.min(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  if (slant <= MIN_STEP_SIZE || box.halfDepth > 0) return [bounds];
  const stepCount = Math.min(Math.ceil(slant / MIN_STEP_SIZE), MAX_STEP_COUNT);
  const getStepPoint = (index: number) =>
    offsetPoint(box.center, box.axis, ((2 * index) / stepCount - 1) * box.halfWidth);
  return Array.from({ length: stepCount }, (_, index) =>
    getBounds([getStepPoint(index), getStepPoint(index + 1)]),
  );
}

function canHold({ minX, minY, maxX, maxY }: Bounds, { width, height }: Size): boolean {
  return maxX - minX >= width && maxY - minY >= height;
}

function findBestRectangle(rectangles: Bounds[], size: Size, roomCenter: ScreenPoint): Bounds | null {
  let best: Bounds | null = null;
  let bestScore = -Infinity;
  for (let index = 0; index < rectangles.length; index++) {
    const rectangle = rectangles[index];
    if (!canHold(rectangle, size)) continue;
    const margin = Math.sqrt(
      (rectangle.maxX - rectangle.minX - size.width) * (rectangle.maxY - rectangle.minY - size.height),
    );
    const score = margin - CENTER_PREFERENCE * getDistance(getBoundsCenter(rectangle), roomCenter);
    if (score > bestScore) {
      best = rectangle;
      bestScore = score;
    }
  }
  return best;
}

/** Samples the best rectangle for the position that hides the least of `obstacles`. */
function findLeastCoveredCenter(
  rectangles: Bounds[],
  size: Size,
  obstacles: Obstacle[],
  roomCenter: ScreenPoint,
): ScreenPoint | null {
  const rectangle = findBestRectangle(rectangles, size, roomCenter);
  if (!rectangle) return null;
  const { minX, minY, maxX, maxY } = rectangle;
  let best: ScreenPoint | null = null;
  let leastArea = Infinity;
  for (const yRatio of SAMPLE_RATIOS) {
    for (const xRatio of SAMPLE_RATIOS) {
      const left = minX + (maxX - minX - size.width) * xRatio;
      const top = minY + (maxY - minY - size.height) * yRatio;
      const area = getCoveredArea(
        { minX: left, minY: top, maxX: left + size.width, maxY: top + size.height },
        obstacles,
      );
      if (area >= leastArea - 1) continue;
      best = { x: left + size.width / 2, y: top + size.height / 2 };
      leastArea = area;
    }
  }
  return best;
}

function getCoveredArea({ minX, minY, maxX, maxY }: Bounds, obstacles: Obstacle[]): number {
  let area = 0;
  for (let index = 0; index < obstacles.length; index++) {
    const { bounds } = obstacles[index];
    if (bounds.minX > maxX || bounds.maxX < minX || bounds.minY > maxY || bounds.maxY < minY) continue;
    const width = Math.min(bounds.maxX, maxX) - Math.max(bounds.minX, minX);
    area += width * (Math.min(bounds.maxY, maxY) - Math.max(bounds.minY, minY));
  }
  return area;
}
