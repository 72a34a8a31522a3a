import { detectFileExtension } from "@/domain/file-type";
import { logError, UserFacingError } from "@/lib/errors";

import { stripHeicMetadata } from "./heic";
import { stripJpegMetadata } from "./jpeg";
import { stripPngMetadata } from "./png";

/**
 * The parts of a copy with the same pixels, colours and orientation, and nothing else.
 * Each format lists what it keeps, so a location cannot leave in a place that nobody thought of.
 */
export function stripMetadata(photo: Uint8Array): Uint8Array[] {
  try {
    const extension = detectFileExtension(photo);
    if (extension === "jpg") return stripJpegMetadata(photo);
    if (extension === "png") return stripPngMetadata(photo);
    if (extension === "heic") return stripHeicMetadata(photo);
    throw new Error("The file is not a photo.");
  } catch (error) {
    logError("Removing a photo's metadata", error);
    throw new UserFacingError(
      "This photo is damaged or unusual, so the place where it was taken cannot be removed from it. A backup holds the original.",
    );
  }
}
