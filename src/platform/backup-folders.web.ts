import { randomUUID } from "expo-crypto";
import { createStore, get, set } from "idb-keyval";

import { UserFacingError } from "@/lib/errors";

import { COPY_DIFFERS, type BackupFolder, type BackupFolders } from "./backup-folders.types";
import { fetchBlob } from "./browser-blob";

const READ_WRITE = { mode: "readwrite" } as const;
const COMPARED_BYTES = 4 * 2 ** 20;

// TypeScript's DOM types lack these, since only Chromium has them.
interface DirectoryHandle extends FileSystemDirectoryHandle {
  queryPermission(options: typeof READ_WRITE): Promise<PermissionState>;
  requestPermission(options: typeof READ_WRITE): Promise<PermissionState>;
}

declare const showDirectoryPicker: (options: typeof READ_WRITE) => Promise<DirectoryHandle>;

const handles = createStore("vehicle-deadlines-folder", "handles");
const HANDLE_KEY = "backups";

const loadHandle = (): Promise<{ id: string; handle: DirectoryHandle } | undefined> =>
  get(HANDLE_KEY, handles);

/** Turns one kind of DOMException into null. */
const nullOn =
  (name: string) =>
  (error: unknown): null => {
    if (error instanceof DOMException && error.name === name) return null;
    throw error;
  };

async function haveSameBytes(left: Blob, right: Blob): Promise<boolean> {
  for (let at = 0; at < Math.max(left.size, right.size); at += COMPARED_BYTES) {
    const [one, other] = await Promise.all(
      [left, right].map((blob) => blob.slice(at, at + COMPARED_BYTES).arrayBuffer()),
    );
    // This compares two buffers natively.
    if (indexedDB.cmp(one, other) !== 0) return false;
  }
  return true;
}

function openFolder(id: string): BackupFolder {
  const found = loadHandle().then((saved) => (saved?.id === id ? saved.handle : null));
  async function getHandle(): Promise<DirectoryHandle> {
    const handle = await found;
    if (!handle) throw new Error("The folder is not known.");
    return handle;
  }

  return {
    isOnAppDisk: false,
    async getAccess() {
      const handle = await found;
      if (!handle) return "missing";
      if ((await handle.queryPermission(READ_WRITE)) !== "granted") return "denied";
      return (await handle.keys().next().catch(nullOn("NotFoundError"))) ? "granted" : "missing";
    },
    requestAccess: async () => void (await (await getHandle()).requestPermission(READ_WRITE)),
    async add({ uri, name }) {
      const blob = await fetchBlob(uri);
      const file = await (await getHandle()).getFileHandle(name, { create: true });
      await blob.stream().pipeTo(await file.createWritable());
      if (!(await haveSameBytes(blob, await file.getFile()))) {
        throw new UserFacingError(COPY_DIFFERS);
      }
      return name;
    },
    async getSize(address) {
      const file = await (await getHandle()).getFileHandle(address).catch(nullOn("NotFoundError"));
      return file && (await file.getFile()).size;
    },
    async remove({ name }) {
      await (await getHandle()).removeEntry(name).catch(nullOn("NotFoundError"));
    },
  };
}

async function pick(currentId: string | null): ReturnType<BackupFolders["pick"]> {
  const handle = await showDirectoryPicker(READ_WRITE).catch(nullOn("AbortError"));
  if (!handle) return null;
  const saved = await loadHandle();
  const isSame = saved?.id === currentId && (await handle.isSameEntry(saved.handle));
  const id = isSame ? saved.id : randomUUID();
  await set(HANDLE_KEY, { id, handle }, handles);
  return { id, name: handle.name };
}

export const backupFolders: BackupFolders | null =
  "showDirectoryPicker" in window
    ? {
        pick,
        open: openFolder,
        withLock: async (task) => await navigator.locks.request("vehicle-deadlines/backup", task),
      }
    : null;
