import type { PlanPattern } from '@/content/materials';
import { getUnitVector } from '@/domain/geometry/angle';
import { getBounds } from '@/domain/geometry/bounds';
import { getDotProduct, getNormal } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { formatPair } from '../pathData';
import type { ViewTransform } from '../viewTransform';

/** Line `index` has a dash of `length` at `phase + index * phaseStep`, repeated every `period`. Metres. */
type Dashes = { length: number; period: number; phase: number; phaseStep: number };

/** Parallel lines, `spacing` metres apart, anchored at the plan's origin so that they run through doorways. */
type LineFamily = { angleDeg: number; spacing: number; dashes?: Dashes };

/** Screen points. Denser joints read as a flat tone, so they are left out. */
const MIN_JOINT_SPACING = 5;

/** A plank's end joint repeats its position every five rows, and moves two fifths between neighbours. */
const PLANK_STAGGER = { rowCount: 5, rowStep: 2 };

/** Traces the joints of `pattern`, clipped to the even-odd polygon `rings`. */
export function traceFloorJoints(rings: Point[][], pattern: PlanPattern, transform: ViewTransform): string {
  if (pattern.unitWidth * transform.scale < MIN_JOINT_SPACING) return '';
  return getLineFamilies(pattern)
    .map((family) => traceLineFamily(rings, family, transform))
    .join('');
}

function getLineFamilies({ layout, unitLength, unitWidth }: PlanPattern): LineFamily[] {
  const rows = { angleDeg: 0, spacing: unitWidth };
  const createEndJoints = (rowCount: number, rowStep: number): LineFamily => ({
    angleDeg: 90,
    spacing: unitLength / rowCount,
    dashes: { length: unitWidth, period: unitWidth * rowCount, phase: 0, phaseStep: unitWidth * rowStep },
  });
  switch (layout) {
    case 'plain':
      return [];
    case 'grid':
      return [rows, { angleDeg: 90, spacing: unitLength }];
    case 'runningBond':
      return [rows, createEndJoints(2, 1)];
    case 'planks':
      return [rows, createEndJoints(PLANK_STAGGER.rowCount, PLANK_STAGGER.rowStep)];
    case 'herringbone': {
      const dash = { length: unitLength + unitWidth, period: 2 * unitLength };
      return [
        { angleDeg: 45, spacing: unitWidth, dashes: { ...dash, phase: -unitWidth, phaseStep: unitWidth } },
        { angleDeg: 135, spacing: unitWidth, dashes: { ...dash, phase: 0, phaseStep: -unitWidth } },
      ];
    }
  }
}

function traceLineFamily(rings: Point[][], family: LineFamily, transform: ViewTransform): string {
  const { angleDeg, spacing, dashes } = family;
  const { scale, offsetX, offsetY } = transform;
  const direction = getUnitVector(angleDeg);
  const normal = getNormal(direction);
  // In these coordinates, every line of the family is horizontal.
  const localRings = rings.map((ring) =>
    ring.map((point) => ({ x: getDotProduct(point, direction), y: getDotProduct(point, normal) })),
  );
  const formatDelta = (length: number) =>
    formatPair(direction.x * length * scale, direction.y * length * scale);
  const traceSpan = (y: number, startX: number, endX: number) =>
    'M' +
    formatPair(
      (direction.x * startX + normal.x * y) * scale + offsetX,
      (direction.y * startX + normal.y * y) * scale + offsetY,
    ) +
    'l' +
    formatDelta(endX - startX);
  const nextDash = dashes
    ? 'm' + formatDelta(dashes.period - dashes.length) + 'l' + formatDelta(dashes.length)
    : '';

  /** Only the first and the last dash can be cut short; the dashes between them are identical text. */
  function traceDashes(
    { length, period }: Dashes,
    phase: number,
    y: number,
    startX: number,
    endX: number,
  ): string {
    const firstX = phase + (Math.floor((startX - phase - length) / period) + 1) * period;
    if (firstX >= endX) return '';
    const wholeDashCount = Math.max(Math.floor((endX - firstX - length) / period), 0);
    const lastX = firstX + (wholeDashCount + 1) * period;
    const firstDash = traceSpan(y, Math.max(firstX, startX), Math.min(firstX + length, endX));
    return firstDash + nextDash.repeat(wholeDashCount) + (lastX < endX ? traceSpan(y, lastX, endX) : '');
  }

  const { minY, maxY } = getBounds(localRings[0]);
  const spans: string[] = [];
  for (let lineIndex = Math.floor(minY / spacing) + 1; lineIndex * spacing < maxY; lineIndex++) {
    const y = lineIndex * spacing;
    const crossings = findCrossings(localRings, y);
    for (let index = 1; index < crossings.length; index += 2) {
      spans.push(
        dashes
          ? traceDashes(
              dashes,
              dashes.phase + lineIndex * dashes.phaseStep,
              y,
              crossings[index - 1],
              crossings[index],
            )
          : traceSpan(y, crossings[index - 1], crossings[index]),
      );
    }
  }
  return spans.join('');
}

/** Returns the x coordinates where the horizontal line at `y` crosses `rings`, in ascending order. */
function findCrossings(rings: Point[][], y: number): number[] {
  const crossings: number[] = [];
  for (let ringIndex = 0; ringIndex < rings.length; ringIndex++) {
    const ring = rings[ringIndex];
    let start = ring[ring.length - 1];
    for (let index = 0; index < ring.length; index++) {
      const end = ring[index];
      if (start.y > y !== end.y > y)
        insertAscending(crossings, start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
      start = end;
    }
  }
  return crossings;
}

/** A line has few crossings, for which `sort` costs more than finding them. */
function insertAscending(values: number[], value: number): void {
  let index = values.length;
  for (; index > 0 && values[index - 1] > value; index--) values[index] = values[index - 1];
  values[index] = value;
}
