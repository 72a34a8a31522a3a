import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";

import { Callout } from "@/components/ui/callout";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import type { ListedBackup } from "@/store/backup-status";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

import { restoreListedBackup } from "./listed-backup-card";
import { offerSystemBackup } from "./system-backup-switch";

/** The switch does not come along, and an owner who had it on would not think to look. */
async function restoreAndOffer(store: AppStore, backup: ListedBackup): Promise<void> {
  await restoreListedBackup(store, backup);
  const state = store.state.getState();
  const isRestored = selectHousehold(state).vehicles.length > 0;
  if (isRestored && !state.local.backupFolder) await offerSystemBackup(store);
}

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
      actions={[{ label: "Restore it", onPress: () => restoreAndOffer(store, newest) }]}
    />
  );
}
