import type { DeviceState } from "@/storage/device-state";

import type { StoreState } from "./state";

export interface BackupProgress {
  /** Whether a backup that the owner started is under way. */
  isRunning: boolean;
}

export const INITIAL_BACKUP_PROGRESS: BackupProgress = { isRunning: false };

export function selectLastBackup({
  local,
  snapshot,
}: StoreState): DeviceState["lastBackups"][number] | undefined {
  return local.lastBackups.find(({ folder }) => folder === snapshot?.folder);
}

export function selectIsBackupCurrent(state: StoreState): boolean {
  return selectLastBackup(state)?.revision === state.snapshot?.revision;
}
