import type { Day } from "@/domain/calendar";
import type { Records } from "@/domain/household";
import type { Vehicle } from "@/domain/records";
import { logFailure } from "@/lib/refusal";
import type { Device } from "@/platform/platform.types";
import { FILE_TYPES } from "@/registry/file-types";
import { shareCopy } from "@/services/share-file";
import { withAddress } from "@/storage/file-store";
import { namingFullDisk } from "@/storage/free-space";

import { SHEET_MARGIN_POINTS, sheetHtml, sheetTitle } from "./sheet-html";

const PHOTO_WIDTH = 720;

async function inlinePhoto({ disk, printer }: Device, path: string): Promise<string | null> {
  try {
    return await withAddress(disk.documents, path, (uri) => printer.inlineImage(uri, PHOTO_WIDTH));
  } catch (error) {
    logFailure("Scaling the photo", error);
    return null;
  }
}

/** A photo that cannot be read does not stop the sheet. */
export async function exportSheet(
  device: Device,
  records: Records,
  vehicle: Vehicle,
  today: Day,
): Promise<{ isPhotoLeftOut: boolean }> {
  const photo = vehicle.photoPath && (await inlinePhoto(device, vehicle.photoPath));
  const pdf = await namingFullDisk(device.disk, () =>
    device.printer.print(sheetHtml(records, vehicle, photo, today), SHEET_MARGIN_POINTS),
  );
  if (pdf)
    await shareCopy(device, pdf, `${sheetTitle(vehicle, today)}.pdf`, FILE_TYPES.pdf.mimeType);
  return { isPhotoLeftOut: vehicle.photoPath !== null && photo === null };
}
