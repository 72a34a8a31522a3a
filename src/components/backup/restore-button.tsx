import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";

import { ReminderSummary } from "@/components/reminders/reminder-summary";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { confirm, showAlert, showDialog } from "@/components/ui/dialog";
import { withProgress } from "@/components/ui/progress-dialog";
import { formatRecordCounts } from "@/domain/household";
import type { Household } from "@/format/current";
import { useAppStore } from "@/hooks/use-store";
import { getErrorMessage } from "@/lib/errors";
import { pluralize } from "@/lib/format";
import type { InspectedBackup } from "@/services/backup/inspect-backup";
import { CancelledError, InvalidBackupError } from "@/services/backup/job";
import type { AppStore } from "@/store/create-store";

import { acceptProblems } from "./file-problems";
import { RestoreSummary } from "./restore-summary";

/** Gives the restored data, or null if the owner backs out. */
async function confirmAndRestore(
  { backups, state }: AppStore,
  backup: InspectedBackup,
): Promise<Household | null> {
  const { snapshot, recovery, zone } = state.getState();
  const present = snapshot ?? recovery?.spare ?? null;
  const replaces = present !== null && present.household.vehicles.length > 0;
  const confirmed = await confirm({
    title: "Restore this backup?",
    body: <RestoreSummary manifest={backup.manifest} present={present} zone={zone} />,
    confirmLabel: replaces ? "Replace my data" : "Restore",
    variant: replaces ? "danger" : "primary",
  });
  if (!confirmed) return null;
  const staged = await withProgress("Unpacking the backup", (job) => backups.stage(backup, job));
  if (!(await acceptProblems(staged.problems, "Restore without them"))) return null;
  await withProgress("Restoring", () => backups.applyRestore(backup, staged), false);
  return staged.household;
}

async function restore(store: AppStore): Promise<void> {
  const { backups, device, reminders } = store;
  const picked = await device.pickers.pickAnyFile();
  if (!picked) return;
  const backup = await withProgress("Reading the backup", (job) => backups.inspect(picked, job));
  const restored = await confirmAndRestore(store, backup).finally(
    () => void backups.release(backup),
  );
  if (!restored) return;

  // The result counts the reminders, so it waits for them, but not for an answer to the prompt.
  await withProgress("Restoring", reminders.settled, false);
  void reminders.askOnce();
  await showDialog({
    title: "Backup restored",
    body: (
      <>
        <AppText>{`${formatRecordCounts(restored.vehicles.length, restored.deadlines.length)}, with ${pluralize(restored.attachments.length, "attachment")}.`}</AppText>
        <ReminderSummary />
      </>
    ),
    cancelLabel: "Done",
  });
}

async function explainFailure(error: unknown): Promise<void> {
  if (error instanceof CancelledError) return;
  const title = error instanceof InvalidBackupError ? "Not a valid backup" : "Nothing was restored";
  await showAlert(
    title,
    `${getErrorMessage(error).replace(/\.?$/, ".")} Your data has not changed.`,
  );
}

export function RestoreButton(): ReactElement {
  const store = useAppStore();
  return (
    <Button
      label="Restore backup"
      icon={ArchiveRestore}
      onPress={() => restore(store).catch(explainFailure)}
    />
  );
}
