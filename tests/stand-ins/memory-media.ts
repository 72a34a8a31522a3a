import type { MemoryDevice } from "./memory-device";

/** The printer and the pickers of a phone in memory. `picks` is what the next picker returns. */
export function createMemoryMedia(getDevice: () => MemoryDevice) {
  const picks = [];
  const takePicks = async () => picks.splice(0);
  return {
    printer: {
      inlineImage: async (uri) =>
        `data:image/jpeg;base64,${getDevice().disk.contents.get(uri).toString("base64")}`,
      print: async (html) => getDevice().pickedFile("sheet.pdf", Buffer.from(html)).uri,
    },
    picks,
    pickers: {
      mayCloseApp: true,
      takePhoto: takePicks,
      pickImages: takePicks,
      pickDocuments: takePicks,
      pickAnyFile: async () => picks.shift() ?? null,
      takeInterruptedPick: takePicks,
      clearCopies: async () => {},
    },
  };
}
