import { groupBy } from "es-toolkit/array/groupBy";

import { daysBetween, type Day } from "./calendar";

const RECENT_DAYS_KEPT = 3;
const OLD_AFTER_DAYS = 30;

interface DatedBackup {
  day: Day;
  /** False if it had to leave a file out. */
  isComplete: boolean;
  /** Names the set of earlier data that it is a backup of, if any. */
  earlierSet?: string | null;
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
    // The oldest of the younger ones takes that place when it turns 30 days old.
    newestOfEachDay.findLast((backup) => !isOld(backup)),
    // Each set of data keeps its own, so that restoring a wrong file pushes out nothing of the real one.
    ...Object.values(groupBy(backups, ({ earlierSet }) => earlierSet ?? "")).flatMap((ofSet) => [
      ofSet[0],
      // It may hold the only good copy of a file that has since been damaged.
      ofSet.find(({ isComplete }) => isComplete),
    ]),
  ];
  return new Set(kept.filter((backup) => backup !== undefined));
}
