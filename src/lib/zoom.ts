/** 1 fits a file to the screen. */
export const MAX_ZOOM = 8;

export function clampZoom(zoom: number): number {
  "worklet";
  return Math.min(Math.max(zoom, 1), MAX_ZOOM);
}

/** Keeps a zoomed image's edges from coming inside the frame, and centres it where it is smaller. */
export function clampOffset(offset: number, imageLength: number, frameLength: number): number {
  "worklet";
  const slack = Math.max(0, (imageLength - frameLength) / 2);
  return Math.min(Math.max(offset, -slack), slack);
}
