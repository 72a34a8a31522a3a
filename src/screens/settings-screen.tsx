import type { ReactElement } from "react";

import { BackupCard } from "@/components/backup/backup-card";
import { promptForNumber } from "@/components/forms/prompt-dialog";
import { ReminderFields } from "@/components/reminders/reminder-fields";
import { ReminderSummary } from "@/components/reminders/reminder-summary";
import { goTo } from "@/navigation/routes";
import { Button } from "@/components/ui/button";
import { AppText } from "@/components/ui/app-text";
import { runOrAlert } from "@/components/ui/dialog";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { DetailRow, Card } from "@/components/ui/card";
import { Toggle } from "@/components/ui/toggle";
import { Touchable } from "@/components/ui/touchable";
import { intervalInput } from "@/domain/forms";
import type { Settings } from "@/domain/records";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES, type DeadlineType } from "@/registry/deadline-types";
import { DISCLAIMER } from "@/registry/disclaimer";
import { selectHousehold } from "@/store/state";

import { StorageCard } from "@/components/settings/storage-card";

function ReminderDefaultsCard({ settings }: { settings: Settings }): ReactElement {
  const { records, reminders } = useAppStore();
  const save = (changes: Partial<Settings>): void =>
    runOrAlert("Not saved", () => records.editSettings(changes));
  return (
    <Card title="Default reminders">
      <AppText>New deadlines start with these. Existing ones keep their own.</AppText>
      <ReminderFields
        offsets={settings.defaultOffsetsDays}
        time={settings.defaultTime}
        sound={settings.defaultSound}
        onOffsets={(change) => runOrAlert("Not saved", () => records.editDefaultOffsets(change))}
        onTime={(defaultTime) => save({ defaultTime })}
        onSound={(defaultSound) => save({ defaultSound })}
      />
      <Toggle
        label="Keep reminding me when overdue"
        detail="For every deadline: 1, 7 and 30 days after its due date."
        isOn={settings.remindWhenOverdue}
        onChange={(isOn) => runOrAlert("Not saved", () => reminders.setRemindWhenOverdue(isOn))}
      />
    </Card>
  );
}

function IntervalsCard({
  settings: { defaultIntervalsMonths: intervals },
}: {
  settings: Settings;
}): ReactElement {
  const { records } = useAppStore();
  const edit = (type: DeadlineType): void =>
    promptForNumber({
      title: `${DEADLINE_TYPE_LABELS[type]} interval`,
      label: "Months",
      confirmLabel: "Save",
      initial: String(intervals[type]),
      schema: intervalInput,
      save: (months) =>
        records.editSettings({ defaultIntervalsMonths: { ...intervals, [type]: months } }),
    });
  return (
    <Card title="Renewal intervals" className="gap-0 pb-2">
      <AppText className="pb-1">Prepare next proposes a date this long after the last one.</AppText>
      {DEADLINE_TYPES.map((type) => (
        <Touchable key={type} className="justify-center" onPress={() => edit(type)}>
          <DetailRow label={DEADLINE_TYPE_LABELS[type]}>
            <AppText variant="control" color="success">
              {pluralize(intervals[type], "month")}
            </AppText>
          </DetailRow>
        </Touchable>
      ))}
    </Card>
  );
}

export function AppSettingsScreen(): ReactElement {
  const { appVersion } = useAppStore().device;
  const settings = useStoreState((state) => selectHousehold(state).settings);
  return (
    <Screen header={<ScreenTitle title="Settings" caption="Reminders, backup and defaults" />}>
      <ScreenScrollView>
        <Card title="Notifications" className="gap-3">
          <ReminderSummary />
          <Button label="See all reminders" onPress={goTo.reminders} />
        </Card>
        <BackupCard />
        <StorageCard />
        <ReminderDefaultsCard settings={settings} />
        <IntervalsCard settings={settings} />
        <Card title="About" className="gap-3">
          <DetailRow label="Vehicle Deadline Tracker">{`Version ${appVersion}`}</DetailRow>
          <AppText>
            Free, with no account and no ads. Your data stays on this device, and a file leaves it
            only when you share it.
          </AppText>
          <AppText>
            {DISCLAIMER} The app does not verify obligations, payments or insurance cover. Reminders
            depend on the system’s permissions and settings, and do not replace those documents.
          </AppText>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
