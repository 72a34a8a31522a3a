import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { Controller, useController, useWatch, type UseFormReturn } from "react-hook-form";

import { DateTimeField } from "@/components/forms/date-time-field";
import { FormTextField } from "@/components/forms/form-text-field";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Card } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chips";
import { PickerField } from "@/components/ui/field";
import { showOptionSheet } from "@/components/ui/option-sheet";
import { toVehicleOption } from "@/components/vehicles/vehicle-filter";
import { formatDay } from "@/domain/calendar";
import { daySchema } from "@/domain/field-rules";
import type { DeadlineFormData, DeadlineFormValues } from "@/domain/forms";
import { getVehicleName } from "@/domain/household";
import { applyRule, getRepeatRule } from "@/domain/repeat";
import type { Deadline } from "@/format/current";
import { useHousehold, useRecord, useStoreState } from "@/hooks/use-store";
import { formatKm, pluralize } from "@/lib/format";
import {
  DEADLINE_TYPE_LABELS,
  DEADLINE_TYPES,
  TYPES_WITH_MILEAGE,
} from "@/registry/deadline-types";

import { DEADLINE_ICONS } from "./deadline-icons";

export type DeadlineFormState = UseFormReturn<DeadlineFormValues, unknown, DeadlineFormData>;

interface InputsProps {
  form: DeadlineFormState;
  /** The deadline that is being renewed. */
  previous?: Deadline;
}

function VehicleInput({ form }: InputsProps): ReactElement {
  const { vehicles } = useHousehold();
  const { field, fieldState } = useController({ control: form.control, name: "vehicleId" });
  const vehicle = useRecord("vehicles", field.value);
  return (
    <PickerField
      label="Vehicle"
      icon={ChevronDown}
      placeholder="Choose a vehicle"
      value={vehicle ? `${vehicle.plate} · ${getVehicleName(vehicle)}` : ""}
      error={fieldState.error?.message}
      onPress={() =>
        showOptionSheet("Vehicle", vehicles.map(toVehicleOption), field.value, field.onChange)
      }
    />
  );
}

interface RenewalHintProps {
  previous: Deadline;
  dueDate: string;
  onChange(day: string): void;
}

function RenewalHint({ previous, dueDate, onChange }: RenewalHintProps): ReactElement {
  const rule = getRepeatRule(previous, useHousehold().settings);
  const { months } = rule;
  const fromDueDate = applyRule(previous, { ...rule, from: "due" });
  const fromCompletion = applyRule(previous, { ...rule, from: "done" });
  const starts = [
    { name: "the last due date", start: previous.dueDate, result: fromDueDate },
    { name: "the completion date", start: previous.completedAt, result: fromCompletion },
  ];
  const used = starts.find(({ result }) => result === dueDate);
  return (
    <>
      {used?.start && (
        <AppText variant="caption">{`${pluralize(months, "month")} after ${used.name}, ${formatDay(used.start)}.`}</AppText>
      )}
      {starts.map(
        ({ name, result }) =>
          result &&
          result !== dueDate && (
            <Button
              key={name}
              label={`Count from ${name}: ${formatDay(result)}`}
              onPress={() => onChange(result)}
            />
          ),
      )}
    </>
  );
}

function DueDateInput({ form, previous }: InputsProps): ReactElement {
  const today = useStoreState((state) => state.today);
  const { field, fieldState } = useController({ control: form.control, name: "dueDate" });
  const isPast = daySchema.safeParse(field.value).success && field.value < today;
  return (
    <>
      <DateTimeField
        mode="date"
        label="Due date"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {isPast && (
        <Callout
          tone="warning"
          title="This date is in the past"
          detail="You can save it, and it will show as overdue."
        />
      )}
      {previous && (
        <RenewalHint previous={previous} dueDate={field.value} onChange={field.onChange} />
      )}
    </>
  );
}

export function DeadlineInputs({ form, previous }: InputsProps): ReactElement {
  const { control } = form;
  const [type, vehicleId] = useWatch({ control, name: ["type", "vehicleId"] });
  const vehicle = useRecord("vehicles", vehicleId);
  const lastThreshold = previous?.mileageThresholdKm ?? null;
  const thresholdHint = [
    "Optional, in kilometres.",
    vehicle && `The odometer shows ${formatKm(vehicle.mileageKm)}.`,
    lastThreshold !== null && `The last threshold was ${formatKm(lastThreshold)}.`,
  ];
  return (
    <Card>
      <VehicleInput form={form} />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChipGroup
            label="Type"
            options={DEADLINE_TYPES}
            labels={DEADLINE_TYPE_LABELS}
            icons={DEADLINE_ICONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={type === "custom" ? "Such as Parking permit" : DEADLINE_TYPE_LABELS[type]}
      />
      <DueDateInput form={form} previous={previous} />
      {TYPES_WITH_MILEAGE.includes(type) && (
        <FormTextField
          control={control}
          name="mileageThresholdKm"
          label="Mileage threshold"
          hint={thresholdHint.filter(Boolean).join(" ")}
          inputMode="numeric"
        />
      )}
      <FormTextField
        control={control}
        name="amount"
        label="Amount"
        placeholder="Optional"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
        className="min-h-24"
      />
    </Card>
  );
}
