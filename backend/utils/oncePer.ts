/** Builds one value for each owner, at first use, and keeps it as long as the owner lives. */
export function oncePer<Owner extends object, Value>(build: (owner: Owner) => Value): (owner: Owner) => Value {
  const built = new WeakMap<Owner, Value>();
  return (owner) => {
    if (!built.has(owner)) built.set(owner, build(owner));
    return built.get(owner)!;
  };
}
