import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";

import { AttachmentList } from "@/components/attachments/attachment-editor";
import { DateTimeField } from "@/components/forms/date-time-field";
import { useFormFiles } from "@/components/forms/use-form-files";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Chip } from "@/components/ui/chips";
import { confirm, Dialog } from "@/components/ui/dialog";
import { Field } from "@/components/ui/field";
import { showOverlay, usePreventDismiss, type Close } from "@/components/ui/overlay-host";
import { confirmReading } from "@/components/vehicles/confirm-reading";
import { OtherVehicles } from "@/components/vehicles/other-vehicles";
import { VehicleLabel } from "@/components/vehicles/vehicle-label";
import { formatDay, type Day } from "@/domain/calendar";
import { getYearsFromDue } from "@/domain/completion";
import { formatDistance, getRepeatKm } from "@/domain/distance";
import { selectAttachments } from "@/domain/documents";
import { daySchema } from "@/domain/field-rules";
import {
  createCompletionSchema,
  type CompletionFormData,
  type CompletionFormValues,
} from "@/domain/forms";
import { formatDistanceInput } from "@/domain/number-inputs";
import { selectSharedDeadlines } from "@/domain/renewal";
import { useDraft } from "@/hooks/use-draft";
import { useOdometer } from "@/hooks/use-odometer";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { indexById } from "@/lib/collections";
import { getErrorMessage } from "@/lib/errors";
import { DEVICE_LOCALE, formatAmountInput, pluralize } from "@/lib/format";
import { LIMITS } from "@/registry/limits";
import type { Deadline, Vehicle } from "@/schema/current";

import { AmountField, DistanceField } from "./number-fields";

/** "About 2 years after the due date, 10 May 2025", or null for a day near it. */
function describeGap(deadline: Deadline, day: Day): string | null {
  const years = getYearsFromDue(deadline, day);
  if (years === 0) return null;
  return `About ${pluralize(Math.abs(years), "year")} ${years > 0 ? "after" : "before"} the due date, ${formatDay(deadline.dueDate)}`;
}

/** Only a date that the owner chose can be a slip, so the proposed one needs no answer. */
async function confirmDate(deadline: Deadline, day: Day, today: Day): Promise<boolean> {
  const gap = describeGap(deadline, day);
  if (!gap || day === today || day === deadline.lastCompletedAt) return true;
  return confirm({
    title: `Done on ${formatDay(day)}?`,
    body: `${gap}.`,
    confirmLabel: "Use this date",
    variant: "secondary",
    cancelLabel: "Correct it",
  });
}

interface DateInputProps {
  form: UseFormReturn<CompletionFormValues, unknown, CompletionFormData>;
  deadline: Deadline;
}

function DateInput({ form, deadline }: DateInputProps): ReactElement {
  const today = useStoreState((state) => state.today);
  const { field, fieldState } = useController({ control: form.control, name: "completedAt" });
  const day = field.value ?? today;
  const gap = daySchema.safeParse(day).success ? describeGap(deadline, day) : null;
  return (
    <>
      <DateTimeField
        mode="date"
        label="Completion date"
        latest={today}
        value={day}
        onChange={field.onChange}
        hint={gap ? `${gap}. Is that right?` : undefined}
        error={fieldState.error?.message}
      />
      {deadline.dueDate < today && (
        <View className="items-start">
          <Chip
            role="button"
            label="On the due date"
            onPress={() => field.onChange(deadline.dueDate)}
          />
        </View>
      )}
    </>
  );
}

interface CompletionDialogProps {
  deadline: Deadline;
  vehicle: Vehicle;
  close: Close<string[]>;
}

function CompletionDialog({ deadline, vehicle, close }: CompletionDialogProps): ReactElement {
  const { id, amount, completedKm: storedKm } = deadline;
  const unit = vehicle.distanceUnit;
  const store = useAppStore();
  const { mileageKm } = useOdometer(vehicle);
  const today = useStoreState((state) => state.today);
  const household = useHousehold();
  const attached = selectAttachments(household, id);
  const [shared] = useState(() => selectSharedDeadlines(household, deadline));
  const [failure, setFailure] = useState<string>();
  const draft = useDraft("/deadline");
  const form = useForm<CompletionFormValues, unknown, CompletionFormData>({
    resolver: zodResolver(createCompletionSchema({ unit, storedKm }, today, DEVICE_LOCALE)),
    defaultValues: {
      completedAt: deadline.lastCompletedAt,
      amount: amount === null ? "" : formatAmountInput(amount),
      completedKm: formatDistanceInput(storedKm, unit),
      otherVehicleIds: [],
      ...draft?.values,
    },
  });
  const others = useController({ control: form.control, name: "otherVehicleIds" }).field;
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const files = useFormFiles({
    draft,
    describeForm: () => ({
      pathname: "/deadline",
      params: { id, action: "complete" },
      values: { ...form.getValues() },
    }),
    holds: LIMITS.filesPerRecord - attached.length + removedIds.length,
  });
  const hasFileChanges = files.added.length + removedIds.length > 0;
  usePreventDismiss(form.formState.isDirty || hasFileChanges || draft !== null);

  async function save({
    completedAt: day,
    otherVehicleIds,
    ...details
  }: CompletionFormData): Promise<void> {
    const km = details.completedKm;
    if (!(await confirmDate(deadline, day, today))) return;
    const fixes =
      km === null ? {} : await confirmReading(store, vehicle, { day, km, job: deadline });
    if (!fixes) return;
    try {
      const attachments = { added: files.added, removedIds };
      const otherIds = shared
        .filter(({ vehicleId }) => otherVehicleIds?.includes(vehicleId))
        .map((other) => other.id);
      const message = otherIds.length > 0 ? `${otherIds.length + 1} completed` : "Marked completed";
      await store.undo.offer(message, () =>
        store.records.completeDeadline(id, day, details, attachments, { fixes, otherIds }),
      );
      close([id, ...otherIds]);
    } catch (error) {
      setFailure(getErrorMessage(error));
    }
  }

  const purpose = getRepeatKm(deadline) ? "Enter it to get the next threshold. " : "";
  return (
    <Dialog
      isAtTop
      submitCount={form.formState.submitCount}
      title={`Complete ${deadline.title}`}
      buttons={
        <>
          {failure && <Callout isAlert tone="danger" title={failure} />}
          <Button label="Confirm" variant="primary" onPress={() => form.handleSubmit(save)()} />
          <Button label="Cancel" onPress={close} />
        </>
      }
    >
      <AppText className="-mt-2">
        <VehicleLabel vehicle={vehicle} />
        {` · due ${formatDay(deadline.dueDate)}`}
      </AppText>
      <OtherVehicles
        vehicles={shared.flatMap(
          ({ vehicleId }) => indexById(household.vehicles).get(vehicleId) ?? [],
        )}
        note="They share the date, and keep their own amounts."
        selectedIds={others.value ?? []}
        onChange={others.onChange}
      />
      <DateInput form={form} deadline={deadline} />
      <AmountField control={form.control} name="amount" label="Amount paid" returnKeyType="done" />
      <DistanceField
        control={form.control}
        name="completedKm"
        label="Odometer"
        hint={`${purpose}Last reading: ${formatDistance(mileageKm, unit)}.`}
        unit={unit}
        returnKeyType="done"
      />
      <Field label={attached.length > 0 ? "Receipt and other attachments" : "Receipt"}>
        <AttachmentList
          saved={attached}
          files={files}
          removedIds={removedIds}
          onRemovedIds={setRemovedIds}
        />
      </Field>
    </Dialog>
  );
}

/** Gives the ids of what was completed, or undefined if the owner cancels. */
export function showCompletionDialog(
  deadline: Deadline,
  vehicle: Vehicle,
): Promise<string[] | undefined> {
  return showOverlay<string[]>(`Complete ${deadline.title}`, (close) => (
    <CompletionDialog deadline={deadline} vehicle={vehicle} close={close} />
  ));
}
