/** Caches `compute` by the identity of its immutable argument, for as long as that argument lives. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined || cache.has(key)) return cached as Value;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Caches one result of `compute` for each immutable `key`: that of the latest `argument` used with it. */
export function memoizeByLatestArgument<Key extends object, Argument, Value>(
  compute: (key: Key, argument: Argument) => Value,
  areArgumentsEqual: (a: Argument, b: Argument) => boolean,
): (key: Key, argument: Argument) => Value {
  const cache = new WeakMap<Key, { argument: Argument; value: Value }>();
  return (key, argument) => {
    const entry = cache.get(key);
    if (entry && (entry.argument === argument || areArgumentsEqual(entry.argument, argument)))
      return entry.value;
    const value = compute(key, argument);
    cache.set(key, { argument, value });
    return value;
  };
}
