import { z } from "zod";

import type { ReminderTiming } from "@/domain/reminder-timing";

// Reminders that 1.0.0 scheduled are recognised by these fields and this id, so neither may change.

const dataSchema = z.object({
  deadlineId: z.string(),
  offsetDays: z.string().transform(Number),
  fireAt: z.string().transform(Number),
  due: z.string(),
});

const fingerprintSchema = z.object({ fingerprint: z.string() });

export type ReminderData = z.infer<typeof dataSchema>;

/** Null for a notification that is about no deadline. */
export function parseReminderData(data: unknown): ReminderData | null {
  return dataSchema.safeParse(data).data ?? null;
}

export function parseFingerprint(data: unknown): string | undefined {
  return fingerprintSchema.safeParse(data).data?.fingerprint;
}

export function getDueKey({ dueDate, time }: ReminderTiming): string {
  return `${dueDate} ${time}`;
}

export function parseDueKey(due: string): Pick<ReminderTiming, "dueDate" | "time"> {
  return { dueDate: due.slice(0, 10), time: due.slice(11) };
}

export function getReminderId(deadlineId: string, offsetDays: number): string {
  return `${deadlineId}:${offsetDays}`;
}

/** The repeating notification that asks the owner to open the app. */
export const STANDBY_ID = "open-the-app";
