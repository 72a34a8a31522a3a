import BellRing from "lucide-react-native/icons/bell-ring";
import Globe from "lucide-react-native/icons/globe";

import type { Notice } from "@/components/ui/notice";
import { daysBetween, formatDay } from "@/domain/calendar";
import { getDeadlineName } from "@/domain/household";
import { getSchedule } from "@/domain/reminder-schedule";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import { selectHasSchedulingFailed, selectRemindersOffReason } from "@/store/reminder-status";

const RUNS_OUT_SOON_DAYS = 30;

/** Most urgent first. */
export function useReminderNotices(): Notice[] {
  const { reminders } = useAppStore();
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  const openBy = useStoreState((state) => state.reminders.openBy);
  const hasFailed = useStoreState(selectHasSchedulingFailed);
  const areOff = useStoreState((state) => selectRemindersOffReason(state) !== null);
  const skippedByZone = useStoreState((state) => state.local.skippedByZone);
  const seeReminders = { label: "See reminders", onPress: goTo.reminders };
  const notices: Notice[] = [];

  if (hasFailed) {
    notices.push({
      kind: "scheduling failed",
      tone: "danger",
      title: "Some reminders could not be scheduled",
      actions: [{ label: "Try again", onPress: reminders.refresh }, seeReminders],
    });
  }
  if (openBy && !areOff && daysBetween(today, openBy) <= RUNS_OUT_SOON_DAYS) {
    notices.push({
      kind: "reminders run out",
      tone: "warning",
      icon: BellRing,
      title: `Reminders run out soon. Open the app again by ${formatDay(openBy)}`,
      actions: [seeReminders],
    });
  }
  for (const id of skippedByZone) {
    const deadline = getSchedule(household, id)?.deadline;
    if (!deadline) continue;
    notices.push({
      kind: "skipped by zone",
      id,
      tone: "warning",
      icon: Globe,
      title: `A time zone change skipped a reminder for ${getDeadlineName(household, deadline)}`,
      actions: [
        { label: "Open", onPress: () => goTo.deadline(id) },
        { label: "Dismiss", onPress: () => reminders.dismissSkipped(id) },
      ],
    });
  }
  return notices;
}
