import { getFootprintBox } from '@/domain/furniture/footprint';
import { findSupport, getBaseElevation, getTopElevation } from '@/domain/furniture/stacking';
import type { FurnitureItem } from '@/domain/furniture/types';
import { findWallsInBounds } from '@/domain/furniture/wallBodies';
import { expandBounds, getBounds } from '@/domain/geometry/bounds';
import { fromBoxPoint } from '@/domain/geometry/orientedBox';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import type { Point } from '@/domain/geometry/vector';
import type { Floor, WallShape } from '@/domain/plan';
import { getFurnitureMesh } from '../furniture';
import type { ModelMesh } from '../meshData';
import { getDecorationBase } from './cutaway';
import type { CutRule } from './cutaway';
import { measureSupportHeight } from './supportHeight';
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

/** Metres between an item's back and a wall's face within which the item is against that wall. */
const MAX_WALL_GAP = 0.15;

export function findWallBehind(item: FurnitureItem, floor: Floor, layout: WallLayout): WallNode | undefined {
  const back = fromBoxPoint(getFootprintBox(item), { x: 0, y: -item.depth / 2 });
  const getGap = (shape: WallShape) => getDistanceToSegment(back, shape) - shape.wall.thickness / 2;
  const [nearest] = findWallsInBounds(floor, expandBounds(getBounds([back]), MAX_WALL_GAP))
    .filter((shape) => getGap(shape) < MAX_WALL_GAP)
    .sort((a, b) => getGap(a) - getGap(b));
  return nearest && layout.wallsById.get(nearest.wall.id);
}

/** An item that rests on a wall shelf shares the shelf's rule. */
function getCutRule(item: FurnitureItem, floor: Floor, layout: WallLayout): CutRule {
  if (item.mount === 'ceiling') return { kind: 'ceilingHung' };
  const mountedItem = item.mount === 'surface' ? findSupport(floor, item) : item;
  const wall = mountedItem?.mount === 'wall' ? findWallBehind(mountedItem, floor, layout) : undefined;
  if (!mountedItem || !wall) return { kind: 'standing', top: item.height };
  return {
    kind: 'wallHung',
    wall,
    base: getDecorationBase(getTopElevation(floor, mountedItem), wall, layout),
  };
}

/** The domain stacks boxes. A surface item is drawn lower where its support's model does not fill the box. */
function getModelElevation(floor: Floor, item: FurnitureItem): number {
  const support = item.mount === 'surface' ? findSupport(floor, item) : undefined;
  return support
    ? getBaseElevation(floor, support) + measureSupportHeight(support, item)
    : getBaseElevation(floor, item);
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
    placeItem(item, getModelElevation(floor, item), getCutRule(item, floor, layout)),
  );
}
