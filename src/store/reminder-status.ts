import type { NotificationAccess } from "@/platform/notifications.types";
import type { SyncOutcome } from "@/services/reminders/sync";

import { selectHousehold, type StoreState } from "./state";

export interface ReminderStatus extends Omit<SyncOutcome, "held" | "skippedByZone"> {
  /** Null until the system has been asked. */
  access: NotificationAccess | null;
}

export const INITIAL_REMINDER_STATUS: ReminderStatus = {
  access: null,
  waiting: 0,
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
  const needsReminders = selectHousehold(state).deadlines.some(({ status }) => status === "open");
  return state.local.permissionAsked || needsReminders ? permission : null;
}
