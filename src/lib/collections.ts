/** Orders by code unit, which is the same on every phone and right for ISO dates. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

/** Caches by identity, for values derived from state that is replaced and never changed. */
export function memoizeByRef<Source extends object, Result extends object>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    const known = results.get(source);
    if (known) return known;
    const result = derive(source);
    results.set(source, result);
    return result;
  };
}

const indexOfList = memoizeByRef(
  (items: readonly { id: string }[]) => new Map(items.map((item) => [item.id, item])),
);

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): ReadonlyMap<string, Item> {
  return indexOfList(items) as Map<string, Item>;
}
