import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactElement } from "react";

import { FilterPill } from "@/components/ui/filter-pill";
import { showOptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import {
  isSold,
  selectActiveDeadlines,
  selectActiveVehicles,
  selectSoldVehicles,
} from "@/domain/active";
import { countDueBefore, selectOpenDeadlines } from "@/domain/agenda";
import { getVehicleLabel, getVehicleName } from "@/domain/household";
import { useHousehold, useStoreState } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import type { Vehicle } from "@/schema/current";

import { VEHICLE_ICONS } from "./vehicle-thumbnail";

const ALL_VEHICLES: SheetOption<null> = { value: null, label: "All vehicles", icon: LayoutGrid };

export function toVehicleOption(vehicle: Vehicle): SheetOption<string> {
  return {
    value: vehicle.id,
    label: getVehicleLabel(vehicle),
    detail: getVehicleName(vehicle),
    icon: VEHICLE_ICONS[vehicle.kind],
    tag: isSold(vehicle) ? { label: "Sold", tone: "neutral" } : undefined,
  };
}

interface VehicleFilterProps {
  vehicle: Vehicle | undefined;
  /** Lists the sold vehicles too, after the others. */
  includesSold?: boolean;
  onChange(id: string | null): void;
}

export function VehicleFilter({
  vehicle,
  includesSold,
  onChange,
}: VehicleFilterProps): ReactElement {
  const household = useHousehold();
  const today = useStoreState((state) => state.today);

  function withOverdueTag(option: SheetOption<string | null>): SheetOption<string | null> {
    const open = selectOpenDeadlines(selectActiveDeadlines(household), option.value);
    const overdue = countDueBefore(open, today);
    if (overdue === 0) return option;
    return { ...option, tag: { label: `${formatCount(overdue)} overdue`, tone: "danger" } };
  }

  function openSheet(): void {
    const vehicles = [
      ...selectActiveVehicles(household.vehicles),
      ...(includesSold ? selectSoldVehicles(household.vehicles) : []),
    ];
    const options = [ALL_VEHICLES, ...vehicles.map(toVehicleOption)].map(withOverdueTag);
    showOptionSheet("Filter by vehicle", options, vehicle?.id ?? null, onChange);
  }

  return (
    <FilterPill
      purpose="Filter by vehicle"
      value={
        vehicle
          ? `${getVehicleLabel(vehicle)}${isSold(vehicle) ? " (sold)" : ""}`
          : ALL_VEHICLES.label
      }
      isActive={vehicle !== undefined}
      onPress={openSheet}
    />
  );
}
