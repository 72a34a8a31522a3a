import { createReminderLister, type ReminderLister } from "@/domain/reminder-plan";
import { selectHousehold } from "@/store/state";

import { useAppStore, useStoreState } from "./use-store";

/** Lists a deadline's reminders as of now. The component draws again when a scheduled one passes. */
export function useReminderLister(): ReminderLister {
  const { clock } = useAppStore().device;
  const settings = useStoreState((state) => selectHousehold(state).settings);
  const zone = useStoreState((state) => state.zone);
  useStoreState((state) => state.reminders.staleAt);
  return (rule) => createReminderLister(settings, { now: clock.now(), zone })(rule);
}
