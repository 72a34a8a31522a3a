import { DateTimeField } from "@/components/forms/date-time-field";
import { promptForValue } from "@/components/forms/prompt-dialog";
import { goBack, goTo } from "@/navigation/routes";
import { confirm } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { formatDay } from "@/domain/calendar";
import { completionDay } from "@/domain/forms";
import type { Deadline } from "@/domain/records";
import { renewalOf, successorsIn } from "@/domain/series";
import { countOf } from "@/lib/format";
import { householdOf } from "@/store/state";
import type { Tracker } from "@/store/tracker";

export async function markCompleted(
  { records, state }: Tracker,
  deadline: Deadline,
): Promise<void> {
  const { today } = state.getState();
  const isCompleted = await promptForValue({
    title: `Complete ${deadline.title}`,
    confirmLabel: "Confirm",
    initial: today,
    schema: completionDay(today),
    save: (day) => records.completeDeadline(deadline.id, day),
    Input: ({ value, onChange, error }) => (
      <DateTimeField
        mode="date"
        label="Completion date"
        latest={today}
        value={value}
        onChange={onChange}
        error={error}
      />
    ),
  });
  if (!isCompleted) return;

  const { deadlines, settings } = householdOf(state.getState());
  const successor = successorsIn(deadlines).get(deadline.id);
  const goesOn = await confirm({
    title: "Marked completed",
    body: successor
      ? `The next one is already there, due ${formatDay(successor.dueDate)}. Prepare next opens it.`
      : `The next one would be due ${formatDay(renewalOf(deadline, settings).fromDueDate)}. You can change that before you save it.`,
    confirmLabel: "Prepare next",
    variant: "primary",
    cancelLabel: "Not now",
  });
  if (goesOn) goTo.nextDeadline(deadline.id);
}

export async function confirmAndDelete(
  { records, state }: Tracker,
  { id, title }: Deadline,
): Promise<void> {
  const attached = householdOf(state.getState()).attachments.filter(
    ({ deadlineId }) => deadlineId === id,
  );
  const confirmed = await confirm({
    title: `Delete ${title}?`,
    body: `Its reminders${attached.length > 0 ? ` and ${countOf(attached.length, "attachment")}` : ""} go too. This cannot be undone.`,
    confirmLabel: "Delete deadline",
  });
  if (!confirmed) return;
  await records.removeDeadline(id);
  showToast("Deadline deleted");
  goBack();
}
