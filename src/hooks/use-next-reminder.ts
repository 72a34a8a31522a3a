import { getSchedule } from "@/domain/reminder-schedule";
import { listReminders } from "@/domain/reminder-timing";
import type { WallTime } from "@/domain/wall-clock";
import type { Deadline } from "@/schema/current";
import { selectDelivery } from "@/store/reminder-status";
import { selectHousehold } from "@/store/state";

import { useClockReading } from "./use-clock-reading";
import { useStoreState } from "./use-store";

export type NextReminder =
  /** "waiting" lies beyond the cap, and comes only if the app is opened before then. */
  | ({ status: "coming" | "waiting" } & WallTime)
  /** "off" has times still ahead, but the system will not show them. */
  | { status: "off" | "none" };

/** What the next reminder of a deadline really is. */
export function useNextReminder(deadline: Deadline): NextReminder {
  const moment = useClockReading();
  const schedule = useStoreState((state) => getSchedule(selectHousehold(state), deadline.id));
  const next = schedule && listReminders(schedule, moment).find(({ hasPassed }) => !hasPassed);
  const status = useStoreState((state) => next && selectDelivery(state, deadline, next.offsetDays));
  if (!next || !status) return { status: "none" };
  return status === "off" ? { status } : { status, day: next.day, time: next.time };
}
