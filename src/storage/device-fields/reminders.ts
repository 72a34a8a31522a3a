import { z } from "zod";

const scheduledNotification = z.object({
  deadlineId: z.string(),
  offsetDays: z.int(),
  fireAt: z.string(),
  systemId: z.string(),
});

export type ScheduledNotification = z.infer<typeof scheduledNotification>;

export const REMINDER_FIELDS = {
  permissionAsked: z.boolean().catch(false),
  /** The saved copy of `reminders.scheduled`, which starts from it at the next launch. */
  scheduled: z.array(scheduledNotification).catch([]),
  /** Deadlines that lost a reminder to a change of zone, until the owner has seen that. */
  skippedByZone: z.array(z.string()).catch([]),
  /** The last notification whose snooze button was handled. Android can report it again days later. */
  lastSnoozed: z.string().nullable().catch(null),
};
