import type { Point } from '@/domain/geometry/vector';

export type SymbolFill = 'none' | 'base' | 'shade' | 'dark' | 'water' | 'leaf';
export type SymbolStroke = 'none' | 'outline' | 'detail' | 'dashed';

/** One shape of a plan symbol, in metres from the item's centre, with the front towards +y. */
export type SymbolShape = {
  /** Curves are flattened. A closed shape runs clockwise on screen. */
  points: Point[];
  isClosed: boolean;
  fill: SymbolFill;
  stroke: SymbolStroke;
  /** Paint order. Shapes of one layer are merged into one path, so they do not occlude each other. */
  layer: 0 | 1 | 2;
};
