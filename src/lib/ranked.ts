/** Lowest keys first: each key only settles ties in those before it, and then the order given does. */
export function ranked<T>(
  items: readonly T[],
  keysOf: (item: T) => (number | boolean)[]
): T[] {
  return items
    .map(item => ({ item, keys: keysOf(item).map(Number) }))
    .sort((a, b) =>
      a.keys.reduce((order, key, at) => order || key - (b.keys[at] ?? 0), 0)
    )
    .map(({ item }) => item);
}
