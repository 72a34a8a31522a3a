import { createHash } from "node:crypto";

import type { Disk, Volume } from "@/platform/disk.types";

/** Called before each step that changes storage. It throws to make the step fail. */
export type BeforeWrite = (step: string) => void;

export interface MemoryDisk extends Disk {
  /** Every file by its address: "documents/…", "cache/…", or "outside/…" for picked ones. */
  contents: Map<string, Buffer>;
  free: number | null;
  /** The folder of automatic backups, whose addresses are "folder/…". */
  folder: Volume;
}

export function createMemoryDisk(beforeWrite: BeforeWrite, contents = new Map()): MemoryDisk {
  const bytesAt = (address: string): Buffer => {
    if (!contents.has(address)) throw new Error(`No such file: ${address}`);
    return contents.get(address);
  };

  // Writes are not atomic, so one that fails leaves half of its bytes behind.
  function append(address: string, bytes: Uint8Array) {
    const before = contents.get(address) ?? Buffer.alloc(0);
    contents.set(address, Buffer.concat([before, bytes.subarray(0, bytes.length >> 1)]));
    beforeWrite(`write ${address}`);
    contents.set(address, Buffer.concat([before, bytes]));
  }

  function create(address: string) {
    beforeWrite(`create ${address}`);
    contents.set(address, Buffer.alloc(0));
  }

  const volume = (root: string): Volume => ({
    async list(folder) {
      const prefix = folder ? `${root}/${folder}/` : `${root}/`;
      const inside = [...contents.keys()].filter((address) => address.startsWith(prefix));
      return [...new Set(inside.map((address) => address.slice(prefix.length).split("/")[0]))];
    },
    getSize: async (path) => contents.get(`${root}/${path}`)?.length ?? null,
    async openSource(path) {
      const bytes = bytesAt(`${root}/${path}`);
      return {
        size: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close() {},
      };
    },
    async openSink(path) {
      create(`${root}/${path}`);
      return { write: async (bytes) => append(`${root}/${path}`, bytes), close: async () => {} };
    },
    readText: async (path) => bytesAt(`${root}/${path}`).toString(),
    async writeText(path, text) {
      create(`${root}/${path}`);
      append(`${root}/${path}`, Buffer.from(text));
    },
    async copyIn(uri, path) {
      const bytes = bytesAt(uri);
      create(`${root}/${path}`);
      append(`${root}/${path}`, bytes);
    },
    md5: async (path) =>
      createHash("md5")
        .update(bytesAt(`${root}/${path}`))
        .digest("hex"),
    async remove(path) {
      for (const address of [...contents.keys()]) {
        if (!`${address}/`.startsWith(`${root}/${path}/`)) continue;
        beforeWrite(`delete ${address}`);
        contents.delete(address);
      }
    },
    getUri: async (path) =>
      contents.has(`${root}/${path}`) ? { uri: `${root}/${path}`, release() {} } : null,
  });

  const disk: MemoryDisk = {
    contents,
    free: null,
    documents: volume("documents"),
    cache: volume("cache"),
    folder: volume("folder"),
    openPicked: async () => null,
    freeBytes: async () => disk.free,
  };
  return disk;
}
