import { detectFileExtension, SIGNATURE_BYTES } from "@/domain/file-type";
import { UserFacingError } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { createPacer } from "@/lib/pacer";
import { trimText } from "@/lib/text";
import type { PickedFile } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import { FILE_TYPES, type FileExtension, type FileKind } from "@/registry/file-types";
import { LIMITS } from "@/registry/limits";
import type { Attachment, StoredFile } from "@/schema/current";
import { computeCrc32, newFilePath } from "@/storage/file-store";
import { mapDiskFullError, requireFreeSpace } from "@/storage/free-space";
import { openPickedFile } from "@/storage/picked-file";

import { isWholeFile } from "./whole-file";

/** A file copied into app storage that no saved record names yet. */
export interface ImportedFile extends Pick<Attachment, "kind" | "fileName"> {
  file: StoredFile;
}

function checkSize(size: number): void {
  if (size > LIMITS.fileBytes) {
    throw new UserFacingError(`It is larger than ${formatBytes(LIMITS.fileBytes)}.`);
  }
}

function checkType(start: Uint8Array, only?: FileKind): FileExtension {
  if (start.length === 0) throw new UserFacingError("It is empty, or could not be read.");
  const extension = detectFileExtension(start);
  if (extension && (!only || FILE_TYPES[extension].kind === only)) return extension;
  throw new UserFacingError(
    `It is not a JPEG, PNG${only ? " or HEIC image" : ", HEIC or PDF file"}.`,
  );
}

/** Copies a picked file into a data set under a name that tells its real type, and measures it. */
export async function importFile(
  device: Device,
  picked: PickedFile,
  dataSet: string,
  only?: FileKind,
): Promise<ImportedFile> {
  const { disk, clock, newId } = device;
  checkSize(picked.size ?? 0);
  const opened = await openPickedFile(device, picked);
  let path: string | undefined;
  try {
    const { size, read } = opened.source;
    checkSize(size);
    const extension = checkType(await read(0, SIGNATURE_BYTES), only);
    if (!isWholeFile(await read(0, size), extension)) {
      throw new UserFacingError("It is cut off or damaged. Download, scan or photograph it again.");
    }
    await requireFreeSpace(disk, size);
    const crc32 = await computeCrc32(opened.source, createPacer(clock));
    const target = (path = newFilePath(dataSet, newId(), extension));
    await mapDiskFullError(disk, async () => {
      await opened.withUri((uri) => disk.documents.copyIn(uri, target));
      if ((await disk.documents.getSize(target)) !== size) {
        throw new Error("The copy is incomplete.");
      }
    });
    return {
      kind: FILE_TYPES[extension].kind,
      fileName: trimText(picked.name ?? "").slice(0, LIMITS.fileNameLength) || `Photo.${extension}`,
      file: { path, size, crc32, md5: (await disk.documents.md5?.(path)) ?? null },
    };
  } catch (error) {
    if (path) await disk.documents.remove(path);
    throw error;
  } finally {
    await opened.close();
  }
}
