import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { ReminderFields } from "@/components/reminders/reminder-fields";
import { Card } from "@/components/ui/card";
import { Disclosure } from "@/components/ui/disclosure";
import { isActive } from "@/domain/active";
import { formatDay, type Day } from "@/domain/calendar";
import { daySchema } from "@/domain/field-rules";
import { createTiming, listReminders, type ReminderTiming } from "@/domain/reminder-timing";
import type { ClockReading } from "@/domain/wall-clock";
import { useClockReading } from "@/hooks/use-clock-reading";
import { useHousehold, useRecord, useStoreState } from "@/hooks/use-store";
import { formatTime } from "@/lib/format";
import { SOUND_LABELS } from "@/registry/sounds";
import { selectIsSilenced } from "@/store/reminder-status";

import { setFields, type DeadlineFormState } from "./use-repeat-rule";

/** "13 Feb, 8 Mar 2027", with each year said once. */
function formatDays(days: readonly Day[]): string {
  const isSameYearNext = (day: Day, index: number): boolean =>
    days[index + 1]?.slice(0, 4) === day.slice(0, 4);
  return days
    .map((day, index) => (isSameYearNext(day, index) ? formatDay(day, "d MMM") : formatDay(day)))
    .join(", ");
}

/** On which days the reminders will come, or null if none will. */
function describeDays(timing: ReminderTiming, moment: ClockReading): string | null {
  const { dueDate, offsets, followUps } = timing;
  const after = followUps ? ", then until it is done" : "";
  if (!daySchema.safeParse(dueDate).success) {
    if (offsets.length > 0) return `Days before the due date: ${offsets.join(", ")}${after}`;
    return followUps ? "Only after the due date" : null;
  }
  const days = listReminders(timing, moment)
    .filter(({ hasPassed }) => !hasPassed)
    .filter(({ offsetDays }, index) => offsetDays >= 0 || index === 0)
    .map(({ day }) => day);
  return days.length > 0 ? formatDays(days) + after : null;
}

export function ReminderInputs({
  form,
  id,
}: {
  form: DeadlineFormState;
  id: string;
}): ReactElement {
  const [vehicleId, type, dueDate, offsets, time, sound] = useWatch({
    control: form.control,
    name: ["vehicleId", "type", "dueDate", "reminderOffsetsDays", "reminderTime", "reminderSound"],
  });
  const { remindWhenOverdue } = useHousehold().settings;
  const moment = useClockReading();
  const isSilenced = useStoreState(
    (state) =>
      // Saving asks for permission if this device was never asked.
      (state.local.permissionAsked || state.reminders.access?.permission !== "askable") &&
      selectIsSilenced(state, { reminderSound: sound }),
  );
  const vehicle = useRecord("vehicles", vehicleId);
  const isStopped = vehicle && !isActive({ id, type }, vehicle);
  const timing = createTiming(dueDate, time, offsets, remindWhenOverdue);
  const days = isStopped ? null : describeDays(timing, moment);
  const reason = isStopped
    ? "The vehicle is sold."
    : offsets.length > 0
      ? "Their times have all passed."
      : "No advance notice is chosen.";
  const note = isSilenced
    ? "They will not show until you allow them."
    : `Sound: ${SOUND_LABELS[sound]}.`;
  const willCome = days !== null && !isSilenced;
  return (
    <Card className="py-3">
      <Disclosure
        icon={willCome ? Bell : BellOff}
        isWarning={!willCome}
        title={days ? `Reminders at ${formatTime(time)}` : "No reminder will come"}
        detail={days ? `${days}. ${note}` : reason}
      >
        <ReminderFields
          offsets={offsets}
          time={time}
          sound={sound}
          onOffsets={(change) =>
            setFields(form, { reminderOffsetsDays: change(form.getValues("reminderOffsetsDays")) })
          }
          onTime={(reminderTime) => setFields(form, { reminderTime })}
          onSound={(reminderSound) => setFields(form, { reminderSound })}
        />
      </Disclosure>
    </Card>
  );
}
