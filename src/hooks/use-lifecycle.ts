import { useEffect } from "react";
import { AppState } from "react-native";

import { useAppStore } from "./use-store";

/** Neither system tells an app about midnight or a change of zone, so the clock is read this often. */
const TICK_MS = 15_000;

/** Launches the store, and keeps its day, zone, reminders and automatic backup current. */
export function useLifecycle(): void {
  const { startup, reminders, backups } = useAppStore();
  useEffect(() => {
    void startup.launch().then(backups.automatic.run);

    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          startup.readClock();
          void reminders.syncIfStale();
          void backups.tick();
          scheduleTick();
        },
        TICK_MS - (startup.now() % TICK_MS),
      );
    }
    scheduleTick();

    const subscription = AppState.addEventListener("change", (status) => {
      // Leaving cannot wait for a tick, since timers stop in the background.
      void backups.automatic.run();
      if (status !== "active") return;
      startup.readClock();
      void reminders.refresh();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [startup, reminders, backups]);
}
