import { getFootprintBox } from '@/domain/furniture/footprint';
import { findSupport, getBaseElevation, getTopElevation } from '@/domain/furniture/stacking';
import type { FurnitureItem } from '@/domain/furniture/types';
import { fromBoxPoint } from '@/domain/geometry/orientedBox';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import type { Point } from '@/domain/geometry/vector';
import type { Floor } from '@/domain/plan/types';
import { getFurnitureMesh } from '../furniture';
import type { ModelMesh } from '../meshData';
import type { CutRule } from './cutaway';
import type { WallLayout, WallNode } from './wallLayout';

/** `partBases` holds the lowest y of each vertex's part. A part is hidden once a cut reaches its base. */
export type CuttableMesh = ModelMesh & {
  partBases?: Partial<Record<'solid' | 'unlit' | 'glass', Float32Array>>;
};

/** A model on a floor. Its x axis lies along the plan's unit vector `axis`. */
export type Placement = {
  mesh: CuttableMesh;
  position: Point;
  axis: Point;
  elevation: number;
  cutRule: CutRule;
};

/** Metres between an item's back and a wall's face within which the item hangs on that wall. */
const MAX_HANGING_GAP = 0.2;

function findHostWall(item: FurnitureItem, layout: WallLayout): WallNode | undefined {
  const back = fromBoxPoint(getFootprintBox(item), { x: 0, y: -item.depth / 2 });
  let hostWall: WallNode | undefined;
  let smallestGap = MAX_HANGING_GAP;
  layout.walls.forEach((wall) => {
    const gap = getDistanceToSegment(back, wall.shape) - wall.shape.wall.thickness / 2;
    if (gap >= smallestGap) return;
    smallestGap = gap;
    hostWall = wall;
  });
  return hostWall;
}

/** An item that rests on a wall shelf shares the shelf's rule. */
function getCutRule(item: FurnitureItem, floor: Floor, layout: WallLayout): CutRule {
  if (item.mount === 'ceiling') return { kind: 'ceilingHung' };
  const carrier = item.mount === 'surface' ? findSupport(floor, item) : item;
  const wall = carrier?.mount === 'wall' ? findHostWall(carrier, layout) : undefined;
  return carrier && wall
    ? { kind: 'wallHung', wall, top: getTopElevation(floor, carrier) }
    : { kind: 'standing' };
}

export function placeItem(item: FurnitureItem, elevation: number, cutRule: CutRule): Placement {
  return {
    mesh: getFurnitureMesh(item),
    position: item,
    axis: getFootprintBox(item).axis,
    elevation,
    cutRule,
  };
}

export function placeFurniture(floor: Floor, layout: WallLayout): Placement[] {
  return floor.furniture.map((item) =>
    placeItem(item, getBaseElevation(floor, item), getCutRule(item, floor, layout)),
  );
}
