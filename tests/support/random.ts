import { createHash } from "node:crypto";

/** Choices that are the same in every run with the same seed. */
export function createRandom(seed: number) {
  let draws = 0;
  const fraction = () =>
    createHash("md5").update(`${seed} ${draws++}`).digest().readUIntBE(0, 6) / 2 ** 48;
  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)],
    bytes: (length: number) =>
      createHash("shake128", { outputLength: length }).update(String(fraction())).digest(),
  };
}

export type Random = ReturnType<typeof createRandom>;
