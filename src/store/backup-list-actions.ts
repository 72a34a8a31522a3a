import { logError, UserFacingError } from "@/lib/errors";
import type { PickedFile } from "@/platform/disk.types";

import { withFolderFile, type BackupCatalog } from "./backup-catalog";
import { updateList } from "./backup-listing";
import type { BackupRunner } from "./backup-runner";
import { selectLastCopyCount, type ListedBackup } from "./backup-status";
import type { StoreDeps } from "./state";

export interface BackupListActions {
  /** Brings `state.backup.listed` up to date, with backups that others wrote. Never rejects. */
  refreshList(): Promise<void>;
  /** Hands over a listed backup as a picker would, to restore from. */
  withFile<Result>(
    backup: ListedBackup,
    task: (picked: PickedFile) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes backups at the owner's word, unless they hold more last copies than the list said. */
  remove(backups: readonly ListedBackup[]): Promise<void>;
  /** Stops waiting for the folder. */
  cancel(): Promise<void>;
  /** Silences the notice of many last copies until there are as many again. */
  dismissListPrompt(): Promise<void>;
}

function hasOtherLastCopies(now: ListedBackup, shown: ListedBackup | undefined): boolean {
  const fields = ["onlyCopyOf", "newestCopyOf"] as const;
  return fields.some((field) => now[field] !== "" && now[field] !== shown?.[field]);
}

/** The list calls a thing safe if a newer backup has it, which holds only while that one is there and whole. */
async function requireOtherCopies(
  deps: StoreDeps,
  catalog: BackupCatalog,
  backups: readonly ListedBackup[],
): Promise<void> {
  if ((await catalog.folder.getAccess()) !== "granted") {
    throw new UserFacingError("The backup folder cannot be reached.");
  }
  await catalog.forgetMissing();
  await updateList(deps, catalog);
  const shown = new Map(backups.map((backup) => [backup.address, backup]));
  const going = deps.state.getState().backup.listed.filter(({ address }) => shown.has(address));
  const hasChanged = going.some((now) => hasOtherLastCopies(now, shown.get(now.address)));

  const staying = new Set(going.flatMap(({ reliesOn }) => reliesOn));
  for (const { name } of going) staying.delete(name);
  const reliedOn = catalog.list().filter(({ name }) => staying.has(name));
  if (!hasChanged && (await catalog.verifyAll(reliedOn))) return;
  throw new UserFacingError(
    "A newer backup is damaged or has changed, so this one may hold more last copies. See what the list says now.",
  );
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
    async remove(backups) {
      await runner.interrupt();
      await runner.withCatalog(async (catalog) => {
        try {
          await requireOtherCopies(deps, catalog, backups);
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
