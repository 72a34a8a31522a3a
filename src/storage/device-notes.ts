import { z } from "zod";

import { attachmentSchema, daySchema, instantSchema, storedFileSchema } from "@/domain/records";
import { logFailure } from "@/lib/refusal";
import { createSerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";

const NOTES_KEY = "vehicle-deadlines/device";

/** What belongs to this phone and to no backup. Losing it loses no record, so a bad field resets. */
const notesSchema = z.object({
  permissionAsked: z.boolean().catch(false),
  overdueOfferAnswered: z.boolean().catch(false),
  /** What the system held after the last sync, earliest first. */
  scheduled: z
    .array(
      z.object({
        deadlineId: z.string(),
        offsetDays: z.int(),
        fireAt: instantSchema,
        systemId: z.string(),
      }),
    )
    .catch([]),
  /** Deadlines that lost a reminder to a change of zone, until the owner has seen that. */
  skippedByZone: z.array(z.string()).catch([]),
  /** The last backup of each data folder, so that an undone restore gets its own status back. */
  lastBackups: z
    .array(z.object({ folder: z.string(), at: instantSchema, revision: z.string() }))
    .catch([]),
  backupNoticeDismissedOn: daySchema.nullable().catch(null),
  /** A form as it stood when a picker opened, since Android may close the app behind the picker. */
  draft: z
    .object({
      pathname: z.enum(["/vehicle/edit", "/deadline/edit"]),
      params: z.record(z.string(), z.string()),
      values: z.record(z.string(), z.unknown()),
      files: z.array(
        attachmentSchema.pick({ kind: true, fileName: true }).extend({ file: storedFileSchema }),
      ),
    })
    .nullable()
    .catch(null),
});

export type DeviceNotes = z.infer<typeof notesSchema>;
export type FormDraft = NonNullable<DeviceNotes["draft"]>;

export const BLANK_NOTES: DeviceNotes = notesSchema.parse({});

export interface Notebook {
  load(): Promise<void>;
  /** Takes effect at once. It never rejects: a failed write is made up for by the next one. */
  note(changes: Partial<DeviceNotes>): Promise<void>;
}

export function createNotebook(
  { keyValue, otherTabs }: Device,
  onChange: (notes: DeviceNotes) => void,
): Notebook {
  const queue = createSerialQueue();
  let notes = BLANK_NOTES;

  async function load(): Promise<void> {
    try {
      notes = notesSchema.parse(JSON.parse((await keyValue.read(NOTES_KEY)) ?? "{}"));
      onChange(notes);
    } catch (error) {
      logFailure("Reading this device's notes", error);
    }
  }

  otherTabs?.onWrite((key) => {
    if (key === NOTES_KEY) void load();
  });

  return {
    load,
    note(changes) {
      notes = { ...notes, ...changes };
      onChange(notes);
      return queue(() => keyValue.write(NOTES_KEY, JSON.stringify(notes))).catch((error: unknown) =>
        logFailure("Saving this device's notes", error),
      );
    },
  };
}
