import { z } from "zod";

import { formatWeekday } from "@/domain/calendar";
import { vehicleName, vehicleOf, type Records } from "@/domain/household";
import type { Deadline } from "@/domain/records";
import { offsetsOf, type PlannedReminder } from "@/domain/reminder-plan";
import { countOf } from "@/lib/format";
import type { DatedNotification } from "@/platform/notifications.types";

/** No app code runs when a reminder is delivered, so only the owner can get the later ones scheduled. */
const REMINDERS_THAT_ASK_TO_OPEN = 3;

/** From this far ahead, a date without its year could be misread. */
const YEAR_SHOWN_FROM_DAYS = 180;

const dataSchema = z.object({
  deadlineId: z.string(),
  offsetDays: z.string().transform(Number),
  fireAt: z.string().transform(Number),
  due: z.string(),
  fingerprint: z.string(),
});

export type ReminderData = z.infer<typeof dataSchema>;

export function readReminderData(data: unknown): ReminderData | null {
  return dataSchema.safeParse(data).data ?? null;
}

export function dueStamp(deadline: Deadline): string {
  return `${deadline.dueDate} ${deadline.reminderTime}`;
}

export function reminderId(deadlineId: string, offsetDays: number): string {
  return `${deadlineId}:${offsetDays}`;
}

function timing(offsetDays: number): string {
  if (offsetDays < 0) return `${countOf(-offsetDays, "day")} overdue`;
  return offsetDays === 0 ? "due today" : `due in ${countOf(offsetDays, "day")}`;
}

// The text shows on the lock screen, so it has no amount and no notes.
function toNotification(
  { deadline, offsetDays, fireAt }: PlannedReminder,
  records: Records,
  asksToOpen: boolean,
): DatedNotification {
  const vehicle = vehicleOf(records.vehicles, deadline);
  const year = offsetDays >= YEAR_SHOWN_FROM_DAYS ? ` ${deadline.dueDate.slice(0, 4)}` : "";
  const isLast = offsetDays === Math.min(...offsetsOf(deadline, records.settings));
  const title = `${deadline.title} ${timing(offsetDays)} · ${vehicle.plate}`;
  const body = [
    `${vehicleName(vehicle)}.`,
    `${offsetDays < 0 ? "Was due" : "Due"} ${formatWeekday(deadline.dueDate)}${year}.`,
    ...(isLast ? ["This is the last reminder."] : []),
    ...(asksToOpen ? ["Open the app to keep your later reminders coming."] : []),
  ].join(" ");
  const sound = deadline.reminderSound;
  return {
    id: reminderId(deadline.id, offsetDays),
    fireAt,
    title,
    body,
    sound,
    data: {
      deadlineId: deadline.id,
      offsetDays: String(offsetDays),
      fireAt: String(fireAt),
      due: dueStamp(deadline),
      fingerprint: JSON.stringify([fireAt, dueStamp(deadline), sound, title, body]),
    },
  };
}

/** `firstWaiting` is the earliest reminder that the cap leaves out, if there is one. */
export function notificationsFor(
  planned: readonly PlannedReminder[],
  firstWaiting: PlannedReminder | undefined,
  records: Records,
): DatedNotification[] {
  // When the cap falls inside one instant, the very last reminders ask too late to save the rest.
  const inTime = planned.filter(({ fireAt }) => fireAt !== firstWaiting?.fireAt);
  const asking = firstWaiting
    ? [planned, inTime].flatMap((list) => list.slice(-REMINDERS_THAT_ASK_TO_OPEN))
    : [];
  return planned.map((reminder) => toNotification(reminder, records, asking.includes(reminder)));
}
