import type { DeadlineFormValues } from "@/domain/forms";
import { getNextDueDate } from "@/domain/repeat";
import type { Deadline, Household } from "@/format/current";
import { indexById } from "@/lib/collections";
import { DEADLINE_TYPE_LABELS } from "@/registry/deadline-types";

/** The deadline to edit, the one to renew, or the vehicle of a new one. Those unused are empty. */
export type DeadlineFormParams = Record<"id" | "after" | "vehicle", string>;

function toFormValues(deadline: Deadline): DeadlineFormValues {
  const { type, title } = deadline;
  return {
    vehicleId: deadline.vehicleId,
    type,
    // A default title stays blank, so that it follows a change of type.
    title: type !== "custom" && title === DEADLINE_TYPE_LABELS[type] ? "" : title,
    dueDate: deadline.dueDate,
    amount: deadline.amount?.toFixed(2) ?? "",
    notes: deadline.notes ?? "",
    mileageThresholdKm: String(deadline.mileageThresholdKm ?? ""),
    reminderOffsetsDays: deadline.reminderOffsetsDays,
    reminderTime: deadline.reminderTime,
    reminderSound: deadline.reminderSound,
    removedAttachmentIds: [],
  };
}

export function getDefaultValues(
  { vehicles, deadlines, settings }: Household,
  params: DeadlineFormParams,
): DeadlineFormValues {
  const original = indexById(deadlines).get(params.id);
  if (original) return toFormValues(original);

  const previous = indexById(deadlines).get(params.after);
  if (previous) {
    const dueDate = getNextDueDate(previous, settings);
    return { ...toFormValues(previous), dueDate, notes: "", mileageThresholdKm: "" };
  }

  // With several vehicles, a guess would put deadlines on the wrong one.
  const vehicle = vehicles.length === 1 ? vehicles[0] : indexById(vehicles).get(params.vehicle);
  return {
    vehicleId: vehicle?.id ?? "",
    type: "insurance",
    title: "",
    dueDate: "",
    amount: "",
    notes: "",
    mileageThresholdKm: "",
    reminderOffsetsDays: settings.defaultOffsetsDays,
    reminderTime: settings.defaultTime,
    reminderSound: settings.defaultSound,
    removedAttachmentIds: [],
  };
}
