import type { PageReport, PdfError } from "@/pdf-page/messages";

export type ViewerError = PdfError | "missing" | "undisplayable";

export interface ViewerReport extends Pick<PageReport, "zoom"> {
  error?: ViewerError;
}

export interface ViewerProps {
  uri: string;
  label: string;
  zoom: number;
  /** Tells of a pinch or a failure. */
  onReport(report: ViewerReport): void;
}
