import { logError } from "@/lib/errors";
import { openBackupIndex } from "@/storage/backup-index";

import { setBackupState } from "./backup-folder-access";
import { createBackupListActions, type BackupListActions } from "./backup-list-actions";
import { createBackupRunner, type BackupRunner } from "./backup-runner";
import { INITIAL_AUTOMATIC_BACKUP, selectLastBackups } from "./backup-status";
import type { StoreDeps } from "./state";

export interface AutomaticBackupActions
  extends BackupListActions, Pick<BackupRunner, "run" | "runIfIdle"> {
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
}

export function createAutomaticBackup(deps: StoreDeps): AutomaticBackupActions {
  const { device, deviceState, state } = deps;
  const { backupFolders, disk } = device;
  const hasSystemFolder = Boolean(backupFolders?.systemFolderId);
  const runner = createBackupRunner(deps);
  const { run, runIfIdle } = runner;

  const setFolder = (picked: { id: string; name: string } | null): Promise<void> =>
    runner.interrupt(async () => {
      const { local, today, backup } = state.getState();
      const before = local.backupFolder;
      const isSame = before !== null && before.id === picked?.id;
      await deviceState.save({
        backupFolder: picked && { ...picked, files: isSame ? before.files : [] },
        // The backups in a folder that is left still count.
        ...(!isSame && { lastBackups: selectLastBackups(state.getState()), lastCopiesSeen: 0 }),
        copyElsewhereOn: local.copyElsewhereOn ?? today,
      });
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

  return {
    ...createBackupListActions(deps, runner),
    isSupported: backupFolders !== null,
    hasSystemFolder,
    run,
    runIfIdle,
    async chooseFolder() {
      const picked = await backupFolders?.pick(state.getState().local.backupFolder?.id ?? null);
      if (!picked) return;
      await setFolder(picked);
      await run();
    },
    async allowAccess() {
      await runner.open()?.requestAccess();
      await run();
    },
    turnOff: () => setFolder(null),
  };
}
