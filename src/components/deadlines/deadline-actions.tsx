import { MomentField } from "@/components/forms/moment-field";
import { askForValue } from "@/components/forms/value-dialog";
import { goBack, goTo } from "@/components/shell/navigation";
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
  const isCompleted = await askForValue({
    title: `Complete ${deadline.title}`,
    action: "Confirm",
    initial: today,
    schema: completionDay(today),
    save: (day) => records.completeDeadline(deadline.id, day),
    Input: ({ value, onChange, error }) => (
      <MomentField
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
    action: "Prepare next",
    look: "main",
    leave: "Not now",
  });
  if (goesOn) goTo.nextDeadline(deadline.id);
}

export async function confirmAndRemove(
  { records, state }: Tracker,
  { id, title }: Deadline,
): Promise<void> {
  const attached = householdOf(state.getState()).attachments.filter(
    ({ deadlineId }) => deadlineId === id,
  );
  const agrees = await confirm({
    title: `Delete ${title}?`,
    body: `Its reminders${attached.length > 0 ? ` and ${countOf(attached.length, "attachment")}` : ""} go too. This cannot be undone.`,
    action: "Delete deadline",
  });
  if (!agrees) return;
  await records.removeDeadline(id);
  showToast("Deadline deleted");
  goBack();
}
