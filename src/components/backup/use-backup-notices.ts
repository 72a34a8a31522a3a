import Archive from "lucide-react-native/icons/archive";

import type { Notice } from "@/components/ui/notice";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import {
  selectBackupListPrompt,
  selectIsBackupDue,
  selectIsCopyElsewhereDue,
  selectIsFolderBackupIncomplete,
  selectIsFolderBackupLate,
  selectLastBackup,
  selectLastCopyCount,
} from "@/store/backup-status";

import { startBackup } from "./backup-flow";
import { useBackupFailure } from "./use-backup-failure";

const SEE_BACKUPS = { label: "See backups", onPress: (): void => goTo.settingsPage("backups") };

const INCOMPLETE: Notice = {
  kind: "backup incomplete",
  tone: "warning",
  icon: Archive,
  title: "The last backup lacks a missing or damaged file",
  detail:
    "Settings names it. If an older backup has it, tap Restore and Add what is missing. If none has, remove it.",
  actions: [SEE_BACKUPS, { label: "See Settings", onPress: goTo.settings }],
};

const LATE: Notice = {
  kind: "backup late",
  tone: "warning",
  icon: Archive,
  title: "Your latest changes are not backed up yet",
  detail: "The backup is taking long. Keep the app open until it ends.",
  actions: [{ label: "See Settings", onPress: goTo.settings }],
};

function useBackupListNotice(): Notice | null {
  const { dismissListPrompt } = useAppStore().backups.automatic;
  const prompt = useStoreState(selectBackupListPrompt);
  const count = useStoreState(selectLastCopyCount);
  if (!prompt) return null;
  const notice = { kind: "kept backups", icon: Archive };
  return prompt === "space"
    ? {
        ...notice,
        tone: "warning",
        title: "Space for backups is running out",
        actions: [SEE_BACKUPS],
      }
    : {
        ...notice,
        tone: "neutral",
        title: `${pluralize(count, "older backup")} hold last copies`,
        detail: "They stay until you delete them.",
        actions: [SEE_BACKUPS, { label: "Dismiss", onPress: dismissListPrompt }],
      };
}

export function useBackupNotices(): Notice[] {
  const store = useAppStore();
  const failure = useBackupFailure();
  const hasBackup = useStoreState((state) => selectLastBackup(state) !== undefined);
  const isBackupDue = useStoreState(selectIsBackupDue);
  const isCopyDue = useStoreState(selectIsCopyElsewhereDue);
  const isIncomplete = useStoreState(selectIsFolderBackupIncomplete);
  const isLate = useStoreState(selectIsFolderBackupLate);
  const listNotice = useBackupListNotice();
  const lacksSpace = useStoreState(selectBackupListPrompt) === "space";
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

  if (failure && lacksSpace)
    return [{ ...failure, actions: [SEE_BACKUPS, ...(failure.actions ?? [])] }];
  if (failure) return [failure];
  const notices: Notice[] = isIncomplete ? [INCOMPLETE] : [];
  if (isLate) notices.push(LATE);
  if (listNotice) notices.push(listNotice);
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
