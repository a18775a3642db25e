const MAX_REMEMBERED = 20_000;

/** For a pure function whose arguments recur from item to item, as days and names do. When full, it starts afresh. */
export function remembered<Key, Value>(workOut: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined && !values.has(key)) {
      if (values.size >= MAX_REMEMBERED) values.clear();
      values.set(key, (value = workOut(key)));
    }
    return value as Value;
  };
}
