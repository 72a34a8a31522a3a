import { clampZoom } from "@/lib/zoom";

interface Point {
  x: number;
  y: number;
}

function measureTouches([first, second]: TouchList): (Point & { distance: number }) | null {
  if (!first || !second) return null;
  return {
    x: (first.clientX + second.clientX) / 2,
    y: (first.clientY + second.clientY) / 2,
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
  };
}

/**
 * The page handles a pinch itself, so that it draws sharply afterwards and the app's buttons go on
 * from there. Gives the function that those buttons call.
 */
export function enableZoom(
  pages: HTMLElement,
  onResize: () => void,
  onPinch: (zoom: number) => void,
): (zoom: number) => void {
  let zoom = 1;
  let pinch: (Point & { distance: number; zoom: number }) | null = null;

  /** What is under `centre` stays there. */
  function zoomTo(
    next: number,
    centre: Point = { x: innerWidth / 2, y: scrollY > 0 ? innerHeight / 2 : 0 },
  ): void {
    if (next === zoom) return;
    const before = pages.getBoundingClientRect();
    zoom = next;
    pages.style.setProperty("--zoom", String(zoom));
    const after = pages.getBoundingClientRect();
    scrollBy(
      after.left + ((centre.x - before.left) * after.width) / before.width - centre.x,
      after.top + ((centre.y - before.top) * after.height) / before.height - centre.y,
    );
    onResize();
  }

  function movePinch(event: TouchEvent): void {
    const touches = measureTouches(event.touches);
    if (!touches) return;
    if (event.cancelable) event.preventDefault();
    if (!pinch) {
      pinch = { ...touches, zoom };
      const { left, top } = pages.getBoundingClientRect();
      pages.style.transformOrigin = `${pinch.x - left}px ${pinch.y - top}px`;
    }
    pinch.zoom = clampZoom((zoom * touches.distance) / pinch.distance);
    pages.style.transform = `scale(${pinch.zoom / zoom})`;
  }

  function endPinch(): void {
    if (!pinch) return;
    pages.style.transform = "";
    zoomTo(pinch.zoom, pinch);
    pinch = null;
    onPinch(zoom);
  }

  addEventListener("touchmove", movePinch, { passive: false });
  addEventListener("touchend", endPinch);
  addEventListener("touchcancel", endPinch);
  return zoomTo;
}
