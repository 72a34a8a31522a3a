import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Card } from "@/components/ui/card";
import { runOrAlert } from "@/components/ui/dialog";
import { Toggle } from "@/components/ui/toggle";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import { selectHousehold } from "@/store/state";

import { ReminderFields } from "./reminder-fields";
import { ReminderSummary } from "./reminder-summary";

export function NotificationsCard(): ReactElement {
  return (
    <Card title="Notifications" className="gap-3">
      <ReminderSummary />
      <Button label="See all reminders" onPress={goTo.reminders} />
    </Card>
  );
}

export function ReminderDefaultsCard(): ReactElement {
  const { edit } = useAppStore().settings;
  const settings = useStoreState((state) => selectHousehold(state).settings);
  const save = (change: Parameters<typeof edit>[0]): void =>
    void runOrAlert("Not saved", () => edit(change));
  return (
    <Card title="Default reminders">
      <AppText>New deadlines start with these. Existing ones keep their own.</AppText>
      <ReminderFields
        offsets={settings.defaultOffsetsDays}
        time={settings.defaultTime}
        sound={settings.defaultSound}
        onOffsets={(change) =>
          save((latest) => ({ defaultOffsetsDays: change(latest.defaultOffsetsDays) }))
        }
        onTime={(defaultTime) => save({ defaultTime })}
        onSound={(defaultSound) => save({ defaultSound })}
      />
      {settings.defaultOffsetsDays.length === 0 && (
        <Callout
          isAlert
          tone="warning"
          icon={BellOff}
          title="New deadlines will get no advance notice"
          detail="Choose at least one, or you will not be reminded in time."
        />
      )}
      <Toggle
        label="Keep reminding me"
        detail="1, 7 and 30 days after a due date, then every 30 days. Also when a repeating job has no next date."
        isOn={settings.remindWhenOverdue}
        onChange={(remindWhenOverdue) => save({ remindWhenOverdue })}
      />
    </Card>
  );
}
