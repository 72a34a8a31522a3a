import { useEffect } from "react";
import { AppState } from "react-native";

import { useTracker } from "./use-tracker";

/** Neither system tells an app about midnight or a change of zone, so the clock is read this often. */
const TICK_MS = 15_000;

/** Launches the tracker, and keeps its day, zone and reminders current. */
export function useLifecycle(): void {
  const { device, startup, reminders } = useTracker();
  useEffect(() => {
    void startup.launch();

    let timer: ReturnType<typeof setTimeout>;
    function tickOnTheDot(): void {
      timer = setTimeout(
        () => {
          startup.readClock();
          void reminders.syncIfStale();
          tickOnTheDot();
        },
        TICK_MS - (device.clock.now() % TICK_MS),
      );
    }
    tickOnTheDot();

    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") return;
      startup.readClock();
      void reminders.refresh();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [device, startup, reminders]);
}
