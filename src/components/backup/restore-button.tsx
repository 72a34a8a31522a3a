import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";

import { ReminderSummary } from "@/components/reminders/reminder-summary";
import { Button } from "@/components/ui/button";
import { AppText } from "@/components/ui/app-text";
import { showDialog, confirm, showAlert } from "@/components/ui/dialog";
import { withProgress } from "@/components/ui/progress-dialog";
import { describeSize, type Household } from "@/domain/household";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useTracker } from "@/hooks/use-tracker";
import { countOf } from "@/lib/format";
import { messageOf } from "@/lib/refusal";
import type { InspectedBackup } from "@/services/backup/inspect-backup";
import { Cancelled, InvalidBackup } from "@/services/backup/job";
import type { Tracker } from "@/store/tracker";

import { acceptProblems } from "./file-problems";
import { RestoreSummary } from "./restore-summary";

/** Gives the restored data, or null if the owner backs out. */
async function confirmAndRestore(
  { backups, state }: Tracker,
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
  await withProgress("Restoring", () => backups.swapIn(backup, staged), false);
  return staged.household;
}

async function restore(tracker: Tracker): Promise<void> {
  const { backups, device, reminders } = tracker;
  const picked = await device.pickers.pickAnyFile();
  if (!picked) return;
  const backup = await withProgress("Reading the backup", (job) => backups.inspect(picked, job));
  const restored = await confirmAndRestore(tracker, backup).finally(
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
        <AppText>{`${describeSize(restored.vehicles.length, restored.deadlines.length)}, with ${countOf(restored.attachments.length, "attachment")}.`}</AppText>
        <ReminderSummary />
      </>
    ),
    cancelLabel: "Done",
  });
}

async function explainFailure(error: unknown): Promise<void> {
  if (error instanceof Cancelled) return;
  const title = error instanceof InvalidBackup ? "Not a valid backup" : "Nothing was restored";
  await showAlert(title, `${messageOf(error).replace(/\.?$/, ".")} Your data has not changed.`);
}

export function RestoreButton(): ReactElement {
  const tracker = useTracker();
  const [run] = useExclusiveTask(() => restore(tracker).catch(explainFailure));
  return <Button label="Restore backup" icon={ArchiveRestore} onPress={() => void run()} />;
}
