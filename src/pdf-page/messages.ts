/** What the app sends to the page. A phone sends the file as base64 pieces, a browser as a blob. */
export interface PageCommand {
  base64?: string;
  blob?: Blob;
  open?: true;
  zoom?: number;
}

export type PdfError = "locked" | "damaged";

/** What the page sends back. */
export interface PageReport {
  ready?: true;
  error?: PdfError;
  /** Where a pinch ended. */
  zoom?: number;
}
