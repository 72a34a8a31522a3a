import { z } from "zod";

import { indexById } from "@/lib/collections";
import { trimText } from "@/lib/text";
import { DEADLINE_TYPE_LABELS, TYPES_WITH_MILEAGE } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import { schemas, type Deadline, type Household, type Vehicle } from "@/schema/current";

import { findPlateHolder } from "./active";
import type { Day } from "./calendar";
import type { CompletionDetails } from "./completion";
import { getRepeatKm } from "./distance";
import type { DeadlineFields, VehicleFields } from "./edits";
import {
  daySchema,
  OFFSET_RULE,
  offsetsSchema,
  plateSchema,
  textUpTo,
  timeSchema,
} from "./field-rules";
import { getVehicleName } from "./household";
import {
  distanceInput,
  getTypedUnit,
  integerInput,
  optionalAmountInput,
  optionalDistanceInput,
  type TypedDistance,
} from "./number-inputs";
import { parseRepeat, type RepeatValues, type TypedRepeat } from "./repeat-form";

// The schemas of the forms. They turn typed text into the values that an action takes.
// A saved draft holds the form values by name, so those names must stay.

const { kind, fuel, photoPath, distanceUnit } = schemas.vehicle.fields;

const optionalText = (length: number): z.ZodType<string | null, string> =>
  textUpTo(length).transform((text) => text || null);

export const offsetInput = integerInput(0, LIMITS.offsetDays, OFFSET_RULE);

/** A reading, and the unit that it was given in. */
export const mileageSchema = z
  .custom<TypedDistance>()
  .transform((typed) => ({ mileageKm: typed, distanceUnit: getTypedUnit(typed) }))
  .pipe(z.object({ distanceUnit: distanceUnit.shape, mileageKm: distanceInput }));

type WithText<Fields, Key extends keyof Fields> = Omit<Fields, Key> & Record<Key, string>;

export type VehicleFormValues = WithText<
  VehicleFields,
  "year" | "mileageKm" | "nickname" | "notes"
>;

export function createVehicleSchema(
  vehicles: readonly Vehicle[],
  today: Day,
  original?: Vehicle,
): z.ZodType<VehicleFields, VehicleFormValues> {
  const latestYear = Number(today.slice(0, 4)) + 1;
  const yearRule = `Enter a year from ${LIMITS.firstYear} to ${latestYear}.`;
  return z
    .custom<VehicleFormValues>()
    .transform(({ mileageKm: text, distanceUnit: unit, ...values }) => {
      const typed: TypedDistance = { text, unit, storedKm: original?.mileageKm };
      return { ...values, mileageKm: typed, distanceUnit: getTypedUnit(typed) };
    })
    .pipe(
      z.object({
        kind: kind.shape,
        fuel: fuel.shape,
        photoPath: photoPath.shape,
        distanceUnit: distanceUnit.shape,
        make: textUpTo(LIMITS.nameLength).min(1, "Enter the make."),
        model: textUpTo(LIMITS.nameLength).min(1, "Enter the model."),
        plate: plateSchema.superRefine((plate, context) => {
          const holder = findPlateHolder(vehicles, { ...original, plate });
          if (holder) context.addIssue(`${getVehicleName(holder)} already has the plate ${plate}.`);
        }),
        year: integerInput(LIMITS.firstYear, latestYear, yearRule),
        mileageKm: distanceInput,
        nickname: optionalText(LIMITS.nameLength),
        notes: optionalText(LIMITS.notesLength),
      }),
    );
}

export type DeadlineFormData = Omit<DeadlineFields, "previousDeadlineId"> & {
  removedAttachmentIds: string[];
  /** The vehicles that get the same new deadline. */
  otherVehicleIds?: string[];
};
export type DeadlineFormValues = RepeatValues &
  WithText<Omit<DeadlineFormData, "repeat">, "amount" | "notes" | "mileageThresholdKm">;

/** `basis` is the deadline that is being edited or renewed. */
export function getTypedRepeat(
  values: TypedRepeat["values"] & { vehicleId: string },
  { vehicles, settings }: Household,
  basis?: Deadline,
): TypedRepeat {
  return {
    values,
    unit: indexById(vehicles).get(values.vehicleId)?.distanceUnit ?? "km",
    defaultMonths: settings.defaultIntervalsMonths[values.type],
    storedKm: basis && getRepeatKm(basis),
  };
}

export function createDeadlineSchema(
  household: Household,
  locale: string,
  basis?: Deadline,
): z.ZodType<DeadlineFormData, DeadlineFormValues> {
  const fieldsSchema = z.object({
    type: schemas.deadline.fields.type.shape,
    reminderSound: schemas.deadline.fields.reminderSound.shape,
    vehicleId: z.string().min(1, "Choose a vehicle."),
    title: textUpTo(LIMITS.titleLength).min(1, "Enter a title for a custom deadline."),
    dueDate: z.string().min(1, "Choose the due date.").pipe(daySchema),
    mileageThresholdKm: optionalDistanceInput(),
    amount: optionalAmountInput(locale),
    notes: optionalText(LIMITS.notesLength),
    reminderOffsetsDays: offsetsSchema,
    reminderTime: timeSchema,
    removedAttachmentIds: z.array(z.string()),
    otherVehicleIds: z.array(z.string()).optional(),
  });
  return z.custom<DeadlineFormValues>().transform((values, context) => {
    const { type, title } = values;
    const typedRepeat = getTypedRepeat(values, household, basis);
    const repeat = parseRepeat(typedRepeat);
    const fields = fieldsSchema.safeParse({
      ...values,
      title: trimText(title) || (type === "custom" ? "" : DEADLINE_TYPE_LABELS[type]),
      mileageThresholdKm: {
        text: TYPES_WITH_MILEAGE.includes(type) ? values.mileageThresholdKm : "",
        unit: typedRepeat.unit,
        storedKm: basis?.mileageThresholdKm,
      },
    });
    if (fields.success && repeat.success) return { ...fields.data, repeat: repeat.data };
    for (const { error } of [fields, repeat]) {
      error?.issues.forEach(({ path, message }) =>
        context.addIssue({ code: "custom", path, message }),
      );
    }
    return z.NEVER;
  });
}

export type CompletionFormData = CompletionDetails & {
  completedAt: Day;
  otherVehicleIds?: string[];
};

export interface CompletionFormValues {
  /** Null stands for today, so that it moves on at midnight. */
  completedAt: string | null;
  amount: string;
  completedKm: string;
  /** The vehicles whose same deadline is completed too. */
  otherVehicleIds?: string[];
}

export function createCompletionSchema(
  odometer: Omit<TypedDistance, "text">,
  today: Day,
  locale: string,
): z.ZodType<CompletionFormData, CompletionFormValues> {
  return z.object({
    completedAt: z
      .string()
      .min(1, "Choose the completion date.")
      .pipe(daySchema.refine((day) => day <= today, "A completion date cannot be in the future."))
      .nullable()
      .transform((day) => day ?? today),
    amount: optionalAmountInput(locale),
    completedKm: z
      .string()
      .transform((text): TypedDistance => ({ ...odometer, text }))
      .pipe(optionalDistanceInput()),
    otherVehicleIds: z.array(z.string()).optional(),
  });
}
