import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";

import { Callout } from "@/components/ui/callout";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";

import { restoreListedBackup } from "./listed-backup-card";

/** A new iPhone gets the zips without the data, and no picker can reach their folder. */
export function FoundBackupOffer(): ReactElement | null {
  const store = useAppStore();
  const zone = useStoreState((state) => state.zone);
  const newest = useStoreState(({ backup }) =>
    backup.listed.find(({ keptAs }) => keptAs !== "unreadable"),
  );
  if (!newest?.at || !store.backups.automatic.hasSystemFolder) return null;
  return (
    <Callout
      tone="accent"
      icon={ArchiveRestore}
      title="This iPhone has a backup of your data"
      detail={`Made on ${formatInstant(newest.at, zone)}.`}
      actions={[{ label: "Restore it", onPress: () => restoreListedBackup(store, newest) }]}
    />
  );
}
