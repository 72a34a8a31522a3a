import { useMemo } from "react";

import { getVehicleFor } from "@/domain/household";
import { planReminders } from "@/domain/reminder-plan";
import { getSchedule, selectSchedules, type ReminderSchedule } from "@/domain/reminder-schedule";
import type { Vehicle } from "@/schema/current";
import { getReminderId } from "@/services/reminders/reminder-data";
import { selectIsSilenced, type Delivery } from "@/store/reminder-status";
import { selectHousehold } from "@/store/state";

import { useAppStore, useStoreState } from "./use-store";

/** The scheduled reminders and the first of the waiting ones. Each deadline shows all of its own. */
const MAX_LISTED = 200;

export interface ReminderEntry {
  id: string;
  vehicle: Vehicle;
  schedule: ReminderSchedule;
  offsetDays: number;
  fireAt: number;
  delivery: Delivery;
}

/** What the system holds, then what waits for room, and how many more there are. */
export function useReminderList(): { entries: ReminderEntry[]; unlisted: number } {
  const { startup } = useAppStore();
  const state = useStoreState((current) => current);
  return useMemo(() => {
    const household = selectHousehold(state);
    const moment = { now: startup.now(), zone: state.zone, delivered: state.local.passedReminders };
    const { planned, waiting } = planReminders(selectSchedules(household), moment, MAX_LISTED);
    const entries = new Map<string, ReminderEntry>();
    function add(
      reminder: Omit<ReminderEntry, "id" | "vehicle" | "delivery">,
      delivery: Delivery,
    ): void {
      const id = getReminderId(reminder.schedule.id, reminder.offsetDays);
      if (entries.has(id)) return;
      const { deadline } = reminder.schedule;
      entries.set(id, {
        ...reminder,
        id,
        vehicle: getVehicleFor(household.vehicles, deadline),
        delivery: selectIsSilenced(state, deadline) ? "off" : delivery,
      });
    }
    for (const { deadlineId, offsetDays, fireAt } of state.reminders.scheduled) {
      const schedule = getSchedule(household, deadlineId);
      if (schedule) add({ schedule, offsetDays, fireAt: Date.parse(fireAt) }, "coming");
    }
    for (const reminder of planned) add(reminder, "waiting");
    // Of several hundred in one minute, the system can hold some that this plan leaves out.
    const listedBeyondPlan = Math.max(0, entries.size - planned.length);
    return { entries: [...entries.values()], unlisted: Math.max(0, waiting - listedBeyondPlan) };
  }, [startup, state]);
}
