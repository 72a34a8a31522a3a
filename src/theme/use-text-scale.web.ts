import { useState } from "react";

const USUAL_FONT_SIZE = 16;

/** A browser's text setting shows in the root's font size, and never in `fontScale`. */
export function useTextScale(): number {
  const [fontSize] = useState(() => getComputedStyle(document.documentElement).fontSize);
  return parseFloat(fontSize) / USUAL_FONT_SIZE;
}
