export const VEHICLE_KINDS = ["car", "motorcycle"] as const;
export type VehicleKind = (typeof VEHICLE_KINDS)[number];

export const VEHICLE_KIND_LABELS: Record<VehicleKind, string> = {
  car: "Car",
  motorcycle: "Motorcycle",
};

export const FUELS = ["petrol", "diesel", "lpg", "methane", "hybrid", "electric", "other"] as const;

export const FUEL_LABELS: Record<(typeof FUELS)[number], string> = {
  petrol: "Petrol",
  diesel: "Diesel",
  lpg: "LPG",
  methane: "Methane",
  hybrid: "Hybrid",
  electric: "Electric",
  other: "Other",
};

export const DISTANCE_UNITS = ["km", "mi"] as const;

export const DISTANCE_UNIT_NAMES: Record<(typeof DISTANCE_UNITS)[number], string> = {
  km: "kilometres",
  mi: "miles",
};
