import { getAngleDeg, getUnitVector } from '@/domain/geometry/angle';
import { getDirection, offsetPoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { traceRoundedBox } from '../labels/annotations';
import type { Annotations } from '../labels/annotations';
import { createUprightObstacle, overlapsAny } from '../labels/labelSpace';
import type { Obstacle } from '../labels/labelSpace';
import { measureTextWidth } from '../labels/textMetrics';
import { traceScreenLine } from '../pathData';
import type { ScreenPoint } from '../viewTransform';
import { addSheetLabel } from './sheetLabel';
import { SHEET_TEXT_STYLES } from './sheetStyle';
import type { Marker } from './sheetTypes';

/** The point that a marker refers to, and the direction in which it prefers to stand. */
type MarkerTarget = { point: ScreenPoint; normal: Point };

const MARKER_HEIGHT = 11;
const TEXT_PADDING = 1.5;
const NOTE_CORNER_RADIUS = 1.5;
const MIN_TARGET_DISTANCE = 10;
const SEARCH_STEP = 6;
const SEARCH_ANGLES_DEG = [0, -30, 30, -60, 60, -90, 90, -120, 120, -150, 150, 180];

/**
 * Draws the marker beside the first of the alternative `targets` that has space, or else as near as possible to
 * the first one. Adds it to `obstacles`.
 */
export function placeMarker(
  annotations: Annotations,
  obstacles: Obstacle[],
  marker: Marker,
  targets: MarkerTarget[],
): void {
  const createAdjacent = ({ point, normal }: MarkerTarget) =>
    createMarkerObstacle(marker, offsetPoint(point, normal, MIN_TARGET_DISTANCE));
  const freeTarget = targets.find((candidate) => !overlapsAny(createAdjacent(candidate), obstacles));
  const target = freeTarget ?? targets[0];
  const obstacle = freeTarget ? createAdjacent(freeTarget) : findFreePosition(obstacles, marker, target);
  const { center } = obstacle.box;
  if (marker.kind === 'note' || !freeTarget) {
    const leaderEnd = offsetPoint(center, getDirection(center, target.point), MARKER_HEIGHT / 2);
    annotations.marks.add('dimensionTick', traceScreenLine(target.point, leaderEnd));
  }
  addMarker(annotations, marker, center);
  obstacles.push(obstacle);
}

export function addMarker(annotations: Annotations, marker: Marker, center: ScreenPoint): void {
  const paint = marker.kind === 'opening' ? 'openingMarker' : 'noteMarker';
  const radius = marker.kind === 'opening' ? MARKER_HEIGHT / 2 : NOTE_CORNER_RADIUS;
  annotations.marks.add(paint, traceRoundedBox(createMarkerObstacle(marker, center).box, radius));
  addSheetLabel(annotations, String(marker.number), center, SHEET_TEXT_STYLES[paint]);
}

/** Searches ever wider circles, so it ends at the latest beyond the last obstacle. */
function findFreePosition(obstacles: Obstacle[], marker: Marker, { point, normal }: MarkerTarget): Obstacle {
  for (let distance = MIN_TARGET_DISTANCE; ; distance += SEARCH_STEP) {
    for (const angleDeg of SEARCH_ANGLES_DEG) {
      const center = offsetPoint(point, getUnitVector(getAngleDeg(normal) + angleDeg), distance);
      const candidate = createMarkerObstacle(marker, center);
      if (!overlapsAny(candidate, obstacles)) return candidate;
    }
  }
}

function createMarkerObstacle({ number }: Marker, center: ScreenPoint): Obstacle {
  const width = measureTextWidth(String(number), SHEET_TEXT_STYLES.noteMarker) + 2 * TEXT_PADDING;
  return createUprightObstacle(center, Math.max(width, MARKER_HEIGHT), MARKER_HEIGHT);
}
