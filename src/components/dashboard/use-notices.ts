import BellRing from "lucide-react-native/icons/bell-ring";

import { useBackupNotices } from "@/components/backup/use-backup-notices";
import { useDeadlineNotices } from "@/components/deadlines/use-deadline-notices";
import { useReminderNotices } from "@/components/reminders/use-reminder-notices";
import { runOrAlert } from "@/components/ui/dialog";
import type { Notice } from "@/components/ui/notice";
import { sortOpenDeadlines } from "@/domain/agenda";
import { getStoreUsage } from "@/domain/store-usage";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

const NEARLY_FULL: Notice = {
  kind: "records nearly full",
  tone: "warning",
  title: "Room for records is running out",
  actions: [{ label: "See Settings", onPress: goTo.settings }],
};

/** Most urgent first, with those of one kind together. */
export function useNotices(): Notice[] {
  const { settings, setup } = useAppStore();
  const household = useHousehold();
  const isAnswered = useStoreState((state) => state.local.overdueOfferAnswered);
  const offersOverdue =
    sortOpenDeadlines(household.deadlines).length > 0 &&
    !household.settings.remindWhenOverdue &&
    !isAnswered;
  const overdueOffer: Notice = {
    kind: "overdue offer",
    tone: "neutral",
    icon: BellRing,
    title: "Keep reminding you when overdue?",
    actions: [
      {
        label: "Yes, keep reminding",
        onPress: () => runOrAlert("Not saved", () => settings.edit({ remindWhenOverdue: true })),
      },
      { label: "No thanks", onPress: setup.declineOverdueOffer },
    ],
  };
  return [
    ...useReminderNotices(),
    ...useDeadlineNotices(),
    ...(getStoreUsage(household).isNearlyFull ? [NEARLY_FULL] : []),
    ...useBackupNotices(),
    ...(offersOverdue ? [overdueOffer] : []),
  ];
}
