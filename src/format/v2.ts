import { z } from "zod";

import * as v1 from "./v1";

// Version 2, the current one. These schemas check shape only. Limits are in domain/record-rules.ts.

export { file } from "./v1";

export const vehicle = v1.vehicle.extend({
  /** How distances are typed and shown. They are stored as whole kilometres either way. */
  distanceUnit: z.enum(["km", "mi"]),
  /** Recent odometer readings. With none, the age of `mileageKm` is not known. */
  readings: z.array(z.object({ day: v1.day, km: z.number() })),
  soldOn: v1.day.nullable(),
});

export const repeatRule = z.object({
  months: z.number(),
  from: z.enum(["due", "done"]),
  /** The day of the month aimed for. A shorter month gives its last day, so 31 is the month's end. */
  day: z.number().optional(),
  /** The distance from one time to the next. */
  km: z.number().optional(),
});

export const deadline = v1.deadline.extend({
  /** Null means the type's interval from Settings, counted from the due date. */
  repeat: z.union([z.null(), z.literal("never"), repeatRule]),
  /** The odometer at completion. */
  completedKm: z.number().nullable(),
  /** The day of one extra reminder. */
  snoozedUntil: v1.day.nullable(),
  /** The completion date that a reopened deadline had. */
  lastCompletedAt: v1.day.nullable(),
});

export const attachment = v1.attachment;

/** A file that belongs to the vehicle itself. */
export const document = attachment.omit({ deadlineId: true }).extend({ vehicleId: z.string() });

export const settings = v1.settings.extend({
  /** An ISO 4217 code. It labels amounts and converts nothing. */
  currency: z.string().nullable(),
});

export const household = z.object({
  vehicles: z.array(vehicle),
  deadlines: z.array(deadline),
  attachments: z.array(attachment),
  documents: z.array(document),
  /** One entry for each path that a record names. */
  files: z.array(v1.file),
  settings,
});

export const header = v1.header.omit({ undo: true, recoveredAt: true }).extend({
  /**
   * The sets of data that were replaced, newest first. A set's files are in `folder` and its
   * records in the spare copy of `commit`, which is null if only the files survive.
   */
  earlier: z.array(z.object({ folder: v1.folder, commit: z.int().nullable() })),
  /** True from a recovery until whatever it left on disk has been added to `earlier`. */
  hasLeftovers: z.boolean(),
});
