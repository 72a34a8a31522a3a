import { DateTimeField } from "@/components/forms/date-time-field";
import { promptForValue } from "@/components/forms/prompt-dialog";
import { confirm } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { formatDay } from "@/domain/calendar";
import { createCompletionDateSchema } from "@/domain/forms";
import { getNextDueDate } from "@/domain/repeat";
import { getSuccessor } from "@/domain/series";
import type { Deadline } from "@/format/current";
import { pluralize } from "@/lib/format";
import { goBack, goTo } from "@/navigation/routes";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

export async function markCompleted(
  { records, state }: AppStore,
  deadline: Deadline,
): Promise<void> {
  const { today } = state.getState();
  const isCompleted = await promptForValue({
    title: `Complete ${deadline.title}`,
    confirmLabel: "Confirm",
    initial: today,
    schema: createCompletionDateSchema(today),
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

  const { deadlines, settings } = selectHousehold(state.getState());
  const successor = getSuccessor(deadlines, deadline.id);
  const goesOn = await confirm({
    title: "Marked completed",
    body: successor
      ? `The next one is already there, due ${formatDay(successor.dueDate)}. Prepare next opens it.`
      : `The next one would be due ${formatDay(getNextDueDate(deadline, settings))}. You can change that before you save it.`,
    confirmLabel: "Prepare next",
    variant: "primary",
    cancelLabel: "Not now",
  });
  if (goesOn) goTo.nextDeadline(deadline.id);
}

export async function confirmAndDelete(
  { records, state }: AppStore,
  { id, title }: Deadline,
): Promise<void> {
  const attached = selectHousehold(state.getState()).attachments.filter(
    ({ deadlineId }) => deadlineId === id,
  );
  const confirmed = await confirm({
    title: `Delete ${title}?`,
    body: `Its reminders${attached.length > 0 ? ` and ${pluralize(attached.length, "attachment")}` : ""} go too. This cannot be undone.`,
    confirmLabel: "Delete deadline",
  });
  if (!confirmed) return;
  await records.removeDeadline(id);
  showToast("Deadline deleted");
  goBack();
}
