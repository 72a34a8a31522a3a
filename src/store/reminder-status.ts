import { getSchedule, selectSchedules } from "@/domain/reminder-schedule";
import type { NotificationAccess } from "@/platform/notifications.types";
import { LIMITS } from "@/registry/limits";
import type { Deadline } from "@/schema/current";
import { getReminderId } from "@/services/reminders/reminder-data";
import type { SyncOutcome } from "@/services/reminders/sync";

import { selectHousehold, type StoreState } from "./state";

/** All that the screens know about the system's side of reminders. */
export interface ReminderStatus extends Omit<SyncOutcome, "skippedByZone" | "passed"> {
  /** Null until the system has been asked. */
  access: NotificationAccess | null;
}

export const INITIAL_REMINDER_STATUS: ReminderStatus = {
  access: null,
  scheduled: [],
  openBy: null,
  hasFailed: false,
  staleAt: Infinity,
};

/** Why reminders cannot be shown, or null. Someone who was never asked and needs none is not told. */
export function selectRemindersOffReason(
  state: StoreState,
): Exclude<NotificationAccess["permission"], "granted"> | null {
  const permission = state.reminders.access?.permission ?? "granted";
  if (permission !== "askable") return permission === "granted" ? null : permission;
  const needsReminders = selectSchedules(selectHousehold(state)).length > 0;
  return state.local.permissionAsked || needsReminders ? permission : null;
}

/** Without permission iOS refuses to schedule, which is no failure of its own. */
export function selectHasSchedulingFailed({ reminders }: StoreState): boolean {
  return reminders.hasFailed && (reminders.access?.permission ?? "granted") === "granted";
}

/** Whether the system would show none of this deadline's reminders. */
export function selectIsSilenced(
  state: StoreState,
  { reminderSound }: Pick<Deadline, "reminderSound">,
): boolean {
  const blockedSounds = state.reminders.access?.blockedSounds ?? [];
  return selectRemindersOffReason(state) !== null || blockedSounds.includes(reminderSound);
}

export type Delivery = "coming" | "waiting" | "off";

/** What will become of a reminder whose time is still ahead. */
export function selectDelivery(
  state: StoreState,
  deadline: Deadline,
  offsetDays: number,
): Delivery {
  if (selectIsSilenced(state, deadline)) return "off";
  const { scheduled, openBy, hasFailed } = state.reminders;
  const hasRoom = openBy === null && scheduled.length < LIMITS.scheduledReminders;
  // With room under the cap and no failure, one that is not listed yet is being scheduled right now.
  if (hasRoom && !hasFailed) return "coming";
  const id = getReminderId(deadline.id, offsetDays);
  return scheduled.some(({ systemId }) => systemId === id) ? "coming" : "waiting";
}

/** How many of the reminders that the system holds it will also show. */
export function selectComingCount(state: StoreState): number {
  return state.reminders.scheduled.filter(({ deadlineId }) => {
    const schedule = getSchedule(selectHousehold(state), deadlineId);
    return schedule && !selectIsSilenced(state, schedule.deadline);
  }).length;
}
