import { getAngleDeg } from '@/domain/geometry/angle';
import { expandBounds, getBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getBoxBounds } from '@/domain/geometry/orientedBox';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import { getMidpoint, offsetPoint, scaleVector } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { OpeningShape } from '@/domain/plan/measurementTypes';
import type { WallSide } from '@/domain/plan/types';
import { memoizeByIdentity } from '@/utils/memoize';
import type { DrawingPath, PathStyle } from '../drawingTypes';
import { getJoinerySymbol } from '../joinerySymbols';
import { JOINERY_PAINTS } from '../joinerySymbols/parts';
import type { JoineryPaint } from '../joinerySymbols/parts';
import { memoizeByTransform } from '../memoizeByTransform';
import { createPath, PathBatch } from '../pathBatch';
import { traceRing } from '../pathData';
import {
  getSymbolStrokeFactor,
  OVERHEAD_DASHES,
  PLAN_COLORS,
  PLAN_OPACITIES,
  PLAN_STROKES,
} from '../planStyle';
import { addSymbol } from '../symbolTracing';
import type { SymbolPart } from '../symbolTracing';
import type { ViewTransform } from '../viewTransform';

/** Screen points by which a threshold overlaps the floor, to cover the wall's antialiased edge. */
const THRESHOLD_OVERLAP = 0.5;

const JOINERY_STYLES: Record<JoineryPaint, PathStyle> = {
  swingArea: { fill: PLAN_COLORS.joinery, fillOpacity: PLAN_OPACITIES.swingFill },
  frame: { fill: PLAN_COLORS.joinery, stroke: PLAN_COLORS.wall, strokeWidth: PLAN_STROKES.windowFrame },
  guide: { stroke: PLAN_COLORS.swingArc, strokeWidth: PLAN_STROKES.swingArc },
  overhead: {
    stroke: PLAN_COLORS.swingArc,
    strokeWidth: PLAN_STROKES.swingArc,
    strokeDasharray: OVERHEAD_DASHES,
  },
  leaf: { fill: PLAN_COLORS.joinery, stroke: PLAN_COLORS.wall, strokeWidth: PLAN_STROKES.doorLeaf },
  solidLeaf: { fill: PLAN_COLORS.swingArc, stroke: PLAN_COLORS.wall, strokeWidth: PLAN_STROKES.doorLeaf },
  glass: { stroke: PLAN_COLORS.glass, strokeWidth: PLAN_STROKES.glass },
  divider: { stroke: PLAN_COLORS.wall, strokeWidth: PLAN_STROKES.windowFrame },
};

/** Returns the side that the symbol's +y faces: a window's only room, or else the swing side. */
export function getFrontSide({ opening, wallShape: { inside, outside } }: OpeningShape): WallSide {
  const hasOneRoom = (inside.roomId === null) !== (outside.roomId === null);
  if (opening.kind !== 'window' || !hasOneRoom) return opening.swingSide;
  return inside.roomId === null ? 'outside' : 'inside';
}

export function getFrontNormal(shape: OpeningShape): Point {
  return scaleVector(shape.wallShape.normal, getFrontSide(shape) === 'inside' ? 1 : -1);
}

/** Returns the box around everything that the opening's symbol draws, in plan coordinates. */
export const getOpeningBox = memoizeByIdentity((shape: OpeningShape): OrientedBox => {
  const { minX, minY, maxX, maxY } = getSymbolBounds(getSymbol(shape));
  const axis = getHingeToLatchDirection(shape);
  const centerOnWall = offsetPoint(getMidpoint(shape.start, shape.end), axis, (minX + maxX) / 2);
  return {
    center: offsetPoint(centerOnWall, getFrontNormal(shape), (minY + maxY) / 2),
    axis,
    halfWidth: (maxX - minX) / 2,
    halfDepth: (maxY - minY) / 2,
  };
});

/** Covers the symbol and the threshold. */
export const getOpeningBounds = memoizeByIdentity((shape: OpeningShape): Bounds =>
  expandBounds(getBoxBounds(getOpeningBox(shape)), shape.wallShape.wall.thickness),
);

/** Cuts the openings out of the walls beneath with thresholds in `getThresholdColor`, then draws their symbols. */
export function buildOpeningLayer(
  shapes: OpeningShape[],
  transform: ViewTransform,
  getThresholdColor: (shape: OpeningShape) => string,
): DrawingPath[] {
  const thresholds = new PathBatch<string>();
  const symbols = new PathBatch<JoineryPaint>();
  shapes.forEach((shape) => {
    thresholds.add(getThresholdColor(shape), traceThreshold(shape, transform));
    addJoinerySymbol(symbols, shape, transform);
  });
  const strokeFactor = getSymbolStrokeFactor(transform.scale);
  return [
    ...thresholds
      .getPaints()
      .flatMap((fill) => createPath(`threshold-${fill}`, thresholds.getData(fill), { fill })),
    ...JOINERY_PAINTS.flatMap((paint) => {
      const style = JOINERY_STYLES[paint];
      const strokeWidth = style.strokeWidth && style.strokeWidth * strokeFactor;
      return createPath(`joinery-${paint}`, symbols.getData(paint), { ...style, strokeWidth });
    }),
  ];
}

const getSymbolBounds = memoizeByIdentity((parts: SymbolPart<JoineryPaint>[]) =>
  getBounds(parts.flatMap(({ outlines }) => outlines.flatMap(({ points }) => points))),
);

function getSymbol({ opening, wallShape }: OpeningShape): SymbolPart<JoineryPaint>[] {
  return getJoinerySymbol(opening.styleId, opening.width, wallShape.wall.thickness);
}

function getHingeToLatchDirection({ opening, wallShape }: OpeningShape): Point {
  return scaleVector(wallShape.direction, opening.hingeSide === 'start' ? 1 : -1);
}

function addJoinerySymbol(
  batch: PathBatch<JoineryPaint>,
  shape: OpeningShape,
  transform: ViewTransform,
): void {
  const { x, y } = getMidpoint(shape.start, shape.end);
  const rotationDeg = getAngleDeg(getHingeToLatchDirection(shape));
  const isMirrored = (shape.opening.hingeSide === 'start') !== (getFrontSide(shape) === 'inside');
  addSymbol(batch, getSymbol(shape), { x, y, rotationDeg, isMirrored }, transform);
}

const traceThreshold = memoizeByTransform(
  ({ start, end, wallShape: { wall, normal } }: OpeningShape, transform) => {
    const halfDepth = wall.thickness / 2 + THRESHOLD_OVERLAP / transform.scale;
    const corners = [
      offsetPoint(start, normal, -halfDepth),
      offsetPoint(end, normal, -halfDepth),
      offsetPoint(end, normal, halfDepth),
      offsetPoint(start, normal, halfDepth),
    ];
    return traceRing(corners, transform);
  },
);
