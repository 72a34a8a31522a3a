import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import { RestoredReminders } from "@/components/reminders/reminder-summary";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { confirm, showAlert, showDialog } from "@/components/ui/dialog";
import { withProgress } from "@/components/ui/progress-dialog";
import { formatRecordCounts } from "@/domain/household";
import { useAppStore } from "@/hooks/use-store";
import { getErrorMessage } from "@/lib/errors";
import { pluralize } from "@/lib/format";
import type { Household } from "@/schema/current";
import { CancelledError, InvalidBackupError } from "@/services/backup/job";
import type { RestorePrompts } from "@/store/backup-restore";

import { acceptProblems } from "./file-problems";
import { RestoreSummary } from "./restore-summary";

const PROMPTS: RestorePrompts = {
  withProgress,
  acceptProblems: (problems) => acceptProblems(problems, "Restore the rest"),
  confirmRestore(preview) {
    const replaces = (preview.present?.household.vehicles.length ?? 0) > 0;
    return confirm({
      title: "Restore this backup?",
      body: <RestoreSummary preview={preview} />,
      confirmLabel: replaces ? "Replace my data" : "Restore",
      variant: replaces ? "danger" : "primary",
    });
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

export function RestoreButton(): ReactElement {
  const { backups, reminders } = useAppStore();

  async function restore(): Promise<void> {
    const restored = await backups.pickAndRestore(PROMPTS).catch(showFailure);
    if (!restored) return;
    // The result counts the reminders, so it waits for them, but not for an answer to the prompt.
    await withProgress("Restoring", reminders.settled, false);
    void reminders.askOnce();
    await showRestored(restored);
  }

  return <Button label="Restore backup" icon={ArchiveRestore} onPress={restore} />;
}
