import type { DeadlineType } from "./deadline-types";

/** A common job with its usual rule. It is a starting point, and claims nothing about the law. */
export interface Suggestion {
  type: DeadlineType;
  title: string;
  /** Tells apart two suggestions with one title. */
  label?: string;
  months: number;
  from?: "done";
  isToMonthEnd?: true;
  /** A round figure in each unit. */
  distance?: { km: number; mi: number };
}

const EVERYWHERE: readonly Suggestion[] = [
  {
    type: "maintenance",
    title: "Oil change",
    months: 12,
    from: "done",
    distance: { km: 15_000, mi: 10_000 },
  },
  {
    type: "maintenance",
    title: "Timing belt",
    months: 60,
    from: "done",
    distance: { km: 100_000, mi: 60_000 },
  },
  { type: "tyres", title: "Winter tyres", months: 12 },
  { type: "tyres", title: "Summer tyres", months: 12 },
  { type: "custom", title: "Driving licence", months: 120 },
];

/** By ISO 3166 code. */
const BY_REGION: Record<string, readonly Suggestion[]> = {
  GB: [
    { type: "inspection", title: "MOT", months: 12 },
    {
      type: "road_tax",
      title: "Vehicle tax",
      label: "Vehicle tax, 12 months",
      months: 12,
      isToMonthEnd: true,
    },
    {
      type: "road_tax",
      title: "Vehicle tax",
      label: "Vehicle tax, 6 months",
      months: 6,
      isToMonthEnd: true,
    },
  ],
  IT: [
    { type: "road_tax", title: "Bollo", months: 12, isToMonthEnd: true },
    { type: "inspection", title: "Revisione", months: 24, from: "done", isToMonthEnd: true },
  ],
  DE: [{ type: "inspection", title: "HU", months: 24, from: "done", isToMonthEnd: true }],
};

export const ALL_SUGGESTIONS = [...Object.values(BY_REGION).flat(), ...EVERYWHERE];

export function getSuggestions(type: DeadlineType, region: string | null): Suggestion[] {
  return [...(BY_REGION[region ?? ""] ?? []), ...EVERYWHERE].filter((one) => one.type === type);
}
