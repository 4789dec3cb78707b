import { getRingPoints } from '@/rendering/scene/furniture/layout';
import {
  orientOutline,
  traceEllipse,
  traceRectangle,
  traceRoundedRectangle,
} from '@/rendering/scene/parts/outline';
import type { Outline } from '@/rendering/scene/parts/outline';
import { getCenter, getLength, spanAround, splitRange } from '@/rendering/scene/parts/range';
import type { Point2, Range } from '@/rendering/scene/parts/range';
import { clamp } from '@/utils/numbers';
import type { SymbolFill, SymbolShape, SymbolStroke } from '../symbolTypes';

/** A footprint in the frame of the 3D models: x to the right, z to the front, centred on the origin. */
export type Footprint = { x: Range; z: Range };
export type SymbolBuilder = (footprint: Footprint) => SymbolShape[];

export type ShapeStyle = { layer: SymbolShape['layer']; fill: SymbolFill; stroke: SymbolStroke };

/** Layer 0 is all that a zoomed-out plan shows, so every symbol puts its silhouette there. */
export const BODY: ShapeStyle = { layer: 0, fill: 'base', stroke: 'outline' };
export const SHADED_BODY: ShapeStyle = { layer: 0, fill: 'shade', stroke: 'outline' };
/** For what hangs above the plan's cutting plane. */
export const OVERHEAD: ShapeStyle = { layer: 0, fill: 'none', stroke: 'dashed' };
export const BODY_LINE: ShapeStyle = { layer: 0, fill: 'none', stroke: 'outline' };
export const PART: ShapeStyle = { layer: 1, fill: 'base', stroke: 'outline' };
export const SHADED_PART: ShapeStyle = { layer: 1, fill: 'shade', stroke: 'detail' };
export const DARK_PART: ShapeStyle = { layer: 1, fill: 'dark', stroke: 'none' };
export const WATER: ShapeStyle = { layer: 1, fill: 'water', stroke: 'outline' };
export const TOP_PART: ShapeStyle = { layer: 2, fill: 'base', stroke: 'outline' };
export const DETAIL: ShapeStyle = { layer: 2, fill: 'none', stroke: 'detail' };
export const MARK: ShapeStyle = { layer: 2, fill: 'none', stroke: 'outline' };

const CORNER_RADIUS_PER_SEGMENT = 0.019;
const MAX_CORNER_SEGMENT_COUNT = 6;

function createShape(points: Outline, isClosed: boolean, { layer, fill, stroke }: ShapeStyle): SymbolShape {
  return { points: points.map((point) => ({ x: point[0], y: point[1] })), isClosed, layer, fill, stroke };
}

export function drawPolygon(outline: Outline, style: ShapeStyle): SymbolShape {
  return createShape(orientOutline(outline), true, style);
}

export function drawLine(points: Outline, style = DETAIL): SymbolShape {
  return createShape(points, false, style);
}

export function drawRectangle(x: Range, z: Range, style: ShapeStyle, cornerRadius = 0): SymbolShape {
  if (cornerRadius === 0) return createShape(traceRectangle(x, z), true, style);
  const segmentCount = clamp(
    Math.round(cornerRadius / CORNER_RADIUS_PER_SEGMENT),
    1,
    MAX_CORNER_SEGMENT_COUNT,
  );
  return createShape(traceRoundedRectangle(x, z, cornerRadius, segmentCount), true, style);
}

export function drawEllipse(x: Range, z: Range, style: ShapeStyle): SymbolShape {
  const size = Math.max(getLength(x), getLength(z));
  return createShape(
    traceEllipse(x, z, size > 0.7 ? 32 : size > 0.25 ? 20 : size > 0.1 ? 12 : 8),
    true,
    style,
  );
}

export function drawCircle([x, z]: Point2, radius: number, style: ShapeStyle): SymbolShape {
  return drawEllipse(spanAround(x, radius * 2), spanAround(z, radius * 2), style);
}

export function drawLineAlongX(x: Range, z: number, style = DETAIL): SymbolShape {
  return drawLine(
    [
      [x[0], z],
      [x[1], z],
    ],
    style,
  );
}

export function drawLineAlongZ(x: number, z: Range, style = DETAIL): SymbolShape {
  return drawLine(
    [
      [x, z[0]],
      [x, z[1]],
    ],
    style,
  );
}

/** Draws the lines that divide an area into `count` columns. */
export function drawColumns(x: Range, z: Range, count: number): SymbolShape[] {
  return splitRange(x, count)
    .slice(1)
    .map((column) => drawLineAlongZ(column[0], z));
}

/** Draws the lines that divide an area into `count` rows. */
export function drawRows(x: Range, z: Range, count: number): SymbolShape[] {
  return splitRange(z, count)
    .slice(1)
    .map((row) => drawLineAlongX(x, row[0]));
}

export function drawDiagonals(x: Range, z: Range, style = DETAIL): SymbolShape[] {
  return [
    drawLine(
      [
        [x[0], z[0]],
        [x[1], z[1]],
      ],
      style,
    ),
    drawLine(
      [
        [x[0], z[1]],
        [x[1], z[0]],
      ],
      style,
    ),
  ];
}

/** Draws `count` lines from the centre of an ellipse to its edge. */
export function drawSpokes(x: Range, z: Range, count: number, style = DETAIL): SymbolShape[] {
  return getRingPoints(x, z, count).map((end) => drawLine([[getCenter(x), getCenter(z)], end], style));
}

/** Returns the middle `fraction` of `range`. */
export function shrinkRange(range: Range, fraction: number): Range {
  return spanAround(getCenter(range), getLength(range) * fraction);
}

/** Returns the largest centred square of a footprint, scaled by `fraction`. */
export function getCenterSquare({ x, z }: Footprint, fraction: number): [Range, Range] {
  const side = Math.min(getLength(x), getLength(z)) * fraction;
  return [spanAround(getCenter(x), side), spanAround(getCenter(z), side)];
}

export function mirrorSymbol(drawSymbol: SymbolBuilder): SymbolBuilder {
  return (footprint) =>
    drawSymbol(footprint).map((shape) => ({
      ...shape,
      points: shape.points.map(({ x, y }) => ({ x: -x, y })).reverse(),
    }));
}
