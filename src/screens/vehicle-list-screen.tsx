import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { goTo } from "@/navigation/routes";
import { Button } from "@/components/ui/button";
import { AppText, PlateText } from "@/components/ui/app-text";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { listItem, ScreenList } from "@/components/ui/screen-content";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { countDueBefore, openOf } from "@/domain/agenda";
import { vehicleName } from "@/domain/household";
import type { Deadline, Vehicle } from "@/domain/records";
import { useHousehold, useTrackerState } from "@/hooks/use-tracker";
import { countOf, formatCount } from "@/lib/format";

import { NoVehicles } from "@/components/vehicles/no-vehicles";
import { VehicleThumbnail } from "@/components/vehicles/vehicle-thumbnail";

function VehicleCard({
  vehicle,
  open,
}: {
  vehicle: Vehicle;
  open: readonly Deadline[];
}): ReactElement {
  const overdue = useTrackerState((state) => countDueBefore(open, state.today));
  return (
    <ListRow
      leading={<VehicleThumbnail vehicle={vehicle} />}
      title={vehicleName(vehicle)}
      onPress={() => goTo.vehicle(vehicle.id)}
    >
      <AppText>
        <PlateText>{vehicle.plate}</PlateText> · {vehicle.year}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5 pt-0.5">
        <Tag>{countOf(open.length, "open deadline")}</Tag>
        {overdue > 0 && <Tag tone="danger">{`${formatCount(overdue)} overdue`}</Tag>}
      </View>
    </ListRow>
  );
}

export function VehicleListScreen(): ReactElement {
  const { vehicles, deadlines } = useHousehold();
  const cards = vehicles.map((vehicle) =>
    listItem(vehicle.id, () => (
      <VehicleCard vehicle={vehicle} open={openOf(deadlines, vehicle.id)} />
    )),
  );
  return (
    <Screen
      header={
        <>
          <ScreenTitle title="Vehicles" caption="Your cars and motorcycles" />
          {cards.length > 0 && (
            <Button
              label="Add"
              accessibilityLabel="Add vehicle"
              icon={Plus}
              variant="primary"
              shape="pill"
              onPress={goTo.vehicleForm}
            />
          )}
        </>
      }
    >
      <ScreenList items={cards.length > 0 ? cards : [listItem("none", () => <NoVehicles />)]} />
    </Screen>
  );
}
