import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { getErrorMessage, UserFacingError } from "@/lib/errors";

import type { OutgoingFile, Sharing } from "./sharing.types";

async function copyInto(folder: Directory, { uri, name }: OutgoingFile): Promise<void> {
  // An Android provider's addresses need not hold names, so the copy is known only by being new.
  const earlier = new Set(folder.list().map((entry) => entry.uri));
  const added = (): (File | Directory)[] =>
    folder.list().filter((entry) => !earlier.has(entry.uri));
  const source = new File(uri);
  try {
    await source.copy(folder);
    if (!added().some(({ size }) => size === source.size))
      throw new Error("The copy is incomplete.");
  } catch (error) {
    if (/already exists|Code=516/.test(getErrorMessage(error))) {
      throw new UserFacingError(`That folder already has a file named ${name}.`);
    }
    // Another app may have added a file meanwhile, so only one with this name is deleted.
    added()
      .find((entry) => entry.name === name)
      ?.delete();
    throw error;
  }
}

export const sharing: Sharing = {
  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  async pickFolder() {
    try {
      const folder = await Directory.pickDirectoryAsync();
      return { save: (file) => copyInto(folder, file) };
    } catch (error) {
      // Both systems report a cancelled picker as an error, with different codes.
      if (getErrorMessage(error).includes("cancelled by the user")) return null;
      throw error;
    }
  },
};
