import { groupByKey, indexById } from "@/lib/collections";
import { pluralize, formatKm } from "@/lib/format";
import { LIMITS } from "@/registry/limits";
import { FUEL_LABELS, VEHICLE_KIND_LABELS } from "@/registry/vehicle-options";

import type { Attachment, Deadline, Settings, StoredFile, Vehicle } from "./records";

/** Everything that the owner has entered. It is replaced on each edit and never changed in place. */
export interface Household {
  vehicles: readonly Vehicle[];
  deadlines: readonly Deadline[];
  attachments: readonly Attachment[];
  settings: Settings;
  /** One entry for each photo and attachment path. */
  files: readonly StoredFile[];
}

export const EMPTY_HOUSEHOLD: Household = {
  vehicles: [],
  deadlines: [],
  attachments: [],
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
    remindWhenOverdue: false,
  },
};

export function getVehicleName(vehicle: Vehicle): string {
  return `${vehicle.make} ${vehicle.model}`;
}

/** "Insurance · AB123CD" */
export function getDeadlineName({ vehicles }: Household, deadline: Deadline): string {
  return `${deadline.title} · ${getVehicleFor(vehicles, deadline).plate}`;
}

/** Every stored deadline has a vehicle, or the household would contradict itself. */
export function getVehicleFor(vehicles: readonly Vehicle[], deadline: Deadline): Vehicle {
  const vehicle = indexById(vehicles).get(deadline.vehicleId);
  if (!vehicle) throw new Error(`Deadline ${deadline.id} has no vehicle.`);
  return vehicle;
}

export function getVehicleDetails(vehicle: Vehicle): [label: string, value: string][] {
  return [
    ["Make", vehicle.make],
    ["Model", vehicle.model],
    ["Plate", vehicle.plate],
    ["Kind", VEHICLE_KIND_LABELS[vehicle.kind]],
    ["Year", String(vehicle.year)],
    ["Fuel", FUEL_LABELS[vehicle.fuel]],
    ["Mileage", formatKm(vehicle.mileageKm)],
  ];
}

/** "2 vehicles and 14 deadlines" */
export function formatRecordCounts(vehicles: number, deadlines: number): string {
  return `${pluralize(vehicles, "vehicle")} and ${pluralize(deadlines, "deadline")}`;
}

export function getFilePaths({ vehicles, attachments }: Household): string[] {
  return [
    ...vehicles.flatMap((vehicle) => vehicle.photoPath ?? []),
    ...attachments.map((attachment) => attachment.filePath),
  ];
}

/** The first way in which well-shaped records contradict each other, in words for the owner. */
export function findIntegrityError({ vehicles, deadlines, attachments }: Household): string | null {
  const [vehicleIds, deadlineIds, attachmentIds] = [vehicles, deadlines, attachments].map(
    (household) => new Set(household.map((record) => record.id)),
  ) as [Set<string>, Set<string>, Set<string>];
  if (vehicleIds.size < vehicles.length) return "Two vehicles share an id.";
  if (deadlineIds.size < deadlines.length) return "Two deadlines share an id.";
  if (attachmentIds.size < attachments.length) return "Two attachments share an id.";

  for (const [plate, holders] of groupByKey(vehicles, (vehicle) => vehicle.plate)) {
    if (holders.length > 1) return `Two vehicles share the plate ${plate}.`;
  }
  for (const { title, vehicleId, status, completedAt } of deadlines) {
    if (!vehicleIds.has(vehicleId)) return `The deadline “${title}” belongs to no vehicle.`;
    if ((status === "completed") !== (completedAt !== null)) {
      return `The status and completion date of the deadline “${title}” disagree.`;
    }
  }
  for (const [deadlineId, files] of groupByKey(attachments, (file) => file.deadlineId)) {
    if (!deadlineIds.has(deadlineId)) {
      return `The attachment “${files[0]?.fileName}” belongs to no deadline.`;
    }
    if (files.length > LIMITS.attachmentsPerDeadline) {
      return `A deadline holds at most ${LIMITS.attachmentsPerDeadline} attachments.`;
    }
  }
  return null;
}
