export function normalizePlate(typed: string): string {
  return (
    typed
      .normalize("NFKC")
      .replace(/[\s\p{Pd}\p{Cf}.·•・:_/]/gu, "")
      .toUpperCase()
      // Dropping a separator can leave a letter and its accent side by side.
      .normalize()
  );
}
