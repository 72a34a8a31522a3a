export interface OutgoingFile {
  /** From `Volume.addressOf`. On a phone the receiver sees the name that the file has on disk. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the share sheet, or downloads in a browser. It resolves alike on save and on cancel. */
  share(file: OutgoingFile): Promise<void>;
  /** Copies into a folder that the owner picks; false if they cancel. Null in a browser. */
  saveToFolder: ((file: OutgoingFile) => Promise<boolean>) | null;
}
