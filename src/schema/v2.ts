import { z } from "zod";

import * as field from "./fields";
import { record, type HouseholdOf } from "./record";
import * as v1 from "./v1";

// Version 2, as release 1.1.0 stored it. Its shapes are frozen.

export const vehicle = record({
  ...v1.vehicle.fields,
  /** How distances are typed and shown. They are stored as whole kilometres either way. */
  distanceUnit: field.withDefault(field.oneOf("km", "mi"), "km"),
  /** Recent odometer readings. With none, the age of `mileageKm` is not known. */
  readings: field.withDefault(
    field.list(record({ day: field.day, km: field.kilometres }), 100),
    [],
  ),
  soldOn: field.optional(field.day),
});

export const repeatRule = z.object({
  months: z.number(),
  from: z.enum(["due", "done"]),
  /** The day of the month aimed for. A shorter month gives its last day, so 31 is the month's end. */
  day: z.number().optional(),
  /** The distance from one time to the next. */
  km: z.number().optional(),
});

const repeatRuleLimits = repeatRule
  .extend({
    months: field.months.limits,
    day: field.integer(1, 31).limits.nullish(),
    km: field.integer(1, 2_000_000).limits.nullish(),
  })
  .transform(({ day, km, ...rule }) => ({ ...rule, ...(day && { day }), ...(km && { km }) }));

export const deadline = record({
  ...v1.deadline.fields,
  /** Null means the type's interval from Settings, counted from the due date. */
  repeat: field.optional<"never" | z.infer<typeof repeatRule>>({
    shape: z.union([z.literal("never"), repeatRule]),
    limits: z.union(
      [z.literal("never"), repeatRuleLimits],
      "Not “never” or a rule of 1 to 120 months.",
    ),
  }),
  /** The odometer at completion. */
  completedKm: field.optional(field.kilometres),
  /** The day of one extra reminder. */
  snoozedUntil: field.optional(field.day),
  /** The completion date that a reopened deadline had. */
  lastCompletedAt: field.optional(field.day),
});

/** A file that belongs to the vehicle itself. */
export const document = record({ ...v1.attachedFileFields, vehicleId: field.id });

export const settings = record({
  ...v1.settings.fields,
  /** An ISO 4217 code. It labels amounts and converts nothing. */
  currency: field.optional(field.currency),
});

export const household = {
  tables: {
    vehicles: vehicle,
    deadlines: deadline,
    attachments: v1.attachment,
    documents: document,
    /** One entry for each path that a record names. */
    files: v1.file,
  },
  settings,
};

export const header = v1.header.omit({ undo: true, recoveredAt: true }).extend({
  earlier: z.array(z.object({ folder: v1.dataSetName, commit: z.int().nullable() })),
  /** True from a recovery until whatever it left on disk has been added to `earlier`. */
  hasLeftovers: z.boolean(),
});

export type Household = HouseholdOf<typeof household>;
export type Header = z.infer<typeof header>;
