import { daysBetween, type Day } from "./calendar";

const RECENT_DAYS_KEPT = 3;
const OLD_AFTER_DAYS = 30;

interface DatedBackup {
  day: Day;
  /** False if it had to leave a file out. */
  isComplete: boolean;
}

/** The automatic backups to keep. They come newest first as written, since a clock can be wrong. */
export function selectBackupsToKeep<Backup extends DatedBackup>(
  backups: readonly Backup[],
  today: Day,
): Set<Backup> {
  const newestOfEachDay = backups.filter(
    (backup) => backups.find(({ day }) => day === backup.day) === backup,
  );
  const isOld = ({ day }: Backup): boolean => Math.abs(daysBetween(day, today)) >= OLD_AFTER_DAYS;
  const kept = [
    ...newestOfEachDay.slice(0, RECENT_DAYS_KEPT),
    newestOfEachDay.find(isOld),
    // Unless one is left to age, none would ever become old.
    newestOfEachDay.findLast((backup) => !isOld(backup)),
    // It may hold the only good copy of a file that has since been damaged.
    backups.find(({ isComplete }) => isComplete),
  ];
  return new Set(kept.filter((backup) => backup !== undefined));
}
