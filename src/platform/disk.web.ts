import { createStore, getMany, promisifyRequest, setMany } from "idb-keyval";

import { getMimeType } from "@/domain/file-type";
import { createBatcher } from "@/lib/batcher";
import { logError } from "@/lib/errors";

import { fetchBlob } from "./browser-blob";
import type { Disk, FileSource, Volume } from "./disk.types";

/** Each read of a blob is a round trip to another process, however small it is. */
const READ_AHEAD_BYTES = 2 ** 20;

const keysUnder = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function openBlob(blob: Blob): FileSource {
  let ahead = { start: 0, end: 0, buffer: Promise.resolve(new ArrayBuffer(0)) };
  return {
    size: blob.size,
    async read(offset, length) {
      if (offset < ahead.start || Math.min(offset + length, blob.size) > ahead.end) {
        const end = offset + Math.max(length, READ_AHEAD_BYTES);
        const part = offset === 0 && end >= blob.size ? blob : blob.slice(offset, end);
        ahead = { start: offset, end, buffer: part.arrayBuffer() };
      }
      const at = offset - ahead.start;
      return new Uint8Array(await ahead.buffer).subarray(at, at + length);
    },
    close: () => undefined,
  };
}

function volumeNamed(name: string): Volume {
  const store = createStore(`vehicle-deadlines-${name}`, "files");
  // A transaction costs far more than a request in it.
  const find = createBatcher((paths: string[]) => getMany<Blob | undefined>(paths, store));
  const put = createBatcher<[string, Blob], void>((files) => setMany(files, store).then(() => []));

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
    openSource: async (path) => openBlob(await existing(path)),
    async openSink(path) {
      // The browser keeps blobs outside the page's memory, on disk once they are large.
      const parts: Blob[] = [];
      return {
        write: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
        close: () => put([path, parts.length === 1 && parts[0] ? parts[0] : new Blob(parts)]),
      };
    },
    readText: async (path) => (await existing(path)).text(),
    writeText: (path, text) => put([path, new Blob([text])]),
    copyIn: async (uri, path) => put([path, await fetchBlob(uri)]),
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
  openPicked: async (uri) => openBlob(await fetchBlob(uri)),
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
