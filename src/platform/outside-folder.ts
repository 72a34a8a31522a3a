import { delay } from "es-toolkit/promise/delay";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { logError, UserFacingError } from "@/lib/errors";

import { computeMd5 } from "./disk";

/** A cloud provider may serve a new file only once it has taken it in. */
const WAITS_MS = [0, 1_000, 3_000, 9_000];

const NOT_WHOLE = "The folder did not take the whole file.";

/** Gives null if the owner cancels. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    // Given a place to start, Expo crashes if Android destroys the activity behind the picker.
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // Both systems report a cancelled picker as an error, with different codes.
    if (String(error).includes("cancelled by the user")) return null;
    throw error;
  }
}

export function listFiles(folder: Directory): File[] {
  return folder.list().filter((entry) => entry instanceof File);
}

export function getFileStamp(file: File): string | null {
  return file.exists ? `${file.size} ${file.lastModified}` : null;
}

function tryMd5({ uri }: File): Promise<string | null> {
  return computeMd5(uri).catch((error: unknown) => {
    logError("Reading a copy back", error);
    return null;
  });
}

/** Copies a file into an Android folder. A provider may give no size or a late one, so the MD5 decides. */
export async function copyToProvider(
  source: File,
  folder: Directory,
  overwrite = false,
): Promise<{ address: string; checksum: string }> {
  const before = new Set(listFiles(folder).map(({ uri }) => uri));
  // The copy moves to a thread of its own, so the original is hashed meanwhile.
  const [, checksum] = await Promise.all([source.copy(folder, { overwrite }), tryMd5(source)]);
  for (const wait of WAITS_MS) {
    // Android stops timers in the background, so the first look must not need one.
    if (wait > 0) await delay(wait);
    const files = listFiles(folder);
    const named = files.find(({ name }) => name === source.name);
    // A provider's addresses need not hold names. The copy is then known by being new.
    for (const copy of named ? [named] : files.filter(({ uri }) => !before.has(uri))) {
      if (checksum && (await tryMd5(copy)) === checksum) return { address: copy.uri, checksum };
    }
  }
  throw new UserFacingError(NOT_WHOLE);
}

/** Copies a file into a folder that the owner picked, and checks the copy. */
export async function copyToFolder(source: File, folder: Directory): Promise<void> {
  if (Platform.OS === "android") return void (await copyToProvider(source, folder));
  await source.copy(folder);
  if (new File(folder, source.name).size !== source.size) throw new UserFacingError(NOT_WHOLE);
}
