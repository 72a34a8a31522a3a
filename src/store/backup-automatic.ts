import { getErrorMessage, logError, UserFacingError } from "@/lib/errors";
import type { BackupFolder } from "@/platform/backup-folders.types";
import type { PickedFile } from "@/platform/disk.types";
import { CancelledError } from "@/services/backup/job";
import { openBackupIndex } from "@/storage/backup-index";
import { DiskFullError } from "@/storage/free-space";

import { withFolderFile, type BackupCatalog } from "./backup-catalog";
import { createFolderAccess, setBackupState } from "./backup-folder-access";
import { findOtherFiles, listBackups, type ListCandidate } from "./backup-listing";
import { pruneBackups } from "./backup-pruning";
import {
  INITIAL_AUTOMATIC_BACKUP,
  selectIsFolderBackupIncomplete,
  selectLastBackups,
  selectLastCopyCount,
  selectLastFolderBackup,
  selectNeedsFolderBackup,
  type AutomaticBackupFailure,
  type ListedBackup,
} from "./backup-status";
import { backUpToFolder, FolderFullError } from "./backup-to-folder";
import type { StoreDeps } from "./state";

/** Writing a backup takes twice its size, so with less than this the one after it would fail. */
const SHORT_BELOW_BACKUPS = 3;

const SLOW_AFTER_TICKS = 3;

export interface AutomaticBackupActions {
  /** False in browsers that cannot pick a folder, and in Expo Go on iOS. */
  isSupported: boolean;
  /** True on an iPhone, whose one folder is part of the system's backup. Choosing it opens no picker. */
  hasSystemFolder: boolean;
  /** Resolves once the first backup is written or has failed. */
  chooseFolder(): Promise<void>;
  /** Asks a browser for the folder again. */
  allowAccess(): Promise<void>;
  /** The backups stay in the folder. */
  turnOff(): Promise<void>;
  /** Checks the folder, and backs up unless it has the present data. A failure goes to `state.backup`. */
  run(): Promise<void>;
  /** Runs once the data has changed and then stayed the same from one call to the next. */
  runIfIdle(): Promise<void>;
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

/** A cloud or a card can fail one read and pass the next. */
async function recheckDamaged(catalog: BackupCatalog): Promise<void> {
  for (const backup of catalog.list().filter(({ isDamaged }) => isDamaged)) {
    await catalog.verify(backup).catch((error: unknown) => logError("Checking a backup", error));
  }
}

/** The list calls a thing safe if a newer backup has it, which holds only while that one is whole. */
async function requireOtherCopies(
  catalog: BackupCatalog,
  going: readonly ListedBackup[],
): Promise<void> {
  const staying = new Set(going.flatMap(({ reliesOn }) => reliesOn));
  for (const { name } of going) staying.delete(name);
  if (await catalog.verifyAll(catalog.list().filter(({ name }) => staying.has(name)))) return;
  throw new UserFacingError(
    "A newer backup is damaged, so this one may hold more last copies. See what the list says now.",
  );
}

export function createAutomaticBackup(deps: StoreDeps): AutomaticBackupActions {
  const { device, deviceState, state } = deps;
  const { backupFolders, disk } = device;
  const hasSystemFolder = Boolean(backupFolders?.systemFolderId);
  const access = createFolderAccess(deps);
  let revisionAtLastCall: string | undefined;
  let revisionTried: string | undefined;
  let hasWritten = false;
  let stampVerified: string | undefined;
  let stateReviewed: string | undefined;
  let found: ListCandidate[] = [];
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

  async function updateList(catalog: BackupCatalog, readsOthers = hasSystemFolder): Promise<void> {
    const { folder, job } = catalog;
    const isGranted = (await folder.getAccess()) === "granted";
    const others = isGranted && readsOthers ? await findOtherFiles(deps, catalog) : found;
    const listed = isGranted ? await listBackups(deps, catalog, others) : [];
    const free = folder.isOnAppDisk ? await disk.freeBytes() : null;
    const size = selectLastFolderBackup(state.getState())?.size ?? 0;
    if (job.signal.aborted) return;
    found = others;
    setBackupState(deps, { listed, isSpaceShort: (free ?? Infinity) < SHORT_BELOW_BACKUPS * size });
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
      if (stateReviewed === undefined) await recheckDamaged(catalog);
      await pruneBackups(deps, catalog).catch((error: unknown) => logError("Pruning", error));
    }
    const reviewed = describeState();
    await updateList(catalog);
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

  /** The next tick makes up for a backup that this cuts short. */
  function interrupt(change?: () => Promise<void>): Promise<void> {
    revisionTried = stateReviewed = undefined;
    return access.interrupt(change);
  }

  const setFolder = (picked: { id: string; name: string } | null): Promise<void> =>
    interrupt(async () => {
      const { local, today, backup } = state.getState();
      const before = local.backupFolder;
      const isSame = before !== null && before.id === picked?.id;
      await deviceState.save({
        backupFolder: picked && { ...picked, files: isSame ? before.files : [] },
        // The backups in a folder that is left still count.
        ...(!isSame && { lastBackups: selectLastBackups(state.getState()), lastCopiesSeen: 0 }),
        copyElsewhereOn: local.copyElsewhereOn ?? today,
      });
      found = [];
      setBackupState(deps, {
        ...INITIAL_AUTOMATIC_BACKUP,
        listed: hasSystemFolder ? backup.listed : [],
      });
      if (isSame) return;
      for (const kind of ["own", "found"] as const) {
        await openBackupIndex(disk.documents, kind)
          .keepOnly([])
          .catch((error: unknown) => logError("Deleting the index of backups", error));
      }
    });

  const dismissListPrompt = (): Promise<void> =>
    deviceState.saveQuietly({ lastCopiesSeen: selectLastCopyCount(state.getState()) });

  return {
    isSupported: backupFolders !== null,
    hasSystemFolder,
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
    async chooseFolder() {
      const picked = await backupFolders?.pick(state.getState().local.backupFolder?.id ?? null);
      if (!picked) return;
      await setFolder(picked);
      await run();
    },
    async allowAccess() {
      await access.open()?.requestAccess();
      await run();
    },
    turnOff: () => setFolder(null),
    refreshList: () =>
      access
        .withCatalog(async (catalog) => {
          if ((await catalog.folder.getAccess()) === "granted") {
            await catalog.forgetMissing();
            await recheckDamaged(catalog);
          }
          revisionTried = undefined;
          await updateList(catalog, true);
        })
        .catch((error: unknown) => logError("Listing backups", error)),
    async withFile(backup, task) {
      const folder = access.open();
      if (!folder) throw new Error("No backup folder is chosen.");
      filesInUse++;
      return withFolderFile(folder, backup, task).finally(() => filesInUse--);
    },
    async remove(backups) {
      await interrupt();
      await access.withCatalog(async (catalog) => {
        try {
          await requireOtherCopies(catalog, backups);
          for (const backup of backups) {
            await catalog.advance();
            await catalog.folder.remove(backup);
            found = found.filter(({ address }) => address !== backup.address);
            await catalog.forget(backup);
          }
        } finally {
          await updateList(catalog);
        }
      });
      const after = state.getState();
      if (selectLastCopyCount(after) < after.local.lastCopiesSeen) await dismissListPrompt();
    },
    cancel: () => interrupt(),
    dismissListPrompt,
  };
}
