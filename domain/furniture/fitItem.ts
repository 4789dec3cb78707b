import { scaleBox } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import type { EditNotice } from '../plan/editResult';
import type { Floor } from '../plan/types';
import { getFootprintBox, setItemPosition } from './footprint';
import { findFreePosition } from './freePosition';
import type { Region } from './region';
import { getLargestFit, measureRecessShortfall } from './shortfall';
import type { Shortfall } from './shortfall';
import type { FurnitureItem } from './types';
import { doesBoxOverlapWall } from './wallBodies';

type ItemFit = {
  item: FurnitureItem;
  /** The item's footprint, scaled down until it fits when `shortfall` is set. It overlaps no wall. */
  collisionBox: OrientedBox;
  /** Set when the item fits nowhere in the region. It is then centred where it overlaps walls least. */
  shortfall: Shortfall | null;
};

export function doesItemOverlapWall(floor: Floor, item: FurnitureItem): boolean {
  return doesBoxOverlapWall(floor, getFootprintBox(item));
}

/** Pushes `item` to the nearest position in `region` that is free of walls. */
export function fitItem(floor: Floor, item: FurnitureItem, region: Region): ItemFit {
  const box = getFootprintBox(item);
  if (region.containsPoint(box.center) && !doesBoxOverlapWall(floor, box)) {
    return { item, collisionBox: box, shortfall: null };
  }
  const freePosition = findFreePosition(region, box);
  const { scale, shortfall } = freePosition ? { scale: 1, shortfall: null } : getLargestFit(region, box);
  const scaledBox = scaleBox(box, scale);
  const center = freePosition ?? findFreePosition(region, scaledBox) ?? box.center;
  return { item: setItemPosition(item, center), collisionBox: { ...scaledBox, center }, shortfall };
}

/** Describes what `fitItem` did to `requestedItem`, when that is more than a push off a wall. */
export function getFitNotices(requestedItem: FurnitureItem, fit: ItemFit, region: Region): EditNotice[] {
  if (fit.shortfall) return [{ code: 'furnitureMarkedAsNotFitting', lengths: fit.shortfall }];
  if (fit.item === requestedItem) return [];
  const recessShortfall = measureRecessShortfall(region, getFootprintBox(requestedItem));
  return recessShortfall ? [{ code: 'furnitureLeftRecess', lengths: recessShortfall }] : [];
}
