import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Copy } from "@/components/ui/copy";
import { attempt, confirm } from "@/components/ui/dialog";
import { Panel } from "@/components/ui/panel";
import { useHousehold, useTracker, useTrackerState } from "@/hooks/use-tracker";
import { recordsFill } from "@/store/selectors";

/** Shows only when there is something to do. */
export function StoragePanel(): ReactElement | null {
  const { startup } = useTracker();
  const { share, isNearlyFull } = recordsFill(useHousehold());
  const keepsOldFiles = useTrackerState((state) => typeof state.snapshot?.recoveredAt === "number");
  if (!isNearlyFull && !keepsOldFiles) return null;

  async function discard(): Promise<void> {
    const agrees = await confirm({
      title: "Discard the old files?",
      body: "Files that none of your present records use will be deleted for good.",
      action: "Discard",
    });
    if (agrees) await startup.discardFilesFromBeforeRecovery();
  }

  return (
    <Panel title="Storage" className="gap-3">
      {isNearlyFull && (
        <Callout
          tone="soon"
          title={`Your records use ${Math.floor(share * 100)}% of the room that the app has for them`}
          detail="Create a backup, then delete old deadlines or shorten their notes. The size of photos and attachments does not count."
        />
      )}
      {keepsOldFiles && (
        <>
          <Copy>Files from before your data was recovered are still kept on this device.</Copy>
          <Button
            label="Discard old files"
            look="danger"
            onPress={() => attempt("Not discarded", discard)}
          />
        </>
      )}
    </Panel>
  );
}
