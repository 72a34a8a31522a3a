import { Directory, type File } from "expo-file-system";

import { UserFacingError } from "@/lib/errors";

/** Gives null if the owner cancels. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // Both systems report a cancelled picker as an error, with different codes.
    if (String(error).includes("cancelled by the user")) return null;
    throw error;
  }
}

/** Copies a file into a folder that the owner picked, and gives the copy. */
export async function copyToFolder(
  source: File,
  folder: Directory,
  overwrite = false,
): Promise<File | Directory> {
  const before = new Set(folder.list().map(({ uri }) => uri));
  await source.copy(folder, { overwrite });
  const entries = folder.list();
  // An Android provider's addresses need not hold names. The copy is then known only by being new.
  const added = entries.filter((entry) => !before.has(entry.uri) && entry.size === source.size);
  const copy = entries.find(({ name }) => name === source.name) ?? (added.length === 1 && added[0]);
  if (!copy || copy.size !== source.size)
    throw new UserFacingError("The folder did not take the whole file.");
  return copy;
}
