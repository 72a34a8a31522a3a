import { z } from "zod";

import { DEADLINE_TYPE_LABELS, TYPES_WITH_MILEAGE } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";

import type { Day } from "./calendar";
import type { VehicleFields } from "./edits";
import { vehicleName } from "./household";
import {
  daySchema,
  deadlineSchema,
  intervalSchema,
  offsetSchema,
  vehicleSchema,
  type Vehicle,
} from "./records";
import { readAmount, readKilometres, readWholeNumber, type Reading } from "./typed-values";

// Forms read typed text, apply the records' own rules, and add the rules that hold only today.

type Typed<Value> = z.ZodType<Value, string>;

/** Blank text gives null, or is refused with `whenBlank` if there is one. */
const typedNumber = (read: (text: string) => Reading, whenBlank?: string): Typed<number | null> =>
  z.string().transform((text, context) => {
    const isBlank = text.trim() === "";
    if (isBlank && !whenBlank) return null;
    const reading = isBlank && whenBlank ? { problem: whenBlank } : read(text);
    if ("value" in reading) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });

const required = (
  schema: z.ZodInt,
  read: (text: string) => Reading,
  whenBlank: string,
): Typed<number> => typedNumber(read, whenBlank).pipe(z.number().pipe(schema));

const typedWhole = (schema: z.ZodInt, problem: string): Typed<number> =>
  required(schema, (text) => readWholeNumber(text, problem), problem);

export const typedMileage = required(
  vehicleSchema.shape.mileageKm,
  readKilometres,
  "Enter the mileage.",
);
export const typedOffset = typedWhole(
  offsetSchema,
  `Enter whole days from 0 to ${LIMITS.offsetDays}.`,
);
export const typedInterval = typedWhole(
  intervalSchema,
  `Enter whole months from 1 to ${LIMITS.intervalMonths}.`,
);

type WithText<Fields, Key extends keyof Fields> = Omit<Fields, Key> & Record<Key, string>;

const vehicleEntrySchema = vehicleSchema.omit({
  id: true,
  createdAt: true,
  updatedAt: true,
});
export type TypedVehicle = WithText<VehicleFields, "year" | "mileageKm">;

export function vehicleForm(
  others: readonly Vehicle[],
  today: Day,
): z.ZodType<VehicleFields, TypedVehicle> {
  const latestYear = Number(today.slice(0, 4)) + 1;
  const yearRule = `Enter a year from ${LIMITS.firstYear} to ${latestYear}.`;
  return vehicleEntrySchema.extend({
    plate: vehicleSchema.shape.plate.superRefine((plate, context) => {
      const holder = others.find((other) => other.plate === plate);
      if (holder) context.addIssue(`${vehicleName(holder)} already has the plate ${plate}.`);
    }),
    year: typedWhole(z.int().min(LIMITS.firstYear, yearRule).max(latestYear, yearRule), yearRule),
    mileageKm: typedMileage,
  });
}

const deadlineEntrySchema = deadlineSchema
  .pick({
    vehicleId: true,
    type: true,
    title: true,
    dueDate: true,
    amount: true,
    notes: true,
    mileageThresholdKm: true,
    reminderOffsetsDays: true,
    reminderTime: true,
    reminderSound: true,
  })
  .extend({ removedAttachmentIds: z.array(z.string()) });
export type DeadlineEntry = z.infer<typeof deadlineEntrySchema>;
export type TypedDeadline = WithText<DeadlineEntry, "amount" | "notes" | "mileageThresholdKm">;

export function deadlineForm(locale: string): z.ZodType<DeadlineEntry, TypedDeadline> {
  const { amount, notes, mileageThresholdKm, vehicleId } = deadlineSchema.shape;
  const withTypeDefaults = (typed: TypedDeadline): TypedDeadline => ({
    ...typed,
    title: typed.title.trim() || (typed.type === "custom" ? "" : DEADLINE_TYPE_LABELS[typed.type]),
    mileageThresholdKm: TYPES_WITH_MILEAGE.includes(typed.type) ? typed.mileageThresholdKm : "",
  });
  return z
    .custom<TypedDeadline>()
    .transform(withTypeDefaults)
    .pipe(
      deadlineEntrySchema.extend({
        vehicleId: z.string().min(1, "Choose a vehicle.").pipe(vehicleId),
        dueDate: z.string().min(1, "Choose the due date.").pipe(daySchema),
        amount: typedNumber((text) => readAmount(text, locale)).pipe(amount),
        notes: z
          .string()
          .transform((text) => text.trim() || null)
          .pipe(notes),
        mileageThresholdKm: typedNumber(readKilometres).pipe(mileageThresholdKm),
      }),
    );
}

export function completionDay(today: Day): Typed<Day> {
  return z
    .string()
    .min(1, "Choose the completion date.")
    .pipe(daySchema.refine((day) => day <= today, "A completion date cannot be in the future."));
}
