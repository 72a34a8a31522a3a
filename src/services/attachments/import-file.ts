import { detectFileExtension, SIGNATURE_BYTES } from "@/domain/file-type";
import type { Attachment, StoredFile } from "@/format/current";
import { UserFacingError } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { createPacer } from "@/lib/pacer";
import type { PickedFile } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import { FILE_TYPES, type FileExtension, type FileKind } from "@/registry/file-types";
import { LIMITS } from "@/registry/limits";
import {
  CACHE_FOLDERS,
  computeCrc32,
  newFilePath,
  withFileUri,
  withSource,
} from "@/storage/file-store";
import { mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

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

/** Copies a picked file into a data folder under a name that tells its real type, and measures it. */
export async function importFile(
  { disk, clock, newId }: Device,
  picked: PickedFile,
  folder: string,
  only?: FileKind,
): Promise<ImportedFile> {
  checkSize(picked.size ?? 0);
  await requireFreeSpace(disk, 2 * (picked.size ?? 0));
  // Android cannot read a picked address in place, and the final name depends on the first bytes.
  const copyPath = `${CACHE_FOLDERS.incoming}/${newId()}`;
  let path: string | undefined;
  try {
    return await mapDiskFullError(disk, async () => {
      await disk.cache.copyIn(picked.uri, copyPath);
      const { size, crc32, extension } = await withSource(disk.cache, copyPath, async (source) => {
        checkSize(source.size);
        return {
          size: source.size,
          extension: checkType(await source.read(0, SIGNATURE_BYTES), only),
          crc32: await computeCrc32(source, createPacer(clock)),
        };
      });
      const target = (path = newFilePath(folder, newId(), extension));
      await withFileUri(disk.cache, copyPath, (uri) => disk.documents.copyIn(uri, target));
      if ((await disk.documents.getSize(path)) !== size) throw new Error("The copy is incomplete.");
      return {
        kind: FILE_TYPES[extension].kind,
        fileName: picked.name?.trim().slice(0, LIMITS.fileNameLength) || `Photo.${extension}`,
        file: { path, size, crc32, md5: (await disk.documents.md5?.(path)) ?? null },
      };
    });
  } catch (error) {
    if (path) await disk.documents.remove(path);
    throw error;
  } finally {
    await disk.cache.remove(copyPath);
  }
}
