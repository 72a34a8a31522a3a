import type { Attachment, Deadline, Household, StoredFile, Vehicle } from "@/format/current";
import { indexById } from "@/lib/collections";
import { UserFacingError } from "@/lib/errors";

import type { Day } from "./calendar";
import { getFilePaths } from "./file-owners";
import { getLinks } from "./series";

// Pure edits: each takes the household and returns the next one.

export type VehicleFields = Omit<
  Vehicle,
  "id" | "createdAt" | "updatedAt" | "distanceUnit" | "readings" | "soldOn"
>;

export type DeadlineFields = Omit<
  Deadline,
  | "id"
  | "createdAt"
  | "updatedAt"
  | "status"
  | "completedAt"
  | "nextNotNeeded"
  | "repeat"
  | "completedKm"
  | "snoozedUntil"
  | "lastCompletedAt"
>;

function patchById<Item extends Vehicle | Deadline>(
  items: readonly Item[],
  id: string,
  changes: Partial<Item>,
  updatedAt: string,
): Item[] {
  if (!indexById(items).has(id)) throw new UserFacingError("This record no longer exists.");
  return items.map((item) => (item.id === id ? { ...item, ...changes, updatedAt } : item));
}

export function addVehicle(
  household: Household,
  id: string,
  fields: VehicleFields,
  now: string,
): Household {
  const vehicle: Vehicle = {
    id,
    distanceUnit: "km",
    readings: [],
    soldOn: null,
    ...fields,
    createdAt: now,
    updatedAt: now,
  };
  return { ...household, vehicles: [...household.vehicles, vehicle] };
}

export function patchVehicle(
  household: Household,
  id: string,
  changes: Partial<VehicleFields>,
  now: string,
): Household {
  return { ...household, vehicles: patchById<Vehicle>(household.vehicles, id, changes, now) };
}

export function removeVehicle(household: Household, id: string): Household {
  const vehicles = household.vehicles.filter((vehicle) => vehicle.id !== id);
  const documents = household.documents.filter(({ vehicleId }) => vehicleId !== id);
  return removeDeadlines(
    { ...household, vehicles, documents },
    (deadline) => deadline.vehicleId === id,
  );
}

export function addDeadline(
  household: Household,
  id: string,
  fields: DeadlineFields,
  now: string,
): Household {
  const previousId = fields.previousDeadlineId;
  if (previousId && getLinks(household.deadlines).next.has(previousId)) {
    throw new UserFacingError("The next deadline has already been prepared.");
  }
  const deadline: Deadline = {
    id,
    repeat: null,
    ...fields,
    previousDeadlineId:
      previousId && indexById(household.deadlines).has(previousId) ? previousId : null,
    status: "open",
    completedAt: null,
    nextNotNeeded: false,
    completedKm: null,
    snoozedUntil: null,
    lastCompletedAt: null,
    createdAt: now,
    updatedAt: now,
  };
  return { ...household, deadlines: [...household.deadlines, deadline] };
}

export function patchDeadline(
  household: Household,
  id: string,
  changes: Partial<Deadline>,
  now: string,
): Household {
  return { ...household, deadlines: patchById(household.deadlines, id, changes, now) };
}

/** Completes a deadline on a day, or reopens it when the day is null. */
export function getCompletionPatch(completedAt: Day | null): Partial<Deadline> {
  return {
    status: completedAt ? "completed" : "open",
    completedAt,
    nextNotNeeded: false,
    snoozedUntil: null,
  };
}

export function removeDeadlines(
  household: Household,
  shouldRemove: (deadline: Deadline) => boolean,
): Household {
  const gone = new Map(
    household.deadlines.filter(shouldRemove).map((deadline) => [deadline.id, deadline]),
  );
  const relink = (deadline: Deadline): Deadline => {
    const previous = gone.get(deadline.previousDeadlineId ?? "");
    if (!previous) return deadline;
    const earlierId = previous.previousDeadlineId;
    return {
      ...deadline,
      previousDeadlineId: earlierId && !gone.has(earlierId) ? earlierId : null,
    };
  };
  return {
    ...household,
    deadlines: household.deadlines.filter((deadline) => !gone.has(deadline.id)).map(relink),
    attachments: household.attachments.filter((file) => !gone.has(file.deadlineId)),
  };
}

export function patchAttachments(
  household: Household,
  added: readonly Attachment[],
  removedIds: readonly string[],
): Household {
  if (added.length + removedIds.length === 0) return household;
  const kept = household.attachments.filter((attachment) => !removedIds.includes(attachment.id));
  return { ...household, attachments: [...kept, ...added] };
}

/** Brings the list of files into line with the paths that the records name. */
export function syncFileList(household: Household, added: readonly StoredFile[]): Household {
  const inUse = new Set(getFilePaths(household));
  const files = [...household.files, ...added].filter((file) => inUse.delete(file.path));
  if (inUse.size > 0)
    throw new UserFacingError("A file is no longer there. Remove it and add it again.");
  const isUnchanged = added.length === 0 && files.length === household.files.length;
  return isUnchanged ? household : { ...household, files };
}

/** Saving only what a form changed keeps another tab's edits to the other fields. */
export function getChangedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key of Object.keys(after) as (keyof Fields)[]) {
    if (JSON.stringify(before[key]) !== JSON.stringify(after[key])) changes[key] = after[key];
  }
  return changes;
}
