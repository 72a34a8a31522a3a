import type { ReactElement } from "react";

import { BackupPanel } from "@/components/backup/backup-panel";
import { askForNumber } from "@/components/forms/value-dialog";
import { ReminderChoices } from "@/components/reminders/reminder-choices";
import { ReminderSummary } from "@/components/reminders/reminder-summary";
import { goTo } from "@/components/shell/navigation";
import { Button } from "@/components/ui/button";
import { Copy } from "@/components/ui/copy";
import { attempt } from "@/components/ui/dialog";
import { Page, PageTitle } from "@/components/ui/page";
import { ScrollBody } from "@/components/ui/page-body";
import { Fact, Panel } from "@/components/ui/panel";
import { Toggle } from "@/components/ui/toggle";
import { Touchable } from "@/components/ui/touchable";
import { typedInterval } from "@/domain/forms";
import type { Settings } from "@/domain/records";
import { useTracker, useTrackerState } from "@/hooks/use-tracker";
import { countOf } from "@/lib/format";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES, type DeadlineType } from "@/registry/deadline-types";
import { DISCLAIMER } from "@/registry/disclaimer";
import { householdOf } from "@/store/state";

import { StoragePanel } from "./storage-panel";

function DefaultsPanel({ settings }: { settings: Settings }): ReactElement {
  const { records, reminders } = useTracker();
  const save = (changes: Partial<Settings>): void =>
    attempt("Not saved", () => records.editSettings(changes));
  return (
    <Panel title="Default reminders">
      <Copy>New deadlines start with these. Existing ones keep their own.</Copy>
      <ReminderChoices
        offsets={settings.defaultOffsetsDays}
        time={settings.defaultTime}
        sound={settings.defaultSound}
        onOffsets={(change) => attempt("Not saved", () => records.editDefaultOffsets(change))}
        onTime={(defaultTime) => save({ defaultTime })}
        onSound={(defaultSound) => save({ defaultSound })}
      />
      <Toggle
        label="Keep reminding me when overdue"
        detail="For every deadline: 1, 7 and 30 days after its due date."
        isOn={settings.remindWhenOverdue}
        onChange={(isOn) => attempt("Not saved", () => reminders.setRemindWhenOverdue(isOn))}
      />
    </Panel>
  );
}

function IntervalsPanel({
  settings: { defaultIntervalsMonths: intervals },
}: {
  settings: Settings;
}): ReactElement {
  const { records } = useTracker();
  const edit = (type: DeadlineType): void =>
    askForNumber({
      title: `${DEADLINE_TYPE_LABELS[type]} interval`,
      label: "Months",
      action: "Save",
      initial: String(intervals[type]),
      schema: typedInterval,
      save: (months) =>
        records.editSettings({ defaultIntervalsMonths: { ...intervals, [type]: months } }),
    });
  return (
    <Panel title="Renewal intervals" className="gap-0 pb-2">
      <Copy className="pb-1">Prepare next proposes a date this long after the last one.</Copy>
      {DEADLINE_TYPES.map((type) => (
        <Touchable key={type} className="justify-center" onPress={() => edit(type)}>
          <Fact label={DEADLINE_TYPE_LABELS[type]}>
            <Copy kind="control" colour="done">
              {countOf(intervals[type], "month")}
            </Copy>
          </Fact>
        </Touchable>
      ))}
    </Panel>
  );
}

export function SettingsPage(): ReactElement {
  const { appVersion } = useTracker().device;
  const settings = useTrackerState((state) => householdOf(state).settings);
  return (
    <Page header={<PageTitle title="Settings" caption="Reminders, backup and defaults" />}>
      <ScrollBody>
        <Panel title="Notifications" className="gap-3">
          <ReminderSummary />
          <Button label="See all reminders" onPress={goTo.reminders} />
        </Panel>
        <BackupPanel />
        <StoragePanel />
        <DefaultsPanel settings={settings} />
        <IntervalsPanel settings={settings} />
        <Panel title="About" className="gap-3">
          <Fact label="Vehicle Deadline Tracker">{`Version ${appVersion}`}</Fact>
          <Copy>
            Free, with no account and no ads. Your data stays on this device, and a file leaves it
            only when you share it.
          </Copy>
          <Copy>
            {DISCLAIMER} The app does not verify obligations, payments or insurance cover. Reminders
            depend on the system’s permissions and settings, and do not replace those documents.
          </Copy>
        </Panel>
      </ScrollBody>
    </Page>
  );
}
