import { z } from "zod";

import { formatCount, formatKm } from "@/lib/format";
import { DEADLINE_TYPES } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import { SOUNDS } from "@/registry/sounds";
import { FUELS, VEHICLE_KINDS } from "@/registry/vehicle-options";

import { normalizePlate } from "./parse-input";

// These schemas serve forms, loading and restore. No rule here may depend on today's date,
// because stored data must never turn invalid.

const id = z.guid("Not an id.");
export const instantSchema = z
  .string()
  // Other programs write a space for the T, or an offset without its colon.
  .overwrite((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .check(
    z.iso.datetime({ offset: true, local: true, error: "Not a real date and time in ISO 8601." }),
  );
export const daySchema = z.iso
  .date({ error: "Not a real date in the form YYYY-MM-DD.", abort: true })
  .refine(
    (day) => day >= LIMITS.firstDay && day <= LIMITS.lastDay,
    `Choose a year from ${LIMITS.firstDay.slice(0, 4)} to ${LIMITS.lastDay.slice(0, 4)}.`,
  );
const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time of day.");

const atMost = (length: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(length, `Use at most ${formatCount(length)} characters.`);

const wholeBetween = (min: number, max: number, message: string): z.ZodInt =>
  z.int(message).min(min, message).max(max, message);

const kilometres = wholeBetween(
  0,
  LIMITS.mileageKm,
  `Enter whole kilometres from 0 to ${formatKm(LIMITS.mileageKm)}.`,
);

const plateLengthRule = `A plate has ${LIMITS.plateLength.min} to ${LIMITS.plateLength.max} letters and digits.`;

export const offsetSchema = wholeBetween(
  0,
  LIMITS.offsetDays,
  `Enter whole days from 0 to ${LIMITS.offsetDays}.`,
);

const offsets = z
  .array(offsetSchema)
  .max(LIMITS.offsetsPerDeadline, `Choose at most ${LIMITS.offsetsPerDeadline} reminders.`)
  .refine((days) => new Set(days).size === days.length, "Each reminder needs a day of its own.");

export const intervalSchema = wholeBetween(
  1,
  LIMITS.intervalMonths,
  `Enter whole months from 1 to ${LIMITS.intervalMonths}.`,
);

export const vehicleSchema = z.object({
  id,
  kind: z.enum(VEHICLE_KINDS),
  make: atMost(LIMITS.nameLength).min(1, "Enter the make."),
  model: atMost(LIMITS.nameLength).min(1, "Enter the model."),
  plate: z
    .string()
    .overwrite(normalizePlate)
    .regex(/^[\p{L}\p{M}\p{N}]*$/u, "A plate has letters and digits only.")
    .min(LIMITS.plateLength.min, plateLengthRule)
    .max(LIMITS.plateLength.max, plateLengthRule),
  year: wholeBetween(LIMITS.firstYear, 9999, `Enter a four-digit year from ${LIMITS.firstYear}.`),
  fuel: z.enum(FUELS),
  mileageKm: kilometres,
  photoPath: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const deadlineSchema = z.object({
  id,
  vehicleId: id,
  type: z.enum(DEADLINE_TYPES),
  title: atMost(LIMITS.titleLength).min(1, "Enter a title for a custom deadline."),
  dueDate: daySchema,
  amount: z
    .number()
    .min(0, "An amount cannot be negative.")
    .max(LIMITS.amount, "That amount is too large.")
    .refine((amount) => Number(amount.toFixed(2)) === amount, "Use at most two decimals.")
    .nullable(),
  notes: atMost(LIMITS.notesLength).nullable(),
  mileageThresholdKm: kilometres.nullable(),
  status: z.enum(["open", "completed"]),
  completedAt: daySchema.nullable(),
  previousDeadlineId: id.nullable(),
  /** The owner said that this completed deadline needs no successor. */
  nextNotNeeded: z.boolean().default(false),
  reminderOffsetsDays: offsets,
  reminderTime: timeOfDay,
  reminderSound: z.enum(SOUNDS),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const attachmentSchema = z.object({
  id,
  deadlineId: id,
  kind: z.enum(["image", "pdf"]),
  fileName: z.string().min(1).max(LIMITS.fileNameLength),
  filePath: z.string(),
  sizeBytes: z.int().min(0),
  addedAt: instantSchema,
});

export const settingsSchema = z.object({
  defaultOffsetsDays: offsets,
  defaultTime: timeOfDay,
  defaultSound: z.enum(SOUNDS),
  upcomingWindowDays: z.int().min(0).max(3_650),
  defaultIntervalsMonths: z.object(
    Object.fromEntries(DEADLINE_TYPES.map((type) => [type, intervalSchema])) as Record<
      (typeof DEADLINE_TYPES)[number],
      typeof intervalSchema
    >,
  ),
  remindWhenOverdue: z.boolean().default(false),
});

/** A photo or attachment in app storage, measured once when it was written. */
export const storedFileSchema = z.object({
  /** Relative to the documents folder, whose own path changes when iOS updates the app. */
  path: z.string(),
  size: z.int().min(0),
  crc32: z.uint32(),
  /** Null where the platform has no native MD5. */
  md5: z.string().nullable(),
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type Deadline = z.infer<typeof deadlineSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type StoredFile = z.infer<typeof storedFileSchema>;
