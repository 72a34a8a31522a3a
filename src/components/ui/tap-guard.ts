import { create } from "zustand";

/** Longer than a double tap, and shorter than it takes to read a new screen and aim. */
export const TAP_GUARD_MS = 350;

const useTapGuard = create(() => ({ isBlocked: false }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Ignores taps for a moment, since a second one would land on whatever has just appeared. */
export function blockTaps(): void {
  clearTimeout(timer);
  useTapGuard.setState({ isBlocked: true });
  // The outer timer runs once the change is drawn, so a slow render does not use the moment up.
  timer = setTimeout(() => {
    timer = setTimeout(() => useTapGuard.setState({ isBlocked: false }), TAP_GUARD_MS);
  }, 0);
}

export function areTapsBlocked(): boolean {
  return useTapGuard.getState().isBlocked;
}

/** For a control's `pointerEvents`. A touch then passes to the list behind, which still scrolls. */
export function useGuardedPointerEvents(): "none" | "auto" {
  return useTapGuard(({ isBlocked }) => (isBlocked ? "none" : "auto"));
}
