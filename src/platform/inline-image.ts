import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { Printer } from "./printer.types";

// The printer cannot load a local image on iOS, or a HEIC one on Android.
export const inlineImage: Printer["inlineImage"] = async (uri, size, format) => {
  // Given an address, the manipulator would decode the photo at its full size.
  const loaded = await Image.loadAsync(uri, { maxWidth: size, maxHeight: size });
  try {
    // A browser ignores the limits above.
    const width = Math.min(size, loaded.width);
    const image = await ImageManipulator.manipulate(loaded).resize({ width }).renderAsync();
    const { base64 } = await image.saveAsync({
      format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: 0.8,
      base64: true,
    });
    if (!base64) throw new Error("The photo could not be scaled.");
    return `data:image/${format};base64,${base64}`;
  } finally {
    // Loading leaves a copy there, which would outlive the vehicle.
    await Image.clearDiskCache();
  }
};
