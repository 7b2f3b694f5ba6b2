/** Remembers `derive(source)` for as long as that very object, which must never change, is in use. */
export function derivedFrom(derive) {
  const known = new WeakMap();
  return source => known.get(source) ?? known.set(source, derive(source)).get(source);
}
