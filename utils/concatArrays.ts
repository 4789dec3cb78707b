/** Flattens one level, several times faster than `flat` and `flatMap`, which copy element by element. */
export function concatArrays<Item>(arrays: Item[][]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
