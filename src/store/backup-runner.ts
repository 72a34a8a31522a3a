import { getErrorMessage, logError } from "@/lib/errors";
import type { BackupFolder } from "@/platform/backup-folders.types";
import { CancelledError } from "@/services/backup/job";
import { DiskFullError } from "@/storage/free-space";

import type { BackupCatalog } from "./backup-catalog";
import { createFolderAccess, setBackupState, type FolderAccess } from "./backup-folder-access";
import { updateList } from "./backup-listing";
import { pruneBackups } from "./backup-pruning";
import {
  selectIsFolderBackupIncomplete,
  selectLastFolderBackup,
  selectNeedsFolderBackup,
  type AutomaticBackupFailure,
} from "./backup-status";
import { backUpToFolder, FolderFullError } from "./backup-to-folder";
import type { StoreDeps } from "./state";

const SLOW_AFTER_TICKS = 3;

/** Decides when the folder is checked, written to, pruned and listed. */
export interface BackupRunner extends FolderAccess {
  /** Checks the folder, and backs up unless it has the present data. A failure goes to `state.backup`. */
  run(): Promise<void>;
  /** Runs once the data has changed and then stayed the same from one call to the next. */
  runIfIdle(): Promise<void>;
  /** Has the next idle call run, though the data is the same. */
  requestRun(): void;
  withoutPruning<Result>(task: () => Promise<Result>): Promise<Result>;
}

async function describeFailure(
  folder: BackupFolder,
  error: unknown,
): Promise<AutomaticBackupFailure | null> {
  if (error instanceof CancelledError) return null;
  const access = await folder.getAccess().catch(() => "missing" as const);
  if (access !== "granted") return { cause: access };
  const isFull =
    error instanceof FolderFullError || (folder.isOnAppDisk && error instanceof DiskFullError);
  return { cause: isFull ? "full" : "failed", message: getErrorMessage(error) };
}

export function createBackupRunner(deps: StoreDeps): BackupRunner {
  const { state } = deps;
  const access = createFolderAccess(deps);
  let revisionAtLastCall: string | undefined;
  let revisionTried: string | undefined;
  let hasWritten = false;
  let stampVerified: string | undefined;
  let stateReviewed: string | undefined;
  let filesInUse = 0;
  let runsUnderWay = 0;
  let ticksWaited = 0;

  /** Reading it all takes a while, so that happens once in a launch, and when the file seems changed. */
  async function verifyNewest(catalog: BackupCatalog): Promise<void> {
    const newest = selectLastFolderBackup(state.getState());
    if (!newest) return;
    const stamp = `${newest.name} ${await catalog.folder.getStamp(newest.address)}`;
    if (stamp !== stampVerified && !(await catalog.verify(newest))) return verifyNewest(catalog);
    stampVerified = stamp;
  }

  async function backUp(catalog: BackupCatalog): Promise<AutomaticBackupFailure | null> {
    const cause = await catalog.folder.getAccess();
    if (cause !== "granted") return { cause };
    await catalog.forgetMissing();
    const verify = (): Promise<void> =>
      verifyNewest(catalog).catch((error: unknown) => logError("Checking the last backup", error));
    if (!selectNeedsFolderBackup(state.getState())) await verify();
    // What made a file unreadable may have passed, so an incomplete backup is made again at a launch.
    const isRetry = !hasWritten && selectIsFolderBackupIncomplete(state.getState());
    if (isRetry || selectNeedsFolderBackup(state.getState())) {
      hasWritten = true;
      if (catalog.job.signal.aborted) return null;
      setBackupState(deps, { isRunning: true });
      await backUpToFolder(deps, catalog).finally(verify);
    }
    return null;
  }

  /** Prunes and lists, unless nothing that decides either has changed. */
  async function review(
    catalog: BackupCatalog,
    failure: AutomaticBackupFailure | null,
  ): Promise<void> {
    function describeState(): string {
      const { revision, earlier, hasLeftovers } = state.getState().snapshot ?? {};
      return JSON.stringify([catalog.list(), revision, earlier, hasLeftovers, failure, filesInUse]);
    }
    if (describeState() === stateReviewed) return;
    // A full folder is pruned too, since that may be what makes room.
    if (filesInUse === 0 && (await catalog.folder.getAccess()) === "granted") {
      if (stateReviewed === undefined) await catalog.recheckDamaged();
      await pruneBackups(deps, catalog).catch((error: unknown) => logError("Pruning", error));
    }
    const reviewed = describeState();
    await updateList(deps, catalog);
    if (catalog.job.signal.aborted || state.getState().isLocalUnreadable) return;
    await catalog.index.keepOnly(catalog.list().map(({ name }) => name));
    stateReviewed = reviewed;
  }

  async function backUpAndReview(catalog: BackupCatalog): Promise<void> {
    const { local, snapshot } = state.getState();
    revisionTried = snapshot?.revision;
    const failure =
      local.backupFolder &&
      (await backUp(catalog).catch((error: unknown) => describeFailure(catalog.folder, error)));
    if (catalog.job.signal.aborted) return;
    setBackupState(deps, { failure });
    await review(catalog, failure).catch((error: unknown) => logError("Listing backups", error));
  }

  async function run(): Promise<void> {
    runsUnderWay++;
    try {
      await access.withCatalog(backUpAndReview);
    } finally {
      runsUnderWay--;
      ticksWaited = 0;
      if (state.getState().backup.isSlow) setBackupState(deps, { isSlow: false });
    }
  }

  return {
    ...access,
    interrupt(change) {
      // The next tick makes up for a backup that this cuts short.
      revisionTried = stateReviewed = undefined;
      return access.interrupt(change);
    },
    run,
    async runIfIdle() {
      const revision = state.getState().snapshot?.revision;
      const isIdle = revision === revisionAtLastCall;
      revisionAtLastCall = revision;
      if (runsUnderWay > 0) {
        if (++ticksWaited === SLOW_AFTER_TICKS) setBackupState(deps, { isSlow: true });
        return;
      }
      // After a failure, the next try comes with a change, a return to the app or the owner's tap.
      if (isIdle && revision !== revisionTried) await run();
    },
    requestRun() {
      revisionTried = undefined;
    },
    withoutPruning(task) {
      filesInUse++;
      return task().finally(() => filesInUse--);
    },
  };
}
