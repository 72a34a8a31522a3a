import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { ReminderFields } from "@/components/reminders/reminder-fields";
import { AppText } from "@/components/ui/app-text";
import { Callout } from "@/components/ui/callout";
import { Card } from "@/components/ui/card";
import { formatDay } from "@/domain/calendar";
import { daySchema } from "@/domain/field-rules";
import type { ReminderRule } from "@/domain/reminder-plan";
import { useReminderLister } from "@/hooks/use-reminder-lister";

import type { DeadlineFormState } from "./deadline-inputs";

function Preview({ rule }: { rule: ReminderRule }): ReactElement {
  const listReminders = useReminderLister();
  if (!daySchema.safeParse(rule.dueDate).success) {
    return <AppText>Choose the due date to see when you will be reminded.</AppText>;
  }
  const days = listReminders(rule).flatMap(({ day, hasPassed }) =>
    hasPassed ? [] : formatDay(day),
  );
  return days.length > 0 ? (
    <AppText>{`Reminders at ${rule.reminderTime} on ${days.join(", ")}.`}</AppText>
  ) : (
    <Callout
      tone="warning"
      icon={BellOff}
      title="No reminder will come"
      detail={
        rule.reminderOffsetsDays.length > 0
          ? "Their times have all passed."
          : "No advance notice is chosen."
      }
    />
  );
}

export function ReminderInputs({ form }: { form: DeadlineFormState }): ReactElement {
  const [dueDate, offsets, time, sound] = useWatch({
    control: form.control,
    name: ["dueDate", "reminderOffsetsDays", "reminderTime", "reminderSound"],
  });
  const asEdit = { shouldDirty: true };
  return (
    <Card title="Reminders">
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
      <Preview rule={{ dueDate, reminderOffsetsDays: offsets, reminderTime: time }} />
    </Card>
  );
}
