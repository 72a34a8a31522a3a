import { UserFacingError } from "@/lib/errors";
import { removeBackupFile, withOutgoingFile } from "@/services/backup/create-backup";
import { CancelledError, trackProgress } from "@/services/backup/job";
import { readOutline } from "@/services/backup/read-backup";
import { withSource } from "@/storage/file-store";
import { DiskFullError, mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

import { createArchive, type CreatedBackup } from "./backup-archive";
import type { BackupCatalog } from "./backup-catalog";
import { selectLastFolderBackup, type LastBackup } from "./backup-status";
import { selectHousehold, type StoreDeps, type StoreState } from "./state";

/** Deleting backups from the folder would mend it. */
export class FolderFullError extends UserFacingError {}

/** A retry may be no more complete than the last one, and another tab may have deleted the last vehicle. */
function isWorthCopying(state: StoreState, { revision, leftOut }: LastBackup): boolean {
  const last = selectLastFolderBackup(state);
  const isBetter =
    last?.revision !== revision || (leftOut?.count ?? 0) < (last.leftOut?.count ?? 0);
  return isBetter && selectHousehold(state).vehicles.length > 0;
}

async function copyToFolder(
  { device, state }: StoreDeps,
  catalog: BackupCatalog,
  backup: CreatedBackup,
): Promise<void> {
  const { disk, clock } = device;
  const { folder, job } = catalog;
  const { name, path, size, record } = backup;
  if (!isWorthCopying(state.getState(), record)) throw new CancelledError();
  // Filling the phone would make the owner's next save fail.
  if (folder.isOnAppDisk) await requireFreeSpace(disk, size);
  const outline = await withSource(disk.cache, path, (source) =>
    readOutline(source, trackProgress(clock, job, 0)),
  );
  await catalog.index.write(name, outline);

  // It is listed first, so that a part left by a kill is known to be the app's own.
  const entry = { name, size, ...record, address: null, checksum: null, isDamaged: false };
  await catalog.add(entry);
  try {
    const copy = await mapDiskFullError(disk, () => withOutgoingFile(device, backup, folder.add));
    await catalog.confirm(name, copy);
  } catch (error) {
    await catalog.removeQuietly(entry);
    // The usual advice, to discard earlier data, frees nothing on a card or in a cloud.
    if (folder.isOnAppDisk || !(error instanceof DiskFullError)) throw error;
    throw new FolderFullError(
      "Not enough storage in the backup folder. Free some space there, or choose another.",
    );
  }
}

export async function backUpToFolder(deps: StoreDeps, catalog: BackupCatalog): Promise<void> {
  const { device } = deps;
  const backup = await createArchive(
    deps,
    { withProgress: (_title, task) => task(catalog.job), acceptProblems: async () => true },
    // The id keeps apart two backups of one minute, and two phones that share a folder.
    `-auto-${device.newId().slice(0, 8)}`,
  );
  await copyToFolder(deps, catalog, backup).finally(() => removeBackupFile(device, backup.path));
}
