import { createStore, getMany, promisifyRequest, setMany } from "idb-keyval";

import { getMimeType } from "@/domain/file-type";
import { createBatcher } from "@/lib/batcher";
import { logError } from "@/lib/errors";

import { fetchBlob } from "./browser-blob";
import type { Disk, FileSource, Volume } from "./disk.types";

/** Each read of a blob is a round trip to another process, however small it is. */
const READ_AHEAD_BYTES = 2 ** 20;

const keysUnder = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** A blob is a file of its own on disk, and costs about eight times more to store than small bytes. */
const INLINE_BYTES = 64 * 2 ** 10;

type Bytes = Blob | ArrayBuffer;

/** Text stays a string, since encoding a large store's spare copy would hold up the screen after each save. */
type StoredValue = Bytes | string;

const toBytes = (value: StoredValue): Bytes =>
  typeof value === "string" ? new Blob([value]) : value;

const getLength = (value: Bytes): number => (value instanceof Blob ? value.size : value.byteLength);

/** Reads several small blobs in one round trip. */
const readTogether = createBatcher(async (blobs: Blob[]) => {
  const joined = await new Blob(blobs).arrayBuffer();
  let end = 0;
  return blobs.map(({ size }) => joined.slice(end, (end += size)));
});

/** One unreadable blob fails its whole batch, so each is then read alone. */
const readWhole = async (blob: Blob): Promise<ArrayBuffer> =>
  (await readTogether(blob).catch(() => undefined)) ?? blob.arrayBuffer();

function openValue(value: Bytes): FileSource {
  const size = getLength(value);
  let ahead = { start: 0, end: 0, buffer: Promise.resolve(new ArrayBuffer(0)) };
  return {
    size,
    async read(offset, length) {
      if (!(value instanceof Blob)) return new Uint8Array(value).subarray(offset, offset + length);
      if (offset < ahead.start || Math.min(offset + length, size) > ahead.end) {
        const end = offset + Math.max(length, READ_AHEAD_BYTES);
        const isWhole = offset === 0 && size <= READ_AHEAD_BYTES;
        const buffer = isWhole ? readWhole(value) : value.slice(offset, end).arrayBuffer();
        ahead = { start: offset, end, buffer };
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
  const find = createBatcher((paths: string[]) => getMany<StoredValue | undefined>(paths, store));
  const put = createBatcher<[string, StoredValue], void>((files) =>
    setMany(files, store).then(() => []),
  );

  async function existing(path: string): Promise<StoredValue> {
    const value = await find(path);
    if (!value) throw new Error(`${path} is missing.`);
    return value;
  }

  return {
    async list(folder) {
      const prefix = folder ? `${folder}/` : "";
      const keys = await store("readonly", (files) =>
        promisifyRequest(files.getAllKeys(keysUnder(prefix))),
      );
      return [...new Set(keys.map((key) => String(key).slice(prefix.length).replace(/\/.*/, "")))];
    },
    getSize: (path) => find(path).then((value) => (value ? getLength(toBytes(value)) : null)),
    openSource: async (path) => openValue(toBytes(await existing(path))),
    async openSink(path) {
      // The browser keeps blobs outside the page's memory, on disk once they are large.
      const parts: Bytes[] = [];
      return {
        async write(bytes) {
          const isSmall = bytes.length <= INLINE_BYTES;
          parts.push(isSmall ? bytes.slice().buffer : new Blob([bytes as Uint8Array<ArrayBuffer>]));
        },
        close: () => put([path, (parts.length === 1 && parts[0]) || new Blob(parts)]),
      };
    },
    async readText(path) {
      const value = await existing(path);
      return typeof value === "string" ? value : new Blob([value]).text();
    },
    writeText: (path, text) => put([path, text]),
    copyIn: async (uri, path) => put([path, await fetchBlob(uri)]),
    md5: null,
    remove: (path) =>
      store("readwrite", (files) => {
        files.delete(path);
        files.delete(keysUnder(`${path}/`));
        return promisifyRequest(files.transaction);
      }),
    async getUri(path) {
      const value = await find(path);
      if (!value) return null;
      const uri = URL.createObjectURL(new Blob([value], { type: getMimeType(path) }));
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
  openPicked: async (uri) => openValue(await fetchBlob(uri)),
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
