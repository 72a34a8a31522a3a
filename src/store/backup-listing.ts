import { partition } from "es-toolkit/array/partition";

import { describeBackupItems, listBackupItems } from "@/domain/backup-contents";
import { judgeBackups, type RetentionCandidate } from "@/domain/backup-retention";
import { compareStrings } from "@/lib/collections";
import { isBackupName } from "@/platform/backup-folders.types";
import type { BackupOutline } from "@/services/backup/read-backup";

import type { BackupCatalog } from "./backup-catalog";
import { toCandidate } from "./backup-pruning";
import type { ListedBackup } from "./backup-status";
import { selectHousehold, type StoreDeps } from "./state";

/** A file in the folder that is not in the catalog, such as another phone's. It is never pruned. */
export interface FoundFile {
  name: string;
  address: string;
  outline: BackupOutline | null;
}

/** Android copies each one to read it, so what was read before is not read again. */
export async function findOtherFiles(
  catalog: BackupCatalog,
  before: readonly FoundFile[],
): Promise<FoundFile[]> {
  const own = new Set(catalog.list().map(({ address, name }) => address ?? name));
  const outlines = new Map(before.map(({ address, outline }) => [address, outline]));
  const found: FoundFile[] = [];
  for (const { name, address } of await catalog.folder.list()) {
    if (own.has(address) || own.has(name)) continue;
    const outline =
      outlines.get(address) ?? (await catalog.readOutline({ name, address, size: null }));
    if (outline || isBackupName(name)) found.push({ name, address, outline });
  }
  return found.sort((left, right) =>
    compareStrings(right.outline?.at ?? "", left.outline?.at ?? ""),
  );
}

type Candidate = RetentionCandidate &
  Pick<ListedBackup, "name" | "address" | "at" | "size" | "isFound">;

/** Each backup with why it is kept and what would go with it. */
export async function listBackups(
  deps: StoreDeps,
  catalog: BackupCatalog,
  found: readonly FoundFile[],
): Promise<ListedBackup[]> {
  const own = catalog.list().flatMap((backup): Candidate[] => {
    const { address } = backup;
    return address ? [{ ...toCandidate(deps, catalog, backup), address, isFound: false }] : [];
  });
  const others = found.map(({ name, address, outline }): Candidate => ({
    name,
    address,
    at: outline?.at ?? null,
    size: outline?.size ?? null,
    isFound: true,
    day: null,
    earlierSet: null,
    readItems: async () => outline?.items ?? null,
  }));
  const verdicts = await judgeBackups([...own, ...others], catalog.folder.daysKept);

  const newest = verdicts.find(({ keptAs }) => keptAs !== "unreadable")?.backup;
  const present = listBackupItems(selectHousehold(deps.state.getState()));
  const onDevice = new Set(present.map(({ key }) => key));
  return verdicts.map(({ backup, keptAs, lastCopies }) => {
    const { name, address, at, size, isFound } = backup;
    // A file that the device names and the newest backup lacks is a damaged one.
    const gone = lastCopies.filter(({ key }) => backup !== newest || !onDevice.has(key));
    const [shared, only] = partition(gone, ({ hasOlderCopy }) => hasOlderCopy);
    const [onlyCopyOf, newestCopyOf] = [describeBackupItems(only), describeBackupItems(shared)];
    return { name, address, at, size, isFound, keptAs, onlyCopyOf, newestCopyOf };
  });
}
