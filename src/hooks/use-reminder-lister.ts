import { reminderLister, type ReminderLister } from "@/domain/reminder-plan";
import { householdOf } from "@/store/state";

import { useTracker, useTrackerState } from "./use-tracker";

/** Lists a deadline's reminders as of now. The component draws again when a scheduled one passes. */
export function useReminderLister(): ReminderLister {
  const { clock } = useTracker().device;
  const settings = useTrackerState((state) => householdOf(state).settings);
  const zone = useTrackerState((state) => state.zone);
  useTrackerState((state) => state.reminders.staleAt);
  return (rule) => reminderLister(settings, { now: clock.now(), zone })(rule);
}
