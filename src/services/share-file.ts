import type { AttachedFile } from "@/domain/documents";
import { getFileExtension, getMimeType } from "@/domain/file-type";
import type { Device } from "@/platform/platform.types";
import { CACHE_FOLDERS, withFileUri } from "@/storage/file-store";
import { mapDiskFullError } from "@/storage/free-space";

/** Short enough for any file system, at four bytes a character. */
const LONGEST_STEM = 60;

/** The receiver sees the name on disk, so the file is copied under the name that it should have. */
export async function shareCopy(
  { disk, sharing }: Device,
  from: string,
  name: string,
  mimeType: string,
): Promise<void> {
  const path = `${CACHE_FOLDERS.outgoing}/${name}`;
  await mapDiskFullError(disk, () => disk.cache.copyIn(from, path));
  await withFileUri(disk.cache, path, (uri) => sharing.share({ uri, name, mimeType }));
}

export function shareAttachment(
  device: Device,
  { fileName, filePath }: AttachedFile,
): Promise<void> {
  const safeName = fileName.replace(/\.\w{2,4}$/, "").replace(/[^\p{L}\p{M}\p{N} ()_-]+/gu, "_");
  const stem = [...safeName].slice(0, LONGEST_STEM).join("").trim() || "attachment";
  return withFileUri(device.disk.documents, filePath, (uri) =>
    shareCopy(device, uri, `${stem}.${getFileExtension(filePath)}`, getMimeType(filePath)),
  );
}
