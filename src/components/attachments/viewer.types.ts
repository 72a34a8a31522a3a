import type { PdfFault } from "@/pdf-page/messages";

export type ViewerFault = PdfFault | "missing" | "undisplayable";

export interface ViewerProps {
  uri: string;
  label: string;
  /** 1 fits the file to the screen. */
  zoom: number;
  onFault(fault: ViewerFault): void;
}
