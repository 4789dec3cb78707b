import type { FurnitureItem } from '@/domain/furniture/types';
import type { DrawingPath } from '../drawingTypes';
import { memoizeByTransform } from '../memoizeByTransform';
import { PathBatch } from '../pathBatch';
import { getSymbolStrokeFactor, PLAN_OPACITIES } from '../planStyle';
import { addSymbol } from '../symbolTracing';
import type { ViewTransform } from '../viewTransform';
import { getFurnitureParts, getFurniturePathStyle } from './furniturePaints';
import type { FurniturePaint } from './furniturePaints';

/** Points per metre. Below it, an item is drawn without its inner details. */
const MIN_DETAIL_SCALE = 12;

export const buildFurnitureLayer = memoizeByTransform((items: FurnitureItem[], transform): DrawingPath[] => {
  const batch = new PathBatch<FurniturePaint>();
  const showsDetails = transform.scale >= MIN_DETAIL_SCALE;
  for (let index = 0; index < items.length; index++) {
    const { detailed, simplified } = getFurnitureParts(items[index]);
    addSymbol(batch, showsDetails ? detailed : simplified, items[index], transform);
  }
  const strokeFactor = getSymbolStrokeFactor(transform.scale);
  return batch
    .getPaints()
    .sort((a, b) => a.order - b.order)
    .map((paint) => ({
      key: paint.key,
      data: batch.getData(paint),
      style: getFurniturePathStyle(paint, strokeFactor),
    }));
});

/** Draws `stairs` of the floor below as seen from above: fainter than stairs that start on this floor. */
export function buildStairwellLayer(stairs: FurnitureItem[], transform: ViewTransform): DrawingPath[] {
  return buildFurnitureLayer(stairs, transform).map(({ key, data, style }) => ({
    key: `below-${key}`,
    data,
    style: { ...style, fillOpacity: PLAN_OPACITIES.stairwell, strokeOpacity: PLAN_OPACITIES.stairwell },
  }));
}
