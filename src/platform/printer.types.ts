export interface Printer {
  /** A JPEG data address of an image, scaled to a width. */
  inlineImage(uri: string, width: number): Promise<string>;
  /** Renders A4 pages to a PDF and gives its address. A browser shows its own print dialog and gives null. */
  print(html: string, marginPoints: number): Promise<string | null>;
}
