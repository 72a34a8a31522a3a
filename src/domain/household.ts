import { isEqual } from "es-toolkit/predicate/isEqual";

import { indexById } from "@/lib/collections";
import { formatCount, pluralize } from "@/lib/format";
import { FUEL_LABELS, VEHICLE_KIND_LABELS } from "@/registry/vehicle-options";
import { schemas, type Deadline, type Household, type Vehicle } from "@/schema/current";

import { formatDistance } from "./distance";
import { getOdometer } from "./readings";

export const EMPTY_HOUSEHOLD: Household = {
  vehicles: [],
  deadlines: [],
  attachments: [],
  documents: [],
  files: [],
  settings: {
    defaultOffsetsDays: [30, 7, 1, 0],
    defaultTime: "09:00",
    defaultSound: "default",
    upcomingWindowDays: 60,
    defaultIntervalsMonths: {
      insurance: 12,
      road_tax: 12,
      inspection: 24,
      maintenance: 12,
      tyres: 6,
      custom: 12,
    },
    ...schemas.settings.defaults,
  },
};

/** What a new installation starts with. */
export function createBlankHousehold(deviceCurrency: string | null): Household {
  const settings = { ...EMPTY_HOUSEHOLD.settings, currency: deviceCurrency };
  return { ...EMPTY_HOUSEHOLD, settings };
}

/** Whether the owner has entered nothing and changed no setting. */
export function isBlank(household: Household, deviceCurrency: string | null): boolean {
  // Data from 1.0.0 has no currency, and a new installation has the device's.
  const currency = household.settings.currency === null ? null : deviceCurrency;
  return isEqual(household, createBlankHousehold(currency));
}

export function getVehicleName(vehicle: Vehicle): string {
  return `${vehicle.make} ${vehicle.model}`;
}

/** "AB123CD", or "AB123CD · Blue van" with a nickname. */
export function getVehicleLabel({ plate, nickname }: Vehicle): string {
  return nickname ? `${plate} · ${nickname}` : plate;
}

/** "Insurance · AB123CD" */
export function getDeadlineName({ vehicles }: Household, deadline: Deadline): string {
  return `${deadline.title} · ${getVehicleLabel(getVehicleFor(vehicles, deadline))}`;
}

/** Every stored deadline has a vehicle, which is checked at each load and save. */
export function getVehicleFor(vehicles: readonly Vehicle[], deadline: Deadline): Vehicle {
  const vehicle = indexById(vehicles).get(deadline.vehicleId);
  if (!vehicle) throw new Error(`Deadline ${deadline.id} has no vehicle.`);
  return vehicle;
}

export function getVehicleDetails(
  household: Pick<Household, "deadlines">,
  vehicle: Vehicle,
): [label: string, value: string][] {
  return [
    ["Make", vehicle.make],
    ["Model", vehicle.model],
    ["Plate", getVehicleLabel(vehicle)],
    ["Kind", VEHICLE_KIND_LABELS[vehicle.kind]],
    ["Year", String(vehicle.year)],
    ["Fuel", FUEL_LABELS[vehicle.fuel]],
    ["Mileage", formatDistance(getOdometer(household, vehicle).mileageKm, vehicle.distanceUnit)],
  ];
}

/** "2 vehicles and 14 deadlines" */
export function formatRecordCounts(vehicles: number, deadlines: number): string {
  return `${pluralize(vehicles, "vehicle")} and ${pluralize(deadlines, "deadline")}`;
}

const MAX_PLATES_NAMED = 6;

/** "AB123CD, GF482KL", with a count in place of the rest of a long list. */
export function formatPlates(plates: readonly string[]): string {
  const named = plates.slice(0, MAX_PLATES_NAMED).join(", ");
  const rest = plates.length - MAX_PLATES_NAMED;
  return rest > 0 ? `${named} and ${formatCount(rest)} more` : named;
}
