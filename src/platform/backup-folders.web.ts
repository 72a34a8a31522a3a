import { randomUUID } from "expo-crypto";
import { createStore, del, entries, set, values } from "idb-keyval";

import { UserFacingError } from "@/lib/errors";

import {
  COPY_DIFFERS,
  DAYS_KEPT,
  isBackupName,
  type BackupFolder,
  type BackupFolders,
} from "./backup-folders.types";
import { fetchBlob } from "./browser-blob";
import { computeChecksum } from "./checksum";

const READ_WRITE = { mode: "readwrite" } as const;

// TypeScript's DOM types lack these, since only Chromium has them.
interface DirectoryHandle extends FileSystemDirectoryHandle {
  queryPermission(options: typeof READ_WRITE): Promise<PermissionState>;
  requestPermission(options: typeof READ_WRITE): Promise<PermissionState>;
}

declare const showDirectoryPicker: (options: typeof READ_WRITE) => Promise<DirectoryHandle>;

interface SavedHandle {
  id: string;
  handle: DirectoryHandle;
}

const handles = createStore("vehicle-deadlines-folder", "handles");

/** Release 1.1.0 did not use the id as the key. */
const loadHandle = async (id: string | null): Promise<SavedHandle | undefined> =>
  (await values<SavedHandle>(handles)).find((saved) => saved.id === id);

/** Turns one kind of DOMException into null. */
const nullOn =
  (name: string) =>
  (error: unknown): null => {
    if (error instanceof DOMException && error.name === name) return null;
    throw error;
  };

const computeBlobChecksum = (blob: Blob): Promise<string> =>
  computeChecksum({
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  });

function openFolder(id: string): BackupFolder {
  const found = loadHandle(id).then((saved) => saved?.handle);
  async function getHandle(): Promise<DirectoryHandle> {
    const handle = await found;
    if (!handle) throw new Error("The folder is not known.");
    return handle;
  }

  const getFile = async (name: string): Promise<File> =>
    (await (await getHandle()).getFileHandle(name)).getFile();
  const findFile = (name: string): Promise<File | null> =>
    getFile(name).catch(nullOn("NotFoundError"));
  const getChecksum = (name: string): Promise<string> => getFile(name).then(computeBlobChecksum);

  return {
    daysKept: DAYS_KEPT,
    isOnAppDisk: false,
    async getAccess() {
      const handle = await found;
      if (!handle) return "missing";
      if ((await handle.queryPermission(READ_WRITE)) !== "granted") return "denied";
      return (await handle.keys().next().catch(nullOn("NotFoundError"))) ? "granted" : "missing";
    },
    requestAccess: async () => void (await (await getHandle()).requestPermission(READ_WRITE)),
    async list() {
      const names: string[] = [];
      for await (const name of (await getHandle()).keys()) names.push(name);
      return names.filter(isBackupName).map((name) => ({ name, address: name }));
    },
    async add({ uri, name }) {
      const blob = await fetchBlob(uri);
      const file = await (await getHandle()).getFileHandle(name, { create: true });
      await blob.stream().pipeTo(await file.createWritable());
      const [checksum, original] = await Promise.all([
        getChecksum(name),
        computeBlobChecksum(blob),
      ]);
      if (checksum !== original) throw new UserFacingError(COPY_DIFFERS);
      return { address: name, checksum };
    },
    async getStamp(address) {
      const file = await findFile(address);
      return file && `${file.size} ${file.lastModified}`;
    },
    getChecksum,
    async getUri(address) {
      const file = await findFile(address);
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    async remove({ name }) {
      await (await getHandle()).removeEntry(name).catch(nullOn("NotFoundError"));
    },
  };
}

async function pick(currentId: string | null): ReturnType<BackupFolders["pick"]> {
  const handle = await showDirectoryPicker(READ_WRITE).catch(nullOn("AbortError"));
  if (!handle) return null;
  const current = await loadHandle(currentId);
  const id = current && (await handle.isSameEntry(current.handle)) ? current.id : randomUUID();
  // The current handle stays, since saving the choice can still fail.
  for (const [key, saved] of await entries<string, SavedHandle>(handles)) {
    if (saved.id !== currentId) await del(key, handles);
  }
  await set(id, { id, handle }, handles);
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
