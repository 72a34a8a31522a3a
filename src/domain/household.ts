import { groupInto, indexById } from "@/lib/collections";
import { countOf, formatKm } from "@/lib/format";
import { LIMITS } from "@/registry/limits";
import { FUEL_LABELS, VEHICLE_KIND_LABELS } from "@/registry/vehicle-options";

import type { Attachment, Deadline, Settings, StoredFile, Vehicle } from "./records";

export interface Records {
  vehicles: readonly Vehicle[];
  deadlines: readonly Deadline[];
  attachments: readonly Attachment[];
  settings: Settings;
}

/** Everything that the owner has entered. It is replaced on each edit and never changed in place. */
export interface Household extends Records {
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

export function vehicleName(vehicle: Vehicle): string {
  return `${vehicle.make} ${vehicle.model}`;
}

/** "Insurance · AB123CD" */
export function deadlineName({ vehicles }: Records, deadline: Deadline): string {
  return `${deadline.title} · ${vehicleOf(vehicles, deadline).plate}`;
}

/** Every stored deadline has a vehicle, or the household would contradict itself. */
export function vehicleOf(vehicles: readonly Vehicle[], deadline: Deadline): Vehicle {
  const vehicle = indexById(vehicles).get(deadline.vehicleId);
  if (!vehicle) throw new Error(`Deadline ${deadline.id} has no vehicle.`);
  return vehicle;
}

export function vehicleFacts(vehicle: Vehicle): [label: string, value: string][] {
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
export function describeSize(vehicles: number, deadlines: number): string {
  return `${countOf(vehicles, "vehicle")} and ${countOf(deadlines, "deadline")}`;
}

export function filePathsOf({ vehicles, attachments }: Records): string[] {
  return [
    ...vehicles.flatMap((vehicle) => vehicle.photoPath ?? []),
    ...attachments.map((attachment) => attachment.filePath),
  ];
}

/** The first way in which well-shaped records contradict each other, in words for the owner. */
export function findContradiction({ vehicles, deadlines, attachments }: Records): string | null {
  const [vehicleIds, deadlineIds, attachmentIds] = [vehicles, deadlines, attachments].map(
    (records) => new Set(records.map((record) => record.id)),
  ) as [Set<string>, Set<string>, Set<string>];
  if (vehicleIds.size < vehicles.length) return "Two vehicles share an id.";
  if (deadlineIds.size < deadlines.length) return "Two deadlines share an id.";
  if (attachmentIds.size < attachments.length) return "Two attachments share an id.";

  for (const [plate, holders] of groupInto(vehicles, (vehicle) => vehicle.plate)) {
    if (holders.length > 1) return `Two vehicles share the plate ${plate}.`;
  }
  for (const { title, vehicleId, status, completedAt } of deadlines) {
    if (!vehicleIds.has(vehicleId)) return `The deadline “${title}” belongs to no vehicle.`;
    if ((status === "completed") !== (completedAt !== null)) {
      return `The status and completion date of the deadline “${title}” disagree.`;
    }
  }
  for (const [deadlineId, files] of groupInto(attachments, (file) => file.deadlineId)) {
    if (!deadlineIds.has(deadlineId)) {
      return `The attachment “${files[0]?.fileName}” belongs to no deadline.`;
    }
    if (files.length > LIMITS.attachmentsPerDeadline) {
      return `A deadline holds at most ${LIMITS.attachmentsPerDeadline} attachments.`;
    }
  }
  return null;
}
