/** For comparing titles, whatever their case and spacing. */
export function normalizeTitle(title: string): string {
  return title.normalize().trim().toLowerCase().replace(/\s+/g, " ");
}
