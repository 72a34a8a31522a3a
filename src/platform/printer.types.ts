import type { OutsideFile } from "./disk.types";

export interface Printer {
  /** A JPEG data address of an image, scaled to a width. */
  inlineImage(uri: string, width: number): Promise<string>;
  /** Renders A4 pages to a PDF. A browser shows its own print dialog and gives null. */
  print(html: string): Promise<OutsideFile | null>;
}
