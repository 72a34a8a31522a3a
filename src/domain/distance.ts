import type { Deadline, Vehicle } from "@/format/current";
import { formatCount } from "@/lib/format";
import { TYPES_WITH_MILEAGE } from "@/registry/deadline-types";

export type DistanceUnit = Vehicle["distanceUnit"];

const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** "45,000 km" or "28,000 mi" */
export function formatDistance(km: number, unit: DistanceUnit): string {
  return `${formatCount(Math.round(km / KM_PER_UNIT[unit]))} ${unit}`;
}

/** Null for a deadline without a mileage threshold. Zero or less means that it is reached. */
export function getKmRemaining(
  { type, mileageThresholdKm }: Deadline,
  vehicle: Vehicle,
): number | null {
  const hasThreshold = mileageThresholdKm !== null && TYPES_WITH_MILEAGE.includes(type);
  return hasThreshold ? mileageThresholdKm - vehicle.mileageKm : null;
}

export function formatKmRemaining(km: number, unit: DistanceUnit): string {
  return km > 0 ? `${formatDistance(km, unit)} to go` : "Mileage reached";
}
