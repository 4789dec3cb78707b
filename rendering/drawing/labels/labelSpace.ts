import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { doBoxesOverlap, getBoxBounds } from '@/domain/geometry/orientedBox';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import { toScreenPoint } from '../viewTransform';
import type { ScreenPoint, ViewTransform } from '../viewTransform';

/** A box in screen points, with its bounds for a quick rejection. */
export type Obstacle = { box: OrientedBox; bounds: Bounds };

/**
 * One room, or the outside. A label lies wholly within one space, so spaces are laid out independently
 * and labels of different spaces cannot overlap.
 */
export type LabelSpace = {
  containsPoint(point: ScreenPoint): boolean;
  /** Walls and markers. A label never covers them, or another label. */
  blocked: Obstacle[];
  labels: Obstacle[];
  /** Furniture, door swings and dimension lines. A label covers them only as a last resort, on a backdrop. */
  avoided: Obstacle[];
  /** The colour of the floor or the paper, for backdrops. */
  backdropColor: string;
  /** A room's name may lie on a rug, but prefers not to straddle its edge. */
  rugs?: Bounds[];
};

/** Screen points of penetration that still count as touching. */
const OVERLAP_TOLERANCE = 0.01;

export function createObstacle(box: OrientedBox): Obstacle {
  return { box, bounds: getBoxBounds(box) };
}

export function createPlanObstacle(box: OrientedBox, transform: ViewTransform): Obstacle {
  return createObstacle({
    center: toScreenPoint(box.center, transform),
    axis: box.axis,
    halfWidth: box.halfWidth * transform.scale,
    halfDepth: box.halfDepth * transform.scale,
  });
}

export function createUprightObstacle(center: ScreenPoint, width: number, height: number): Obstacle {
  return createObstacle({ center, axis: { x: 1, y: 0 }, halfWidth: width / 2, halfDepth: height / 2 });
}

export function createBoundsObstacle(bounds: Bounds): Obstacle {
  return createUprightObstacle(getBoundsCenter(bounds), bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
}

export function overlapsAny(
  { box, bounds: { minX, minY, maxX, maxY } }: Obstacle,
  obstacles: Obstacle[],
): boolean {
  for (let index = 0; index < obstacles.length; index++) {
    const { bounds } = obstacles[index];
    if (bounds.minX > maxX || bounds.maxX < minX || bounds.minY > maxY || bounds.maxY < minY) continue;
    if (doBoxesOverlap(box, obstacles[index].box, OVERLAP_TOLERANCE)) return true;
  }
  return false;
}

export function canPlaceLabel(space: LabelSpace, candidate: Obstacle): boolean {
  return (
    !overlapsAny(candidate, space.labels) &&
    !overlapsAny(candidate, space.blocked) &&
    space.containsPoint(candidate.box.center)
  );
}
