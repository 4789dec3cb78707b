import { getUnitVector } from '@/domain/geometry/angle';
import type { Point } from '@/domain/geometry/vector';
import type { PathBatch } from './pathBatch';
import { formatPair, roundCoordinate } from './pathData';
import type { ViewTransform } from './viewTransform';

export type SymbolOutline = { points: Point[]; isClosed: boolean };

/** The outlines of a symbol that share a paint, in metres from the symbol's origin. */
export type SymbolPart<Paint> = { paint: Paint; outlines: SymbolOutline[] };

/** `isMirrored` flips the symbol's y axis before the rotation. */
type SymbolPose = { x: number; y: number; rotationDeg: number; isMirrored?: boolean };

type Basis = { xAxis: Point; yAxis: Point };

/** Screen points. Closer points of a flattened curve are dropped when zoomed out. */
const MIN_POINT_SPACING = 0.7;
/** Keeps the cache keys of mirrored poses apart from every rotation. */
const MIRRORED_KEY_OFFSET = 1000;

const traceCache = new WeakMap<object, { scale: number; tracesByOrientation: Map<number, string[]> }>();

/**
 * Adds a placed symbol to `batch`. Its parts are traced with relative commands and cached, so that
 * moving it, panning, or placing a second copy formats only the origin.
 */
export function addSymbol<Paint>(
  batch: PathBatch<Paint>,
  parts: SymbolPart<Paint>[],
  pose: SymbolPose,
  { scale, offsetX, offsetY }: ViewTransform,
): void {
  const traces = getTraces(parts, pose, scale);
  const moveToOrigin = 'M' + formatPair(pose.x * scale + offsetX, pose.y * scale + offsetY);
  for (let index = 0; index < parts.length; index++) {
    if (traces[index] !== '') batch.add(parts[index].paint, moveToOrigin + traces[index]);
  }
}

function getTraces<Paint>(parts: SymbolPart<Paint>[], pose: SymbolPose, scale: number): string[] {
  let entry = traceCache.get(parts);
  if (entry?.scale !== scale) {
    entry = { scale, tracesByOrientation: new Map() };
    traceCache.set(parts, entry);
  }
  const orientationKey = pose.rotationDeg + (pose.isMirrored ? MIRRORED_KEY_OFFSET : 0);
  let traces = entry.tracesByOrientation.get(orientationKey);
  if (!traces) {
    const basis = getBasis(pose, scale);
    traces = parts.map(({ outlines }) => traceOutlines(outlines, basis));
    entry.tracesByOrientation.set(orientationKey, traces);
  }
  return traces;
}

function getBasis({ rotationDeg, isMirrored }: SymbolPose, scale: number): Basis {
  const { x, y } = getUnitVector(rotationDeg);
  const yScale = isMirrored ? -scale : scale;
  return { xAxis: { x: x * scale, y: y * scale }, yAxis: { x: -y * yScale, y: x * yScale } };
}

function traceOutlines(outlines: SymbolOutline[], basis: Basis): string {
  const commands: string[] = [];
  let cursor: Point = { x: 0, y: 0 };
  outlines.forEach(({ points, isClosed }) => {
    const screenPoints = projectPoints(points, basis);
    if (screenPoints.length < 2) return;
    for (let index = 0; index < screenPoints.length; index++) {
      const point = screenPoints[index];
      commands.push(index === 0 ? 'm' : 'l', formatPair(point.x - cursor.x, point.y - cursor.y));
      cursor = point;
    }
    if (isClosed) {
      commands.push('z');
      cursor = screenPoints[0];
    }
  });
  return commands.join('');
}

/** Outlines of up to four points keep every corner, however thin they are. */
function projectPoints(points: Point[], { xAxis, yAxis }: Basis): Point[] {
  const minSquaredSpacing = points.length > 4 ? MIN_POINT_SPACING * MIN_POINT_SPACING : 0;
  const screenPoints: Point[] = [];
  let previousX = Infinity;
  let previousY = Infinity;
  for (let index = 0; index < points.length; index++) {
    const x = points[index].x * xAxis.x + points[index].y * yAxis.x;
    const y = points[index].x * xAxis.y + points[index].y * yAxis.y;
    if ((x - previousX) * (x - previousX) + (y - previousY) * (y - previousY) < minSquaredSpacing) continue;
    screenPoints.push({ x: roundCoordinate(x), y: roundCoordinate(y) });
    previousX = x;
    previousY = y;
  }
  return screenPoints;
}
