import BellRing from "lucide-react-native/icons/bell-ring";
import Globe from "lucide-react-native/icons/globe";

import type { Notice } from "@/components/ui/notice";
import { daysBetween, formatDay } from "@/domain/calendar";
import { getDeadlineName } from "@/domain/household";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { indexById } from "@/lib/collections";
import { goTo } from "@/navigation/routes";
import { selectRemindersOffReason } from "@/store/reminder-status";

const RUNS_OUT_SOON_DAYS = 30;

/** Most urgent first. */
export function useReminderNotices(): Notice[] {
  const { reminders } = useAppStore();
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  const { openBy, hasFailed } = useStoreState((state) => state.reminders);
  const areOff = useStoreState((state) => selectRemindersOffReason(state) !== null);
  const skippedByZone = useStoreState((state) => state.local.skippedByZone);
  const seeReminders = { label: "See reminders", onPress: goTo.reminders };
  const notices: Notice[] = [];

  // Without permission iOS refuses to schedule, and the banner already says what is wrong.
  if (hasFailed && !areOff) {
    notices.push({
      kind: "scheduling failed",
      tone: "danger",
      title: "Some reminders could not be scheduled",
      actions: [{ label: "Try again", onPress: reminders.refresh }, seeReminders],
    });
  }
  if (openBy && daysBetween(today, openBy) <= RUNS_OUT_SOON_DAYS) {
    notices.push({
      kind: "reminders run out",
      tone: "warning",
      icon: BellRing,
      title: `Reminders run out soon. Open the app again by ${formatDay(openBy)}`,
      actions: [seeReminders],
    });
  }
  for (const id of skippedByZone) {
    const deadline = indexById(household.deadlines).get(id);
    if (deadline?.status !== "open") continue;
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
