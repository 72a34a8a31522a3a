import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { createSerialQueue } from "@/lib/serial-queue";
import { CACHE_FOLDERS } from "@/registry/cache-folders";

import { DAYS_KEPT, type BackupFolder, type BackupFolders } from "./backup-folders.types";
import { computeMd5 } from "./disk";
import { copyToProvider, getFileStamp, listFiles, pickDirectory } from "./outside-folder";
import { systemBackupFolders } from "./system-backup-folder";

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
    new File((await copyToProvider(empty, folder, true)).address).delete();
  } finally {
    empty.delete();
  }
}

function openFolder(id: string): BackupFolder {
  const folder = new Directory(id);
  return {
    daysKept: DAYS_KEPT,
    isOnAppDisk: id.startsWith(`${LOCAL_STORAGE}primary`),
    // A withdrawn grant looks like a missing folder, and choosing the folder again mends both.
    getAccess: async () => (folder.exists ? "granted" : "missing"),
    requestAccess: async () => undefined,
    list: async () => listFiles(folder).map(({ name, uri }) => ({ name, address: uri })),
    add: ({ uri }) => copyToProvider(new File(uri), folder),
    getStamp: async (address) => getFileStamp(new File(address)),
    async getChecksum(address) {
      const md5 = await computeMd5(address);
      if (!md5) throw new Error("The provider did not hand over the file.");
      return md5;
    },
    getUri: async (uri) => (new File(uri).exists ? { uri, release: () => undefined } : null),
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

/** iOS ends an app's access to a picked folder when the app closes, so there the app has its own. */
export const backupFolders: BackupFolders | null =
  Platform.OS === "android"
    ? { pick, open: openFolder, withLock: createSerialQueue() }
    : systemBackupFolders;
