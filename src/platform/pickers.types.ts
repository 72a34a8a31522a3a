import type { PickedFile } from "./disk.types";

/** A cancelled pick gives no files. A denied camera rejects with a UserFacingError that explains it. */
export interface Pickers {
  /** Whether the system may close the app while a picker is open, as Android does. */
  mayCloseApp: boolean;
  takePhoto(): Promise<PickedFile[]>;
  /** The limit is at least 1. */
  pickImages(limit: number): Promise<PickedFile[]>;
  /** Images or PDFs from the document picker, which cannot enforce a limit above 1. */
  pickDocuments(limit: number): Promise<PickedFile[]>;
  /** One file of any type, since providers label zips inconsistently. */
  pickAnyFile(): Promise<PickedFile | null>;
  /** What was picked while Android had closed the app. It is handed over once. */
  takeInterruptedPick(): Promise<PickedFile[]>;
  /** Deletes the copies that the pickers and the printer leave in the cache. */
  clearCopies(): Promise<void>;
}
