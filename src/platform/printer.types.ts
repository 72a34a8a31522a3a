export interface Printer {
  /** A data address of an image without its metadata, at most `size` pixels wide. Only a PNG can be transparent. */
  inlineImage(uri: string, size: number, format: "jpeg" | "png"): Promise<string>;
  /** Renders A4 pages to a PDF and gives its address. A browser shows its own print dialog and gives null. */
  print(html: string, marginPoints: number): Promise<string | null>;
}
