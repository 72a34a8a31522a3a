import type { ReactElement } from "react";

import { Callout } from "@/components/ui/callout";
import { getStoreUsage } from "@/domain/store-usage";
import { useHousehold } from "@/hooks/use-store";

export function StorageWarning(): ReactElement | null {
  const { share, isNearlyFull } = getStoreUsage(useHousehold());
  if (!isNearlyFull) return null;
  return (
    <Callout
      tone="warning"
      title={`Your records use ${Math.min(100, Math.floor(share * 100))}% of the room that the app has for them`}
      detail="Create a backup, then delete old deadlines or shorten their notes. The size of photos and attachments does not count."
    />
  );
}
