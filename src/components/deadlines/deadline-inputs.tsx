import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { Controller, useController, useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/forms/date-time-field";
import { FormTextField } from "@/components/forms/form-text-field";
import { Callout } from "@/components/ui/callout";
import { Card } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chips";
import { PickerField } from "@/components/ui/field";
import { showOptionSheet } from "@/components/ui/option-sheet";
import { OtherVehicles } from "@/components/vehicles/other-vehicles";
import { toVehicleOption } from "@/components/vehicles/vehicle-filter";
import { selectActiveVehicles } from "@/domain/active";
import { getNextThreshold } from "@/domain/counted-thresholds";
import { formatDistance } from "@/domain/distance";
import { daySchema } from "@/domain/field-rules";
import { getVehicleLabel, getVehicleName } from "@/domain/household";
import { formatDistanceInput } from "@/domain/number-inputs";
import { getOdometer } from "@/domain/readings";
import { useHousehold, useRecord, useStoreState } from "@/hooks/use-store";
import {
  DEADLINE_TYPE_LABELS,
  DEADLINE_TYPES,
  TYPES_WITH_MILEAGE,
} from "@/registry/deadline-types";
import type { Deadline } from "@/schema/current";

import { DEADLINE_ICONS } from "./deadline-icons";
import { AmountField, DistanceField } from "./number-fields";
import { RenewalHint } from "./renewal-hint";
import { RepeatInputs } from "./repeat-inputs";
import { Suggestions } from "./suggestions";
import { useProposal, useRepeatRule, type DeadlineFormState } from "./use-repeat-rule";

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
      value={vehicle ? `${getVehicleLabel(vehicle)} · ${getVehicleName(vehicle)}` : ""}
      error={fieldState.error?.message}
      onPress={() =>
        showOptionSheet(
          "Vehicle",
          selectActiveVehicles(vehicles).map(toVehicleOption),
          field.value,
          field.onChange,
        )
      }
    />
  );
}

function OtherVehiclesInput({ form }: InputsProps): ReactElement | null {
  const { vehicles } = useHousehold();
  const vehicleId = useWatch({ control: form.control, name: "vehicleId" });
  const { field } = useController({ control: form.control, name: "otherVehicleIds" });
  if (!vehicleId) return null;
  return (
    <OtherVehicles
      vehicles={selectActiveVehicles(vehicles).filter(({ id }) => id !== vehicleId)}
      note="Without the attachments and mileage threshold."
      selectedIds={field.value ?? []}
      onChange={field.onChange}
    />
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
      {previous && <RenewalHint form={form} previous={previous} />}
      <RepeatInputs form={form} />
    </>
  );
}

function ThresholdInput({ form, previous }: InputsProps): ReactElement {
  const { values, unit, readRule } = useRepeatRule(form);
  const rule = readRule();
  const vehicle = useRecord("vehicles", values.vehicleId);
  const household = useHousehold();
  const odometer = vehicle && getOdometer(household, vehicle);
  const proposedKm =
    previous && odometer && rule?.km ? getNextThreshold(previous, odometer, rule.km) : null;
  useProposal(
    form,
    "mileageThresholdKm",
    previous && rule ? formatDistanceInput(proposedKm, unit) : null,
  );
  const lastKm = previous?.mileageThresholdKm ?? null;
  const hint = [
    odometer && `The odometer shows ${formatDistance(odometer.mileageKm, unit)}.`,
    lastKm !== null && `The last threshold was ${formatDistance(lastKm, unit)}.`,
    rule?.km && !values.mileageThresholdKm && "Without a threshold, only the date is watched.",
  ];
  return (
    <DistanceField
      control={form.control}
      name="mileageThresholdKm"
      label="Mileage threshold"
      hint={hint.filter(Boolean).join(" ")}
      unit={unit}
    />
  );
}

export function DeadlineInputs({
  form,
  previous,
  isNew,
}: InputsProps & { isNew: boolean }): ReactElement {
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  return (
    <Card>
      <VehicleInput form={form} />
      {isNew && <OtherVehiclesInput form={form} />}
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
      <Suggestions form={form} hasChips={!previous} />
      <DueDateInput form={form} previous={previous} />
      {TYPES_WITH_MILEAGE.includes(type) && <ThresholdInput form={form} previous={previous} />}
      <AmountField control={control} name="amount" label="Amount" />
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
