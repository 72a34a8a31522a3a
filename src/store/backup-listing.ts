import { str as crc32 } from "crc-32";
import { partition } from "es-toolkit/array/partition";

import { describeBackupItems, listBackupItems } from "@/domain/backup-contents";
import { judgeBackups, type RetentionCandidate } from "@/domain/backup-retention";
import { compareStrings } from "@/lib/collections";
import { isBackupName } from "@/platform/backup-folders.types";
import type { BackupOutline } from "@/schema/backup-item";
import { openBackupIndex } from "@/storage/backup-index";

import type { BackupCatalog } from "./backup-catalog";
import { setBackupState } from "./backup-folder-access";
import { toCandidate } from "./backup-pruning";
import { selectLastFolderBackup, type ListedBackup } from "./backup-status";
import { selectHousehold, type StoreDeps } from "./state";

type ListCandidate = RetentionCandidate &
  Pick<ListedBackup, "name" | "address" | "at" | "size" | "isFound">;

type FolderEntry = Pick<ListedBackup, "name" | "address"> & Partial<Pick<ListedBackup, "keptAs">>;

/** Writing a backup takes twice its size, so with less than this the one after it would fail. */
const SHORT_BELOW_BACKUPS = 3;

/** The files that the catalog does not vouch for, such as another phone's or a part left by a kill. */
async function findOtherFiles(
  { device, state }: StoreDeps,
  catalog: BackupCatalog,
  entries: readonly FolderEntry[],
): Promise<(ListCandidate & { key: string })[]> {
  const index = openBackupIndex(device.disk.documents, "found");
  const own = new Set(catalog.list().map(({ address }) => address));
  const found = [];
  for (const { name, address, keptAs } of entries) {
    const stamp = own.has(address) ? null : await catalog.folder.getStamp(address);
    if (stamp === null) continue;
    // An address is no file name, and a file that has changed must be read again.
    const key = [address, stamp].map((text) => crc32(text)).join("_");
    const readOutline = async (): Promise<BackupOutline | null> => {
      await catalog.advance();
      const indexed = await index.read(key);
      if (indexed || keptAs === "unreadable") return indexed;
      const outline = await catalog.readOutline({ name, address, size: null });
      if (outline) await index.write(key, outline);
      return outline;
    };
    const { at = null, size = null } = (await readOutline()) ?? {};
    if (at === null && !isBackupName(name)) continue;
    const isReadable = at !== null && !state.getState().backup.damagedFound.includes(address);
    found.push({
      key,
      name,
      address,
      at,
      size,
      isFound: true,
      day: null,
      earlierSet: null,
      readItems: async () => (isReadable ? ((await readOutline())?.items ?? null) : null),
    });
  }
  return found.sort((left, right) => compareStrings(right.at ?? "", left.at ?? ""));
}

async function searchFolder(deps: StoreDeps, catalog: BackupCatalog): Promise<ListCandidate[]> {
  const found = await findOtherFiles(deps, catalog, await catalog.folder.list());
  await openBackupIndex(deps.device.disk.documents, "found").keepOnly(found.map(({ key }) => key));
  return found;
}

/** Each backup with why it is kept and what would go with it. */
async function judgeFolder(
  deps: StoreDeps,
  catalog: BackupCatalog,
  searches: boolean,
): Promise<ListedBackup[]> {
  const known = deps.state.getState().backup.listed.filter(({ isFound }) => isFound);
  const found = await (searches
    ? searchFolder(deps, catalog)
    : findOtherFiles(deps, catalog, known));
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
    const [shared, only] = partition(gone, ({ olderCopy }) => olderCopy !== undefined);
    const [onlyCopyOf, newestCopyOf] = [describeBackupItems(only), describeBackupItems(shared)];
    const others = new Set([...coveredBy, ...shared.flatMap(({ olderCopy }) => olderCopy ?? [])]);
    const reliesOn = [...others].map((other) => other.address);
    return { name, address, at, size, isFound, keptAs, onlyCopyOf, newestCopyOf, reliesOn };
  });
}

/**
 * Brings `state.backup.listed` up to date. Android must copy a file to read it, so a picked folder
 * is searched for more backups only on request.
 */
export async function updateList(
  deps: StoreDeps,
  catalog: BackupCatalog,
  { searches = Boolean(deps.device.backupFolders?.systemFolderId) } = {},
): Promise<void> {
  const { folder, job } = catalog;
  const isGranted = (await folder.getAccess()) === "granted";
  const listed = isGranted ? await judgeFolder(deps, catalog, searches) : [];
  const free = folder.isOnAppDisk ? await deps.device.disk.freeBytes() : null;
  const size = selectLastFolderBackup(deps.state.getState())?.size ?? 0;
  if (job.signal.aborted) return;
  setBackupState(deps, { listed, isSpaceShort: (free ?? Infinity) < SHORT_BELOW_BACKUPS * size });
  // A check may have failed only because the folder went out of reach.
  if (!isGranted) setBackupState(deps, { damagedFound: [] });
}
