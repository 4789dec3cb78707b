import { getDotProduct } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { clamp } from '@/utils/numbers';
import type { SceneMode } from '../lighting';
import { SLAB_THICKNESS } from '../sceneStyle';
import type { WallLayout, WallNode } from './wallLayout';

/** What decides how high each wall of one floor is drawn. */
export type CutawayView = {
  mode: SceneMode;
  areWallsHidden: boolean;
  /** True when the slab of a displayed floor takes the top of this floor's height. */
  isCovered: boolean;
  /** True when no displayed floor is below this one. */
  isLowest: boolean;
  /** Horizontal unit vector from the scene towards the camera. */
  cameraDirection: Point;
};

/** How a model follows the cutaway. */
export type CutRule =
  | { kind: 'standing'; top: number }
  | { kind: 'ceilingHung' }
  /** A copy of the stairs of the floor below, which fills the stairwell while that floor is not displayed. */
  | { kind: 'arrivingStairs' }
  | { kind: 'wallHung'; wall: WallNode; base: number }
  | { kind: 'joinery'; wall: WallNode; isDoorLeaf: boolean };

/** The cut heights that precede those of the walls and the junctions. */
export const CUT_INDICES = { uncut: 0, ceiling: 1, shaft: 2, lowerShaft: 3, firstWall: 4 };

/** Metres. */
export const CUT_HEIGHTS = { hidden: -100, nearWall: 0.4, parapet: 1, partition: 1.1, uncut: 100 };

/** A wall drops while the cosine between its outward normal and the camera direction crosses this range. */
const LOWERING_RANGE = { start: 0.04, end: 0.24 };
/** Wall-hung items up to this height, such as basins and radiators, stay when their wall drops. */
const MAX_FIXTURE_TOP = 1.2;
/** Keeps cut models below the cap or slab that would otherwise be coplanar with them. */
const CUT_CLEARANCE = 0.008;

function getCeilingHeight({ wallHeight }: WallLayout, view: CutawayView): number {
  return view.isCovered ? wallHeight - SLAB_THICKNESS : wallHeight;
}

function getFullHeight(wall: WallNode, layout: WallLayout, view: CutawayView): number {
  return wall.isParapet ? CUT_HEIGHTS.parapet : getCeilingHeight(layout, view);
}

function getWallCutHeight(wall: WallNode, layout: WallLayout, view: CutawayView): number {
  if (view.areWallsHidden) return 0;
  const fullHeight = getFullHeight(wall, layout, view);
  if (view.mode === 'walk') return fullHeight;
  const partitionHeight = view.isCovered ? fullHeight : Math.min(fullHeight, CUT_HEIGHTS.partition);
  if (!wall.outwardNormal) return partitionHeight;
  const farHeight = wall.screensRoom ? partitionHeight : fullHeight;
  const facing = getDotProduct(wall.outwardNormal, view.cameraDirection);
  const ratio = clamp((facing - LOWERING_RANGE.start) / (LOWERING_RANGE.end - LOWERING_RANGE.start), 0, 1);
  const easedRatio = ratio * ratio * (3 - 2 * ratio);
  return farHeight * (1 - easedRatio) + CUT_HEIGHTS.nearWall * easedRatio;
}

/** Returns the height for each cut index. A junction is as high as its highest wall. */
export function computeCutHeights(layout: WallLayout, view: CutawayView): number[] {
  const heights = new Array<number>(layout.cutCount).fill(0);
  const hasCeiling = view.mode === 'walk' && !view.areWallsHidden;
  heights[CUT_INDICES.uncut] = CUT_HEIGHTS.uncut;
  heights[CUT_INDICES.ceiling] = hasCeiling ? getCeilingHeight(layout, view) : CUT_HEIGHTS.hidden;
  heights[CUT_INDICES.shaft] = hasCeiling ? CUT_HEIGHTS.uncut : CUT_HEIGHTS.hidden;
  heights[CUT_INDICES.lowerShaft] = view.isLowest ? CUT_HEIGHTS.uncut : CUT_HEIGHTS.hidden;
  layout.walls.forEach((wall) => {
    const height = getWallCutHeight(wall, layout, view);
    const { start, end } = wall.junctions;
    heights[wall.cutIndex] = height;
    heights[start.cutIndex] = Math.max(heights[start.cutIndex], height);
    heights[end.cutIndex] = Math.max(heights[end.cutIndex], height);
  });
  return heights;
}

/** Returns the cut height at which a wall-hung item that reaches `top` disappears with its wall. */
export function getDecorationBase(top: number, wall: WallNode, layout: WallLayout): number {
  if (top <= MAX_FIXTURE_TOP || wall.isParapet) return 0;
  return Math.min(top, layout.wallHeight - SLAB_THICKNESS - CUT_CLEARANCE);
}

/** Returns the height above the floor to which a model is clamped, or `CUT_HEIGHTS.hidden`. */
export function getModelCutHeight(
  rule: CutRule,
  cutHeights: number[],
  layout: WallLayout,
  view: CutawayView,
): number {
  const wholeHeight = view.isCovered ? layout.wallHeight - CUT_CLEARANCE : CUT_HEIGHTS.uncut;
  switch (rule.kind) {
    case 'standing':
      // A tree or a banister rises past the floor above.
      return rule.top > layout.wallHeight ? CUT_HEIGHTS.uncut : wholeHeight;
    case 'arrivingStairs':
      return view.isLowest ? wholeHeight : CUT_HEIGHTS.hidden;
    case 'ceilingHung':
      return view.mode === 'walk' ? wholeHeight : CUT_HEIGHTS.hidden;
    case 'wallHung':
      return view.areWallsHidden || cutHeights[rule.wall.cutIndex] > rule.base
        ? wholeHeight
        : CUT_HEIGHTS.hidden;
    case 'joinery': {
      if (view.areWallsHidden) return CUT_HEIGHTS.hidden;
      const leafHeight = Math.min(CUT_HEIGHTS.partition, getFullHeight(rule.wall, layout, view));
      return Math.max(cutHeights[rule.wall.cutIndex], rule.isDoorLeaf ? leafHeight : 0) - CUT_CLEARANCE;
    }
  }
}
