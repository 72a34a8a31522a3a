import { createSerialQueue } from "@/lib/serial-queue";
import type { BackupFolder } from "@/platform/backup-folders.types";
import type { Job } from "@/services/backup/job";

import { openCatalog, type BackupCatalog } from "./backup-catalog";
import type { AutomaticBackupState } from "./backup-status";
import type { StoreDeps } from "./state";

/** Lets one task at a time work on the backup folder. */
export interface FolderAccess {
  /** The chosen folder. An iPhone's is there with the switch off too. */
  open(): BackupFolder | undefined;
  /** Does nothing without a folder. */
  withCatalog(task: (catalog: BackupCatalog) => Promise<void>): Promise<void>;
  /** Cancels the running task without waiting for it, since a folder can stall, and starts none during `change`. */
  interrupt(change?: () => Promise<void>): Promise<void>;
}

export function createFolderAccess(deps: StoreDeps): FolderAccess {
  const { device, state, fileQueue } = deps;
  const { backupFolders } = device;
  const interruptions = createSerialQueue();
  let signal = { aborted: false };
  let releaseLock = (): void => undefined;

  const getChosenId = (): string | undefined => state.getState().local.backupFolder?.id;

  /** Another browser tab can change the folder too, which ends the task here. */
  function watchTask(): Job["signal"] {
    const [own, id] = [signal, getChosenId()];
    return {
      get aborted() {
        return own.aborted || getChosenId() !== id;
      },
    };
  }

  function open(): BackupFolder | undefined {
    const id = getChosenId() ?? backupFolders?.systemFolderId;
    return id ? backupFolders?.open(id) : undefined;
  }

  return {
    open,
    async withCatalog(task) {
      // The launch empties the cache, where archives are built and read.
      await fileQueue(async () => undefined);
      await backupFolders?.withLock(async () => {
        const folder = open();
        if (!folder || signal.aborted) return;
        const released = new Promise<void>((resolve) => (releaseLock = resolve));
        await Promise.race([task(openCatalog(deps, folder, watchTask())), released]).finally(() =>
          setBackupState(deps, { isRunning: false }),
        );
      });
    },
    interrupt: (change) =>
      interruptions(async () => {
        signal.aborted = true;
        releaseLock();
        try {
          await change?.();
        } finally {
          signal = { aborted: false };
        }
      }),
  };
}

export function setBackupState({ state }: StoreDeps, changes: Partial<AutomaticBackupState>): void {
  state.setState({ backup: { ...state.getState().backup, ...changes } });
}
