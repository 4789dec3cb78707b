import { mergeBounds } from '@/domain/geometry/bounds';
import type { DrawingText, LabelStyle } from '../drawingTypes';
import { DIMENSION_OFFSET, EXTENSION_GAP } from '../planStyle';
import { toScreenBounds } from '../viewTransform';
import type { Annotations } from './annotations';
import type { FloorScene } from '../floorScene';
import { placeDimension } from './dimension';
import type { LabelSpace } from './labelSpace';

type OverallOptions = { text: DrawingText; style: LabelStyle; rowGap: number; allowsOverhang?: boolean };

/** Adds the outer width below the plan and the outer depth on its right, `rowGap` beyond everything in `outside`. */
export function placeOverallDimensions(
  annotations: Annotations,
  outside: LabelSpace,
  { geometry, transform }: FloorScene,
  { text, style, rowGap, allowsOverhang }: OverallOptions,
): void {
  if (!geometry.bounds || geometry.rooms.length === 0) return;
  const wallBounds = toScreenBounds(geometry.bounds, transform);
  const occupied = outside.labels
    .concat(outside.avoided)
    .reduce((all, { bounds }) => mergeBounds(all, bounds), wallBounds);
  const { minX, minY, maxX, maxY } = wallBounds;
  const end = { x: maxX, y: maxY };
  const sides = [
    {
      key: 'overall-width',
      start: { x: minX, y: maxY },
      normal: { x: 0, y: 1 },
      length: maxX - minX,
      overhang: occupied.maxY - maxY,
    },
    {
      key: 'overall-depth',
      start: { x: maxX, y: minY },
      normal: { x: 1, y: 0 },
      length: maxY - minY,
      overhang: occupied.maxX - maxX,
    },
  ];
  sides.forEach(({ key, start, normal, length, overhang }) => {
    const metres = length / transform.scale;
    const texts = [text.formatOverallLength(metres), text.formatDecimal(metres)];
    const offset = Math.max(DIMENSION_OFFSET, overhang + rowGap);
    placeDimension(annotations, outside, {
      key,
      line: { start, end, normal, offset, extensionStart: EXTENSION_GAP },
      texts,
      style,
      allowsOverhang,
    });
  });
}
