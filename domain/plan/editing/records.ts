/** Returns `previous` when `next` has the same members, so that caches keyed on the array stay valid. */
export function reuseArray<Item>(previous: Item[], next: Item[]): Item[] {
  const isSame = previous.length === next.length && next.every((item, index) => item === previous[index]);
  return isSame ? previous : next;
}

/** Returns `record` itself when `changes` holds the values that it already has. */
export function updateRecord<Item extends object>(record: Item, changes: Partial<Item>): Item {
  const keys = Object.keys(changes) as (keyof Item)[];
  return keys.every((key) => record[key] === changes[key]) ? record : { ...record, ...changes };
}

export function updateRecordById<Item extends { id: string }>(
  records: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return reuseArray(
    records,
    records.map((record) => (record.id === id ? updateRecord(record, changes) : record)),
  );
}

/** Replaces each record by the one in `replacements` that has its id, if there is one. */
export function replaceRecords<Item extends { id: string }>(records: Item[], replacements: Item[]): Item[] {
  const replacementById = new Map<string, Item>();
  replacements.forEach((replacement) => replacementById.set(replacement.id, replacement));
  return reuseArray(
    records,
    records.map((record) => replacementById.get(record.id) ?? record),
  );
}

export function removeRecords<Item>(records: Item[], shouldRemove: (record: Item) => boolean): Item[] {
  return reuseArray(
    records,
    records.filter((record) => !shouldRemove(record)),
  );
}
