import type { PdfError } from "@/pdf-page/messages";

export type ViewerError = PdfError | "missing" | "undisplayable";

export interface ViewerProps {
  uri: string;
  label: string;
  /** 1 fits the file to the screen. */
  zoom: number;
  onError(error: ViewerError): void;
}
