import type { Clock } from "./clock.types";

// Android stops timers in the background. Idle callbacks go through React Native's own scheduler,
// which keeps running, and which lets touches and rendering go first.
export const pause: Clock["pause"] = () =>
  new Promise((resolve) => requestIdleCallback(() => resolve()));
