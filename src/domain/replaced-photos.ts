import type { Household, StoredFile, VehicleDocument } from "@/schema/current";

import { findCounterpart } from "./add-missing";
import { getFilesByKey } from "./file-owners";
import { getFileExtension } from "./file-type";

const getContentKey = ({ size, crc32 }: StoredFile): string => `${size} ${crc32}`;

/** A vehicle has one photo, so one that was replaced since `source` comes back as a document. */
export function findReplacedPhotos(
  present: Household,
  source: Household,
): Omit<VehicleDocument, "id">[] {
  const onPhone = new Set(present.files.map(getContentKey));
  const files = getFilesByKey(source);
  return source.vehicles.flatMap((vehicle) => {
    const file = files.get(`photos/${vehicle.id}`);
    if (!file || onPhone.has(getContentKey(file)) || !findCounterpart(present, vehicle)?.photoPath)
      return [];
    return {
      vehicleId: vehicle.id,
      kind: "image",
      fileName: `Earlier photo.${getFileExtension(file.path)}`,
      filePath: file.path,
      sizeBytes: file.size,
      addedAt: vehicle.updatedAt,
    };
  });
}
