import CircleCheck from "lucide-react-native/icons/circle-check";

import { RestoredReminders } from "@/components/reminders/reminder-summary";
import { Callout } from "@/components/ui/callout";
import { showAlert, showDialog } from "@/components/ui/dialog";
import { withProgress } from "@/components/ui/progress-dialog";
import { formatRecordCounts } from "@/domain/household";
import { getErrorMessage } from "@/lib/errors";
import { pluralize } from "@/lib/format";
import type { PickedFile } from "@/platform/disk.types";
import type { Household } from "@/schema/current";
import { CancelledError, InvalidBackupError } from "@/services/backup/job";
import type { RestorePrompts } from "@/store/backup-restore";
import type { AppStore } from "@/store/create-store";

import { ADD_MISSING_PROMPTS, showAdded } from "./add-missing-flow";
import { RestoreSummary } from "./restore-summary";

const PROMPTS: RestorePrompts = {
  ...ADD_MISSING_PROMPTS,
  async confirmRestore(preview) {
    const replaces = (preview.present?.household.vehicles.length ?? 0) > 0;
    const variant = replaces ? "primary" : "secondary";
    const add = preview.canAdd
      ? [{ value: "add", label: "Add what is missing", variant } as const]
      : [];
    const answer = await showDialog<true | "add">({
      title: "Restore this backup?",
      body: <RestoreSummary preview={preview} />,
      buttons: replaces
        ? [...add, { value: true, label: "Replace my data", variant: "danger" }]
        : [{ value: true, label: "Restore" }, ...add],
    });
    return answer ?? false;
  },
};

async function showRestored(household: Household): Promise<void> {
  const { vehicles, deadlines, attachments, documents } = household;
  const records = formatRecordCounts(vehicles.length, deadlines.length);
  const files = [
    pluralize(attachments.length, "attachment"),
    ...(documents.length > 0 ? [pluralize(documents.length, "document")] : []),
  ];
  await showDialog({
    title: "Backup restored",
    body: (
      <>
        <Callout
          tone="success"
          icon={CircleCheck}
          title={`${records}, with ${files.join(" and ")}.`}
        />
        <RestoredReminders />
      </>
    ),
    cancelLabel: "Done",
  });
}

async function showFailure(error: unknown): Promise<null> {
  if (!(error instanceof CancelledError)) {
    await showAlert(
      error instanceof InvalidBackupError ? "Not a valid backup" : "Nothing was restored",
      `${getErrorMessage(error)} Your data has not changed.`,
    );
  }
  return null;
}

/** Restores a backup, or adds from it, with all the dialogs. Without a file, the owner picks one. Never rejects. */
export async function startRestore(store: AppStore, picked?: PickedFile): Promise<void> {
  const { backups, reminders } = store;
  const running = picked ? backups.restore(picked, PROMPTS) : backups.pickAndRestore(PROMPTS);
  const result = await running.catch(showFailure);
  if (!result) return;
  if ("added" in result) return showAdded(store, result.added);
  // The result counts the reminders, so it waits for them, but not for an answer to the prompt.
  await withProgress("Restoring", reminders.settled, false);
  void reminders.askOnce();
  await showRestored(result.restored);
}
