import { useEffect } from "react";
import { AppState } from "react-native";

import { useAppStore } from "./use-store";

/** Neither system tells an app about midnight or a change of zone, so the clock is read this often. */
const TICK_MS = 15_000;

/** Launches the store, and keeps its day, zone and reminders current. */
export function useLifecycle(): void {
  const { device, startup, reminders } = useAppStore();
  useEffect(() => {
    void startup.launch();

    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          startup.readClock();
          void reminders.syncIfStale();
          scheduleTick();
        },
        TICK_MS - (device.clock.now() % TICK_MS),
      );
    }
    scheduleTick();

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
