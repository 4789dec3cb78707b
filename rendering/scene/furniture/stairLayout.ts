import { traceArc, traceRectangle } from '../parts/outline';
import type { Outline } from '../parts/outline';
import { countParts, getCenter, getLength, insetRange, splitRange, takeStart } from '../parts/range';
import type { Point2, Range } from '../parts/range';

/** Treads from the lowest to the highest, and for each handrail one baluster position per tread. */
export type StairLayout = { treads: Outline[]; railings: Point2[][] };

const TREAD_DEPTH = 0.23;
const MAX_FLIGHT_TREAD_COUNT = 18;
const RAILING_INSET = 0.035;
const SPIRAL_TREAD_COUNT = 13;
const SPIRAL_SWEEP_DEGREES = 325;
const SPIRAL_CORE_FRACTION = 0.06;

function splitFlight(run: Range): Range[] {
  return splitRange(run, countParts(run, TREAD_DEPTH, MAX_FLIGHT_TREAD_COUNT));
}

export function layOutStraightStairs(x: Range, z: Range): StairLayout {
  const steps = splitFlight(z).reverse();
  return {
    treads: steps.map((step) => traceRectangle(x, step)),
    railings: insetRange(x, RAILING_INSET).map((side) =>
      steps.map((step): Point2 => [side, getCenter(step)]),
    ),
  };
}

/** Rises along the right side, then turns left over two winders at the back. */
export function layOutQuarterTurnStairs(x: Range, z: Range): StairLayout {
  const flightWidth = Math.min(0.9, getLength(x) * 0.6, getLength(z) * 0.6);
  const innerX = x[1] - flightWidth;
  const innerZ = z[0] + flightWidth;
  const lowerSteps = splitFlight([innerZ, z[1]]).reverse();
  const upperSteps = splitFlight([x[0], innerX]).reverse();
  const railX = innerX + RAILING_INSET;
  const railZ = innerZ - RAILING_INSET;
  return {
    treads: [
      ...lowerSteps.map((step) => traceRectangle([innerX, x[1]], step)),
      [
        [innerX, innerZ],
        [x[1], z[0]],
        [x[1], innerZ],
      ],
      [
        [innerX, innerZ],
        [innerX, z[0]],
        [x[1], z[0]],
      ],
      ...upperSteps.map((step) => traceRectangle(step, [z[0], innerZ])),
    ],
    railings: [
      [
        ...lowerSteps.map((step): Point2 => [railX, getCenter(step)]),
        [railX + RAILING_INSET, railZ + RAILING_INSET / 2],
        [railX - RAILING_INSET / 2, railZ - RAILING_INSET],
        ...upperSteps.map((step): Point2 => [getCenter(step), railZ]),
      ],
    ],
  };
}

/** Rises along the right side to two landings at the back, and returns along the left side. */
export function layOutHalfTurnStairs(x: Range, z: Range): StairLayout {
  const [left, right] = splitRange(x, 2, 0.1);
  const landing = takeStart(z, Math.min(0.9, getLength(z) * 0.4));
  const upperSteps = splitFlight([landing[1], z[1]]);
  const lowerSteps = upperSteps.slice().reverse();
  const railX = right[0] + RAILING_INSET;
  return {
    treads: [
      ...lowerSteps.map((step) => traceRectangle(right, step)),
      traceRectangle([0, x[1]], landing),
      traceRectangle([x[0], 0], landing),
      ...upperSteps.map((step) => traceRectangle(left, step)),
    ],
    railings: [
      [
        ...lowerSteps.map((step): Point2 => [railX, getCenter(step)]),
        [railX, landing[1] - RAILING_INSET],
        [-railX, landing[1] - RAILING_INSET],
        ...upperSteps.map((step): Point2 => [-railX, getCenter(step)]),
      ],
    ],
  };
}

export function layOutSpiralStairs(x: Range, z: Range): StairLayout {
  const traceRing = (fraction: number, angles: Range, segmentCount: number) =>
    traceArc({ center: [0, 0], radius: x[1] * fraction, radiusV: z[1] * fraction, angles, segmentCount });
  const sectors = splitRange([90 - SPIRAL_SWEEP_DEGREES, 90], SPIRAL_TREAD_COUNT).reverse();
  return {
    treads: sectors.map((sector) => [
      ...traceRing(1, sector, 2),
      ...traceRing(SPIRAL_CORE_FRACTION, sector, 1).reverse(),
    ]),
    railings: [sectors.map((sector) => traceRing(0.96, sector, 2)[1])],
  };
}
