import { partition } from "es-toolkit/array/partition";

import { logError, UserFacingError } from "@/lib/errors";
import type { PickedFile } from "@/platform/disk.types";
import { DiskFullError } from "@/storage/free-space";

import { withFolderFile, type BackupCatalog } from "./backup-catalog";
import { setBackupState } from "./backup-folder-access";
import { updateList } from "./backup-listing";
import type { BackupRunner } from "./backup-runner";
import { selectLastCopyCount, type ListedBackup } from "./backup-status";
import type { StoreDeps } from "./state";

const MAY_HOLD_MORE = "so this one may hold more last copies. See what the list says now.";

/** Android must copy a backup with no known checksum to check it. */
export class NoRoomToVerifyError extends UserFacingError {}

export interface BackupListActions {
  /** Brings `state.backup.listed` up to date, with backups that others wrote. Never rejects. */
  refreshList(): Promise<void>;
  /** Hands over a listed backup as a picker would, to restore from. */
  withFile<Result>(
    backup: ListedBackup,
    task: (picked: PickedFile) => Promise<Result>,
  ): Promise<Result>;
  /**
   * Deletes backups at the owner's word, unless they hold more last copies than the list said.
   * Without `verifies`, the backups that stay are taken to be whole.
   */
  remove(backups: readonly ListedBackup[], options?: { verifies?: boolean }): Promise<void>;
  /** Stops waiting for the folder. */
  cancel(): Promise<void>;
  /** Silences the notice of many last copies until there are as many again. */
  dismissListPrompt(): Promise<void>;
}

function hasOtherLastCopies(now: ListedBackup, shown: ListedBackup | undefined): boolean {
  const fields = ["onlyCopyOf", "newestCopyOf"] as const;
  return fields.some((field) => now[field] !== "" && now[field] !== shown?.[field]);
}

/** Reads the whole file. One that fails is listed as unreadable until it passes. */
async function verifyListed(
  deps: StoreDeps,
  catalog: BackupCatalog,
  backup: ListedBackup,
): Promise<boolean> {
  const own = catalog.list().find(({ address }) => address === backup.address);
  if (own) return catalog.verify(own);
  const isWhole = await catalog.hasWholeFiles(backup);
  const { damagedFound } = deps.state.getState().backup;
  const others = damagedFound.filter((address) => address !== backup.address);
  setBackupState(deps, { damagedFound: isWhole ? others : [...others, backup.address] });
  return isWhole;
}

async function recheckDamagedFound(deps: StoreDeps, catalog: BackupCatalog): Promise<void> {
  const { listed, damagedFound } = deps.state.getState().backup;
  for (const backup of listed.filter(({ address }) => damagedFound.includes(address))) {
    await verifyListed(deps, catalog, backup).catch((error: unknown) =>
      logError("Checking a backup", error),
    );
  }
}

/** The list calls a thing safe if another backup has it, which holds only while that one is there and whole. */
async function requireOtherCopies(
  deps: StoreDeps,
  catalog: BackupCatalog,
  backups: readonly ListedBackup[],
  verifies: boolean,
): Promise<void> {
  if ((await catalog.folder.getAccess()) !== "granted") {
    throw new UserFacingError("The backup folder cannot be reached.");
  }
  await catalog.forgetMissing();
  await updateList(deps, catalog);
  const shown = new Map(backups.map((backup) => [backup.address, backup]));
  const { listed } = deps.state.getState().backup;
  const [going, staying] = partition(listed, ({ address }) => shown.has(address));
  if (going.some((now) => hasOtherLastCopies(now, shown.get(now.address)))) {
    throw new UserFacingError(`Your data or another backup has changed, ${MAY_HOLD_MORE}`);
  }
  if (!verifies) return;

  const reliedOn = new Set(going.flatMap(({ reliesOn }) => reliesOn));
  for (const backup of staying.filter(({ address }) => reliedOn.has(address))) {
    const isWhole = await verifyListed(deps, catalog, backup).catch((error: unknown) => {
      throw error instanceof DiskFullError ? new NoRoomToVerifyError(error.message) : error;
    });
    if (!isWhole) {
      throw new UserFacingError(`Another backup is damaged or cannot be read, ${MAY_HOLD_MORE}`);
    }
  }
}

export function createBackupListActions(deps: StoreDeps, runner: BackupRunner): BackupListActions {
  const { deviceState, state } = deps;

  const dismissListPrompt = (): Promise<void> =>
    deviceState.saveQuietly({ lastCopiesSeen: selectLastCopyCount(state.getState()) });

  return {
    refreshList: () =>
      runner
        .withCatalog(async (catalog) => {
          if ((await catalog.folder.getAccess()) === "granted") {
            await catalog.forgetMissing();
            await catalog.recheckDamaged();
            await recheckDamagedFound(deps, catalog);
          }
          runner.requestRun();
          await updateList(deps, catalog, { searches: true });
        })
        .catch((error: unknown) => logError("Listing backups", error)),
    async withFile(backup, task) {
      const folder = runner.open();
      if (!folder) throw new Error("No backup folder is chosen.");
      return runner.withoutPruning(() => withFolderFile(folder, backup, task));
    },
    async remove(backups, { verifies = true } = {}) {
      await runner.interrupt();
      await runner.withCatalog(async (catalog) => {
        try {
          await requireOtherCopies(deps, catalog, backups, verifies);
          for (const backup of backups) {
            await catalog.advance();
            await catalog.folder.remove(backup);
            await catalog.forget(backup);
          }
        } finally {
          await updateList(deps, catalog);
        }
      });
      const after = state.getState();
      if (selectLastCopyCount(after) < after.local.lastCopiesSeen) await dismissListPrompt();
    },
    cancel: () => runner.interrupt(),
    dismissListPrompt,
  };
}
