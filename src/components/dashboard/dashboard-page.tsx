import Bell from "lucide-react-native/icons/bell";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";

import { goTo } from "@/components/shell/navigation";
import { Button } from "@/components/ui/button";
import { Page, PageTitle } from "@/components/ui/page";
import { ListBody } from "@/components/ui/page-body";
import { VehicleFilter } from "@/components/vehicles/vehicle-filter";
import { agendaOf, openOf } from "@/domain/agenda";
import { useHousehold, useRecord, useTrackerState } from "@/hooks/use-tracker";

import { useDashboardLines } from "./use-dashboard-lines";

export function DashboardPage(): ReactElement {
  const household = useHousehold();
  const today = useTrackerState((state) => state.today);
  const [filterId, setFilterId] = useState<string | null>(null);
  // A filter on a vehicle that is gone is no filter.
  const vehicle = useRecord("vehicles", filterId);
  const vehicleId = vehicle?.id ?? null;
  const agenda = agendaOf(household, today, vehicleId);
  const lines = useDashboardLines({
    household,
    agenda,
    vehicleId,
    showAllVehicles: () => setFilterId(null),
  });

  const controls = (
    <>
      <Button label="Reminders" icon={Bell} shape="round" onPress={goTo.reminders} />
      <VehicleFilter vehicle={vehicle} onChange={setFilterId} />
      {openOf(household.deadlines, vehicleId).length > 0 && (
        <Button
          label="Add deadline"
          icon={Plus}
          look="main"
          shape="round"
          onPress={() => goTo.newDeadline(vehicleId)}
        />
      )}
    </>
  );
  return (
    <Page
      header={
        household.vehicles.length > 0 ? controls : <PageTitle title="Vehicle Deadline Tracker" />
      }
    >
      <ListBody lines={lines} startsOver={vehicleId} />
    </Page>
  );
}
