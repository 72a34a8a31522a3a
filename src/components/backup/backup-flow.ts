import { runOrAlert, showAlert, showDialog } from "@/components/ui/dialog";
import { withProgress } from "@/components/ui/progress-dialog";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { CancelledError } from "@/services/backup/job";
import type { BackupPrompts, HandOverAnswer } from "@/store/backup-actions";
import type { AppStore } from "@/store/create-store";

import { acceptProblems } from "./file-problems";

const createPrompts = (noun: "backup" | "zip"): BackupPrompts => ({
  withProgress,
  acceptProblems: (problems) => acceptProblems(problems, "Back up the rest"),
  showHandOverError: (error) => showAlert("The file was not handed over", getErrorMessage(error)),
  async askIfKept({ name, size }, canSaveToFolder) {
    const answer = await showDialog<HandOverAnswer>({
      title: `Did you keep the ${noun}?`,
      body: `The file is ${name} (${formatBytes(size)}). Keep a copy away from this device. Anyone who holds the file can read it.`,
      buttons: [
        { value: "kept", label: "Yes, it is saved" },
        ...(canSaveToFolder
          ? [{ value: "folder", label: "Save to folder", variant: "secondary" } as const]
          : []),
        {
          value: "share",
          label: canSaveToFolder ? "Share again" : "Download again",
          variant: "secondary",
        },
      ],
      cancelLabel: "No",
      isDismissible: false,
    });
    return answer ?? "not kept";
  },
});

/** Like `runOrAlert`, for a task that the owner may back out of. */
export function runCancellable(failureTitle: string, task: () => Promise<void>): Promise<void> {
  return runOrAlert(failureTitle, () =>
    task().catch((error: unknown) => {
      if (!(error instanceof CancelledError)) throw error;
    }),
  );
}

/** Creates a backup with its dialogs. Never rejects. */
export function startBackup({ backups }: AppStore): Promise<void> {
  return runCancellable("No backup was made", async () => {
    if (await backups.create(createPrompts("backup"))) showToast("Backup saved");
  });
}

export function startSavingEarlierFiles({ backups }: AppStore, dataSet: string): Promise<void> {
  return runCancellable("The files were not saved", async () => {
    if (await backups.saveEarlierFiles(dataSet, createPrompts("zip"))) showToast("Files saved");
  });
}
