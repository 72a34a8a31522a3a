import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { AppText } from "@/components/ui/app-text";
import { runOrAlert, confirm } from "@/components/ui/dialog";
import { Card } from "@/components/ui/card";
import { useHousehold, useAppStore, useStoreState } from "@/hooks/use-store";
import { getStoreUsage } from "@/store/selectors";

/** Shows only when there is something to do. */
export function StorageCard(): ReactElement | null {
  const { startup } = useAppStore();
  const { share, isNearlyFull } = getStoreUsage(useHousehold());
  const keepsOldFiles = useStoreState((state) => typeof state.snapshot?.recoveredAt === "number");
  if (!isNearlyFull && !keepsOldFiles) return null;

  async function discard(): Promise<void> {
    const confirmed = await confirm({
      title: "Discard the old files?",
      body: "Files that none of your present records use will be deleted for good.",
      confirmLabel: "Discard",
    });
    if (confirmed) await startup.discardFilesFromBeforeRecovery();
  }

  return (
    <Card title="Storage" className="gap-3">
      {isNearlyFull && (
        <Callout
          tone="warning"
          title={`Your records use ${Math.floor(share * 100)}% of the room that the app has for them`}
          detail="Create a backup, then delete old deadlines or shorten their notes. The size of photos and attachments does not count."
        />
      )}
      {keepsOldFiles && (
        <>
          <AppText>
            Files from before your data was recovered are still kept on this device.
          </AppText>
          <Button
            label="Discard old files"
            variant="danger"
            onPress={() => runOrAlert("Not discarded", discard)}
          />
        </>
      )}
    </Card>
  );
}
