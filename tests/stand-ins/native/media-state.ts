/** The state of the camera, the pickers, the printer and the share sheet. */
export const freshMedia = () => ({
  isCameraAllowed: true,
  /** The answers of the next pickers: files, or a function that runs while the picker is open. */
  picks: [] as unknown[],
  interruptedPick: null,
  shared: [] as { uri: string; mimeType: string; bytes: Buffer }[],
  printed: [] as object[],
  isPrinterStuck: false,
  /** The addresses of which expo-image keeps a copy on disk. */
  imageDiskCache: [] as string[],
  cameraOptions: null,
});
