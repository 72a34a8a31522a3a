import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { Disk, Volume } from "./disk.types";

function volumeAt(root: () => Directory): Volume {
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
    async openSource(path) {
      const file = fileAt(path);
      const handle = file.open(FileMode.ReadOnly);
      return {
        size: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: () => handle.close(),
      };
    },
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
    async copyIn(uri, path) {
      const target = fileAt(path);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(target, { overwrite: true });
    },
    md5: async (path) => fileAt(path).md5,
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
  freeBytes: async () => Paths.availableDiskSpace ?? null,
};
