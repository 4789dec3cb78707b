/** Returns a cache by key that evicts its oldest value once it holds `maxSize`. */
export function createBoundedCache<Value>(maxSize: number): (key: string, compute: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, compute) => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute();
      if (values.size >= maxSize) values.delete(values.keys().next().value as string);
      values.set(key, value);
    }
    return value;
  };
}
