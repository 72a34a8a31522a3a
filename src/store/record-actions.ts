import type { Day } from "@/domain/calendar";
import {
  addDeadline,
  addVehicle,
  getCompletionPatch,
  patchAttachments,
  patchDeadline,
  patchVehicle,
  removeDeadlines,
  removeVehicle,
  type DeadlineFields,
  type VehicleFields,
} from "@/domain/edits";
import type { Deadline, Household, StoredFile } from "@/format/current";
import type { ImportedFile } from "@/services/attachments/import-file";

import type { StoreDeps } from "./state";

interface AttachmentChanges {
  added: readonly ImportedFile[];
  removedIds: readonly string[];
}

/** Each action rejects, and changes nothing, if its write fails. */
export interface RecordActions {
  addVehicle(fields: VehicleFields, photo?: StoredFile): Promise<string>;
  editVehicle(id: string, changes: Partial<VehicleFields>, photo?: StoredFile): Promise<void>;
  removeVehicle(id: string): Promise<void>;
  addDeadline(fields: DeadlineFields, added?: readonly ImportedFile[]): Promise<string>;
  editDeadline(
    id: string,
    changes: Partial<DeadlineFields>,
    attachments?: AttachmentChanges,
  ): Promise<void>;
  removeDeadline(id: string): Promise<void>;
  completeDeadline(id: string, completedAt: Day): Promise<void>;
  reopenDeadline(id: string): Promise<void>;
  declineNextDeadline(id: string): Promise<void>;
}

export function createRecordActions({ device, repository }: StoreDeps): RecordActions {
  const now = (): string => new Date(device.clock.now()).toISOString();

  const patch = (id: string, changes: Partial<Deadline>): Promise<void> =>
    repository.edit((household) => patchDeadline(household, id, changes, now()), {
      mayUseReserve: true,
    });

  function saveDeadline(
    deadlineId: string,
    change: (household: Household) => Household,
    { added, removedIds }: AttachmentChanges,
    mayUseReserve = false,
  ): Promise<void> {
    const attachments = added.map(({ kind, fileName, file }) => ({
      id: device.newId(),
      deadlineId,
      kind,
      fileName,
      filePath: file.path,
      sizeBytes: file.size,
      addedAt: now(),
    }));
    return repository.edit(
      (household) => patchAttachments(change(household), attachments, removedIds),
      { newFiles: added.map(({ file }) => file), mayUseReserve },
    );
  }

  return {
    async addVehicle(fields, photo) {
      const id = device.newId();
      await repository.edit((household) => addVehicle(household, id, fields, now()), {
        newFiles: photo && [photo],
      });
      return id;
    },
    editVehicle: (id, changes, photo) =>
      repository.edit((household) => patchVehicle(household, id, changes, now()), {
        newFiles: photo && [photo],
      }),
    removeVehicle: (id) => repository.edit((household) => removeVehicle(household, id)),

    async addDeadline(fields, added = []) {
      const id = device.newId();
      await saveDeadline(
        id,
        (household) => addDeadline(household, id, fields, now()),
        {
          added,
          removedIds: [],
        },
        fields.previousDeadlineId !== null,
      );
      return id;
    },
    editDeadline: (id, changes, attachments = { added: [], removedIds: [] }) =>
      saveDeadline(id, (household) => patchDeadline(household, id, changes, now()), attachments),
    removeDeadline: (id) =>
      repository.edit((household) => removeDeadlines(household, (deadline) => deadline.id === id)),
    completeDeadline: (id, completedAt) => patch(id, getCompletionPatch(completedAt)),
    reopenDeadline: (id) => patch(id, getCompletionPatch(null)),
    declineNextDeadline: (id) => patch(id, { nextNotNeeded: true }),
  };
}
