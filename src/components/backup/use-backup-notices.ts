import Archive from "lucide-react-native/icons/archive";

import type { Notice } from "@/components/ui/notice";
import { isBackupDue } from "@/domain/backup-due";
import { wallTimeAt } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { selectIsBackupCurrent, selectLastBackup } from "@/store/backup-status";
import { selectHousehold, type StoreState } from "@/store/state";

import { startBackup } from "./backup-flow";

function selectIsBackupDue(state: StoreState): boolean {
  const at = selectLastBackup(state)?.at;
  const lastBackup = at
    ? { day: wallTimeAt(Date.parse(at), state.zone).day, isCurrent: selectIsBackupCurrent(state) }
    : null;
  const dismissedOn = state.local.backupNoticeDismissedOn;
  return isBackupDue(selectHousehold(state), { lastBackup, dismissedOn }, state.today);
}

/** Most urgent first. */
export function useBackupNotices(): Notice[] {
  const store = useAppStore();
  const hasBackup = useStoreState((state) => selectLastBackup(state) !== undefined);
  if (!useStoreState(selectIsBackupDue)) return [];
  return [
    {
      kind: "backup due",
      tone: "neutral",
      icon: Archive,
      title: hasBackup ? "Your last backup is out of date" : "You have no backup yet",
      actions: [
        { label: "Create backup", onPress: () => startBackup(store) },
        { label: "Dismiss", onPress: store.backups.dismissNotice },
      ],
    },
  ];
}
