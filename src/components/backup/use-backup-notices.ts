import Archive from "lucide-react-native/icons/archive";

import type { Notice } from "@/components/ui/notice";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import {
  selectIsBackupDue,
  selectIsCopyElsewhereDue,
  selectIsFolderBackupIncomplete,
  selectLastBackup,
} from "@/store/backup-status";

import { startBackup } from "./backup-flow";
import { useBackupFailure } from "./use-backup-failure";

const INCOMPLETE: Notice = {
  kind: "backup incomplete",
  tone: "warning",
  icon: Archive,
  title: "The last backup lacks a missing or damaged file",
  detail: "Settings names it. Remove it from its deadline or vehicle, and add it again.",
  actions: [{ label: "See Settings", onPress: goTo.settings }],
};

export function useBackupNotices(): Notice[] {
  const store = useAppStore();
  const failure = useBackupFailure();
  const hasBackup = useStoreState((state) => selectLastBackup(state) !== undefined);
  const isBackupDue = useStoreState(selectIsBackupDue);
  const isCopyDue = useStoreState(selectIsCopyElsewhereDue);
  const isIncomplete = useStoreState(selectIsFolderBackupIncomplete);
  const { dismissNotice, dismissCopySuggestion } = store.backups;

  const suggest = (kind: string, title: string, dismiss: () => Promise<void>): Notice => ({
    kind,
    title,
    tone: "neutral",
    icon: Archive,
    actions: [
      { label: "Create backup", onPress: () => startBackup(store) },
      { label: "Dismiss", onPress: dismiss },
    ],
  });

  if (failure) return [failure];
  const notices: Notice[] = isIncomplete ? [INCOMPLETE] : [];
  if (isCopyDue) {
    notices.push(
      suggest("backup copy", "Keep a backup away from this device", dismissCopySuggestion),
    );
  }
  if (isBackupDue) {
    notices.push(
      hasBackup
        ? suggest("backup due", "Your last backup is out of date", dismissNotice)
        : suggest("first backup", "You have no backup yet", dismissNotice),
    );
  }
  return notices;
}
