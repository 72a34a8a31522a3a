import type { MissingItem } from "@/domain/find-missing";
import { logError } from "@/lib/errors";
import type { PickedFile } from "@/platform/disk.types";
import { STORE_VERSION, type Household } from "@/schema/current";
import { inspectBackup } from "@/services/backup/inspect-backup";
import { CancelledError } from "@/services/backup/job";
import type { Manifest } from "@/services/backup/manifest";
import { createBackupSource } from "@/services/backup/record-source";
import { stageBackup, type NewPath, type StagedBackup } from "@/services/backup/stage-backup";
import { newFilePath } from "@/storage/file-store";
import { openPickedFile } from "@/storage/picked-file";

import { addMissingFrom, type AddMissingPrompts } from "./add-missing";
import { recordBackup } from "./backup-archive";
import { selectLastBackup } from "./backup-status";
import type { StoreDeps } from "./state";

/** What the owner needs to know before a restore. */
export interface RestorePreview {
  manifest: Manifest;
  /** What it would replace. On the recovery screen, that is the spare copy if there is one. */
  present: { household: Household; changedAt: string } | null;
  /** "unknown" if the backup is dated in the future, so that dates say nothing. */
  hasNewerChanges: boolean | "unknown";
  isFromNewerApp: boolean;
  /** False on the recovery screen, where there is no data to add to. */
  canAdd: boolean;
}

export interface RestorePrompts extends AddMissingPrompts {
  /** Whether to replace the data, or "add" to keep it and add what is missing. */
  confirmRestore(preview: RestorePreview): Promise<boolean | "add">;
}

export type RestoreResult = { restored: Household } | { added: MissingItem[] };

function isNewerVersion(version: string, than: string): boolean {
  const toNumbers = (text: string): number[] =>
    text.split(".", 3).map((part) => Number.parseInt(part, 10) || 0);
  const known = toNumbers(than);
  const differences = toNumbers(version).map((part, index) => part - (known[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

function previewRestore({ device, state }: StoreDeps, manifest: Manifest): RestorePreview {
  const { snapshot, recovery } = state.getState();
  const present = snapshot ?? recovery?.spare ?? null;
  const last = selectLastBackup(state.getState());
  const createdAt = Date.parse(manifest.createdAt);
  function hasNewerChanges(): RestorePreview["hasNewerChanges"] {
    if (!present) return false;
    // If this is the data's own last backup, a new revision proves a change even with a wrong clock.
    if (last?.at === manifest.createdAt && last.revision !== present.revision) return true;
    if (Date.parse(present.changedAt) > createdAt) return true;
    return createdAt > device.clock.now() && last?.at !== manifest.createdAt ? "unknown" : false;
  }
  return {
    manifest,
    present,
    canAdd: snapshot !== null,
    hasNewerChanges: hasNewerChanges(),
    isFromNewerApp:
      manifest.recordsVersion > STORE_VERSION ||
      isNewerVersion(manifest.appVersion, device.appVersion),
  };
}

async function commitRestore(
  deps: StoreDeps,
  dataSet: string,
  { createdAt }: Manifest,
  { household, problems }: StagedBackup,
): Promise<void> {
  const { device, repository } = deps;
  const revision = device.newId();
  const changedAt = new Date(Math.min(Date.parse(createdAt), device.clock.now())).toISOString();
  await repository.restore({ dataSet, household, revision, changedAt });
  // A damaged archive is no safety net, so it does not count as this data's backup.
  if (problems.length > 0) return;
  await recordBackup(deps, { dataSet, revision, at: createdAt, leftOut: null });
}

/** Replaces the data, or adds to it, in one commit. Backing out rejects with CancelledError. */
export async function restoreBackup(
  deps: StoreDeps,
  picked: PickedFile,
  prompts: RestorePrompts,
): Promise<RestoreResult> {
  const { withProgress, confirmRestore, acceptProblems } = prompts;
  const { device, repository, fileQueue } = deps;
  const dataSet = repository.newDataSet();
  const newPath: NewPath = (extension) => newFilePath(dataSet, device.newId(), extension);
  let closeFile = async (): Promise<void> => undefined;
  try {
    const backup = await withProgress("Reading the backup", (job) =>
      fileQueue(async () => {
        const { source, close } = await openPickedFile(device, picked);
        closeFile = close;
        return inspectBackup(device, source, dataSet, job);
      }),
    );
    const answer = await confirmRestore(previewRestore(deps, backup.manifest));
    if (!answer) throw new CancelledError();
    if (answer === "add") {
      return { added: await addMissingFrom(deps, createBackupSource(device, backup), prompts) };
    }
    const staged = await withProgress("Unpacking the backup", (job) =>
      fileQueue(() => stageBackup(device, backup, newPath, job)),
    );
    if (staged.problems.length > 0 && !(await acceptProblems(staged.problems))) {
      throw new CancelledError();
    }
    await withProgress(
      "Restoring",
      () => commitRestore(deps, dataSet, backup.manifest, staged),
      false,
    );
    return { restored: staged.household };
  } finally {
    await closeFile();
    await repository
      .abandon([dataSet])
      .catch((error: unknown) => logError("Clearing up after a restore", error));
  }
}
