import type { Household } from "@/schema/current";

import { daysBetween, type Day } from "./calendar";

const BACKUP_EVERY_DAYS = 30;
const COPY_ELSEWHERE_EVERY_DAYS = 182;

/** Vehicles, deadlines and files together. Fewer are quicker to type again than to back up. */
const MIN_RECORDS_FOR_BACKUP = 3;

interface BackupHistory {
  lastBackup: { day: Day; isCurrent: boolean } | null;
  dismissedOn: Day | null;
}

export function isBackupDue(
  { vehicles, deadlines, files }: Household,
  { lastBackup, dismissedOn }: BackupHistory,
  today: Day,
): boolean {
  const isRecent = (day: Day | null): boolean =>
    day !== null && Math.abs(daysBetween(day, today)) < BACKUP_EVERY_DAYS;
  if (isRecent(dismissedOn) || vehicles.length === 0) return false;
  return lastBackup
    ? !lastBackup.isCurrent && !isRecent(lastBackup.day)
    : vehicles.length + deadlines.length + files.length >= MIN_RECORDS_FOR_BACKUP;
}

/** Automatic backups may lie on the phone itself, so twice a year a copy elsewhere is suggested. */
export function isCopyElsewhereDue(lastOn: Day | null, today: Day): boolean {
  return lastOn === null || Math.abs(daysBetween(lastOn, today)) >= COPY_ELSEWHERE_EVERY_DAYS;
}
