/** Returns a function that calls `compute` once for each distinct argument, and keeps the results while it lives. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = compute(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
