import { rotateVector } from '@/domain/geometry/angle';
import { addRoom, createFloor } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { toPoint, unwrapFloor } from './floors';
import type { Coordinates } from './floors';

/** Positions of inside faces. The top-left corner of the living room is the origin. */
export const MEASURED_FLAT = {
  livingRight: 5.2,
  livingBottom: 4.1,
  slantTop: 2.9,
  slantRight: 0.9,
  kitchenRight: 8.05,
  kitchenBottom: 2.6,
  flatRight: 10.4,
  flatBottom: 7.4,
  hallRight: 6.55,
  hallBottom: 3.85,
  officeLeft: 1.9,
};

export type FlatDimensions = typeof MEASURED_FLAT;

const THICKNESS = 0.15;

/** Living room with a slanted wall, kitchen, bathroom, L-shaped hall, bedroom and office. */
export function getFlatOutlines(flat: FlatDimensions): Coordinates[][] {
  const hallLeft = flat.livingRight + THICKNESS;
  const hallTop = flat.kitchenBottom + THICKNESS;
  return [
    [
      [0, 0],
      [flat.livingRight, 0],
      [flat.livingRight, flat.livingBottom],
      [flat.slantRight, flat.livingBottom],
      [0, flat.slantTop],
    ],
    getRectangle(hallLeft, 0, flat.kitchenRight, flat.kitchenBottom),
    getRectangle(flat.kitchenRight + THICKNESS, 0, flat.flatRight, flat.kitchenBottom),
    [
      [hallLeft, hallTop],
      [flat.flatRight, hallTop],
      [flat.flatRight, flat.hallBottom],
      [flat.hallRight, flat.hallBottom],
      [flat.hallRight, flat.flatBottom],
      [hallLeft, flat.flatBottom],
    ],
    getRectangle(flat.hallRight + THICKNESS, flat.hallBottom + THICKNESS, flat.flatRight, flat.flatBottom),
    getRectangle(flat.officeLeft, flat.livingBottom + THICKNESS, flat.livingRight, flat.flatBottom),
  ];
}

export function buildFlatFloor(flat = MEASURED_FLAT, rotationDeg = 0): Floor {
  return getFlatOutlines(flat).reduce(
    (floor, outline) =>
      unwrapFloor(
        addRoom(
          floor,
          outline.map((corner) => rotateVector(toPoint(corner), rotationDeg)),
        ),
      ),
    createFloor(),
  );
}

function getRectangle(left: number, top: number, right: number, bottom: number): Coordinates[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}
