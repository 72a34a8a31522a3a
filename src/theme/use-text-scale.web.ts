const USUAL_FONT_SIZE = 16;

let scale: number | undefined;

/**
 * A browser's text setting shows in the root's font size, and never in `fontScale`. It is read
 * once, since each reading makes the browser work out its styles.
 */
export function useTextScale(): number {
  return readScale();
}

function readScale(): number {
  scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
  return scale;
}
