import type { Point } from '../../geometry/vector';

/** Where the right-hand sides of two consecutive walls end and start. Both are one point in a mitre. */
export type Corner = { incomingEnd: Point; outgoingStart: Point };

/**
 * How far a mitre may extend past its vertex, in half thicknesses. Walls of one thickness are bevelled when
 * they meet at less than 60°.
 */
const MITRE_LIMIT = 1.75;
const COLLINEAR_SINE = 1e-9;

export function getCorner(
  vertex: Point,
  incomingDirection: Point,
  incomingThickness: number,
  outgoingDirection: Point,
  outgoingThickness: number,
): Corner {
  const sine = incomingDirection.x * outgoingDirection.y - incomingDirection.y * outgoingDirection.x;
  const cosine = incomingDirection.x * outgoingDirection.x + incomingDirection.y * outgoingDirection.y;
  const incomingOffset = incomingThickness / 2;
  const outgoingOffset = outgoingThickness / 2;

  if (incomingOffset === outgoingOffset && cosine > 0) {
    // The half-angle form stays accurate for walls that are nearly collinear.
    return createMitre(vertex, incomingDirection, incomingOffset, (incomingOffset * sine) / (1 + cosine));
  }
  if (Math.abs(sine) > COLLINEAR_SINE) {
    const incomingSetback = (outgoingOffset - incomingOffset * cosine) / sine;
    const outgoingSetback = (incomingOffset - outgoingOffset * cosine) / sine;
    const extension = -Math.min(incomingSetback, outgoingSetback);
    if (extension <= MITRE_LIMIT * Math.max(incomingOffset, outgoingOffset)) {
      return createMitre(vertex, incomingDirection, incomingOffset, incomingSetback);
    }
  }
  return getSquareCorner(vertex, incomingDirection, incomingThickness, outgoingDirection, outgoingThickness);
}

/** Both walls end square at the vertex: a free end, a step in thickness or a bevel. */
export function getSquareCorner(
  vertex: Point,
  incomingDirection: Point,
  incomingThickness: number,
  outgoingDirection: Point,
  outgoingThickness: number,
): Corner {
  return {
    incomingEnd: getSidePoint(vertex, incomingDirection, incomingThickness / 2, 0),
    outgoingStart: getSidePoint(vertex, outgoingDirection, outgoingThickness / 2, 0),
  };
}

function createMitre(vertex: Point, direction: Point, offset: number, setback: number): Corner {
  const point = getSidePoint(vertex, direction, offset, setback);
  return { incomingEnd: point, outgoingStart: point };
}

/** Returns the point `offset` to the right of `vertex` and `setback` before it along `direction`. */
export function getSidePoint(vertex: Point, direction: Point, offset: number, setback: number): Point {
  return {
    x: vertex.x - direction.y * offset - direction.x * setback,
    y: vertex.y + direction.x * offset - direction.y * setback,
  };
}
