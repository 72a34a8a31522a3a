import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactElement } from "react";

import { FilterPill } from "@/components/ui/filter-pill";
import { showOptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import { countDueBefore, selectOpenDeadlines } from "@/domain/agenda";
import { getVehicleName } from "@/domain/household";
import type { Vehicle } from "@/format/current";
import { useAppStore } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import { selectHousehold } from "@/store/state";

import { VEHICLE_ICONS } from "./vehicle-thumbnail";

const ALL_VEHICLES: SheetOption<null> = { value: null, label: "All vehicles", icon: LayoutGrid };

export function toVehicleOption(vehicle: Vehicle): SheetOption<string> {
  return {
    value: vehicle.id,
    label: vehicle.plate,
    detail: getVehicleName(vehicle),
    icon: VEHICLE_ICONS[vehicle.kind],
  };
}

interface VehicleFilterProps {
  vehicle: Vehicle | undefined;
  onChange(id: string | null): void;
}

export function VehicleFilter({ vehicle, onChange }: VehicleFilterProps): ReactElement {
  const { state } = useAppStore();

  function openSwitcher(): void {
    const { vehicles, deadlines } = selectHousehold(state.getState());
    const options = [ALL_VEHICLES, ...vehicles.map(toVehicleOption)].map((choice) => {
      const overdue = countDueBefore(
        selectOpenDeadlines(deadlines, choice.value),
        state.getState().today,
      );
      return { ...choice, warning: overdue > 0 ? `${formatCount(overdue)} overdue` : undefined };
    });
    showOptionSheet("Filter by vehicle", options, vehicle?.id ?? null, onChange);
  }

  return (
    <FilterPill
      purpose="Filter by vehicle"
      value={vehicle?.plate ?? ALL_VEHICLES.label}
      isActive={vehicle !== undefined}
      onPress={openSwitcher}
    />
  );
}
