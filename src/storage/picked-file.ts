import { logError, UserFacingError } from "@/lib/errors";
import type { FileSource, PickedFile } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import { CACHE_FOLDERS } from "@/registry/cache-folders";

import { withFileUri } from "./file-store";
import { mapDiskFullError, requireFreeSpace } from "./free-space";

interface OpenedFile {
  source: FileSource;
  /** Gives a task an address from which the whole file can be copied. */
  withUri(task: (uri: string) => Promise<void>): Promise<void>;
  /** Deletes the temporary copy, if there is one. Never rejects. */
  close(): Promise<void>;
}

function unreadable(cause?: unknown): UserFacingError {
  if (cause instanceof UserFacingError) return cause;
  return new UserFacingError(
    "The file could not be read. Save it to this device first, then choose it again.",
    { cause },
  );
}

async function openCopy({ disk, newId }: Device, { uri, size }: PickedFile): Promise<OpenedFile> {
  const { cache } = disk;
  await requireFreeSpace(disk, size ?? 0);
  const path = `${CACHE_FOLDERS.incoming}/${newId()}`;
  const removeCopy = (): Promise<void> =>
    cache.remove(path).catch((error: unknown) => logError("Deleting a copy", error));
  try {
    await mapDiskFullError(disk, () => cache.copyIn(uri, path, size));
    if (((await cache.getSize(path)) ?? 0) < (size ?? 1)) throw unreadable();
    const source = await cache.openSource(path);
    return {
      source,
      withUri: (task) => withFileUri(cache, path, task),
      close() {
        source.close();
        return removeCopy();
      },
    };
  } catch (error) {
    await removeCopy();
    throw error;
  }
}

/** Opens a picked file where it is, or through a copy in the cache where Android needs one. */
export async function openPickedFile(device: Device, picked: PickedFile): Promise<OpenedFile> {
  try {
    const source = await device.disk.openPicked(picked.uri);
    if (!source) return await openCopy(device, picked);
    return { source, withUri: (task) => task(picked.uri), close: async () => source.close() };
  } catch (error) {
    throw unreadable(error);
  }
}
