import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { UserFacingError } from "@/lib/errors";
import { createSerialQueue } from "@/lib/serial-queue";
import { CACHE_FOLDERS } from "@/registry/cache-folders";

import { COPY_DIFFERS, type BackupFolder, type BackupFolders } from "./backup-folders.types";
import { computeMd5 } from "./disk";
import { copyToFolder, pickDirectory } from "./outside-folder";

/** Listing a folder blocks the screen for each file in it, so the backups get one to themselves. */
const SUBFOLDER = "Vehicle deadline backups";

const LOCAL_STORAGE = "content://com.android.externalstorage.documents/tree/";

/**
 * Deletes a file whose address was never learnt. The library finds a provider's file by name only
 * when it copies over it, so an empty file of that name is copied in and then deleted.
 */
async function removeByName(folder: Directory, name: string): Promise<void> {
  const empty = new File(Paths.cache, CACHE_FOLDERS.outgoing, name);
  empty.create({ intermediates: true, overwrite: true });
  try {
    (await copyToFolder(empty, folder, true)).delete();
  } finally {
    empty.delete();
  }
}

function openFolder(id: string): BackupFolder {
  const folder = new Directory(id);
  return {
    isOnAppDisk: id.startsWith(`${LOCAL_STORAGE}primary`),
    // A withdrawn grant looks like a missing folder, and choosing the folder again mends both.
    getAccess: async () => (folder.exists ? "granted" : "missing"),
    requestAccess: async () => undefined,
    async add({ uri }) {
      const copy = await copyToFolder(new File(uri), folder);
      const [written, original] = await Promise.all([copy.uri, uri].map(computeMd5));
      if (!written || written !== original) throw new UserFacingError(COPY_DIFFERS);
      return copy.uri;
    },
    getSize: async (address) => new File(address).size ?? null,
    async remove({ name, address }) {
      if (address === null) return removeByName(folder, name);
      const file = new File(address);
      if (file.exists) file.delete();
    },
  };
}

async function pick(currentId: string | null): ReturnType<BackupFolders["pick"]> {
  const picked = await pickDirectory();
  if (!picked) return null;
  const isOurs = (entry: File | Directory): boolean =>
    entry instanceof Directory && (entry.uri === currentId || entry.name === SUBFOLDER);
  if (isOurs(picked)) return { id: picked.uri, name: SUBFOLDER };
  const { uri } = picked.list().find(isOurs) ?? picked.createDirectory(SUBFOLDER);
  // Only the addresses of local storage hold a name, such as "primary:Documents".
  const parent = picked.uri.startsWith(LOCAL_STORAGE) && picked.name.replace(/^.*?:/, "");
  return { id: uri, name: parent ? `${parent}/${SUBFOLDER}` : SUBFOLDER };
}

/** iOS ends an app's access to a picked folder when the app closes. */
export const backupFolders: BackupFolders | null =
  Platform.OS === "android" ? { pick, open: openFolder, withLock: createSerialQueue() } : null;
