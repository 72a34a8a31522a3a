import { File, type Directory } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { UserFacingError } from "@/lib/errors";

import { copyToFolder, pickDirectory } from "./outside-folder";
import type { OutgoingFile, Sharing } from "./sharing.types";

async function saveTo(folder: Directory, { uri, name }: OutgoingFile): Promise<void> {
  const findNamesake = (): File | Directory | undefined =>
    folder.list().find((entry) => entry.name === name);
  const nameTaken = new UserFacingError(`That folder already has a file named ${name}.`);
  // iOS reports a clash only in the phone's language, so the name is looked up first.
  if (findNamesake()) throw nameTaken;
  try {
    await copyToFolder(new File(uri), folder);
  } catch (error) {
    // Android's text is fixed, and is the only sign where a provider hides names.
    if (String(error).includes("Destination already exists")) throw nameTaken;
    findNamesake()?.delete();
    throw error;
  }
}

export const sharing: Sharing = {
  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  async pickFolder() {
    const folder = await pickDirectory();
    return folder && { save: (file) => saveTo(folder, file) };
  },
};
