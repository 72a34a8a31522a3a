import { z } from "zod";

export const REMINDER_FIELDS = {
  permissionAsked: z.boolean().catch(false),
  /** What the system held after the last sync, earliest first. */
  scheduled: z
    .array(
      z.object({
        deadlineId: z.string(),
        offsetDays: z.int(),
        fireAt: z.string(),
        systemId: z.string(),
      }),
    )
    .catch([]),
  /** Deadlines that lost a reminder to a change of zone, until the owner has seen that. */
  skippedByZone: z.array(z.string()).catch([]),
};
