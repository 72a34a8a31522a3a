import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { Printer } from "./printer.types";

// The printer cannot load a local image on iOS, or a HEIC one on Android.
export const inlineImage: Printer["inlineImage"] = async (uri, width) => {
  const image = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
    base64: true,
  });
  if (!base64) throw new Error("The photo could not be scaled.");
  return `data:image/jpeg;base64,${base64}`;
};
