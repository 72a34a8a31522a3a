import { isBackupDue, isCopyElsewhereDue } from "@/domain/backup-due";
import type { Verdict } from "@/domain/backup-retention";
import { wallTimeAt } from "@/domain/wall-clock";
import type { DeviceState, FolderBackup } from "@/schema/device-state";

import { selectHousehold, type StoreState } from "./state";

/** With "full", deleting backups would make room. */
export type AutomaticBackupFailure =
  { cause: "missing" | "denied" } | { cause: "full" | "failed"; message: string };

/** A backup in the folder, as the owner sees it. */
export interface ListedBackup extends Pick<Verdict<unknown>, "keptAs"> {
  name: string;
  address: string;
  /** These two are null for a found file that cannot be read. */
  at: string | null;
  size: number | null;
  /** True if this installation has no record of writing it. */
  isFound: boolean;
  /** What neither the device nor a newer backup has, in words, by whether an older backup has it. */
  onlyCopyOf: string;
  newestCopyOf: string;
  /** The addresses of the backups that hold the rest, or an older copy. */
  reliesOn: readonly string[];
}

/** What the automatic backup is doing. */
export interface AutomaticBackupState {
  isRunning: boolean;
  /** True once a run has lasted half a minute, as with a stalled folder. */
  isSlow: boolean;
  failure: AutomaticBackupFailure | null;
  /** Newest first, and the found ones last. */
  listed: readonly ListedBackup[];
  /** The addresses of the found backups that failed their last check. */
  damagedFound: readonly string[];
  isSpaceShort: boolean;
}

export const INITIAL_AUTOMATIC_BACKUP: AutomaticBackupState = {
  isRunning: false,
  isSlow: false,
  failure: null,
  listed: [],
  damagedFound: [],
  isSpaceShort: false,
};

export type LastBackup = DeviceState["lastBackups"][number];

/** An automatic backup that has read back, and is not known to be damaged since. */
export type UsableBackup = FolderBackup & { address: string };

export function isUsableBackup(backup: FolderBackup): backup is UsableBackup {
  return backup.address !== null && !backup.isDamaged;
}

/** An automatic backup counts only while its file does, so it is looked up in the folder's list. */
function findLastBackup(
  { local, backup, snapshot }: StoreState,
  dataSet?: string,
): LastBackup | undefined {
  const files = local.backupFolder?.files ?? [];
  const noted = local.lastBackups.find((last) => last.dataSet === dataSet);
  if (backup.failure?.cause === "missing") {
    return files.some(({ at }) => at === noted?.at) ? undefined : noted;
  }
  const automatic = files.find((file) => file.dataSet === dataSet && isUsableBackup(file));
  if (!automatic || !noted) return automatic ?? noted;
  const byDate = automatic.at > noted.at ? [automatic, noted] : [noted, automatic];
  // A clock can be wrong, and a revision cannot.
  return byDate.find(({ revision }) => revision === snapshot?.revision) ?? byDate[0];
}

/** The last backup of the present data, made by hand or automatically. */
export function selectLastBackup(state: StoreState): LastBackup | undefined {
  return findLastBackup(state, state.snapshot?.dataSet);
}

/** The same for the present data and each earlier set. */
export function selectLastBackups(state: StoreState): LastBackup[] {
  const { snapshot, local } = state;
  if (!snapshot) return local.lastBackups;
  return [snapshot, ...snapshot.earlier].flatMap((set) => findLastBackup(state, set.dataSet) ?? []);
}

export function selectIsBackupCurrent(state: StoreState): boolean {
  return selectLastBackup(state)?.revision === state.snapshot?.revision;
}

export function selectLastFolderBackup({ local }: StoreState): UsableBackup | undefined {
  return local.backupFolder?.files.find(isUsableBackup);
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

export function selectIsFolderBackupLate(state: StoreState): boolean {
  return state.backup.isSlow && state.local.backupFolder !== null && selectNeedsFolderBackup(state);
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

const LAST_COPIES_UNMENTIONED = 5;

/** How many backups would be pruned if they did not hold a last copy. */
export function selectLastCopyCount({ backup }: StoreState): number {
  return backup.listed.filter(({ keptAs, isFound }) => keptAs === "last copy" && !isFound).length;
}

/** Why the owner should look through the list of backups, if at all. */
export function selectBackupListPrompt(state: StoreState): "space" | "many" | null {
  const { failure, isSpaceShort, listed } = state.backup;
  if ((isSpaceShort || failure?.cause === "full") && listed.length > 1) return "space";
  const unseen = selectLastCopyCount(state) - state.local.lastCopiesSeen;
  return unseen > LAST_COPIES_UNMENTIONED ? "many" : null;
}
