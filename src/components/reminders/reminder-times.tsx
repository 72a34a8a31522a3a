import type { ReactElement } from "react";

import { Copy } from "@/components/ui/copy";
import { Fact, Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import type { Deadline } from "@/domain/records";
import { describeOffset } from "@/domain/reminder-plan";
import { formatWallTime } from "@/domain/wall-clock";
import { useReminderLister } from "@/hooks/use-reminder-lister";
import { useTrackerState } from "@/hooks/use-tracker";
import { SOUND_LABELS } from "@/registry/sounds";

import { ReminderBanner, useReminderTrouble } from "./reminder-banner";

const STATES = {
  scheduled: <Tag tone="done">Scheduled</Tag>,
  waiting: <Tag tone="soon">Waiting</Tag>,
  passed: <Tag>Passed</Tag>,
};

export function ReminderTimes({ deadline }: { deadline: Deadline }): ReactElement {
  const reminders = useReminderLister()(deadline);
  const scheduled = useTrackerState((state) => state.notes.scheduled);
  const trouble = useReminderTrouble();
  const isScheduled = (offset: number): boolean =>
    scheduled.some(
      ({ deadlineId, offsetDays }) => deadlineId === deadline.id && offsetDays === offset,
    );
  return (
    <Panel title="Reminders" className="gap-3">
      {trouble && <ReminderBanner trouble={trouble} />}
      {reminders.map(({ offsetDays, hasPassed, ...wall }) => (
        <Fact key={offsetDays} label={formatWallTime(wall)} detail={describeOffset(offsetDays)}>
          {hasPassed ? STATES.passed : STATES[isScheduled(offsetDays) ? "scheduled" : "waiting"]}
        </Fact>
      ))}
      {reminders.length > 0 ? (
        <Fact label="Sound">{SOUND_LABELS[deadline.reminderSound]}</Fact>
      ) : (
        <Copy>This deadline has no reminders.</Copy>
      )}
    </Panel>
  );
}
