import { partition } from "es-toolkit/array/partition";

import { judgeBackups, type RetentionCandidate } from "@/domain/backup-retention";
import { wallTimeAt } from "@/domain/wall-clock";
import type { FolderBackup } from "@/schema/device-state";

import type { BackupCatalog } from "./backup-catalog";
import { isUsableBackup } from "./backup-status";
import type { StoreDeps } from "./state";

export function toCandidate<Backup extends FolderBackup>(
  { device, state }: StoreDeps,
  catalog: BackupCatalog,
  backup: Backup,
): Backup & RetentionCandidate {
  const { at, address, dataSet } = backup;
  const isEarlier = state.getState().snapshot?.earlier.some((set) => set.dataSet === dataSet);
  return {
    ...backup,
    day: address === null ? null : wallTimeAt(Date.parse(at), device.clock.zone()).day,
    earlierSet: address !== null && isEarlier ? dataSet : null,
    readItems: () => catalog.readItems(backup),
  };
}

/** Deletes the backups that newer ones made needless. It does nothing unless the last write read back. */
export async function pruneBackups(deps: StoreDeps, catalog: BackupCatalog): Promise<void> {
  const { snapshot } = deps.state.getState();
  const [newest] = catalog.list();
  // Until a recovery has listed its leftovers, it is not known which sets there are.
  if (!snapshot || snapshot.hasLeftovers || !newest || !isUsableBackup(newest)) return;

  // A copy that was interrupted is judged last, so that nothing is pruned on its account.
  const ordered = partition(catalog.list(), ({ address }) => address !== null).flat();
  const candidates = ordered.map((backup) => toCandidate(deps, catalog, backup));
  const verdicts = await judgeBackups(candidates, catalog.folder.daysKept);

  // It may be whole all the same. Off the list it is never pruned, and shows as a found file.
  const interrupted = verdicts.find(({ backup, keptAs }) => backup.address === null && keptAs);
  if (interrupted) {
    await catalog.forget(interrupted.backup);
    return pruneBackups(deps, catalog);
  }

  const needless = verdicts.filter(({ keptAs }) => keptAs === null);
  for (const { backup, coveredBy } of needless) {
    if (!(await catalog.verifyAll([newest, ...coveredBy]))) return pruneBackups(deps, catalog);
    if (catalog.job.signal.aborted) return;
    await catalog.removeQuietly(backup);
  }
}
