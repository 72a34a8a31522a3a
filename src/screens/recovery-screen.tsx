import type { ReactElement } from "react";

import { RestoreButton } from "@/components/backup/restore-button";
import { Button } from "@/components/ui/button";
import { AppText } from "@/components/ui/app-text";
import { runOrAlert, confirm } from "@/components/ui/dialog";
import { formatRecordCounts } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import type { Recovery } from "@/storage/repository.types";

import { ErrorScreen } from "./error-screen";

const CAUSES: Record<Recovery["cause"], string> = {
  missing: "The stored records were not found. This can pass, so try again first.",
  damaged: "The stored records could not be read. This can pass, so try again first.",
  newer: "The records were saved by a newer version of this app. Update the app to open them.",
};

export function RecoveryScreen({
  recovery: { cause, detail, spare },
}: {
  recovery: Recovery;
}): ReactElement {
  const { startup } = useAppStore();
  const zone = useStoreState((state) => state.zone);

  async function startEmpty(): Promise<void> {
    const confirmed = await confirm({
      title: "Start with no data?",
      body: "The records that cannot be read will be replaced. Photos and attachments stay on this device until you discard them in Settings.",
      confirmLabel: "Start empty",
    });
    if (confirmed) await startup.startEmpty();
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
      <RestoreButton />
      <Button
        label="Start empty"
        variant="danger"
        onPress={() => runOrAlert("Not started", startEmpty)}
      />
      {detail !== "" && (
        <AppText variant="caption" className="text-center">
          Cause: {detail}
        </AppText>
      )}
    </ErrorScreen>
  );
}
