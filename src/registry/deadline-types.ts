export const DEADLINE_TYPES = [
  "insurance",
  "road_tax",
  "inspection",
  "maintenance",
  "tyres",
  "custom",
] as const;

export type DeadlineType = (typeof DEADLINE_TYPES)[number];

export const DEADLINE_TYPE_LABELS: Record<DeadlineType, string> = {
  insurance: "Insurance",
  road_tax: "Road tax",
  inspection: "Inspection",
  maintenance: "Maintenance",
  tyres: "Tyres",
  custom: "Custom",
};

export const TYPES_WITH_MILEAGE: readonly DeadlineType[] = ["maintenance", "tyres"];

/** A vehicle needs one of each to be on the road, and each covers a period that ends on its due date. */
export const COMPULSORY_TYPES: readonly DeadlineType[] = ["insurance", "road_tax", "inspection"];
