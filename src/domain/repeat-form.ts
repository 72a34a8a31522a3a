import { z } from "zod";

import { TYPES_WITH_MILEAGE, type DeadlineType } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import type { Suggestion } from "@/registry/suggestions";
import type { Deadline, RepeatRule } from "@/schema/current";

import type { Day } from "./calendar";
import type { DistanceUnit } from "./distance";
import { daySchema } from "./field-rules";
import { formatDistanceInput, integerInput, optionalDistanceInput } from "./number-inputs";
import { keepsDay, MONTH_END } from "./repeat";

/** A repeat rule as the deadline form holds it. */
export interface RepeatValues {
  isRepeating: boolean;
  /** Blank means the type's interval, so that it follows a change of type. */
  repeatMonths: string;
  repeatFrom: RepeatRule["from"];
  /** The day of the month aimed for, with the due date that the form opened with, if any. */
  repeatDay: { day: number; dueDate: Day | null } | null;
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

export function toSuggestedValues(suggestion: Suggestion, unit: DistanceUnit): RepeatValues {
  return {
    isRepeating: true,
    repeatMonths: String(suggestion.months),
    repeatFrom: suggestion.from ?? "due",
    repeatDay: suggestion.isToMonthEnd ? { day: MONTH_END, dueDate: null } : null,
    repeatDistance: String(suggestion.distance?.[unit] ?? ""),
  };
}

/** Counted the other way, a rule keeps its day only if that is the month's end. */
export function changeStart(
  { repeatFrom, repeatDay }: RepeatValues,
  from: RepeatRule["from"],
): Partial<RepeatValues> {
  const keeps = from === repeatFrom || repeatDay?.day === MONTH_END;
  return { repeatFrom: from, repeatDay: keeps ? repeatDay : null };
}

/** A day that the owner changes becomes the new aim, so the rule's own no longer applies. */
export function getAimedDay({
  repeatDay,
  repeatFrom,
  dueDate,
}: RepeatValues & { dueDate: string }): number | undefined {
  if (!repeatDay?.dueDate || repeatFrom === "done" || !daySchema.safeParse(dueDate).success) {
    return repeatDay?.day;
  }
  return keepsDay(repeatDay.day, repeatDay.dueDate, dueDate) ? repeatDay.day : undefined;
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
