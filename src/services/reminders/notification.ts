import { z } from "zod";

import { formatWeekday } from "@/domain/calendar";
import { getVehicleFor, getVehicleName } from "@/domain/household";
import { getOffsets, type PlannedReminder } from "@/domain/reminder-plan";
import type { Deadline, Household } from "@/format/current";
import { pluralize } from "@/lib/format";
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

export function parseReminderData(data: unknown): ReminderData | null {
  return dataSchema.safeParse(data).data ?? null;
}

export function getDueKey(deadline: Deadline): string {
  return `${deadline.dueDate} ${deadline.reminderTime}`;
}

export function getReminderId(deadlineId: string, offsetDays: number): string {
  return `${deadlineId}:${offsetDays}`;
}

function timing(offsetDays: number): string {
  if (offsetDays < 0) return `${pluralize(-offsetDays, "day")} overdue`;
  return offsetDays === 0 ? "due today" : `due in ${pluralize(offsetDays, "day")}`;
}

// The text shows on the lock screen, so it has no amount and no notes.
function toNotification(
  { deadline, offsetDays, fireAt }: PlannedReminder,
  household: Household,
  asksToOpen: boolean,
): DatedNotification {
  const vehicle = getVehicleFor(household.vehicles, deadline);
  const year = offsetDays >= YEAR_SHOWN_FROM_DAYS ? ` ${deadline.dueDate.slice(0, 4)}` : "";
  const isLast = offsetDays === Math.min(...getOffsets(deadline, household.settings));
  const title = `${deadline.title} ${timing(offsetDays)} · ${vehicle.plate}`;
  const body = [
    `${getVehicleName(vehicle)}.`,
    `${offsetDays < 0 ? "Was due" : "Due"} ${formatWeekday(deadline.dueDate)}${year}.`,
    ...(isLast ? ["This is the last reminder."] : []),
    ...(asksToOpen ? ["Open the app to keep your later reminders coming."] : []),
  ].join(" ");
  const sound = deadline.reminderSound;
  return {
    id: getReminderId(deadline.id, offsetDays),
    fireAt,
    title,
    body,
    sound,
    data: {
      deadlineId: deadline.id,
      offsetDays: String(offsetDays),
      fireAt: String(fireAt),
      due: getDueKey(deadline),
      fingerprint: JSON.stringify([fireAt, getDueKey(deadline), sound, title, body]),
    },
  };
}

/** `firstWaiting` is the earliest reminder that the cap leaves out, if there is one. */
export function buildNotifications(
  planned: readonly PlannedReminder[],
  firstWaiting: PlannedReminder | undefined,
  household: Household,
): DatedNotification[] {
  // When the cap falls inside one instant, the very last reminders ask too late to save the rest.
  const inTime = planned.filter(({ fireAt }) => fireAt !== firstWaiting?.fireAt);
  const asking = firstWaiting
    ? [planned, inTime].flatMap((list) => list.slice(-REMINDERS_THAT_ASK_TO_OPEN))
    : [];
  return planned.map((reminder) => toNotification(reminder, household, asking.includes(reminder)));
}
