import type { NotificationScheduler } from "@/platform/notifications.types";

import { parseReminderData, STANDBY_ID, type ReminderData } from "./reminder-data";

/** Android shows about 50 notifications of one app and drops any more, so room must stay free. */
const MAX_SHOWN = 30;

/**
 * Leaves the newest shown reminder of each deadline that still wants one, and dismisses the rest.
 * Cancelling does not remove a reminder that is already showing.
 */
export async function tidyTray(
  scheduler: NotificationScheduler,
  isWanted: (reminder: ReminderData) => boolean,
): Promise<void> {
  const newestFirst = (await scheduler.listShown())
    .map(({ id, data }) => ({ id, reminder: parseReminderData(data) }))
    .sort((left, right) => (right.reminder?.fireAt ?? 0) - (left.reminder?.fireAt ?? 0));
  const kept = new Set<string>();
  for (const { id, reminder } of newestFirst) {
    if (id === STANDBY_ID) await scheduler.dismiss(id);
    if (!reminder) continue;
    const hasRoom = kept.size < MAX_SHOWN && !kept.has(reminder.deadlineId);
    if (hasRoom && isWanted(reminder)) kept.add(reminder.deadlineId);
    else await scheduler.dismiss(id);
  }
}
