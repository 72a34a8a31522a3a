import { pick } from "es-toolkit/object/pick";
import type { ReactElement } from "react";
import { View } from "react-native";
import { z } from "zod";

import { promptForValue } from "@/components/forms/prompt-dialog";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card, DetailRow } from "@/components/ui/card";
import { TextField } from "@/components/ui/field";
import { MileageField } from "@/components/vehicles/mileage-field";
import { VehicleLabel } from "@/components/vehicles/vehicle-label";
import { isSold } from "@/domain/active";
import { formatDay, type Day } from "@/domain/calendar";
import { formatDistance } from "@/domain/distance";
import { createVehicleSchema, type VehicleFormValues } from "@/domain/forms";
import { getVehicleName } from "@/domain/household";
import { useCurrency } from "@/hooks/use-currency";
import { useStoreState } from "@/hooks/use-store";
import { formatAmount } from "@/lib/format";
import { getFieldHeading } from "@/services/spreadsheet/columns";
import type { PlannedVehicle } from "@/services/spreadsheet/plan-import";
import type { NeededField } from "@/services/spreadsheet/read-vehicles";

type OnAnswer = (answer: Partial<VehicleFormValues>) => void;

function askFor(
  fields: NeededField[],
  initial: VehicleFormValues,
  today: Day,
  onAnswer: OnAnswer,
): void {
  const schema = createVehicleSchema([], today);
  void promptForValue({
    title: `Details of ${initial.plate}`,
    confirmLabel: "Done",
    usesKeyboard: true,
    initial,
    schema: z.custom<VehicleFormValues>((values) => schema.safeParse(values).success),
    save: (values) =>
      onAnswer(pick(values, fields.includes("mileageKm") ? [...fields, "distanceUnit"] : fields)),
    Input({ value, onChange, error }) {
      const issues = error ? schema.safeParse(value).error?.issues : [];
      const getError = (field: NeededField): string | undefined =>
        issues?.find(({ path }) => path[0] === field)?.message;
      return fields.map((field) =>
        field === "mileageKm" ? (
          <MileageField
            key={field}
            error={getError(field)}
            value={{ text: value.mileageKm, unit: value.distanceUnit }}
            onChange={({ text, unit }) =>
              onChange({ ...value, mileageKm: text, distanceUnit: unit })
            }
          />
        ) : (
          <TextField
            key={field}
            label={getFieldHeading(field)}
            inputMode={field === "year" ? "numeric" : "text"}
            error={getError(field)}
            value={value[field]}
            onChangeText={(text) => onChange({ ...value, [field]: text })}
          />
        ),
      );
    },
  });
}

function describe({ vehicle, values, asked }: PlannedVehicle): string {
  if (!vehicle) return `Needs its ${asked.map(getFieldHeading).join(", ").toLowerCase()}`;
  if (!values) return "Already in the app, and keeps its details";
  const mileage = formatDistance(vehicle.mileageKm, vehicle.distanceUnit);
  return `${getVehicleName(vehicle)} · ${vehicle.year} · ${mileage}${isSold(vehicle) ? " · Sold" : ""}`;
}

interface PlannedVehicleCardProps {
  planned: PlannedVehicle;
  onAnswer: OnAnswer;
}

export function PlannedVehicleCard({ planned, onAnswer }: PlannedVehicleCardProps): ReactElement {
  const { vehicle, values, asked, deadlines } = planned;
  const today = useStoreState((state) => state.today);
  const currency = useCurrency();
  return (
    <Card className="gap-2.5">
      <View>
        <AppText variant="subtitle" className={vehicle ? undefined : "font-plate"}>
          {vehicle ? <VehicleLabel vehicle={vehicle} /> : values?.plate}
        </AppText>
        <AppText variant="caption" color={vehicle ? "ink-soft" : "warning"}>
          {describe(planned)}
        </AppText>
      </View>
      {deadlines.map(({ id, title, dueDate, amount, completedAt }) => (
        <DetailRow
          key={id}
          label={amount === null ? title : `${title} · ${formatAmount(amount, currency)}`}
          detail={completedAt ? `Completed on ${formatDay(completedAt)}` : undefined}
        >
          {formatDay(dueDate)}
        </DetailRow>
      ))}
      {values && asked.length > 0 && (
        <Button
          label={vehicle ? "Change details" : "Add details"}
          accessibilityLabel={`${vehicle ? "Change" : "Add"} details of ${values.plate}`}
          onPress={() => askFor(asked, values, today, onAnswer)}
        />
      )}
    </Card>
  );
}
