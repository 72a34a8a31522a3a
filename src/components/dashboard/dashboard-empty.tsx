import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Car from "lucide-react-native/icons/car";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { ImportButton } from "@/components/spreadsheets/spreadsheet-buttons";
import { Button } from "@/components/ui/button";
import { EmptyView } from "@/components/ui/empty-view";
import { NoVehicles } from "@/components/vehicles/no-vehicles";
import { selectActiveVehicles } from "@/domain/active";
import { useHousehold } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

/** Says why there is no row, and offers the next step. */
export function DashboardEmpty({ vehicleId }: { vehicleId: string | null }): ReactElement {
  const { vehicles } = useHousehold();
  if (vehicles.length === 0)
    return (
      <NoVehicles>
        <ImportButton />
      </NoVehicles>
    );
  if (selectActiveVehicles(vehicles).length === 0) {
    return (
      <EmptyView
        icon={Car}
        title="No vehicles in use"
        message="What you sold stays in Vehicles and History, with its files. Add your next vehicle when you have it."
      >
        <Button label="Add vehicle" icon={Plus} variant="primary" onPress={goTo.vehicleForm} />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon={CalendarPlus}
      title="No deadlines"
      message="Add the next insurance, road tax or inspection date to be reminded in time."
    >
      <Button
        label="Add deadline"
        icon={Plus}
        variant="primary"
        onPress={() => goTo.newDeadline(vehicleId)}
      />
      <ImportButton />
    </EmptyView>
  );
}
