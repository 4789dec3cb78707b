import { getCatalogEntry } from '@/content/catalog';
import type { FurnitureItem } from '@/domain/furniture/types';
import { getLayoutLength } from '@/rendering/scene/furniture/layout';
import { spanAround } from '@/rendering/scene/parts/range';
import { createBoundedCache } from '@/utils/createBoundedCache';
import { clamp } from '@/utils/numbers';
import type { SymbolShape } from '../symbolTypes';
import { BED_SYMBOLS } from './beds';
import { DECOR_SYMBOLS } from './decor';
import { FIXTURE_SYMBOLS } from './fixtures';
import { GARDEN_SYMBOLS } from './garden';
import { KITCHEN_SYMBOLS } from './kitchen';
import { LIGHTING_SYMBOLS } from './lighting';
import { SEATING_SYMBOLS } from './seating';
import type { SymbolBuilder } from './shapes';
import { STAIR_SYMBOLS } from './stairs';
import { STORAGE_SYMBOLS } from './storage';
import { TABLE_SYMBOLS } from './tables';

type FurnitureFootprint = Pick<FurnitureItem, 'catalogId' | 'width' | 'depth'>;

const MAX_CACHED_SYMBOL_COUNT = 600;

const SYMBOL_BUILDERS: Record<string, SymbolBuilder | undefined> = {
  ...BED_SYMBOLS,
  ...DECOR_SYMBOLS,
  ...FIXTURE_SYMBOLS,
  ...GARDEN_SYMBOLS,
  ...KITCHEN_SYMBOLS,
  ...LIGHTING_SYMBOLS,
  ...SEATING_SYMBOLS,
  ...STAIR_SYMBOLS,
  ...STORAGE_SYMBOLS,
  ...TABLE_SYMBOLS,
};

const getCachedSymbol = createBoundedCache<SymbolShape[]>(MAX_CACHED_SYMBOL_COUNT);

function buildFurnitureSymbol({ catalogId, width, depth }: FurnitureFootprint): SymbolShape[] {
  const entry = getCatalogEntry(catalogId);
  const drawSymbol = SYMBOL_BUILDERS[entry.modelAsset];
  if (!drawSymbol) throw new Error(`No plan symbol for modelAsset "${entry.modelAsset}"`);
  const layoutWidth = getLayoutLength(width, entry.defaultW);
  const layoutDepth = getLayoutLength(depth, entry.defaultD);
  const shapes = drawSymbol({ x: spanAround(0, layoutWidth), z: spanAround(0, layoutDepth) });
  for (const shape of shapes) {
    for (const point of shape.points) {
      point.x = clamp(point.x / layoutWidth, -0.5, 0.5) * width;
      point.y = clamp(point.y / layoutDepth, -0.5, 0.5) * depth;
    }
  }
  return shapes;
}

/** Returns the plan symbol of an item. Items of one size share the shapes, which callers must not modify. */
export function getFurnitureSymbol(item: FurnitureFootprint): SymbolShape[] {
  return getCachedSymbol(`${item.catalogId}|${item.width}|${item.depth}`, () => buildFurnitureSymbol(item));
}
