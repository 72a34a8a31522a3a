import { isEqual } from "es-toolkit/predicate/isEqual";

import { indexById } from "@/lib/collections";
import { UserFacingError } from "@/lib/errors";
import {
  schemas,
  type Attachment,
  type Deadline,
  type Household,
  type StoredFile,
  type Vehicle,
} from "@/schema/current";

import { findPlateHolder } from "./active";
import type { Day } from "./calendar";
import { noteThresholdStart } from "./counted-thresholds";
import { getFilePaths } from "./file-owners";
import { getVehicleName } from "./household";
import { addReading } from "./readings";
import { getNextRepeat } from "./repeat";
import { getLinks } from "./series";

// Pure edits: each takes the household and returns the next one.

export type VehicleFields = Omit<
  Vehicle,
  | "id"
  | "createdAt"
  | "updatedAt"
  | "readings"
  | "readAfterJobIds"
  | "soldOn"
  | "stoppedDeadlineIds"
>;

export type DeadlineFields = Omit<
  Deadline,
  | "id"
  | "createdAt"
  | "updatedAt"
  | "status"
  | "completedAt"
  | "nextNotNeeded"
  | "completedKm"
  | "snoozedUntil"
  | "lastCompletedAt"
  | "thresholdFrom"
>;

/** When an edit is made: the instant in ISO 8601, and the owner's calendar day. */
export interface EditTime {
  now: string;
  today: Day;
}

/** Another tab may have deleted the record. */
export function requireById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = indexById(items).get(id);
  if (!item) throw new UserFacingError("This record no longer exists.");
  return item;
}

function patchById<Item extends Vehicle | Deadline>(
  items: readonly Item[],
  id: string,
  changes: Partial<Item>,
  updatedAt: string,
): Item[] {
  const target = requireById(items, id);
  return items.map((item) => (item === target ? { ...item, ...changes, updatedAt } : item));
}

export function addVehicle(
  household: Household,
  id: string,
  fields: VehicleFields,
  { now, today }: EditTime,
): Household {
  const vehicle: Vehicle = {
    ...schemas.vehicle.defaults,
    id,
    ...fields,
    readings: [{ day: today, km: fields.mileageKm }],
    createdAt: now,
    updatedAt: now,
  };
  return { ...household, vehicles: [...household.vehicles, vehicle] };
}

export function patchVehicle(
  household: Household,
  id: string,
  changes: Partial<Vehicle>,
  now: string,
): Household {
  return { ...household, vehicles: patchById(household.vehicles, id, changes, now) };
}

/** A mileage among the changes is recorded as today's reading. */
export function editVehicle(
  household: Household,
  id: string,
  changes: Partial<VehicleFields>,
  { now, today }: EditTime,
): Household {
  const km = changes.mileageKm;
  const vehicle = requireById(household.vehicles, id);
  const odometer = km === undefined ? {} : addReading(household, vehicle, { day: today, km });
  return patchVehicle(household, id, { ...changes, ...odometer }, now);
}

/** `stoppedIds` are the open custom deadlines that end with the vehicle. */
export function markSold(
  household: Household,
  id: string,
  stoppedIds: readonly string[],
  { now, today }: EditTime,
): Household {
  const { previous } = getLinks(household.deadlines);
  const stopped = new Set(stoppedIds);
  // Their history stops too, or it would ask for a next date. The loop visits what it adds.
  for (const laterId of stopped) {
    const earlier = previous.get(laterId);
    if (earlier?.status === "completed") stopped.add(earlier.id);
  }
  return patchVehicle(household, id, { soldOn: today, stoppedDeadlineIds: [...stopped] }, now);
}

export function undoSale(household: Household, id: string, now: string): Household {
  const { plate } = requireById(household.vehicles, id);
  const holder = findPlateHolder(household.vehicles, { id, plate });
  if (holder) {
    throw new UserFacingError(
      `${getVehicleName(holder)} now has the plate ${plate}. Change the plate of one of the two, or mark that one as sold, and try again.`,
    );
  }
  return patchVehicle(household, id, { soldOn: null, stoppedDeadlineIds: [] }, now);
}

export function removeVehicle(household: Household, id: string): Household {
  const vehicles = household.vehicles.filter((vehicle) => vehicle.id !== id);
  const documents = household.documents.filter(({ vehicleId }) => vehicleId !== id);
  return removeDeadlines(
    { ...household, vehicles, documents },
    (deadline) => deadline.vehicleId === id,
  );
}

/** A series never forks. And as the jobs go on after all, deleting a next one must bring its notice back. */
function continueJobs(household: Household, ids: readonly string[], now: string): Household {
  if (ids.some((id) => getLinks(household.deadlines).next.has(id))) {
    throw new UserFacingError("The next deadline has already been prepared.");
  }
  return ids
    .filter((id) => requireById(household.deadlines, id).nextNotNeeded)
    .reduce((edited, id) => patchDeadline(edited, id, { nextNotNeeded: false }, now), household);
}

export function addDeadlines(
  household: Household,
  entries: readonly (DeadlineFields & { id: string })[],
  now: string,
): Household {
  const previousIds = entries.flatMap(({ previousDeadlineId }) => previousDeadlineId ?? []);
  const added = entries.map((fields) =>
    noteThresholdStart(household, {
      ...schemas.deadline.defaults,
      ...fields,
      status: "open",
      completedAt: null,
      createdAt: now,
      updatedAt: now,
    }),
  );
  return {
    ...household,
    deadlines: [...continueJobs(household, previousIds, now).deadlines, ...added],
  };
}

export function addDeadline(
  household: Household,
  id: string,
  fields: DeadlineFields,
  now: string,
): Household {
  const previous = indexById(household.deadlines).get(fields.previousDeadlineId ?? "");
  const repeat = previous ? getNextRepeat(previous, fields, household.settings) : fields.repeat;
  return addDeadlines(
    household,
    [{ ...fields, id, repeat, previousDeadlineId: previous?.id ?? null }],
    now,
  );
}

/** Makes one deadline the successor of another. If it has a predecessor, the job goes between them. */
export function linkDeadlines(
  household: Household,
  id: string,
  nextId: string,
  now: string,
): Household {
  const before = getLinks(household.deadlines).previous.get(nextId);
  const linked = patchDeadline(
    continueJobs(household, [id], now),
    nextId,
    { previousDeadlineId: id },
    now,
  );
  return before ? patchDeadline(linked, id, { previousDeadlineId: before.id }, now) : linked;
}

export function patchDeadline(
  household: Household,
  id: string,
  changes: Partial<Deadline>,
  now: string,
): Household {
  const before = requireById(household.deadlines, id);
  // A snooze answers the reminders of one due date.
  const isMoved = changes.dueDate && changes.dueDate !== before.dueDate;
  const after = { ...before, ...(isMoved && { snoozedUntil: null }), ...changes };
  const isNewThreshold =
    after.mileageThresholdKm !== before.mileageThresholdKm || after.vehicleId !== before.vehicleId;
  const patch = isNewThreshold ? { ...noteThresholdStart(household, after), ...changes } : after;
  return { ...household, deadlines: patchById(household.deadlines, id, patch, now) };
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
    if (!isEqual(before[key], after[key])) changes[key] = after[key];
  }
  return changes;
}
