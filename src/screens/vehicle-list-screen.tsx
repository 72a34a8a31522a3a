import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, PlateText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { listItem, ScreenList } from "@/components/ui/screen-content";
import { Tag } from "@/components/ui/tag";
import { NoVehicles } from "@/components/vehicles/no-vehicles";
import { VehicleThumbnail } from "@/components/vehicles/vehicle-thumbnail";
import { countDueBefore, selectOpenDeadlines } from "@/domain/agenda";
import { getVehicleName } from "@/domain/household";
import type { Deadline, Vehicle } from "@/format/current";
import { useHousehold, useStoreState } from "@/hooks/use-store";
import { formatCount, pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";

function VehicleCard({
  vehicle,
  open,
}: {
  vehicle: Vehicle;
  open: readonly Deadline[];
}): ReactElement {
  const overdue = useStoreState((state) => countDueBefore(open, state.today));
  return (
    <ListRow
      leading={<VehicleThumbnail vehicle={vehicle} />}
      title={getVehicleName(vehicle)}
      onPress={() => goTo.vehicle(vehicle.id)}
    >
      <AppText>
        <PlateText>{vehicle.plate}</PlateText> · {vehicle.year}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5 pt-0.5">
        <Tag>{pluralize(open.length, "open deadline")}</Tag>
        {overdue > 0 && <Tag tone="danger">{`${formatCount(overdue)} overdue`}</Tag>}
      </View>
    </ListRow>
  );
}

export function VehicleListScreen(): ReactElement {
  const { vehicles, deadlines } = useHousehold();
  const cards = vehicles.map((vehicle) =>
    listItem(vehicle.id, () => (
      <VehicleCard vehicle={vehicle} open={selectOpenDeadlines(deadlines, vehicle.id)} />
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
