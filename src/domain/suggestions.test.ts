import type { DeadlineType } from "@/registry/deadline-types";

import { parseRepeat } from "./repeat-form";
import { findSuggestion, toSuggestedValues } from "./suggestions";

test.each([
  ["inspection", " mOt ", "2027-03-01", { months: 12, from: "due" }],
  ["inspection", "Motorcycle test", "2027-03-01", null],
  ["insurance", "MOT", "2027-03-01", null],
  ["road_tax", "vehicle tax", "2027-03-01", { months: 12, from: "due" }],
  ["road_tax", "Vehicle tax, 6 months", "2027-03-01", { months: 6, from: "due" }],
  ["road_tax", "Vehicle tax, 6 months", "2027-02-28", { months: 6, from: "due", day: 31 }],
  ["inspection", "Revisione", "2027-03-30", { months: 24, from: "done" }],
  ["maintenance", "oil  change", "2027-03-01", { months: 12, from: "done", km: 16_093 }],
])("a %s titled “%s” and due %s repeats by %j", (type: DeadlineType, title, dueDate, rule) => {
  const values = { ...toSuggestedValues(findSuggestion(type, title), "mi"), type, dueDate };
  expect(parseRepeat({ values, unit: "mi", defaultMonths: 24 }).data).toEqual(rule);
});
