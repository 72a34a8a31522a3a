import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { ReminderFields } from "@/components/reminders/reminder-fields";
import { Card } from "@/components/ui/card";
import { Disclosure } from "@/components/ui/disclosure";
import { formatDay } from "@/domain/calendar";
import { daySchema } from "@/domain/field-rules";
import { createTiming, listReminders, type ReminderTiming } from "@/domain/reminder-schedule";
import type { ClockReading } from "@/domain/wall-clock";
import { useClockReading } from "@/hooks/use-clock-reading";
import { useHousehold, useStoreState } from "@/hooks/use-store";
import { formatTime } from "@/lib/format";
import { SOUND_LABELS } from "@/registry/sounds";
import { selectIsSilenced } from "@/store/reminder-status";

import type { DeadlineFormState } from "./deadline-inputs";

/** Either when the reminders will come, or why none will. */
function summarize(
  timing: ReminderTiming,
  moment: ClockReading,
): { when: string } | { why: string } {
  const { dueDate, time, offsets, hasFollowUps } = timing;
  const at = `Reminders at ${formatTime(time)}`;
  if (offsets.length === 0) return { why: "No advance notice is chosen." };
  if (!daySchema.safeParse(dueDate).success) return { when: `${at}, once there is a due date.` };
  const coming = listReminders(timing, moment).filter(({ hasPassed }) => !hasPassed);
  if (coming.length === 0) return { why: "Their times have all passed." };
  const days = coming
    .filter(({ offsetDays }, index) => offsetDays >= 0 || index === 0)
    .map(({ day }) => formatDay(day));
  return { when: `${at} on ${days.join(", ")}${hasFollowUps ? ", then until it is done" : ""}.` };
}

export function ReminderInputs({ form }: { form: DeadlineFormState }): ReactElement {
  const [dueDate, offsets, time, sound] = useWatch({
    control: form.control,
    name: ["dueDate", "reminderOffsetsDays", "reminderTime", "reminderSound"],
  });
  const { remindWhenOverdue } = useHousehold().settings;
  const moment = useClockReading();
  const isSilenced = useStoreState(
    (state) =>
      // Saving asks for permission if this device was never asked.
      (state.local.permissionAsked || state.reminders.access?.permission !== "askable") &&
      selectIsSilenced(state, { reminderSound: sound }),
  );
  const summary = summarize(createTiming(dueDate, time, offsets, remindWhenOverdue), moment);
  const line =
    "why" in summary
      ? { icon: BellOff, isWarning: true, title: "No reminder will come", detail: summary.why }
      : {
          icon: isSilenced ? BellOff : Bell,
          isWarning: isSilenced,
          title: summary.when,
          detail: isSilenced
            ? "They will not show until you allow notifications."
            : `Sound: ${SOUND_LABELS[sound]}`,
        };
  const asEdit = { shouldDirty: true };
  return (
    <Card className="py-3">
      <Disclosure {...line}>
        <ReminderFields
          offsets={offsets}
          time={time}
          sound={sound}
          onOffsets={(change) =>
            form.setValue(
              "reminderOffsetsDays",
              change(form.getValues("reminderOffsetsDays")),
              asEdit,
            )
          }
          onTime={(value) => form.setValue("reminderTime", value, asEdit)}
          onSound={(value) => form.setValue("reminderSound", value, asEdit)}
        />
      </Disclosure>
    </Card>
  );
}
