/** Remembers a function's results, and forgets them all when it holds too many. Cheaper to ask than an LRU cache. */
export function memoise<Value, Key = number>(compute: (key: Key) => Value, most = 4000): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= most) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}
