import { runOrAlert, showAlert, showDialog } from "@/components/ui/dialog";
import { withProgress } from "@/components/ui/progress-dialog";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { CancelledError } from "@/services/backup/job";
import { withFileUri } from "@/storage/file-store";
import type { CreatedBackup } from "@/store/backup-actions";
import type { AppStore } from "@/store/create-store";

import { acceptProblems } from "./file-problems";

type Way = "share" | "folder";

/** True once the owner is known to have the file. */
async function exportBackup(
  { device: { disk, sharing } }: AppStore,
  backup: CreatedBackup,
): Promise<boolean> {
  const { pickFolder } = sharing;
  const { name } = backup;

  const send = (way: Way): Promise<boolean> =>
    withFileUri(disk.cache, backup.path, async (uri) => {
      const file = { uri, name, mimeType: "application/zip" };
      if (way === "share") await sharing.share(file);
      const folder = way === "folder" ? await pickFolder?.() : null;
      if (folder) await withProgress("Saving the backup", () => folder.save(file), false);
      return Boolean(folder);
    }).catch(async (error: unknown) => {
      await showAlert("The file was not handed over", getErrorMessage(error));
      return false;
    });

  // The share sheet does not say whether the file was kept, so the owner is asked.
  for (let way: Way | "kept" | undefined = "share"; way;) {
    if (way === "kept" || (await send(way))) return true;
    way = await showDialog<Way | "kept">({
      title: "Did you keep the backup?",
      body: `The file is ${name} (${formatBytes(backup.size)}). Keep a copy away from this device. Anyone who holds the file can read it.`,
      buttons: [
        { value: "kept", label: "Yes, it is saved" },
        ...(pickFolder
          ? [{ value: "folder", label: "Save to folder", variant: "secondary" } as const]
          : []),
        {
          value: "share",
          label: pickFolder ? "Share again" : "Download again",
          variant: "secondary",
        },
      ],
      cancelLabel: "No",
    });
  }
  return false;
}

async function backUp(store: AppStore): Promise<void> {
  const { backups } = store;
  const problems = await withProgress("Checking your files", backups.checkFiles);
  if (!(await acceptProblems(problems, "Back up the rest"))) return;
  const backup = await withProgress("Creating the backup", (job) => backups.create(problems, job));
  if (!(await exportBackup(store, backup))) return;
  await backups.markSaved(backup);
  showToast("Backup saved");
}

export function startBackup(store: AppStore): Promise<void> {
  return runOrAlert("No backup was made", () =>
    backUp(store).catch((error: unknown) => {
      if (!(error instanceof CancelledError)) throw error;
    }),
  );
}
