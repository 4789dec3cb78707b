import { FURNITURE_SIZE_RANGE, MAX_DISTANCE_FROM_ORIGIN } from '@/constants/limits';
import { EPSILON, getMagnitude } from '../geometry/vector';
import type { EditError } from '../plan/editResult';
import type { FurnitureItem } from './types';

export const TOO_FAR_ERROR: EditError = {
  code: 'furnitureTooFarFromOrigin',
  lengths: { max: MAX_DISTANCE_FROM_ORIGIN },
};

/** The comparisons are written so that NaN fails them. */
export function findItemError(item: FurnitureItem): EditError | null {
  const { min, max } = FURNITURE_SIZE_RANGE;
  if (![item.width, item.depth, item.height].every((size) => size >= min && size <= max)) {
    return { code: 'furnitureSizeOutOfRange', lengths: { min, max } };
  }
  if (!Number.isFinite(item.rotationDeg)) return { code: 'furnitureAngleInvalid' };
  return getMagnitude(item) <= MAX_DISTANCE_FROM_ORIGIN + EPSILON ? null : TOO_FAR_ERROR;
}
