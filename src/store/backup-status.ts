import { isBackupDue, isCopyElsewhereDue } from "@/domain/backup-due";
import { wallTimeAt } from "@/domain/wall-clock";
import type { DeviceState, FolderBackup } from "@/schema/device-state";

import { selectHousehold, type StoreState } from "./state";

export type AutomaticBackupFailure =
  { cause: "missing" | "denied" } | { cause: "failed"; message: string };

/** What the automatic backup is doing. */
export interface AutomaticBackupState {
  isRunning: boolean;
  failure: AutomaticBackupFailure | null;
}

export const INITIAL_AUTOMATIC_BACKUP: AutomaticBackupState = { isRunning: false, failure: null };

export type LastBackup = DeviceState["lastBackups"][number];

/** The last backup of the present data, made by hand or automatically. */
export function selectLastBackup({ local, snapshot }: StoreState): LastBackup | undefined {
  return local.lastBackups.find(({ dataSet }) => dataSet === snapshot?.dataSet);
}

export function selectIsBackupCurrent(state: StoreState): boolean {
  return selectLastBackup(state)?.revision === state.snapshot?.revision;
}

/** The newest automatic backup that has read back. */
export function selectLastFolderBackup({ local }: StoreState): FolderBackup | undefined {
  return local.backupFolder?.files.find(({ address }) => address !== null);
}

/** Data without a vehicle is never backed up automatically, so it cannot push out good copies. */
export function selectNeedsFolderBackup(state: StoreState): boolean {
  return (
    selectHousehold(state).vehicles.length > 0 &&
    selectLastFolderBackup(state)?.revision !== state.snapshot?.revision
  );
}

/** Whether the automatic backup of the present data had to leave a file out. */
export function selectIsFolderBackupIncomplete(state: StoreState): boolean {
  const last = selectLastFolderBackup(state);
  return last !== undefined && last.leftOut !== null && last.revision === state.snapshot?.revision;
}

export type AutomaticStatus = "running" | "stopped" | "empty" | "due" | "incomplete" | "current";

export function selectAutomaticStatus(state: StoreState): AutomaticStatus {
  if (state.backup.isRunning) return "running";
  if (state.backup.failure) return "stopped";
  if (selectHousehold(state).vehicles.length === 0) return "empty";
  if (selectNeedsFolderBackup(state)) return "due";
  return selectIsFolderBackupIncomplete(state) ? "incomplete" : "current";
}

/** Whether to ask for a backup by hand. */
export function selectIsBackupDue(state: StoreState): boolean {
  if (state.local.backupFolder) return false;
  const at = selectLastBackup(state)?.at;
  const lastBackup = at
    ? { day: wallTimeAt(Date.parse(at), state.zone).day, isCurrent: selectIsBackupCurrent(state) }
    : null;
  const dismissedOn = state.local.backupNoticeDismissedOn;
  return isBackupDue(selectHousehold(state), { lastBackup, dismissedOn }, state.today);
}

export function selectIsCopyElsewhereDue(state: StoreState): boolean {
  const { backupFolder, copyElsewhereOn } = state.local;
  if (!backupFolder || selectHousehold(state).vehicles.length === 0) return false;
  return isCopyElsewhereDue(copyElsewhereOn, state.today);
}
