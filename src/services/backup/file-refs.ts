import { getDeadlineName, type Household } from "@/domain/household";
import type { StoredFile } from "@/domain/records";
import { indexById } from "@/lib/collections";
import type { FileKind } from "@/registry/file-types";

/** One record's use of a file: a vehicle's photo or an attachment. */
export interface FileRef {
  /** Unique among the uses, and the file's name in an archive but for its extension. */
  key: string;
  path: string;
  kind: FileKind;
  /** Names the file for the owner. */
  label: string;
  /** Null for a photo, whose record has no size. */
  size: number | null;
}

const photoKey = (vehicleId: string): string => `photos/${vehicleId}`;
const attachmentKey = (attachmentId: string): string => `attachments/${attachmentId}`;

export function getFileRefs(household: Household): FileRef[] {
  const { vehicles, deadlines, attachments } = household;
  const photos = vehicles.flatMap(({ id, plate, photoPath: path }): FileRef[] =>
    path === null
      ? []
      : [{ key: photoKey(id), path, kind: "image", label: `Photo of ${plate}`, size: null }],
  );
  const attached = attachments.map(({ id, deadlineId, kind, fileName, filePath, sizeBytes }) => {
    const deadline = indexById(deadlines).get(deadlineId);
    const label = deadline ? `${fileName} (${getDeadlineName(household, deadline)})` : fileName;
    return { key: attachmentKey(id), path: filePath, kind, label, size: sizeBytes };
  });
  return [...photos, ...attached];
}

/** The same records with their files in new places. A use without a place loses its file. */
export function relocateFiles(
  { vehicles, deadlines, attachments, settings }: Household,
  placesByKey: ReadonlyMap<string, StoredFile>,
): Household {
  return {
    vehicles: vehicles.map((vehicle) => ({
      ...vehicle,
      photoPath: placesByKey.get(photoKey(vehicle.id))?.path ?? null,
    })),
    deadlines,
    attachments: attachments.flatMap((attachment) => {
      const file = placesByKey.get(attachmentKey(attachment.id));
      return file ? [{ ...attachment, filePath: file.path }] : [];
    }),
    settings,
    files: [...placesByKey.values()],
  };
}
