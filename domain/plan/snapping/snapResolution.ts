/** Snap distances for one zoom level, in metres. */
export type SnapResolution = {
  /** Range of a wall that the snapped shape would touch. */
  contactTolerance: number;
  /** Range of the extension of a distant wall or of an earlier point. */
  alignmentTolerance: number;
  /** Lengths that snap to nothing are multiples of this. */
  lengthStep: number;
};

const CONTACT_TOLERANCE_POINTS = 16;
const ALIGNMENT_TOLERANCE_POINTS = 8;

/** Finest first. Each step spans about two points or more, the precision of a finger. */
const LENGTH_STEPS = [
  { minScale: 250, lengthStep: 0.01 },
  { minScale: 80, lengthStep: 0.05 },
  { minScale: 16, lengthStep: 0.1 },
];
const COARSEST_LENGTH_STEP = 0.5;

/** `scale` is in screen points per metre. */
export function getSnapResolution(scale: number): SnapResolution {
  return {
    contactTolerance: CONTACT_TOLERANCE_POINTS / scale,
    alignmentTolerance: ALIGNMENT_TOLERANCE_POINTS / scale,
    lengthStep: LENGTH_STEPS.find(({ minScale }) => scale >= minScale)?.lengthStep ?? COARSEST_LENGTH_STEP,
  };
}
