import type { FurnitureItem } from '@/domain/furniture/types';
import { mixColors } from '@/utils/mixColors';
import { memoizeByIdentity } from '@/utils/memoize';
import type { PathStyle } from '../drawingTypes';
import { getFurnitureSymbol } from '../furnitureSymbols';
import { OVERHEAD_DASHES, PLAN_COLORS, PLAN_STROKES } from '../planStyle';
import type { SymbolPart } from '../symbolTracing';
import type { SymbolFill, SymbolShape, SymbolStroke } from '../symbolTypes';

/** Paints are interned, so equal paints of different items merge into one path. */
export type FurniturePaint = {
  key: string;
  order: number;
  fillColor: string | undefined;
  stroke: SymbolStroke;
  isRug: boolean;
};

type FurnitureParts = { detailed: SymbolPart<FurniturePaint>[]; simplified: SymbolPart<FurniturePaint>[] };

/** From the floor up. */
const TIERS = ['rug', 'seat', 'floor', 'builtIn', 'surface', 'stairs', 'wall', 'ceiling'] as const;
type Tier = (typeof TIERS)[number];

/** Paint order within one layer of a symbol. */
const FILL_ORDER: SymbolFill[] = ['shade', 'base', 'water', 'leaf', 'dark', 'none'];
const LAYER_COUNT = 3;

const FILL_COLORS: Record<SymbolFill, string | undefined> = {
  none: undefined,
  base: PLAN_COLORS.furnitureBase,
  shade: PLAN_COLORS.furnitureShade,
  dark: PLAN_COLORS.furnitureDark,
  water: PLAN_COLORS.furnitureWater,
  leaf: PLAN_COLORS.furnitureLeaf,
};
const RUG_FILL_COLORS = { ...FILL_COLORS, base: PLAN_COLORS.rugBase, shade: PLAN_COLORS.rugShade };

/** The fraction of an item's tint in each fill. */
const TINT_RATIOS: Partial<Record<SymbolFill, number>> = { base: 0.2, shade: 0.36 };

/** Names and figures are written over rugs, so their wash is paler. */
const RUG_TINT_RATIOS: typeof TINT_RATIOS = { base: 0.09, shade: 0.16 };

const paintsByKey = new Map<string, FurniturePaint>();
const getPartsCache = memoizeByIdentity((_symbol: SymbolShape[]) => new Map<string, FurnitureParts>());

/** Items with the same symbol, tier and tint share their parts, and so their cached traces. */
export const getFurnitureParts = memoizeByIdentity((item: FurnitureItem): FurnitureParts => {
  const symbol = getFurnitureSymbol(item);
  const tier = getTier(item);
  const cache = getPartsCache(symbol);
  const cacheKey = tier + item.tint;
  let parts = cache.get(cacheKey);
  if (!parts) {
    const baseShapes = symbol.filter(({ layer }) => layer === 0);
    parts = {
      detailed: groupByPaint(symbol, tier, item.tint),
      simplified: groupByPaint(baseShapes, tier, item.tint),
    };
    cache.set(cacheKey, parts);
  }
  return parts;
});

export function getFurniturePathStyle(
  { fillColor, stroke, isRug }: FurniturePaint,
  strokeFactor: number,
): PathStyle {
  if (stroke === 'none') return { fill: fillColor };
  const isOutline = stroke === 'outline';
  const strokeColor = isOutline ? PLAN_COLORS.furnitureOutline : PLAN_COLORS.furnitureDetail;
  return {
    fill: fillColor,
    stroke: isRug ? PLAN_COLORS.rugOutline : strokeColor,
    strokeWidth: (isOutline ? PLAN_STROKES.furnitureOutline : PLAN_STROKES.furnitureDetail) * strokeFactor,
    strokeDasharray: stroke === 'dashed' ? OVERHEAD_DASHES : undefined,
    strokeLinejoin: 'round',
  };
}

function getTier({ mount, overlapGroup }: FurnitureItem): Tier {
  const hasOwnTier = overlapGroup !== 'none' && overlapGroup !== 'table' && overlapGroup !== 'counter';
  return hasOwnTier ? overlapGroup : mount;
}

function groupByPaint(shapes: SymbolShape[], tier: Tier, tint: string | null): SymbolPart<FurniturePaint>[] {
  const parts: SymbolPart<FurniturePaint>[] = [];
  shapes.forEach((shape) => {
    const paint = getPaint(shape, tier, tint);
    const part = parts.find((candidate) => candidate.paint === paint);
    if (part) part.outlines.push(shape);
    else parts.push({ paint, outlines: [shape] });
  });
  return parts;
}

function getPaint({ layer, fill, stroke }: SymbolShape, tier: Tier, tint: string | null): FurniturePaint {
  const isRug = tier === 'rug';
  const tintRatio = (isRug ? RUG_TINT_RATIOS : TINT_RATIOS)[fill];
  const isTinted = tint !== null && tintRatio !== undefined;
  const key = `${tier}-${layer}-${fill}-${stroke}${isTinted ? tint : ''}`;
  let paint = paintsByKey.get(key);
  if (!paint) {
    const plainColor = (isRug ? RUG_FILL_COLORS : FILL_COLORS)[fill];
    const fillColor = isTinted ? mixColors(PLAN_COLORS.paper, tint, tintRatio) : plainColor;
    const order = (TIERS.indexOf(tier) * LAYER_COUNT + layer) * FILL_ORDER.length + FILL_ORDER.indexOf(fill);
    paint = { key, order, fillColor, stroke, isRug };
    paintsByKey.set(key, paint);
  }
  return paint;
}
