/** Remembers a function of a number. Callers choose the numbers, so it forgets them all when it holds too many. */
export function memoise<T>(compute: (key: number) => T, most = 4000): (key: number) => T {
  const known = new Map<number, T>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= most) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}
