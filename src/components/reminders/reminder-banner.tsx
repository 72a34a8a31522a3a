import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/callout";
import { selectSchedules } from "@/domain/reminder-schedule";
import { useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import { selectRemindersOffReason } from "@/store/reminder-status";
import { selectHousehold } from "@/store/state";

const WARNINGS = {
  off: { title: "Reminders are off", detail: "Notifications are not allowed." },
  "channel blocked": {
    title: "Some reminders are blocked",
    detail: "Their sound's category is off.",
  },
};

type ReminderWarning = keyof typeof WARNINGS;

export function useReminderWarning(): ReminderWarning | null {
  return useStoreState((state) => {
    if (selectRemindersOffReason(state)) return "off";
    const isInUse = state.reminders.access?.blockedSounds.some((sound) =>
      selectSchedules(selectHousehold(state)).some(
        ({ deadline }) => deadline.reminderSound === sound,
      ),
    );
    return isInUse ? "channel blocked" : null;
  });
}

export function ReminderBanner({ warning }: { warning: ReminderWarning }): ReactElement {
  return <Banner icon={BellOff} {...WARNINGS[warning]} onPress={goTo.reminders} />;
}
