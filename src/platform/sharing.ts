import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { messageOf, Refusal } from "@/lib/refusal";

import type { Sharing } from "./sharing.types";

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // Both systems report a cancelled picker as an error, with different codes.
    if (messageOf(error).includes("cancelled by the user")) return null;
    throw error;
  }
}

export const sharing: Sharing = {
  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  async saveToFolder({ uri, name }) {
    const folder = await pickFolder();
    if (!folder) return false;
    // An Android folder's children have no address that can be built from a name.
    const findCopy = (): File | Directory | undefined =>
      folder.list().find((entry) => entry.name === name);
    if (findCopy()) throw new Refusal(`That folder already has a file named ${name}.`);
    const source = new File(uri);
    try {
      await source.copy(folder);
      const copy = findCopy();
      if (copy && copy.size !== source.size) throw new Error("The copy is incomplete.");
    } catch (error) {
      findCopy()?.delete();
      throw error;
    }
    return true;
  },
};
