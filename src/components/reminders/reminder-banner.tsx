import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";

import { goTo } from "@/components/shell/navigation";
import { Banner } from "@/components/ui/callout";
import { openDeadlines } from "@/domain/agenda";
import { useTrackerState } from "@/hooks/use-tracker";
import { remindersOffReason } from "@/store/selectors";
import { householdOf } from "@/store/state";

const TROUBLES = {
  off: { title: "Reminders are off", detail: "Notifications are not allowed." },
  "channel blocked": {
    title: "Some reminders are blocked",
    detail: "Their sound's category is off.",
  },
};

type Trouble = keyof typeof TROUBLES;

export function useReminderTrouble(): Trouble | null {
  return useTrackerState((state) => {
    if (remindersOffReason(state)) return "off";
    const open = openDeadlines(householdOf(state).deadlines);
    const isInUse = state.reminders.access?.blockedSounds.some((sound) =>
      open.some(({ reminderSound }) => reminderSound === sound),
    );
    return isInUse ? "channel blocked" : null;
  });
}

export function ReminderBanner({ trouble }: { trouble: Trouble }): ReactElement {
  return <Banner icon={BellOff} {...TROUBLES[trouble]} onPress={goTo.reminders} />;
}
