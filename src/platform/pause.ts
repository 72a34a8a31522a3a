import { AppState } from "react-native";

import type { Clock } from "./clock.types";

// Android stops timers in the background, where there is nothing to draw anyway.
export const pause: Clock["pause"] = () =>
  new Promise((resolve) => {
    if (AppState.currentState === "background") resolve();
    else setTimeout(resolve, 0);
  });
