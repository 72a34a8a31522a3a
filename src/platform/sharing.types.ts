export interface OutgoingFile {
  /** From `Volume.getUri`. On a phone the receiver sees the name that the file has on disk. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the share sheet, or downloads in a browser. It resolves alike on save and on cancel. */
  share(file: OutgoingFile): Promise<void>;
  /** Gives null if the owner cancels. A browser has no such picker. */
  pickFolder: (() => Promise<{ save(file: OutgoingFile): Promise<void> } | null>) | null;
}
