import { useBackupNotices } from "@/components/backup/use-backup-notices";
import { useDeadlineNotices } from "@/components/deadlines/use-deadline-notices";
import { useReminderNotices } from "@/components/reminders/use-reminder-notices";
import type { Notice } from "@/components/ui/notice";
import { getStoreUsage } from "@/domain/store-usage";
import { useHousehold } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

import { useOdometerNotices } from "./use-odometer-notices";

const NEARLY_FULL: Notice = {
  kind: "records nearly full",
  tone: "warning",
  title: "Room for records is running out",
  actions: [{ label: "See Settings", onPress: goTo.settings }],
};

/** While the set-up checklist asks for a first backup, no notice does. */
export function useNotices(needsSetup: boolean): Notice[] {
  const { isNearlyFull } = getStoreUsage(useHousehold());
  return [
    ...useReminderNotices(),
    ...useOdometerNotices(),
    ...useDeadlineNotices(),
    ...(isNearlyFull ? [NEARLY_FULL] : []),
    ...useBackupNotices(),
  ].filter(({ kind }) => !(needsSetup && kind === "first backup"));
}
