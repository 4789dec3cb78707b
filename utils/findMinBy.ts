/** Returns the first item with the lowest `getValue`. An item whose value is Infinity or NaN is never returned. */
export function findMinBy<Item>(items: Item[], getValue: (item: Item) => number): Item | undefined {
  let minItem: Item | undefined;
  let minValue = Infinity;
  for (let index = 0; index < items.length; index++) {
    const value = getValue(items[index]);
    if (value < minValue) {
      minValue = value;
      minItem = items[index];
    }
  }
  return minItem;
}
