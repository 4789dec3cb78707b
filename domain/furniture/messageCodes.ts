export type FurnitureErrorCode =
  /** Lengths: `needed`, `available`, `shortfall`. */
  | 'furnitureDoesNotFit'
  | 'furnitureNotFound'
  /** Lengths: `min`, `max`. */
  | 'furnitureSizeOutOfRange'
  | 'furnitureAngleInvalid'
  /** Lengths: `max`. */
  | 'furnitureElevationOutOfRange'
  /** Lengths: `max`. */
  | 'furnitureClearanceOutOfRange'
  /** Lengths: `max`. */
  | 'furnitureTooFarFromOrigin'
  /** `count` is the limit. */
  | 'furnitureLimitReached';

export type FurnitureNoticeCode =
  /** Lengths: `shortfall`. */
  | 'furnitureLeftRecess'
  /** Lengths: `shortfall`. */
  | 'furnitureMarkedAsNotFitting';
