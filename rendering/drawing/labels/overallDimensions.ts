import { mergeBounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import { getFloorBounds, getWallSilhouette } from '@/domain/plan';
import type { DrawingText, LabelStyle } from '../drawingTypes';
import type { FloorScene } from '../floorScene';
import { DIMENSION_OFFSET, EXTENSION_GAP } from '../planStyle';
import { toScreenBounds } from '../viewTransform';
import { removeLowWalls } from '../wallRole';
import type { Annotations } from './annotations';
import { placeDimension } from './dimension';
import { createLine } from './faceDimensions';
import type { LabelSpace } from './labelSpace';

type OverallOptions = { text: DrawingText; style: LabelStyle; rowGap: number; allowsOverhang?: boolean };

type Axis = keyof Point;

/** Metres within which a point of the walls counts as lying on their bounds. */
const EXTREME_TOLERANCE = 0.005;

/**
 * Adds the building's outer width below the plan and its outer depth on the right, `rowGap` beyond everything
 * in `outside`. Terraces and gardens do not count.
 */
export function placeOverallDimensions(
  annotations: Annotations,
  outside: LabelSpace,
  { geometry, transform }: FloorScene,
  { text, style, rowGap, allowsOverhang }: OverallOptions,
): void {
  const building = removeLowWalls(geometry);
  const buildingBounds = getFloorBounds(building);
  if (!buildingBounds || !geometry.bounds || geometry.rooms.length === 0) return;
  const { minX, minY, maxX, maxY } = buildingBounds;
  const wallBounds = toScreenBounds(buildingBounds, transform);
  const occupied = outside.labels
    .concat(outside.avoided)
    .reduce((all, { bounds }) => mergeBounds(all, bounds), toScreenBounds(geometry.bounds, transform));
  const silhouette = getWallSilhouette(building);
  const end = { x: maxX, y: maxY };

  function placeOverallDimension(along: Axis, start: Point, normal: Point, overhang: number): void {
    const length = end[along] - start[along];
    const line = createLine({ start, end }, normal, Math.max(DIMENSION_OFFSET, overhang + rowGap), transform);
    const getGap = (corner: Point) =>
      EXTENSION_GAP - measureSetback(silhouette, corner, along) * transform.scale;
    line.extensionGaps = [getGap(start), getGap(end)];
    const texts = [text.formatOverallLength(length), text.formatDecimal(length)];
    placeDimension(annotations, outside, { key: `overall-${along}`, line, texts, style, allowsOverhang });
  }

  placeOverallDimension('x', { x: minX, y: maxY }, { x: 0, y: 1 }, occupied.maxY - wallBounds.maxY);
  placeOverallDimension('y', { x: maxX, y: minY }, { x: 1, y: 0 }, occupied.maxX - wallBounds.maxX);
}

/** Returns the metres from `corner` of the bounds to the nearest point of the walls with the same `along` coordinate. */
function measureSetback(silhouette: Point[][], corner: Point, along: Axis): number {
  const across = along === 'x' ? 'y' : 'x';
  let setback = Infinity;
  for (let ringIndex = 0; ringIndex < silhouette.length; ringIndex++) {
    const ring = silhouette[ringIndex];
    for (let index = 0; index < ring.length; index++) {
      const offset = ring[index][along] - corner[along];
      if (offset < EXTREME_TOLERANCE && offset > -EXTREME_TOLERANCE)
        setback = Math.min(setback, corner[across] - ring[index][across]);
    }
  }
  return setback === Infinity ? 0 : setback;
}
