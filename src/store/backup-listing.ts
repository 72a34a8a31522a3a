import { str as crc32 } from "crc-32";
import { partition } from "es-toolkit/array/partition";

import { describeBackupItems, listBackupItems } from "@/domain/backup-contents";
import { judgeBackups, type RetentionCandidate } from "@/domain/backup-retention";
import { compareStrings } from "@/lib/collections";
import { isBackupName } from "@/platform/backup-folders.types";
import type { BackupOutline } from "@/schema/backup-item";
import { openBackupIndex } from "@/storage/backup-index";

import type { BackupCatalog } from "./backup-catalog";
import { toCandidate } from "./backup-pruning";
import type { ListedBackup } from "./backup-status";
import { selectHousehold, type StoreDeps } from "./state";

export type ListCandidate = RetentionCandidate &
  Pick<ListedBackup, "name" | "address" | "at" | "size" | "isFound">;

/** The files that the catalog does not vouch for, such as another phone's or a part left by a kill. */
export async function findOtherFiles(
  { device }: StoreDeps,
  catalog: BackupCatalog,
): Promise<ListCandidate[]> {
  const { folder } = catalog;
  const index = openBackupIndex(device.disk.documents, "found");
  const own = new Set(catalog.list().map(({ address }) => address));
  const found: ListCandidate[] = [];
  const keys: string[] = [];
  for (const { name, address } of await folder.list()) {
    if (own.has(address)) continue;
    // An address is no file name, and a file that has changed must be read again.
    const key = [address, `${await folder.getStamp(address)}`].map((text) => crc32(text)).join("_");
    keys.push(key);
    const readOutline = async (): Promise<BackupOutline | null> => {
      await catalog.advance();
      const indexed = await index.read(key);
      const outline = indexed ?? (await catalog.readOutline({ name, address, size: null }));
      if (outline && !indexed) await index.write(key, outline);
      return outline;
    };
    const { at = null, size = null } = (await readOutline()) ?? {};
    if (at === null && !isBackupName(name)) continue;
    found.push({
      name,
      address,
      at,
      size,
      isFound: true,
      day: null,
      earlierSet: null,
      readItems: async () => (at === null ? null : ((await readOutline())?.items ?? null)),
    });
  }
  await index.keepOnly(keys);
  return found.sort((left, right) => compareStrings(right.at ?? "", left.at ?? ""));
}

/** Each backup with why it is kept and what would go with it. */
export async function listBackups(
  deps: StoreDeps,
  catalog: BackupCatalog,
  found: readonly ListCandidate[],
): Promise<ListedBackup[]> {
  const own = catalog.list().flatMap((backup): ListCandidate[] => {
    const { address } = backup;
    return address ? [{ ...toCandidate(deps, catalog, backup), address, isFound: false }] : [];
  });
  const verdicts = await judgeBackups([...own, ...found], catalog.folder.daysKept);

  const newest = verdicts.find(({ keptAs }) => keptAs !== "unreadable")?.backup;
  const present = listBackupItems(selectHousehold(deps.state.getState()));
  const onDevice = new Set(present.map(({ key }) => key));
  return verdicts.map(({ backup, keptAs, lastCopies, coveredBy }) => {
    const { name, address, at, size, isFound } = backup;
    // A file that the device names and the newest backup lacks is a damaged one.
    const gone = lastCopies.filter(({ key }) => backup !== newest || !onDevice.has(key));
    const [shared, only] = partition(gone, ({ hasOlderCopy }) => hasOlderCopy);
    const [onlyCopyOf, newestCopyOf] = [describeBackupItems(only), describeBackupItems(shared)];
    const reliesOn = [...coveredBy].map((newer) => newer.name);
    return { name, address, at, size, isFound, keptAs, onlyCopyOf, newestCopyOf, reliesOn };
  });
}
