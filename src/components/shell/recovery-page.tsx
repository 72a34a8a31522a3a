import type { ReactElement } from "react";

import { RestoreButton } from "@/components/backup/restore-button";
import { Button } from "@/components/ui/button";
import { Copy } from "@/components/ui/copy";
import { attempt, confirm } from "@/components/ui/dialog";
import { describeSize } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { useTracker, useTrackerState } from "@/hooks/use-tracker";
import type { Recovery } from "@/storage/repository.types";

import { FailurePage } from "./failure-page";

const CAUSES: Record<Recovery["cause"], string> = {
  missing: "The stored records were not found. This can pass, so try again first.",
  damaged: "The stored records could not be read. This can pass, so try again first.",
  newer: "The records were saved by a newer version of this app. Update the app to open them.",
};

export function RecoveryPage({
  recovery: { cause, detail, spare },
}: {
  recovery: Recovery;
}): ReactElement {
  const { startup } = useTracker();
  const zone = useTrackerState((state) => state.zone);

  async function startEmpty(): Promise<void> {
    const agrees = await confirm({
      title: "Start with no data?",
      body: "The records that cannot be read will be replaced. Photos and attachments stay on this device until you discard them in Settings.",
      action: "Start empty",
    });
    if (agrees) await startup.startEmpty();
  }

  return (
    <FailurePage
      title="Your data did not open"
      message={`${CAUSES[cause]} Nothing has been changed.`}
      retry={startup.launch}
    >
      {spare && (
        <>
          <Button
            label="Use the spare copy"
            onPress={() => attempt("The spare copy was not used", startup.recoverFromSpare)}
          />
          <Copy kind="caption" className="text-center">
            Saved {formatInstant(spare.savedAt, zone)}, with{" "}
            {describeSize(spare.household.vehicles.length, spare.household.deadlines.length)}.
          </Copy>
        </>
      )}
      <RestoreButton />
      <Button
        label="Start empty"
        look="danger"
        onPress={() => attempt("Not started", startEmpty)}
      />
      {detail !== "" && (
        <Copy kind="caption" className="text-center">
          Cause: {detail}
        </Copy>
      )}
    </FailurePage>
  );
}
