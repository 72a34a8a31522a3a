import type { AttachedFile } from "@/domain/documents";
import { detectFileExtension, isSignedEnvelope, SIGNATURE_BYTES } from "@/domain/file-type";
import { getShareName } from "@/domain/share-name";
import { UserFacingError } from "@/lib/errors";
import type { Device } from "@/platform/platform.types";
import { CACHE_FOLDERS } from "@/registry/cache-folders";
import { FILE_TYPES } from "@/registry/file-types";
import { withFileUri, withSink, withSource } from "@/storage/file-store";
import { mapDiskFullError } from "@/storage/free-space";

import { stripMetadata } from "./photos/strip-metadata";

const SIGNED_MIME_TYPE = "application/pkcs7-mime";

/** The receiver sees the name on disk, so a copy is written under the name that it should have. */
async function share(
  { disk, sharing }: Device,
  name: string,
  mimeType: string,
  writeCopy: (path: string) => Promise<void>,
): Promise<void> {
  const path = `${CACHE_FOLDERS.outgoing}/${name}`;
  await mapDiskFullError(disk, () => writeCopy(path));
  await withFileUri(disk.cache, path, (uri) => sharing.share({ uri, name, mimeType }));
}

export function shareCopy(
  device: Device,
  uri: string,
  name: string,
  mimeType: string,
): Promise<void> {
  return share(device, name, mimeType, (path) => device.disk.cache.copyIn(uri, path));
}

export function shareText(
  device: Device,
  text: string,
  name: string,
  mimeType: string,
): Promise<void> {
  const bytes = new TextEncoder().encode(text);
  return share(device, name, mimeType, (path) =>
    withSink(device.disk.cache, path, (sink) => sink.write(bytes)),
  );
}

/** A photo leaves without the place where it was taken, or not at all. The stored file stays as it is. */
export function shareAttachment(
  device: Device,
  { fileName, filePath }: Pick<AttachedFile, "fileName" | "filePath">,
): Promise<void> {
  const { documents, cache } = device.disk;
  const read = (length?: number): Promise<Uint8Array> =>
    withSource(documents, filePath, (source) => source.read(0, length ?? source.size));

  return withFileUri(documents, filePath, async (uri) => {
    const start = await read(SIGNATURE_BYTES);
    const extension = detectFileExtension(start);
    if (!extension) throw new UserFacingError("The file is damaged. Restore it from a backup.");
    if (isSignedEnvelope(start)) {
      return shareCopy(device, uri, getShareName(fileName, "p7m"), SIGNED_MIME_TYPE);
    }
    const name = getShareName(fileName, extension);
    const { kind, mimeType } = FILE_TYPES[extension];
    if (kind === "pdf") return shareCopy(device, uri, name, mimeType);
    const parts = stripMetadata(await read());
    return share(device, name, mimeType, (path) =>
      withSink(cache, path, async (sink) => {
        for (const part of parts) await sink.write(part);
      }),
    );
  });
}
