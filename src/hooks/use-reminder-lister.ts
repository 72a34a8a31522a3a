import { getSchedule, listReminders, type ListedReminder } from "@/domain/reminder-schedule";
import type { Deadline } from "@/format/current";

import { useClockReading } from "./use-clock-reading";
import { useHousehold } from "./use-store";

export function useReminderLister(): (deadline: Deadline) => ListedReminder[] {
  const household = useHousehold();
  const moment = useClockReading();
  return ({ id }) => {
    const schedule = getSchedule(household, id);
    return schedule ? listReminders(schedule, moment) : [];
  };
}
