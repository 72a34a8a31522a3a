import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Card, DetailRow } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { formatOffset } from "@/domain/reminder-plan";
import { formatWallTime } from "@/domain/wall-clock";
import type { Deadline } from "@/format/current";
import { useReminderLister } from "@/hooks/use-reminder-lister";
import { useStoreState } from "@/hooks/use-store";
import { SOUND_LABELS } from "@/registry/sounds";

import { ReminderBanner, useReminderWarning } from "./reminder-banner";

const STATES = {
  scheduled: <Tag tone="success">Scheduled</Tag>,
  waiting: <Tag tone="warning">Waiting</Tag>,
  passed: <Tag>Passed</Tag>,
};

export function ReminderTimes({ deadline }: { deadline: Deadline }): ReactElement {
  const reminders = useReminderLister()(deadline);
  const scheduled = useStoreState((state) => state.local.scheduled);
  const warning = useReminderWarning();
  const isScheduled = (offset: number): boolean =>
    scheduled.some(
      ({ deadlineId, offsetDays }) => deadlineId === deadline.id && offsetDays === offset,
    );
  return (
    <Card title="Reminders" className="gap-3">
      {warning && <ReminderBanner warning={warning} />}
      {reminders.map(({ offsetDays, hasPassed, ...wall }) => (
        <DetailRow key={offsetDays} label={formatWallTime(wall)} detail={formatOffset(offsetDays)}>
          {hasPassed ? STATES.passed : STATES[isScheduled(offsetDays) ? "scheduled" : "waiting"]}
        </DetailRow>
      ))}
      {reminders.length > 0 ? (
        <DetailRow label="Sound">{SOUND_LABELS[deadline.reminderSound]}</DetailRow>
      ) : (
        <AppText>This deadline has no reminders.</AppText>
      )}
    </Card>
  );
}
