import { z } from "zod";

import { schemas, TABLE_NAMES, type Household } from "@/format/current";
import { isEqual } from "@/lib/collections";

import { normalizePlate } from "./parse-input";

// What a restore accepts, and so what a save must satisfy. These rules may be loosened and never
// tightened, or an old backup would stop restoring. That is why they share no limit with the forms.

const id = z.guid("Not an id.");

export const instantRule = z
  .string()
  // Other programs write a space for the T, or an offset without its colon.
  .overwrite((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .check(
    z.iso.datetime({ offset: true, local: true, error: "Not a real date and time in ISO 8601." }),
  );

const day = z.iso
  .date({ error: "Not a real date in the form YYYY-MM-DD.", abort: true })
  .refine((text) => text >= "1900" && text < "2200", "Not a year from 1900 to 2199.");

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Not a time in the form HH:mm.");

function text(min: number, max: number): z.ZodString {
  const message = `Not a text of ${min} to ${max} characters.`;
  return z.string(message).trim().min(min, message).max(max, { error: message, abort: true });
}

function integer(min: number, max: number): z.ZodInt {
  const message = `Not a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** The length is checked first, so that a huge list is refused without reading its items. */
function list<Item>(item: z.ZodType<Item>, max: number): z.ZodType<Item[]> {
  return z
    .custom<unknown[]>(
      (value) => Array.isArray(value) && value.length <= max,
      `Not a list of at most ${max} items.`,
    )
    .pipe(z.array(item));
}

/** A field that backups made by release 1.0.0 lack. Null means the same as absent. */
function orElse<Value, const Fallback>(
  rule: z.ZodType<Value>,
  fallback: Fallback,
): z.ZodType<Value | Fallback> {
  return rule.nullish().transform((value) => value ?? fallback);
}

const kilometres = integer(0, 2_000_000);
const months = integer(1, 120);

const offsets = list(integer(0, 365), 5).refine(
  (days) => new Set(days).size === days.length,
  "Two reminders fall on the same day.",
);

const plate = text(1, 100)
  // Release 1.0.0 could store a letter and its accent apart. Joining them would change the length.
  .overwrite((typed) => {
    const clean = normalizePlate(typed);
    return clean === typed.normalize() ? typed : clean;
  })
  .regex(/^[\p{L}\p{M}\p{N}]{2,10}$/u, "A plate has 2 to 10 letters and digits.");

const repeatRule = z
  .object({
    months,
    from: schemas.repeatRule.shape.from,
    day: integer(1, 31).nullish(),
    km: integer(1, 2_000_000).nullish(),
  })
  .transform(({ day, km, ...rule }) => ({ ...rule, ...(day && { day }), ...(km && { km }) }));

const attachment = schemas.attachment.extend({
  id,
  deadlineId: id,
  fileName: z.string().min(1, "The name is empty.").max(255, "The name is too long."),
  sizeBytes: z.int().min(0),
  addedAt: instantRule,
});

/** For each table, the rule of one row. */
export const ROW_RULES = {
  vehicles: schemas.vehicle.extend({
    id,
    make: text(1, 40),
    model: text(1, 40),
    plate,
    year: integer(1900, 9999),
    mileageKm: kilometres,
    createdAt: instantRule,
    updatedAt: instantRule,
    distanceUnit: orElse(schemas.vehicle.shape.distanceUnit, "km"),
    readings: orElse(list(z.object({ day, km: kilometres }), 100), []),
    soldOn: orElse(day, null),
  }),
  deadlines: schemas.deadline.extend({
    id,
    vehicleId: id,
    title: text(1, 100),
    dueDate: day,
    amount: z
      .number()
      .min(0, "An amount cannot be negative.")
      .max(999_999_999.99, "The amount is too large.")
      .refine((amount) => Number(amount.toFixed(2)) === amount, "It has more than two decimals.")
      .nullable(),
    notes: text(0, 2_000).nullable(),
    mileageThresholdKm: kilometres.nullable(),
    completedAt: day.nullable(),
    previousDeadlineId: id.nullable(),
    nextNotNeeded: orElse(z.boolean(), false),
    reminderOffsetsDays: offsets,
    reminderTime: timeOfDay,
    createdAt: instantRule,
    updatedAt: instantRule,
    repeat: orElse(
      z.union([z.literal("never"), repeatRule], "Not “never” or a rule of 1 to 120 months."),
      null,
    ),
    completedKm: orElse(kilometres, null),
    snoozedUntil: orElse(day, null),
    lastCompletedAt: orElse(day, null),
  }),
  attachments: attachment,
  documents: attachment.omit({ deadlineId: true }).extend({ vehicleId: id }),
  files: schemas.file.extend({ size: z.int().min(0), crc32: z.uint32() }),
} satisfies Record<(typeof TABLE_NAMES)[number], z.ZodType>;

export const settingsRule = schemas.settings.extend({
  defaultOffsetsDays: offsets,
  defaultTime: timeOfDay,
  upcomingWindowDays: integer(0, 3_650),
  defaultIntervalsMonths: z.object({
    insurance: months,
    road_tax: months,
    inspection: months,
    maintenance: months,
    tyres: months,
    custom: months,
  }),
  remindWhenOverdue: orElse(z.boolean(), false),
  currency: orElse(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, "Not a three-letter currency code."),
    null,
  ),
});

function findProblem(rule: z.ZodType<object>, record: object): string | null {
  const { data, error } = rule.safeParse(record);
  if (error) return `${error.issues[0]?.path.join(".")}: ${error.issues[0]?.message}`;
  return isEqual(data, record) ? null : "A restore would not give it back unchanged.";
}

/** Checks the records that an edit added or changed. Gives the first problem, or null. */
export function findRuleViolation(before: Household, after: Household): string | null {
  for (const table of TABLE_NAMES) {
    if (after[table] === before[table]) continue;
    const unchanged = new Set<object>(before[table]);
    for (const row of after[table]) {
      const problem = unchanged.has(row) ? null : findProblem(ROW_RULES[table], row);
      if (problem) return problem;
    }
  }
  return after.settings === before.settings ? null : findProblem(settingsRule, after.settings);
}
