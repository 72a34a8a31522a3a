/** What the app sends to the page. A phone sends the file as base64 pieces, a browser as a blob. */
export interface PageCommand {
  base64?: string;
  blob?: Blob;
  open?: true;
  zoom?: number;
}

export type PdfError = "locked" | "damaged";

/** What the page answers. */
export type PageReport = "ready" | PdfError;

export function isPdfError(report: unknown): report is PdfError {
  return report === "locked" || report === "damaged";
}
