import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Card } from "@/components/ui/card";
import { runOrAlert } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { Toggle } from "@/components/ui/toggle";
import { selectOnOldDefaults } from "@/domain/reminder-defaults";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import type { Settings } from "@/schema/current";
import { selectHousehold } from "@/store/state";

import { ReminderFields, type ReminderField } from "./reminder-fields";
import { ReminderSummary } from "./reminder-summary";

export function NotificationsCard(): ReactElement {
  return (
    <Card title="Notifications" className="gap-1.5 pb-0 pt-3">
      <ReminderSummary />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Button
          variant="link"
          label="See all"
          accessibilityLabel="See all reminders"
          onPress={goTo.reminders}
        />
        <Button
          variant="link"
          label="Not getting reminders?"
          onPress={() => goTo.settingsPage("reminder-help")}
        />
      </View>
    </Card>
  );
}

function ApplyOffer({ old, onClose }: { old: Settings; onClose(): void }): ReactElement | null {
  const { applyDefaultReminders } = useAppStore().settings;
  const count = selectOnOldDefaults(useHousehold(), old).length;
  if (count === 0) return null;
  const apply = async (): Promise<void> => {
    await applyDefaultReminders(old);
    onClose();
    showToast(`Reminders changed for ${pluralize(count, "deadline")}`);
  };
  return (
    <Callout
      isAlert
      tone="accent"
      icon={BellRing}
      title={`Apply to ${pluralize(count, "open deadline")} with the old defaults?`}
      actions={[
        { label: "Apply", onPress: () => runOrAlert("Not saved", apply) },
        { label: "Only new ones", onPress: onClose },
      ]}
    />
  );
}

const NO_NOTICE = (
  <Callout
    isAlert
    tone="warning"
    icon={BellOff}
    title="New deadlines will get no advance notice"
    detail="Choose at least one, or you will not be reminded in time."
  />
);

export function ReminderDefaults(): ReactElement {
  const { edit } = useAppStore().settings;
  const settings = useStoreState((state) => selectHousehold(state).settings);
  const save = (change: Parameters<typeof edit>[0]): void =>
    void runOrAlert("Not saved", () => edit(change));
  // Each tap is saved, so the offer goes by the settings from before the first. It stands under
  // the field that was changed last, since the card is taller than a small screen.
  const [offer, setOffer] = useState<{ old: Settings; field: ReminderField } | null>(null);
  const saveDefaults = (field: ReminderField, change: Parameters<typeof save>[0]): void => {
    setOffer((first) => ({ old: first?.old ?? settings, field }));
    save(change);
  };
  const notes =
    settings.defaultOffsetsDays.length === 0
      ? { offsets: NO_NOTICE }
      : offer && { [offer.field]: <ApplyOffer old={offer.old} onClose={() => setOffer(null)} /> };
  return (
    <View className="gap-2.5 py-3">
      <ReminderFields
        offsets={settings.defaultOffsetsDays}
        time={settings.defaultTime}
        sound={settings.defaultSound}
        notes={notes ?? undefined}
        onOffsets={(change) =>
          saveDefaults("offsets", (latest) => ({
            defaultOffsetsDays: change(latest.defaultOffsetsDays),
          }))
        }
        onTime={(defaultTime) => saveDefaults("time", { defaultTime })}
        onSound={(defaultSound) => saveDefaults("sound", { defaultSound })}
      />
      <Toggle
        label="Keep reminding me"
        detail="After 1 and 7 days, then monthly, while a job is overdue or has no next date."
        isOn={settings.remindWhenOverdue}
        onChange={(remindWhenOverdue) => save({ remindWhenOverdue })}
      />
    </View>
  );
}
