import { getDocumentAsync, type DocumentPickerOptions } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { Refusal } from "@/lib/refusal";
import { FILE_TYPES } from "@/registry/file-types";

import { disk } from "./disk";
import type { OutsideFile } from "./disk.types";
import type { Pickers } from "./pickers.types";

// Both libraries work in a browser too, so this adapter has no web twin.

const LIBRARY_CACHE_FOLDERS = ["ImagePicker", "DocumentPicker", "ImageManipulator", "Print"];

const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  // Otherwise iOS hands over TIFF, AVIF and WebP as they are.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const imagesOf = (result: ImagePicker.ImagePickerResult): OutsideFile[] =>
  (result.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? null,
    size: fileSize ?? null,
  }));

async function pickFiles(options: DocumentPickerOptions): Promise<OutsideFile[]> {
  // Android would copy a whole file, with the screen frozen, before its size can be checked.
  const { assets } = await getDocumentAsync({
    ...options,
    copyToCacheDirectory: false,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size: size ?? null }));
}

export const pickers: Pickers = {
  mayCloseApp: Platform.OS === "android",
  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      throw new Refusal(
        "The app is not allowed to use the camera. Allow it in the system's settings, or choose a file instead.",
      );
    }
    return imagesOf(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
  },
  // The photo library needs no permission on either system.
  pickImages: async (limit) =>
    imagesOf(
      await ImagePicker.launchImageLibraryAsync({
        ...IMAGE_OPTIONS,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }),
    ),
  pickDocuments: (limit) =>
    pickFiles({
      type: [...Object.values(FILE_TYPES).map(({ mimeType }) => mimeType), "image/heif"],
      multiple: limit > 1,
    }),
  pickAnyFile: async () => (await pickFiles({ type: "*/*" }))[0] ?? null,
  async takeInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result) throw new Error(result.message);
    return result ? imagesOf(result) : [];
  },
  async clearCopies() {
    for (const folder of LIBRARY_CACHE_FOLDERS) await disk.cache.remove(folder);
  },
};
