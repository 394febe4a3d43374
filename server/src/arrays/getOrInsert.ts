interface MapLike<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** `getOrInsertComputed` of Map and WeakMap, which Node 20 lacks. */
export function getOrInsert<Key, Value>(
  map: MapLike<Key, Value>,
  key: Key,
  computeValue: () => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = computeValue();
    map.set(key, value);
  }
  return value;
}
