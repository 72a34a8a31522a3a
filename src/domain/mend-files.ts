import type { Household, StoredFile } from "@/schema/current";

import { getFilesByKey, relocateFiles } from "./file-owners";

/** By key: the copies in `source` of files that `present` has too, as both recorded them. */
export function findCopies(present: Household, source: Household): Map<string, StoredFile> {
  const own = getFilesByKey(present);
  return new Map(
    [...getFilesByKey(source)].filter(
      ([key, { size, crc32 }]) => own.get(key)?.size === size && own.get(key)?.crc32 === crc32,
    ),
  );
}

/** Points records at their copies in `source`. A stored file is never written twice. */
export function mendFiles(present: Household, source: Household): Household {
  const copies = findCopies(present, source);
  if (copies.size === 0) return present;
  return relocateFiles(present, new Map([...getFilesByKey(present), ...copies]));
}
