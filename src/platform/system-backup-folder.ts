import Constants, { ExecutionEnvironment } from "expo-constants";
import { Directory, File, Paths } from "expo-file-system";

import { UserFacingError } from "@/lib/errors";
import { createSerialQueue } from "@/lib/serial-queue";

import { COPY_DIFFERS, type BackupFolder, type BackupFolders } from "./backup-folders.types";
import { computeChecksum } from "./checksum";
import { openFile, volumeAt } from "./disk";
import { getFileStamp } from "./outside-folder";

const FOLDER = { id: "system", name: "This iPhone’s backup" };

/** iOS backs up Application Support, for which `Paths` has no name. Documents is marked as excluded. */
const getRoot = (): Directory =>
  new Directory(Paths.document.parentDirectory, "Library", "Application Support", "Backups");

const volume = volumeAt(getRoot);

async function getChecksum(file: File): Promise<string> {
  const source = openFile(file);
  return computeChecksum(source).finally(source.close);
}

// The app's own path changes with an update and on a new iPhone, so a file's address is its name.
const folder: BackupFolder = {
  // Each backup here takes room in iCloud too.
  daysKept: 1,
  isOnAppDisk: true,
  getAccess: async () => "granted",
  requestAccess: async () => undefined,
  list: async () => (await volume.list("")).map((name) => ({ name, address: name })),
  async add({ uri, name }) {
    await volume.copyIn(uri, name);
    const checksum = await folder.getChecksum(name);
    if (checksum !== (await getChecksum(new File(uri)))) throw new UserFacingError(COPY_DIFFERS);
    return { address: name, checksum };
  },
  getStamp: async (name) => getFileStamp(new File(getRoot(), name)),
  getChecksum: (name) => getChecksum(new File(getRoot(), name)),
  getUri: volume.getUri,
  remove: ({ name }) => volume.remove(name),
};

/** Expo Go keeps each project's documents in another place. */
export const systemBackupFolders: BackupFolders | null =
  Constants.executionEnvironment === ExecutionEnvironment.StoreClient
    ? null
    : {
        systemFolderId: FOLDER.id,
        pick: async () => FOLDER,
        open: () => folder,
        withLock: createSerialQueue(),
      };
