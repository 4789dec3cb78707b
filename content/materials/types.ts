import type { LocalizedText } from '@/constants/languages';

/**
 * `planks` are rows with irregular end joints; `runningBond` rows are offset by half a unit; `slats` are
 * planks that run vertically; `checker` alternates `color` and `jointColor`.
 */
export type PatternLayout =
  'plain' | 'grid' | 'runningBond' | 'planks' | 'slats' | 'herringbone' | 'checker' | 'hexagon';

/** True sizes in metres. A unit is one plank, tile or brick; its length runs along x, or along the wall. */
type SurfacePattern = {
  layout: PatternLayout;
  unitLength: number;
  unitWidth: number;
  jointWidth: number;
};

export const PLAIN_PATTERN: SurfacePattern = { layout: 'plain', unitLength: 1, unitWidth: 1, jointWidth: 0 };

export type SurfaceGrain = 'none' | 'wood' | 'mottled' | 'veined' | 'speckled' | 'fibrous' | 'grass';

export type SurfaceMaterial = {
  id: string;
  names: LocalizedText;
  pattern: SurfacePattern;
  grain: SurfaceGrain;
  /** `#RRGGBB`. */
  color: string;
  jointColor: string;
  /** Range of brightness between units, as a fraction of `color`. */
  toneVariation: number;
};

/** The simplified joints of the 2D plan, in metres. */
export type PlanPattern = {
  layout: 'plain' | 'grid' | 'runningBond' | 'planks' | 'herringbone';
  unitLength: number;
  unitWidth: number;
};

export type FloorMaterial = SurfaceMaterial & {
  planFill: string;
  planJoint: string;
  planPattern: PlanPattern;
};
