import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactElement } from "react";

import { DateTimeField } from "@/components/forms/date-time-field";
import { promptForValue } from "@/components/forms/prompt-dialog";
import { Button } from "@/components/ui/button";
import { runOrAlert, showDialog } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { formatDay, shiftDays, type Day } from "@/domain/calendar";
import { daySchema } from "@/domain/field-rules";
import { useAppStore } from "@/hooks/use-store";
import { formatTime } from "@/lib/format";
import type { Deadline } from "@/schema/current";

type Choice = number | "choose" | "remove";

const CHOICES = [
  { value: 1, label: "Tomorrow" },
  { value: 7, label: "In a week", variant: "secondary" },
  { value: "choose", label: "Choose a day", variant: "secondary" },
] as const;

function chooseDay(today: Day, save: (day: Day) => Promise<void>): Promise<boolean> {
  return promptForValue({
    title: "Remind me on",
    confirmLabel: "Set reminder",
    initial: shiftDays(today, 1),
    schema: daySchema.refine((day) => day > today, "Choose a day after today."),
    save,
    Input: ({ value, onChange, error }) => (
      <DateTimeField mode="date" label="Day" value={value} error={error} onChange={onChange} />
    ),
  });
}

interface SnoozeButtonProps {
  deadline: Deadline;
  /** The day of a snoozed reminder that is still to come. */
  snoozedUntil: Day | undefined;
}

export function SnoozeButton({ deadline, snoozedUntil }: SnoozeButtonProps): ReactElement {
  const { reminders, state } = useAppStore();

  async function save(day: Day | null): Promise<void> {
    await reminders.snooze(deadline.id, day);
    showToast(day ? `Snoozed until ${formatDay(day)}` : "Snooze removed");
    if (day) void reminders.askOnce();
  }

  async function ask(): Promise<void> {
    const choice = await showDialog<Choice>({
      title: "Remind me",
      body: snoozedUntil
        ? `Snoozed until ${formatDay(snoozedUntil)}. A new day replaces that one.`
        : `One extra reminder, at ${formatTime(deadline.reminderTime)}. The due date stays as it is.`,
      buttons: snoozedUntil
        ? [...CHOICES, { value: "remove", label: "Remove snooze", variant: "danger" }]
        : CHOICES,
    });
    const { today } = state.getState();
    if (choice === "choose") await chooseDay(today, save);
    else if (choice) await save(choice === "remove" ? null : shiftDays(today, choice));
  }

  return (
    <Button label="Remind me…" icon={AlarmClock} onPress={() => runOrAlert("Not snoozed", ask)} />
  );
}
