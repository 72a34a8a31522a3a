import type { BackupItem } from "@/schema/backup-item";

import type { Day } from "./calendar";

export interface RetentionCandidate {
  /** Null for a backup that does not stand for its day. */
  day: Day | null;
  /** Names the set of earlier data that it is a backup of, if any. */
  earlierSet: string | null;
  /** True for one that stays whatever its verdict, since this installation did not write it. */
  isFound?: boolean;
  /** Gives null if the backup cannot be read. */
  readItems(): Promise<readonly BackupItem[] | null>;
}

export interface Verdict<Backup> {
  backup: Backup;
  /** Null if it may be pruned. */
  keptAs: "unreadable" | "recent" | "earlier data" | "last copy" | null;
  /** What it holds and no newer kept backup does, each with the next older one that stays and has it. */
  lastCopies: (BackupItem & { olderCopy?: Backup })[];
  /** The newer backups that hold the rest. Pruning it is safe only while they are whole. */
  coveredBy: Set<Backup>;
}

/**
 * Keeps the newest backup of each of the last days on which one was made and of each earlier set,
 * and any that holds something that no newer kept backup does. The backups come newest first as
 * written, and no date is compared with another, so a wrong clock deletes nothing.
 */
export async function judgeBackups<Backup extends RetentionCandidate>(
  backups: readonly Backup[],
  daysKept: number,
): Promise<Verdict<Backup>[]> {
  const verdicts: Verdict<Backup>[] = [];
  const newestCopies = new Map<string, { backup: Backup; item: { olderCopy?: Backup } }>();
  const days = new Set<Day>();
  const sets = new Set<string>();

  for (const backup of backups) {
    const items = await backup.readItems();
    if (!items) {
      verdicts.push({ backup, keptAs: "unreadable", lastCopies: [], coveredBy: new Set() });
      continue;
    }
    const covered = items.flatMap(({ key }) => newestCopies.get(key) ?? []);
    const lastCopies = items
      .filter(({ key }) => !newestCopies.has(key))
      .map((item) => ({ ...item, olderCopy: undefined }));
    for (const item of lastCopies) newestCopies.set(item.key, { backup, item });

    const { day, earlierSet } = backup;
    let keptAs: Verdict<Backup>["keptAs"] = lastCopies.length > 0 ? "last copy" : null;
    if (earlierSet !== null && !sets.has(earlierSet)) {
      sets.add(earlierSet);
      keptAs = "earlier data";
    }
    if (day !== null && !days.has(day) && days.size < daysKept) {
      days.add(day);
      keptAs = "recent";
    }
    if (keptAs || backup.isFound) for (const { item } of covered) item.olderCopy ??= backup;
    const coveredBy = new Set(covered.map((copy) => copy.backup));
    verdicts.push({ backup, keptAs, lastCopies, coveredBy });
  }
  return verdicts;
}
