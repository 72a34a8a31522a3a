import Bell from "lucide-react-native/icons/bell";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";

import { useDashboardItems } from "@/components/dashboard/use-dashboard-items";
import { Button } from "@/components/ui/button";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-content";
import { VehicleFilter } from "@/components/vehicles/vehicle-filter";
import { getAgenda, selectOpenDeadlines } from "@/domain/agenda";
import { useHousehold, useRecord, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

export function DashboardScreen(): ReactElement {
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  const [filterId, setFilterId] = useState<string | null>(null);
  // A filter on a vehicle that is gone is no filter.
  const vehicle = useRecord("vehicles", filterId);
  const vehicleId = vehicle?.id ?? null;
  const agenda = getAgenda(household, today, vehicleId);
  const items = useDashboardItems({
    household,
    agenda,
    vehicleId,
    showAllVehicles: () => setFilterId(null),
  });

  const controls = (
    <>
      <Button label="Reminders" icon={Bell} shape="round" onPress={goTo.reminders} />
      <VehicleFilter vehicle={vehicle} onChange={setFilterId} />
      {selectOpenDeadlines(household.deadlines, vehicleId).length > 0 && (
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
    <Screen
      header={
        household.vehicles.length > 0 ? controls : <ScreenTitle title="Vehicle Deadline Tracker" />
      }
    >
      <ScreenList items={items} resetKey={vehicleId} />
    </Screen>
  );
}
