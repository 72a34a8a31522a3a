import { getErrorMessage } from "@/lib/errors";
import type { BackupFolder } from "@/platform/backup-folders.types";
import { CancelledError } from "@/services/backup/job";

import {
  selectIsFolderBackupIncomplete,
  selectNeedsFolderBackup,
  type AutomaticBackupFailure,
  type AutomaticBackupState,
} from "./backup-status";
import { createFolderWriter } from "./backup-to-folder";
import type { StoreDeps } from "./state";

export interface AutomaticBackupActions {
  /** False on iOS, and in browsers that cannot pick a folder. */
  isSupported: boolean;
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
}

export function createAutomaticBackup(deps: StoreDeps): AutomaticBackupActions {
  const { device, deviceState, state, fileQueue } = deps;
  const { backupFolders } = device;
  let signal = { aborted: false };
  let revisionAtLastCall: string | undefined;
  let revisionTried: string | undefined;
  let hasWritten = false;

  const setBackupState = (changes: Partial<AutomaticBackupState>): void =>
    state.setState({ backup: { ...state.getState().backup, ...changes } });

  function openFolder(): BackupFolder | undefined {
    const chosen = state.getState().local.backupFolder;
    return chosen ? backupFolders?.open(chosen.id) : undefined;
  }

  async function backUp(folder: BackupFolder): Promise<AutomaticBackupFailure | null> {
    const access = await folder.getAccess();
    if (access !== "granted") return { cause: access };
    const writer = createFolderWriter(deps, folder);
    await writer.forgetLostFiles();
    // The launch empties the cache, where the archive is built.
    await fileQueue(async () => undefined);
    // What made a file unreadable may have passed, so an incomplete backup is made again at a launch.
    const isRetry = !hasWritten && selectIsFolderBackupIncomplete(state.getState());
    if (isRetry || selectNeedsFolderBackup(state.getState())) {
      hasWritten = true;
      setBackupState({ isRunning: true });
      await writer.write(signal);
    }
    await writer.prune();
    return null;
  }

  async function describeFailure(
    folder: BackupFolder,
    error: unknown,
  ): Promise<AutomaticBackupFailure | null> {
    if (error instanceof CancelledError) return null;
    const access = await folder.getAccess().catch(() => "missing" as const);
    if (access !== "granted") return { cause: access };
    return { cause: "failed", message: getErrorMessage(error) };
  }

  async function run(): Promise<void> {
    await backupFolders?.withLock(async () => {
      const folder = openFolder();
      if (!folder) return;
      revisionTried = state.getState().snapshot?.revision;
      const failure = await backUp(folder).catch((error: unknown) =>
        describeFailure(folder, error),
      );
      setBackupState({ isRunning: false, failure });
    });
  }

  /** Stops a running backup first, so that its file is never listed under another folder. */
  async function setFolder(picked: { id: string; name: string } | null): Promise<void> {
    signal.aborted = true;
    await backupFolders?.withLock(async () => {
      signal = { aborted: false };
      const { local, today } = state.getState();
      const before = local.backupFolder;
      const files = before && before.id === picked?.id ? before.files : [];
      await deviceState.save({
        backupFolder: picked && { ...picked, files },
        copyElsewhereOn: local.copyElsewhereOn ?? today,
      });
      setBackupState({ failure: null });
    });
  }

  return {
    isSupported: backupFolders !== null,
    run,
    async runIfIdle() {
      const revision = state.getState().snapshot?.revision;
      const isIdle = revision === revisionAtLastCall;
      revisionAtLastCall = revision;
      // After a failure, the next try comes with a change, a return to the app or the owner's tap.
      if (isIdle && revision !== revisionTried && !state.getState().backup.isRunning) await run();
    },
    async chooseFolder() {
      const picked = await backupFolders?.pick(state.getState().local.backupFolder?.id ?? null);
      if (!picked) return;
      await setFolder(picked);
      await run();
    },
    async allowAccess() {
      await openFolder()?.requestAccess();
      await run();
    },
    turnOff: () => setFolder(null),
  };
}
