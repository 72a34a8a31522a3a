import type { ReminderMoment } from "@/domain/reminder-timing";

import { use24HourClock } from "./use-24-hour-clock";
import { useAppStore, useStoreState } from "./use-store";

/** For a component that shows reminder times. It draws again whenever the next one passes. */
export function useClockReading(): ReminderMoment {
  const { startup } = useAppStore();
  const zone = useStoreState((state) => state.zone);
  const delivered = useStoreState((state) => state.local.passedReminders);
  useStoreState((state) => state.reminders.staleAt);
  use24HourClock();
  return { now: startup.now(), zone, delivered };
}
