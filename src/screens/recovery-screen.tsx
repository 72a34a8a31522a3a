import type { ReactElement } from "react";

import { FoundBackupOffer } from "@/components/backup/found-backup-offer";
import { RestoreButton } from "@/components/backup/restore-button";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { confirm, runOrAlert } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { formatRecordCounts } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import type { Recovery } from "@/storage/repository.types";
import { selectHousehold } from "@/store/state";

import { ErrorScreen } from "./error-screen";

const CAUSES: Record<Recovery["cause"], string> = {
  missing: "The stored records were not found. This can pass, so try again first.",
  failed: "The system did not hand over the stored records. This can pass, so try again first.",
  damaged: "The stored records are damaged.",
  newer: "The records were saved by a newer version of this app. Update the app to open them.",
};

export function RecoveryScreen({
  recovery: { cause, spare },
}: {
  recovery: Recovery;
}): ReactElement {
  const { startup, state } = useAppStore();
  const zone = useStoreState(({ zone }) => zone);

  async function startEmpty(): Promise<void> {
    const confirmed = await confirm({
      title: "Start with no data?",
      body: "The spare copy, photos and attachments stay on this device, under Earlier data in Settings.",
      confirmLabel: "Start empty",
    });
    if (!confirmed) return;
    await startup.startEmpty();
    if (selectHousehold(state.getState()).vehicles.length > 0)
      showToast("Your data opened after all");
  }

  return (
    <ErrorScreen
      title="Your data did not open"
      message={`${CAUSES[cause]} Nothing has been changed.`}
      retry={startup.launch}
    >
      {spare && (
        <>
          <Button
            label="Use the spare copy"
            onPress={() => runOrAlert("The spare copy was not used", startup.recoverFromSpare)}
          />
          <AppText variant="caption" className="text-center">
            Saved {formatInstant(spare.savedAt, zone)}, with{" "}
            {formatRecordCounts(spare.household.vehicles.length, spare.household.deadlines.length)}.
          </AppText>
        </>
      )}
      <FoundBackupOffer />
      <RestoreButton />
      <Button
        label="Start empty"
        variant="danger"
        onPress={() => runOrAlert("Not started", startEmpty)}
      />
    </ErrorScreen>
  );
}
