import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactElement } from "react";

import { choose, type Choice } from "@/components/ui/choice-sheet";
import { FilterPill } from "@/components/ui/filter-pill";
import { countDueBefore, openOf } from "@/domain/agenda";
import { vehicleName } from "@/domain/household";
import type { Vehicle } from "@/domain/records";
import { useTracker } from "@/hooks/use-tracker";
import { formatCount } from "@/lib/format";
import { householdOf } from "@/store/state";

import { VEHICLE_ICONS } from "./vehicle-picture";

const EVERY_VEHICLE: Choice<null> = { value: null, label: "All vehicles", icon: LayoutGrid };

export function vehicleChoice(vehicle: Vehicle): Choice<string> {
  return {
    value: vehicle.id,
    label: vehicle.plate,
    detail: vehicleName(vehicle),
    icon: VEHICLE_ICONS[vehicle.kind],
  };
}

interface VehicleFilterProps {
  vehicle: Vehicle | undefined;
  onChange(id: string | null): void;
}

export function VehicleFilter({ vehicle, onChange }: VehicleFilterProps): ReactElement {
  const { state } = useTracker();

  function openSwitcher(): void {
    const { vehicles, deadlines } = householdOf(state.getState());
    const choices = [EVERY_VEHICLE, ...vehicles.map(vehicleChoice)].map((choice) => {
      const overdue = countDueBefore(openOf(deadlines, choice.value), state.getState().today);
      return { ...choice, warning: overdue > 0 ? `${formatCount(overdue)} overdue` : undefined };
    });
    choose("Filter by vehicle", choices, vehicle?.id ?? null, onChange);
  }

  return (
    <FilterPill
      purpose="Filter by vehicle"
      value={vehicle?.plate ?? EVERY_VEHICLE.label}
      isNarrowed={vehicle !== undefined}
      onPress={openSwitcher}
    />
  );
}
