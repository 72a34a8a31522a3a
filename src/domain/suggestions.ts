import { normalizeTitle } from "@/lib/title";
import type { DeadlineType } from "@/registry/deadline-types";
import { ALL_SUGGESTIONS, type Suggestion } from "@/registry/suggestions";
import type { Deadline, Settings } from "@/schema/current";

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

/** For a title typed before titles took their rule: "MOT" on the type's interval is a year late. */
export function shortenToSuggestion(deadline: Deadline, settings: Settings): Deadline {
  const { type, title, repeat } = deadline;
  const months = !repeat && findSuggestion(type, title)?.months;
  const isShorter = months && months < settings.defaultIntervalsMonths[type];
  return isShorter ? { ...deadline, repeat: { months, from: "due" } } : deadline;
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
