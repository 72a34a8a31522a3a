import type { Day } from "@/domain/calendar";
import { completeDeadline, reopenDeadline, type CompletionDetails } from "@/domain/completion";
import {
  addDeadline,
  addDeadlines,
  addVehicle,
  editVehicle,
  linkDeadlines,
  markSold,
  patchAttachments,
  patchDeadline,
  removeDeadlines,
  removeVehicle,
  requireById,
  undoSale,
  type DeadlineFields,
  type EditTime,
  type VehicleFields,
} from "@/domain/edits";
import { applyFixes, type OdometerFixes } from "@/domain/odometer-fixes";
import { renewDeadlines, type RenewalChoice, type RenewalDate } from "@/domain/renewal";
import type { Household, StoredFile, Vehicle } from "@/schema/current";
import { toFileRecord } from "@/services/attachments/file-record";
import type { ImportedFile } from "@/services/attachments/import-file";

import { readCalendar } from "./launch-actions";
import type { StoreDeps } from "./state";

interface AttachmentChanges {
  added: readonly ImportedFile[];
  removedIds?: readonly string[];
}

interface CompletionExtras {
  fixes?: OdometerFixes;
  /** Deadlines of other vehicles that were done on the same day. They keep their own details. */
  otherIds?: readonly string[];
}

/** Each action rejects, and changes nothing, if its write fails. */
export interface RecordActions {
  addVehicle(fields: VehicleFields, photo?: StoredFile): Promise<string>;
  editVehicle(
    id: string,
    changes: Partial<VehicleFields>,
    photo?: StoredFile,
    fixes?: OdometerFixes,
  ): Promise<void>;
  recordMileage(
    id: string,
    reading: Pick<Vehicle, "mileageKm" | "distanceUnit">,
    fixes?: OdometerFixes,
  ): Promise<void>;
  /** `stoppedIds` are the custom deadlines that stop with it. */
  markSold(id: string, stoppedIds?: readonly string[]): Promise<void>;
  undoSale(id: string): Promise<void>;
  removeVehicle(id: string): Promise<void>;
  /** The other vehicles get it without its threshold and files. */
  addDeadline(
    fields: DeadlineFields,
    added?: readonly ImportedFile[],
    otherVehicleIds?: readonly string[],
  ): Promise<string>;
  editDeadline(
    id: string,
    changes: Partial<DeadlineFields>,
    attachments?: AttachmentChanges,
  ): Promise<void>;
  removeDeadline(id: string): Promise<void>;
  completeDeadline(
    id: string,
    completedAt: Day,
    details?: CompletionDetails,
    attachments?: AttachmentChanges,
    extras?: CompletionExtras,
  ): Promise<void>;
  /** `nextId` is a prepared next deadline to delete with the same write. */
  reopenDeadline(id: string, nextId?: string): Promise<void>;
  /** Saves the next deadline as it is proposed, and those of `others` in the same commit. */
  renewDeadline(id: string, date?: RenewalDate, others?: readonly RenewalChoice[]): Promise<void>;
  linkNextDeadline(id: string, nextId: string): Promise<void>;
  unlinkNextDeadline(nextId: string): Promise<void>;
  declineNextDeadline(id: string): Promise<void>;
}

export function createRecordActions({ device, repository }: StoreDeps): RecordActions {
  const now = (): string => new Date(device.clock.now()).toISOString();
  const getTime = (): EditTime => ({ now: now(), today: readCalendar(device.clock).today });

  /** For the edits that keep deadlines going, which must work on a full store. */
  const editWithReserve = (change: (household: Household) => Household): Promise<void> =>
    repository.edit(change, { mayUseReserve: true });

  function saveDeadline(
    deadlineId: string,
    change: (household: Household) => Household,
    { added, removedIds = [] }: AttachmentChanges,
    mayUseReserve = false,
  ): Promise<void> {
    const attachments = added.map((file) => ({ ...toFileRecord(device, file), deadlineId }));
    return repository.edit(
      (household) => patchAttachments(change(household), attachments, removedIds),
      { newFiles: added.map(({ file }) => file), mayUseReserve },
    );
  }

  const saveVehicle: RecordActions["editVehicle"] = (id, changes, photo, fixes = {}) =>
    repository.edit(
      (household) => editVehicle(applyFixes(household, id, fixes, now()), id, changes, getTime()),
      { newFiles: photo && [photo], mayUseReserve: "mileageKm" in changes },
    );

  return {
    async addVehicle(fields, photo) {
      const id = device.newId();
      await repository.edit((household) => addVehicle(household, id, fields, getTime()), {
        newFiles: photo && [photo],
      });
      return id;
    },
    editVehicle: saveVehicle,
    recordMileage: (id, reading, fixes) => saveVehicle(id, reading, undefined, fixes),
    markSold: (id, stoppedIds = []) =>
      editWithReserve((household) => markSold(household, id, stoppedIds, getTime())),
    undoSale: (id) => editWithReserve((household) => undoSale(household, id, now())),
    removeVehicle: (id) => repository.edit((household) => removeVehicle(household, id)),

    async addDeadline(fields, added = [], otherVehicleIds = []) {
      const id = device.newId();
      const copies = otherVehicleIds.map((vehicleId) => ({
        ...fields,
        id: device.newId(),
        vehicleId,
        mileageThresholdKm: null,
      }));
      await saveDeadline(
        id,
        (household) => addDeadlines(addDeadline(household, id, fields, now()), copies, now()),
        { added },
        fields.previousDeadlineId !== null,
      );
      return id;
    },
    editDeadline: (id, changes, attachments = { added: [] }) =>
      saveDeadline(id, (household) => patchDeadline(household, id, changes, now()), attachments),
    removeDeadline: (id) =>
      repository.edit((household) => removeDeadlines(household, (deadline) => deadline.id === id)),
    completeDeadline: (id, completedAt, details, attachments = { added: [] }, extras = {}) =>
      saveDeadline(
        id,
        (household) => {
          const { vehicleId } = requireById(household.deadlines, id);
          const fixed = applyFixes(household, vehicleId, extras.fixes ?? {}, now());
          return (extras.otherIds ?? []).reduce(
            (edited, otherId) => completeDeadline(edited, otherId, { completedAt }, getTime()),
            completeDeadline(fixed, id, { ...details, completedAt }, getTime()),
          );
        },
        attachments,
        true,
      ),
    reopenDeadline: (id, nextId) =>
      editWithReserve((household) => reopenDeadline(household, id, nextId, now())),
    renewDeadline: (id, date, others = []) =>
      editWithReserve((household) =>
        renewDeadlines(household, [{ id, date }, ...others], device.newId, now()),
      ),
    linkNextDeadline: (id, nextId) =>
      editWithReserve((household) => linkDeadlines(household, id, nextId, now())),
    unlinkNextDeadline: (nextId) =>
      editWithReserve((household) =>
        patchDeadline(household, nextId, { previousDeadlineId: null }, now()),
      ),
    declineNextDeadline: (id) =>
      editWithReserve((household) => patchDeadline(household, id, { nextNotNeeded: true }, now())),
  };
}
