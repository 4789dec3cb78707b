import type { Clearance, FurnitureItem } from '@/domain/furniture/types';

/** An item as a gesture has changed it, before the release stores it. */
export type FurniturePreview = {
  itemId: string;
  item: FurnitureItem;
  gesture: 'move' | 'resize' | 'rotate';
  clearances: Clearance[];
  /** Set while the finger asks for an angle that does not fit. `item` then keeps the last angle that did. */
  refusedShortfall?: number;
};
