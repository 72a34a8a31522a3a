import { selectActiveVehicles } from "@/domain/active";
import { getNextFields } from "@/domain/completion";
import type { DeadlineFields } from "@/domain/edits";
import type { DeadlineFormValues } from "@/domain/forms";
import { formatDistanceInput } from "@/domain/number-inputs";
import { toRepeatValues } from "@/domain/repeat-form";
import { indexById } from "@/lib/collections";
import { formatAmountInput } from "@/lib/format";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES } from "@/registry/deadline-types";
import type { Household } from "@/schema/current";

/** The deadline to edit, the one to renew, or a new one's vehicle and type. Those unused are empty. */
export type DeadlineFormParams = Record<"id" | "after" | "vehicle" | "type", string>;

function getNewFields(
  { vehicles, settings }: Household,
  params: DeadlineFormParams,
): DeadlineFields {
  const active = selectActiveVehicles(vehicles);
  // With several vehicles, a guess would put deadlines on the wrong one.
  const vehicle = active.length === 1 ? active[0] : indexById(active).get(params.vehicle);
  return {
    vehicleId: vehicle?.id ?? "",
    type: DEADLINE_TYPES.find((type) => type === params.type) ?? "insurance",
    title: "",
    dueDate: "",
    repeat: null,
    amount: null,
    notes: null,
    mileageThresholdKm: null,
    reminderOffsetsDays: settings.defaultOffsetsDays,
    reminderTime: settings.defaultTime,
    reminderSound: settings.defaultSound,
    previousDeadlineId: null,
  };
}

export function getDefaultValues(
  household: Household,
  params: DeadlineFormParams,
): DeadlineFormValues {
  const deadlines = indexById(household.deadlines);
  const previous = deadlines.get(params.after);
  const fields =
    deadlines.get(params.id) ??
    (previous ? getNextFields(household, previous) : getNewFields(household, params));
  const { vehicleId, type, title, dueDate, amount } = fields;
  const unit = indexById(household.vehicles).get(vehicleId)?.distanceUnit ?? "km";
  return {
    vehicleId,
    type,
    // A default title stays blank, so that it follows a change of type.
    title: type !== "custom" && title === DEADLINE_TYPE_LABELS[type] ? "" : title,
    dueDate,
    ...toRepeatValues(fields.repeat, dueDate, unit),
    amount: amount === null ? "" : formatAmountInput(amount),
    notes: fields.notes ?? "",
    mileageThresholdKm: formatDistanceInput(fields.mileageThresholdKm, unit),
    reminderOffsetsDays: fields.reminderOffsetsDays,
    reminderTime: fields.reminderTime,
    reminderSound: fields.reminderSound,
    removedAttachmentIds: [],
    otherVehicleIds: [],
  };
}
