import { isAndroid, phone } from "./phone";

let isOpen = false;
let wasCameraRequested = false;

/** With no answer queued, the owner cancels. */
async function pick(toAsset) {
  if (isOpen) throw new Error("Different document picking in progress.");
  isOpen = true;
  const answer = await phone.picks.shift();
  isOpen = false;
  const files = typeof answer === "function" ? await answer() : answer;
  return files ? { canceled: false, assets: files.map(toAsset) } : { canceled: true, assets: null };
}

const asImage = ({ uri, name, size }) => ({
  uri,
  fileName: name,
  fileSize: size,
  mimeType: "image/jpeg",
});

export const documentPicker = {
  // Android's providers may not know a size.
  getDocumentAsync: () =>
    pick(({ uri, name, size }) => ({ uri, name, size: isAndroid ? undefined : size })),
};

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
  async requestCameraPermissionsAsync() {
    wasCameraRequested = true;
    return { granted: phone.isCameraAllowed };
  },
  async launchCameraAsync(options) {
    phone.cameraOptions = options;
    if (!phone.isCameraAllowed || (!isAndroid && !wasCameraRequested))
      throw new Error("Missing camera permission");
    return pick((file) => ({ ...asImage(file), fileName: isAndroid ? file.name : null }));
  },
  async launchImageLibraryAsync({ selectionLimit }) {
    if (selectionLimit < 1) throw new Error("A limit of zero means no limit.");
    return pick(asImage);
  },
  async getPendingResultAsync() {
    const files = phone.interruptedPick;
    phone.interruptedPick = null;
    return files && { canceled: false, assets: files.map(asImage) };
  },
};
