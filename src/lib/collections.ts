export function groupByKey<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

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
    const result = results.get(source) ?? derive(source);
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

/** Compares plain data as JSON would store it, whatever the order of the keys. */
export function isEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (!left || !right || typeof left !== "object" || typeof right !== "object") return false;
  const keys = [...new Set([...Object.keys(left), ...Object.keys(right)])] as (keyof object)[];
  return keys.every((key) => isEqual(left[key], right[key]));
}
