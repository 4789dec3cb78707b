import Flatbush from 'flatbush';
import type { Bounds } from './bounds';

/** Returns the records whose bounds intersect or touch `bounds`, in their original order. */
type BoundsSearch<Record> = (bounds: Bounds) => Record[];

export function createBoundsSearch<Record>(
  records: Record[],
  getRecordBounds: (record: Record) => Bounds,
): BoundsSearch<Record> {
  // Flatbush rejects an item count of 0.
  if (records.length === 0) return () => [];
  const index = new Flatbush(records.length);
  for (let recordIndex = 0; recordIndex < records.length; recordIndex++) {
    const { minX, minY, maxX, maxY } = getRecordBounds(records[recordIndex]);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return ({ minX, minY, maxX, maxY }) =>
    index
      .search(minX, minY, maxX, maxY)
      .sort((a, b) => a - b)
      .map((recordIndex) => records[recordIndex]);
}
