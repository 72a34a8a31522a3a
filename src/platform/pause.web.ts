import type { Clock } from "./clock.types";

// A message, since browsers slow timers down to one a second in a hidden tab.
export const pause: Clock["pause"] = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
