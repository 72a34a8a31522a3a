import { z } from "zod";

import { schemas, type Vehicle } from "@/format/current";
import { DEADLINE_TYPE_LABELS, TYPES_WITH_MILEAGE } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";

import type { Day } from "./calendar";
import type { VehicleFields } from "./edits";
import {
  amountSchema,
  daySchema,
  intervalSchema,
  kilometresSchema,
  offsetSchema,
  offsetsSchema,
  plateSchema,
  textUpTo,
  timeSchema,
} from "./field-rules";
import { getVehicleName } from "./household";
import { parseAmount, parseInteger, parseKilometres, type ParseResult } from "./parse-input";

// The schemas of the forms. They turn typed text into the values that an action takes.

type TextSchema<Value> = z.ZodType<Value, string>;

/** Blank text gives null, or is refused with `whenBlank` if there is one. */
const numberInput = (
  read: (text: string) => ParseResult,
  whenBlank?: string,
): TextSchema<number | null> =>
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
  read: (text: string) => ParseResult,
  whenBlank: string,
): TextSchema<number> => numberInput(read, whenBlank).pipe(z.number().pipe(schema));

const integerInput = (schema: z.ZodInt, problem: string): TextSchema<number> =>
  required(schema, (text) => parseInteger(text, problem), problem);

export const mileageInput = required(kilometresSchema, parseKilometres, "Enter the mileage.");
export const offsetInput = integerInput(
  offsetSchema,
  `Enter whole days from 0 to ${LIMITS.offsetDays}.`,
);
export const intervalInput = integerInput(
  intervalSchema,
  `Enter whole months from 1 to ${LIMITS.intervalMonths}.`,
);

type WithText<Fields, Key extends keyof Fields> = Omit<Fields, Key> & Record<Key, string>;

export type VehicleFormValues = WithText<VehicleFields, "year" | "mileageKm">;

export function createVehicleSchema(
  others: readonly Vehicle[],
  today: Day,
): z.ZodType<VehicleFields, VehicleFormValues> {
  const latestYear = Number(today.slice(0, 4)) + 1;
  const yearRule = `Enter a year from ${LIMITS.firstYear} to ${latestYear}.`;
  return schemas.vehicle.pick({ kind: true, fuel: true, photoPath: true }).extend({
    make: textUpTo(LIMITS.nameLength).min(1, "Enter the make."),
    model: textUpTo(LIMITS.nameLength).min(1, "Enter the model."),
    plate: plateSchema.superRefine((plate, context) => {
      const holder = others.find((other) => other.plate.normalize() === plate);
      if (holder) context.addIssue(`${getVehicleName(holder)} already has the plate ${plate}.`);
    }),
    year: integerInput(z.int().min(LIMITS.firstYear, yearRule).max(latestYear, yearRule), yearRule),
    mileageKm: mileageInput,
  });
}

const deadlineEntrySchema = schemas.deadline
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
export type DeadlineFormData = z.infer<typeof deadlineEntrySchema>;
export type DeadlineFormValues = WithText<
  DeadlineFormData,
  "amount" | "notes" | "mileageThresholdKm"
>;

export function createDeadlineSchema(
  locale: string,
): z.ZodType<DeadlineFormData, DeadlineFormValues> {
  const withTypeDefaults = (typed: DeadlineFormValues): DeadlineFormValues => ({
    ...typed,
    title: typed.title.trim() || (typed.type === "custom" ? "" : DEADLINE_TYPE_LABELS[typed.type]),
    mileageThresholdKm: TYPES_WITH_MILEAGE.includes(typed.type) ? typed.mileageThresholdKm : "",
  });
  return z
    .custom<DeadlineFormValues>()
    .transform(withTypeDefaults)
    .pipe(
      deadlineEntrySchema.extend({
        vehicleId: z.string().min(1, "Choose a vehicle."),
        title: textUpTo(LIMITS.titleLength).min(1, "Enter a title for a custom deadline."),
        reminderOffsetsDays: offsetsSchema,
        reminderTime: timeSchema,
        dueDate: z.string().min(1, "Choose the due date.").pipe(daySchema),
        amount: numberInput((text) => parseAmount(text, locale)).pipe(amountSchema.nullable()),
        notes: z
          .string()
          .transform((text) => text.trim() || null)
          .pipe(textUpTo(LIMITS.notesLength).nullable()),
        mileageThresholdKm: numberInput(parseKilometres).pipe(kilometresSchema.nullable()),
      }),
    );
}

export function createCompletionDateSchema(today: Day): TextSchema<Day> {
  return z
    .string()
    .min(1, "Choose the completion date.")
    .pipe(daySchema.refine((day) => day <= today, "A completion date cannot be in the future."));
}
