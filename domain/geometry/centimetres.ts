import { EPSILON } from './vector';

const CENTIMETRES_PER_METRE = 100;

export function roundToCentimetre(metres: number): number {
  return Math.round(metres * CENTIMETRES_PER_METRE) / CENTIMETRES_PER_METRE;
}

/** A value within `EPSILON` below a whole centimetre counts as that centimetre. */
export function roundDownToCentimetre(metres: number): number {
  return Math.floor((metres + EPSILON) * CENTIMETRES_PER_METRE) / CENTIMETRES_PER_METRE;
}

/** A value within `EPSILON` above a whole centimetre counts as that centimetre. */
export function roundUpToCentimetre(metres: number): number {
  return Math.ceil((metres - EPSILON) * CENTIMETRES_PER_METRE) / CENTIMETRES_PER_METRE;
}
