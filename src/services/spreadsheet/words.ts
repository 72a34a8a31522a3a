/** Without case, accents, spaces or punctuation. */
export function simplify(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

type Lookup<Key> = (text: string) => { key: Key; name: string } | undefined;

/** Finds text in one of the tables of `spreadsheet-words`. */
export function createLookup<Key extends string>(table: Record<Key, string>): Lookup<Key> {
  const entries = new Map(
    (Object.keys(table) as Key[]).flatMap((key) =>
      table[key].split(", ").map((name) => [simplify(name), { key, name }] as const),
    ),
  );
  return (text) => entries.get(simplify(text));
}

// An apostrophe in front keeps a spreadsheet from running text as a formula. Text that already has
// one there gets another, so that taking one off always gives back what was written.
export const FORMULA_START = /^'*[=+\-@＝＋－＠\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
