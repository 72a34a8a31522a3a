import { Directory, File, FileMode, Paths } from "expo-file-system";
import { copyAsync, getInfoAsync } from "expo-file-system/legacy";

import type { Disk, FileSource, Volume } from "./disk.types";

const isProviderUri = (uri: string): boolean => uri.startsWith("content:");

/** `File.md5` would hash on the JavaScript thread, and freeze the screen meanwhile. */
export async function computeMd5(uri: string): Promise<string | null> {
  const info = await getInfoAsync(uri, { md5: true });
  return (info.exists && info.md5) || null;
}

export function openFile(file: File): FileSource {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

export function volumeAt(root: () => Directory): Volume {
  const fileAt = (path: string): File => new File(root(), path);

  // Opening a missing file fails on iOS, so it is created first.
  function created(path: string): File {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return {
    async list(folder) {
      const directory = new Directory(root(), folder);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async getSize(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    openSource: async (path) => openFile(fileAt(path)),
    // Only a handle reports a full disk properly on both systems.
    async openSink(path) {
      const handle = created(path).open(FileMode.WriteOnly);
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
    readText: async (path) => fileAt(path).text(),
    writeText: async (path, text) => created(path).write(text),
    async copyIn(uri, path, expectedSize) {
      const target = fileAt(path);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(target, { overwrite: true });
      // That copy trusts the size of the descriptor, which is zero for a provider that streams.
      if (isProviderUri(uri) && target.size < (expectedSize || 1)) {
        await copyAsync({ from: uri, to: target.uri });
      }
    },
    md5: (path) => computeMd5(fileAt(path).uri),
    async remove(path) {
      // Each kind reports that it exists only when the path is of that kind.
      const entry = [fileAt(path), new Directory(root(), path)].find(({ exists }) => exists);
      entry?.delete();
    },
    async getUri(path) {
      const file = fileAt(path);
      return file.exists ? { uri: file.uri, release: () => undefined } : null;
    },
  };
}

export const disk: Disk = {
  documents: volumeAt(() => Paths.document),
  cache: volumeAt(() => Paths.cache),
  // A handle on an Android provider's file can be closed by the garbage collector in mid-read.
  openPicked: async (uri) => (isProviderUri(uri) ? null : openFile(new File(uri))),
  freeBytes: async () => Paths.availableDiskSpace ?? null,
};
