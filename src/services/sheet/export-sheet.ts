import type { Day } from "@/domain/calendar";
import { getFileExtension } from "@/domain/file-type";
import { logError } from "@/lib/errors";
import type { Device } from "@/platform/platform.types";
import { FILE_TYPES } from "@/registry/file-types";
import type { Household, Vehicle } from "@/schema/current";
import { shareCopy } from "@/services/share-file";
import { withFileUri } from "@/storage/file-store";
import { mapDiskFullError } from "@/storage/free-space";

import { getSheetTitle, renderSheetHtml, SHEET_MARGIN_POINTS } from "./sheet-html";

const PHOTO_WIDTH = 720;

async function inlinePhoto({ disk, printer }: Device, path: string): Promise<string | null> {
  // As a JPEG, whatever is transparent would turn black.
  const format = getFileExtension(path) === "png" ? "png" : "jpeg";
  try {
    return await withFileUri(disk.documents, path, (uri) =>
      printer.inlineImage(uri, PHOTO_WIDTH, format),
    );
  } catch (error) {
    logError("Scaling the photo", error);
    return null;
  }
}

/** A photo that cannot be read does not stop the sheet. */
export async function exportSheet(
  device: Device,
  household: Household,
  vehicle: Vehicle,
  today: Day,
): Promise<{ isPhotoLeftOut: boolean }> {
  const photo = vehicle.photoPath && (await inlinePhoto(device, vehicle.photoPath));
  const pdf = await mapDiskFullError(device.disk, () =>
    device.printer.print(renderSheetHtml(household, vehicle, photo, today), SHEET_MARGIN_POINTS),
  );
  if (pdf)
    await shareCopy(device, pdf, `${getSheetTitle(vehicle, today)}.pdf`, FILE_TYPES.pdf.mimeType);
  return { isPhotoLeftOut: vehicle.photoPath !== null && photo === null };
}
