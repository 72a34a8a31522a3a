import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Controller, useController, useForm, useWatch, type Control } from "react-hook-form";

import { StoredImage } from "@/components/attachments/stored-image";
import { FormScreen, type NavigateAway } from "@/components/forms/form-screen";
import { FormTextField } from "@/components/forms/form-text-field";
import { PickButtons } from "@/components/forms/pick-buttons";
import { useFormFiles } from "@/components/forms/use-form-files";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chips";
import { confirm } from "@/components/ui/dialog";
import type { DistanceUnit } from "@/domain/distance";
import { getChangedFields, removeVehicle, type VehicleFields } from "@/domain/edits";
import { createVehicleSchema, type VehicleFormValues } from "@/domain/forms";
import { getVehicleLabel } from "@/domain/household";
import { formatDistanceInput } from "@/domain/number-inputs";
import { getOdometer } from "@/domain/readings";
import { useDraft } from "@/hooks/use-draft";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { goBack, returnToTabs } from "@/navigation/routes";
import { FUEL_LABELS, FUELS, VEHICLE_KIND_LABELS, VEHICLE_KINDS } from "@/registry/vehicle-options";
import type { Household, TableName, Vehicle } from "@/schema/current";

import { confirmReading } from "./confirm-reading";
import { startMileageEntry, type MileageEntry } from "./mileage-entry";
import { MileageField } from "./mileage-field";
import { VEHICLE_ICONS } from "./vehicle-thumbnail";

const getDefaultValues = (vehicle: Vehicle | undefined, unit: DistanceUnit): VehicleFormValues => ({
  kind: vehicle?.kind ?? "car",
  make: vehicle?.make ?? "",
  model: vehicle?.model ?? "",
  plate: vehicle?.plate ?? "",
  year: String(vehicle?.year ?? ""),
  fuel: vehicle?.fuel ?? "petrol",
  mileageKm: formatDistanceInput(vehicle?.mileageKm, unit),
  distanceUnit: unit,
  photoPath: vehicle?.photoPath ?? null,
  nickname: vehicle?.nickname ?? "",
  notes: vehicle?.notes ?? "",
});

function confirmRemoval(household: Household, vehicle: Vehicle): Promise<boolean> {
  const rest = removeVehicle(household, vehicle.id);
  const countGone = (table: TableName): number => household[table].length - rest[table].length;
  const deadlines = pluralize(countGone("deadlines"), "deadline");
  const attachments = pluralize(countGone("attachments"), "attachment");
  const documents = countGone("documents");
  return confirm({
    title: `Delete ${getVehicleLabel(vehicle)}?`,
    body: `Its ${deadlines} and ${attachments} go too, with its ${documents > 0 ? `${pluralize(documents, "document")}, ` : ""}history and reminders.`,
    confirmLabel: "Delete vehicle",
  });
}

interface MileageInputProps {
  control: Control<VehicleFormValues, unknown, VehicleFields>;
  storedKm: number | undefined;
  entry: MileageEntry | undefined;
}

function MileageInput({ control, storedKm, entry }: MileageInputProps): ReactElement {
  const {
    field: { value: text, onChange: setText },
    fieldState: { error },
  } = useController({ control, name: "mileageKm" });
  const { value: unit, onChange: setUnit } = useController({ control, name: "distanceUnit" }).field;
  return (
    <MileageField
      entry={entry}
      error={error?.message}
      value={{ text, unit, storedKm }}
      onChange={(typed) => {
        setUnit(typed.unit);
        setText(typed.text);
      }}
    />
  );
}

export function VehicleForm({ original }: { original: Vehicle | undefined }): ReactElement {
  const store = useAppStore();
  const { records, undo } = store;
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  const draft = useDraft("/vehicle/edit");
  const unit = (original ?? household.vehicles.at(-1))?.distanceUnit ?? "km";
  // The field starts from what the odometer shows, which can be a job's reading.
  const [shown] = useState(
    original && { ...original, mileageKm: getOdometer(household, original).mileageKm },
  );
  const [mileageEntry] = useState(() => original && startMileageEntry(store, original));
  const form = useForm<VehicleFormValues, unknown, VehicleFields>({
    resolver: zodResolver(createVehicleSchema(household.vehicles, today, shown)),
    defaultValues: { ...getDefaultValues(shown, unit), ...draft?.values },
  });
  const { control } = form;
  const files = useFormFiles({
    draft,
    describeForm: () => ({
      pathname: "/vehicle/edit",
      params: { id: original?.id ?? "" },
      values: form.getValues(),
    }),
    holds: "one photo",
  });
  const newPhoto = files.added[0]?.file;
  const keptPhotoPath = useWatch({ control, name: "photoPath" });
  const photoPath = newPhoto?.path ?? keptPhotoPath;

  async function save(entry: VehicleFields): Promise<NavigateAway | null> {
    const fields = { ...entry, photoPath };
    if (original && mileageEntry) {
      const { id } = original;
      const { mileageKm: km, ...others } = fields;
      const { distanceUnit } = others;
      const meant = await mileageEntry.resolveUnit(distanceUnit);
      if (!meant) return null;
      const isNewReading = km !== meant.mileageKm;
      const fixes = isNewReading
        ? await confirmReading(store, { id, distanceUnit }, { day: today, km }, meant.fixes)
        : meant.fixes;
      if (!fixes) return null;
      const changes = getChangedFields<typeof others>(original, others);
      const reading = isNewReading && { mileageKm: km };
      await records.editVehicle(id, { ...changes, ...reading }, newPhoto, fixes);
      return goBack;
    }
    const id = await records.addVehicle(fields, newPhoto);
    return () => router.replace({ pathname: "/vehicle", params: { id } });
  }

  async function remove(vehicle: Vehicle): Promise<NavigateAway | null> {
    if (!(await confirmRemoval(household, vehicle))) return null;
    await undo.offer("Vehicle deleted", () => records.removeVehicle(vehicle.id));
    return returnToTabs;
  }

  function removePhoto(): void {
    if (newPhoto) files.setRemoved(newPhoto.path, true);
    form.setValue("photoPath", null, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={original ? "Edit vehicle" : "New vehicle"}
      caption={original && getVehicleLabel(original)}
      form={form}
      hasUnsavedWork={newPhoto !== undefined || draft !== null}
      save={save}
      remove={original && (() => remove(original))}
    >
      <Card>
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <ChipGroup
              label="Kind"
              options={VEHICLE_KINDS}
              labels={VEHICLE_KIND_LABELS}
              icons={VEHICLE_ICONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="make"
          label="Make"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="model"
          label="Model"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="plate"
          label="Plate"
          autoCapitalize="characters"
          autoCorrect={false}
          className="font-plate"
        />
        <FormTextField control={control} name="year" label="Year" inputMode="numeric" />
        <MileageInput control={control} storedKm={shown?.mileageKm} entry={mileageEntry} />
        <Controller
          control={control}
          name="fuel"
          render={({ field }) => (
            <ChipGroup
              label="Fuel"
              options={FUELS}
              labels={FUEL_LABELS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card>
        <FormTextField control={control} name="nickname" label="Nickname" placeholder="Optional" />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Optional, such as the VIN or tyre size"
          multiline
          className="min-h-24"
        />
      </Card>
      <Card title="Photo">
        {photoPath && (
          <StoredImage
            path={photoPath}
            label="The vehicle's photo"
            className="aspect-video w-full rounded-control"
          />
        )}
        <PickButtons files={files} />
        {photoPath && <Button label="Remove photo" onPress={removePhoto} />}
      </Card>
    </FormScreen>
  );
}
