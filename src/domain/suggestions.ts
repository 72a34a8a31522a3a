import { normalizeTitle } from "@/lib/title";
import type { DeadlineType } from "@/registry/deadline-types";
import { ALL_SUGGESTIONS, type Suggestion } from "@/registry/suggestions";

import type { DistanceUnit } from "./distance";
import { MONTH_END } from "./repeat";
import { toRepeatValues, type RepeatValues } from "./repeat-form";

/** Looks in every region, since a phone's region need not be the vehicle's. */
export function findSuggestion(type: DeadlineType, title: string): Suggestion | undefined {
  const typed = normalizeTitle(title);
  return ALL_SUGGESTIONS.find(
    (one) =>
      one.type === type &&
      [one.title, one.label].some((name) => name && normalizeTitle(name) === typed),
  );
}

/** Without a suggestion, this is the type's interval. */
export function toSuggestedValues(
  suggestion: Suggestion | undefined,
  unit: DistanceUnit,
): RepeatValues {
  if (!suggestion) return toRepeatValues(null, null, unit);
  return {
    isRepeating: true,
    repeatMonths: String(suggestion.months),
    repeatFrom: suggestion.from ?? "due",
    repeatDay: suggestion.isToMonthEnd
      ? { day: MONTH_END, dueDate: null, isSuggested: true }
      : null,
    repeatDistance: String(suggestion.distance?.[unit] ?? ""),
  };
}
