import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Card, DetailRow } from "@/components/ui/card";
import { Disclosure } from "@/components/ui/disclosure";
import { Tag } from "@/components/ui/tag";
import { formatDay } from "@/domain/calendar";
import { describeReminder, getSchedule, type ReminderSchedule } from "@/domain/reminder-schedule";
import { CYCLE_DAYS, listReminders, type ListedReminder } from "@/domain/reminder-timing";
import { formatWallTime, wallMinute, wallTimeAt } from "@/domain/wall-clock";
import { useClockReading } from "@/hooks/use-clock-reading";
import { useNextReminder } from "@/hooks/use-next-reminder";
import { useHousehold, useStoreState } from "@/hooks/use-store";
import { SOUND_LABELS } from "@/registry/sounds";
import type { Deadline } from "@/schema/current";
import { selectDelivery, selectIsSilenced } from "@/store/reminder-status";

import { ReminderBanner, useReminderWarning } from "./reminder-banner";
import { SnoozeButton } from "./snooze-button";

const TAGS = {
  coming: <Tag tone="success">Scheduled</Tag>,
  waiting: <Tag tone="warning">Waiting</Tag>,
  off: <Tag tone="danger">Off</Tag>,
  passed: <Tag>Passed</Tag>,
};

const NOT_COMING = {
  waiting: "The next reminder is not yet scheduled",
  off: "No reminder will show",
  none: "No reminder will come",
};

interface ReminderRowProps {
  schedule: ReminderSchedule;
  reminder: ListedReminder;
}

function ReminderRow({ schedule, reminder }: ReminderRowProps): ReactElement {
  const { offsetDays, hasPassed } = reminder;
  const delivery = useStoreState((state) => selectDelivery(state, schedule.deadline, offsetDays));
  return (
    <DetailRow label={formatWallTime(reminder)} detail={describeReminder(schedule, offsetDays)}>
      {TAGS[hasPassed ? "passed" : delivery]}
    </DetailRow>
  );
}

function ScheduleDetails({ schedule }: { schedule: ReminderSchedule }): ReactElement {
  const { deadline, followUps, snoozeOffset } = schedule;
  const moment = useClockReading();
  const next = useNextReminder(deadline);
  const warning = useReminderWarning();
  const isSilenced = useStoreState((state) => selectIsSilenced(state, deadline));
  const createdAt = wallMinute(wallTimeAt(Date.parse(deadline.createdAt), moment.zone));
  const reminders = listReminders(schedule, moment).filter(
    (reminder) => !reminder.hasPassed || wallMinute(reminder) > createdAt,
  );
  const snooze = reminders.find((one) => one.offsetDays === snoozeOffset && !one.hasPassed);
  const isComing = next.status === "coming";
  return (
    <>
      {isSilenced && warning && <ReminderBanner warning={warning} />}
      <Disclosure
        icon={isComing ? Bell : BellOff}
        isWarning={!isComing && !isSilenced}
        title={
          next.status === "coming"
            ? `Next reminder ${formatWallTime(next)}`
            : NOT_COMING[next.status]
        }
        detail={snooze ? `Snoozed until ${formatDay(snooze.day)}` : "All reminder times"}
      >
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.offsetDays} schedule={schedule} reminder={reminder} />
        ))}
        {followUps && <AppText>{`Then every ${CYCLE_DAYS} days until it is done.`}</AppText>}
        <DetailRow label="Sound">{SOUND_LABELS[deadline.reminderSound]}</DetailRow>
      </Disclosure>
      <SnoozeButton deadline={deadline} snoozedUntil={snooze?.day} />
    </>
  );
}

/** The reminders of an open deadline. */
export function ReminderTimes({ deadline }: { deadline: Deadline }): ReactElement {
  const schedule = getSchedule(useHousehold(), deadline.id);
  return (
    <Card title="Reminders" className="gap-3">
      {schedule ? (
        <ScheduleDetails schedule={schedule} />
      ) : (
        <AppText>A sold vehicle has no reminders.</AppText>
      )}
    </Card>
  );
}
