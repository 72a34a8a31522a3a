import Bell from "lucide-react-native/icons/bell";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { DashboardList } from "@/components/dashboard/dashboard-list";
import { Button } from "@/components/ui/button";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { VehicleFilter } from "@/components/vehicles/vehicle-filter";
import { selectActiveVehicles } from "@/domain/active";
import { getAgenda } from "@/domain/agenda";
import { useHousehold, useStoreState } from "@/hooks/use-store";
import { indexById } from "@/lib/collections";
import { goTo } from "@/navigation/routes";

export function DashboardScreen(): ReactElement {
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  const [filterId, setFilterId] = useState<string | null>(null);
  const vehicles = selectActiveVehicles(household.vehicles);
  // A filter on a vehicle that is sold or deleted is no filter.
  const vehicle = indexById(vehicles).get(filterId ?? "");
  const vehicleId = vehicle?.id ?? null;
  const agenda = getAgenda(household, today, vehicleId);

  const bell = <Button label="Reminders" icon={Bell} shape="round" onPress={goTo.reminders} />;
  // Custom deadlines can outlast the last vehicle.
  const title = (
    <>
      <ScreenTitle title="Vehicle Deadline Tracker" />
      {agenda.open.length > 0 && bell}
    </>
  );
  const controls = (
    <>
      {bell}
      <View className="flex-1">
        <VehicleFilter vehicle={vehicle} onChange={setFilterId} />
      </View>
      {agenda.open.length > 0 && (
        <Button
          label="Add deadline"
          icon={Plus}
          variant="primary"
          shape="round"
          onPress={() => goTo.newDeadline(vehicleId)}
        />
      )}
    </>
  );
  return (
    <Screen header={vehicles.length + agenda.open.length > 0 ? controls : title}>
      <DashboardList
        agenda={agenda}
        vehicleId={vehicleId}
        onClearFilter={() => setFilterId(null)}
      />
    </Screen>
  );
}
