import { z } from "zod";

import { TYPES_WITH_MILEAGE, type DeadlineType } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import type { Deadline, RepeatRule } from "@/schema/current";

import type { Day } from "./calendar";
import type { DistanceUnit } from "./distance";
import { daySchema } from "./field-rules";
import { formatDistanceInput, integerInput, optionalDistanceInput } from "./number-inputs";
import { countOtherWay, isOnDay, keepsDay } from "./repeat";

/** A repeat rule as the deadline form holds it. */
export interface RepeatValues {
  isRepeating: boolean;
  /** Blank means the type's interval, so that it follows a change of type. */
  repeatMonths: string;
  repeatFrom: RepeatRule["from"];
  /** The day of the month aimed for, with the due date that the form opened with, if any. */
  repeatDay: {
    day: number;
    dueDate: Day | null;
    /** A suggestion's day applies only if the due date falls on it. */
    isSuggested?: true;
  } | null;
  repeatDistance: string;
}

export const intervalInput = integerInput(
  1,
  LIMITS.intervalMonths,
  `Enter whole months from 1 to ${LIMITS.intervalMonths}.`,
);

export function toRepeatValues(
  repeat: Deadline["repeat"],
  dueDate: Day | null,
  unit: DistanceUnit,
): RepeatValues {
  const rule = repeat === "never" ? null : repeat;
  return {
    isRepeating: repeat !== "never",
    repeatMonths: String(rule?.months ?? ""),
    repeatFrom: rule?.from ?? "due",
    repeatDay: rule?.day ? { day: rule.day, dueDate } : null,
    repeatDistance: formatDistanceInput(rule?.km, unit),
  };
}

export function changeStart(
  { repeatFrom, repeatDay }: RepeatValues,
  from: RepeatRule["from"],
): Partial<RepeatValues> {
  if (from === repeatFrom) return {};
  const { day } = countOtherWay({ from: repeatFrom, day: repeatDay?.day });
  return { repeatFrom: from, repeatDay: day ? repeatDay : null };
}

/** A day that the owner changes becomes the new aim, so the rule's own no longer applies. */
export function getAimedDay({
  repeatDay,
  repeatFrom,
  dueDate,
}: RepeatValues & { dueDate: string }): number | undefined {
  if (!repeatDay) return undefined;
  const { day, dueDate: opened, isSuggested } = repeatDay;
  const isDated = daySchema.safeParse(dueDate).success;
  if (isSuggested) return isDated && isOnDay(dueDate, day) ? day : undefined;
  if (!opened || repeatFrom === "done" || !isDated) return day;
  return keepsDay(day, opened, dueDate) ? day : undefined;
}

export interface TypedRepeat {
  values: RepeatValues & { type: DeadlineType; dueDate: string };
  unit: DistanceUnit;
  /** The type's interval from Settings. */
  defaultMonths: number;
  storedKm?: number;
}

const numbersSchema = z.object({
  repeatMonths: intervalInput,
  repeatDistance: optionalDistanceInput(1),
});

/** Gives null for an untouched rule, so that it keeps following the type's interval in Settings. */
export function parseRepeat({
  values,
  unit,
  defaultMonths,
  storedKm,
}: TypedRepeat): z.ZodSafeParseResult<Deadline["repeat"]> {
  if (!values.isRepeating) return { success: true, data: "never" };
  const months = values.repeatMonths.trim();
  const distance = TYPES_WITH_MILEAGE.includes(values.type) ? values.repeatDistance : "";
  const result = numbersSchema.safeParse({
    repeatMonths: months || String(defaultMonths),
    repeatDistance: { text: distance, unit, storedKm },
  });
  if (!result.success) return { success: false, error: result.error as z.ZodError<never> };
  const { repeatMonths, repeatDistance: km } = result.data;
  const [from, day] = [values.repeatFrom, getAimedDay(values)];
  const isDefault = !months && from === "due" && !day && !km;
  const rule = { months: repeatMonths, from, ...(day && { day }), ...(km && { km }) };
  return { success: true, data: isDefault ? null : rule };
}
