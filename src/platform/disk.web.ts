import { createStore, get, promisifyRequest, set } from "idb-keyval";

import { getMimeType } from "@/domain/file-type";
import { logError } from "@/lib/errors";

import { fetchBlob } from "./browser-blob";
import type { Disk, Volume } from "./disk.types";

/** Each read of a blob is a round trip to another process, however small it is. */
const READ_AHEAD_BYTES = 2 ** 20;

const keysUnder = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function volumeNamed(name: string): Volume {
  const store = createStore(`vehicle-deadlines-${name}`, "files");
  const find = (path: string): Promise<Blob | undefined> => get<Blob>(path, store);

  async function existing(path: string): Promise<Blob> {
    const blob = await find(path);
    if (!blob) throw new Error(`${path} is missing.`);
    return blob;
  }

  return {
    async list(folder) {
      const prefix = folder ? `${folder}/` : "";
      const keys = await store("readonly", (files) =>
        promisifyRequest(files.getAllKeys(keysUnder(prefix))),
      );
      return [...new Set(keys.map((key) => String(key).slice(prefix.length).replace(/\/.*/, "")))];
    },
    getSize: async (path) => (await find(path))?.size ?? null,
    async openSource(path) {
      const blob = await existing(path);
      let ahead = { offset: 0, bytes: new Uint8Array(0) };
      return {
        size: blob.size,
        async read(offset, length) {
          const end = Math.min(offset + length, blob.size);
          if (offset < ahead.offset || end > ahead.offset + ahead.bytes.length) {
            const slice = blob.slice(offset, offset + Math.max(length, READ_AHEAD_BYTES));
            ahead = { offset, bytes: new Uint8Array(await slice.arrayBuffer()) };
          }
          return ahead.bytes.subarray(offset - ahead.offset, end - ahead.offset);
        },
        close: () => undefined,
      };
    },
    async openSink(path) {
      // The browser keeps blobs outside the page's memory, on disk once they are large.
      const parts: Blob[] = [];
      return {
        write: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
        close: () => set(path, new Blob(parts), store),
      };
    },
    readText: async (path) => (await existing(path)).text(),
    writeText: (path, text) => set(path, new Blob([text]), store),
    copyIn: async (uri, path) => set(path, await fetchBlob(uri), store),
    md5: null,
    remove: (path) =>
      store("readwrite", (files) => {
        files.delete(path);
        files.delete(keysUnder(`${path}/`));
        return promisifyRequest(files.transaction);
      }),
    async getUri(path) {
      const blob = await find(path);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob.slice(0, blob.size, getMimeType(path)));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}

// Unless its storage is persistent, a browser may clear a site's data when the disk runs low.
if (window.isSecureContext) {
  navigator.storage.persist().catch((error: unknown) => logError("Keeping storage", error));
}

export const disk: Disk = {
  documents: volumeNamed("documents"),
  cache: volumeNamed("cache"),
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
