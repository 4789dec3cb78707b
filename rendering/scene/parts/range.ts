/** An interval along one axis, in metres, with `min <= max`. */
export type Range = readonly [min: number, max: number];
export type Box = { x: Range; y: Range; z: Range };
export type Point2 = readonly [u: number, v: number];
export type Point3 = readonly [x: number, y: number, z: number];

export function getLength(range: Range): number {
  return range[1] - range[0];
}

export function getCenter(range: Range): number {
  return (range[0] + range[1]) / 2;
}

export function interpolateRange(range: Range, fraction: number): number {
  return range[0] + (range[1] - range[0]) * fraction;
}

export function spanAround(center: number, length: number): Range {
  return [center - length / 2, center + length / 2];
}

/** Returns the range between two coordinates given in either order. */
export function spanBetween(first: number, second: number): Range {
  return first < second ? [first, second] : [second, first];
}

export function insetRange(range: Range, startInset: number, endInset = startInset): Range {
  return [range[0] + startInset, range[1] - endInset];
}

export function sliceRange(range: Range, startFraction: number, endFraction: number): Range {
  return [interpolateRange(range, startFraction), interpolateRange(range, endFraction)];
}

export function takeStart(range: Range, length: number): Range {
  return [range[0], range[0] + length];
}

export function takeEnd(range: Range, length: number): Range {
  return [range[1] - length, range[1]];
}

export function takeEnds(range: Range, length: number): [Range, Range] {
  return [takeStart(range, length), takeEnd(range, length)];
}

/** Splits `range` into `count` equal parts with `gap` between neighbours. */
export function splitRange(range: Range, count: number, gap = 0): Range[] {
  const pitch = (getLength(range) + gap) / count;
  const parts: Range[] = [];
  for (let index = 0; index < count; index++) {
    parts.push([range[0] + index * pitch, range[0] + (index + 1) * pitch - gap]);
  }
  return parts;
}

/** Returns `count` evenly spaced coordinates, the first and last at the ends of `range`. */
export function getEvenPositions(range: Range, count: number): number[] {
  if (count === 1) return [getCenter(range)];
  const coordinates: number[] = [];
  for (let index = 0; index < count; index++) coordinates.push(interpolateRange(range, index / (count - 1)));
  return coordinates;
}

/** Returns how many parts of about `pitch` fill `range`, from 1 to `maxCount`. */
export function countParts(range: Range, pitch: number, maxCount: number): number {
  return Math.max(1, Math.min(maxCount, Math.round(getLength(range) / pitch)));
}
