import { randomUUID } from "expo-crypto";
import { getDocumentAsync, type DocumentPickerOptions } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { UserFacingError } from "@/lib/errors";
import { FILE_TYPES } from "@/registry/file-types";

import { disk } from "./disk";
import type { PickedFile } from "./disk.types";
import type { Pickers } from "./pickers.types";

// Both libraries work in a browser too, so there is no web version of this file.

const LIBRARY_CACHE_FOLDERS = ["ImagePicker", "DocumentPicker", "ImageManipulator", "Print"];

const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  // Otherwise iOS hands over TIFF, AVIF and WebP as they are.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

// iOS encodes a camera photo afresh, by default at several times its usual size. Android keeps the
// camera's own file at full quality, and would decode it whole for any other.
const CAMERA_QUALITY = Platform.OS === "ios" ? 0.8 : 1;

const IMAGE_TYPES = [
  ...Object.values(FILE_TYPES).flatMap(({ kind, mimeType }) => (kind === "image" ? mimeType : [])),
  "image/heif",
];

const toPickedFiles = (result: ImagePicker.ImagePickerResult): PickedFile[] =>
  (result.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? null,
    size: fileSize ?? null,
  }));

let isImagePickOpen = false;

/** If Android rebuilds the screens behind this picker, it never answers and then cancels every later pick. */
async function pickWith(
  launch: () => Promise<ImagePicker.ImagePickerResult>,
): Promise<PickedFile[]> {
  if (isImagePickOpen && Platform.OS === "android") {
    throw new UserFacingError(
      "The photo picker is stuck. Choose a file instead, or save, close the app fully and open it again.",
    );
  }
  isImagePickOpen = true;
  return toPickedFiles(await launch().finally(() => (isImagePickOpen = false)));
}

/** iOS hands over a copy in a folder that it seldom empties. On Android it is the owner's original. */
async function moveToCache(uri: string): Promise<string> {
  if (Platform.OS !== "ios") return uri;
  const folder = new Directory(Paths.cache, "DocumentPicker", randomUUID());
  folder.create({ intermediates: true });
  const copy = new File(uri);
  await copy.move(folder);
  return copy.uri;
}

async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
  // Android would copy a whole file, with the screen frozen, before its size can be checked.
  const { assets } = await getDocumentAsync({
    ...options,
    copyToCacheDirectory: false,
    base64: false,
  });
  return Promise.all(
    (assets ?? []).map(async ({ uri, name, size }) => ({
      uri: await moveToCache(uri),
      name,
      size: size ?? null,
    })),
  );
}

export const pickers: Pickers = {
  mayCloseApp: Platform.OS === "android",
  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      throw new UserFacingError(
        "The app is not allowed to use the camera. Allow it in the system's settings, or choose a file instead.",
      );
    }
    return pickWith(() =>
      ImagePicker.launchCameraAsync({ ...IMAGE_OPTIONS, quality: CAMERA_QUALITY }),
    );
  },
  pickImages(limit) {
    // In a browser, the image picker drops the whole pick if one file is not an image.
    if (Platform.OS === "web") return pickFiles({ type: IMAGE_TYPES, multiple: limit > 1 });
    // The photo library needs no permission on either system.
    return pickWith(() =>
      ImagePicker.launchImageLibraryAsync({
        ...IMAGE_OPTIONS,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }),
    );
  },
  // A signed PDF has no type that all providers agree on. Import tells files by their content.
  pickDocuments: (limit) => pickFiles({ type: "*/*", multiple: limit > 1 }),
  pickAnyFile: async () => (await pickFiles({ type: "*/*" }))[0] ?? null,
  async takeInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result) throw new Error(result.message);
    return result ? toPickedFiles(result) : [];
  },
  async clearCopies() {
    for (const folder of LIBRARY_CACHE_FOLDERS) await disk.cache.remove(folder);
  },
};
