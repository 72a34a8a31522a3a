import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenSectionList } from "@/components/ui/screen-section-list";
import { Tag } from "@/components/ui/tag";
import { NoVehicles } from "@/components/vehicles/no-vehicles";
import { VehicleLabel } from "@/components/vehicles/vehicle-label";
import { VehicleThumbnail } from "@/components/vehicles/vehicle-thumbnail";
import { selectActiveVehicles, selectSoldVehicles } from "@/domain/active";
import { countDueBefore, getDeadlineStatus, selectOpenDeadlines } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import { getVehicleName } from "@/domain/household";
import { useHousehold, useStoreState } from "@/hooks/use-store";
import { formatCount, pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import type { Vehicle } from "@/schema/current";

function VehicleStatus({ vehicleId }: { vehicleId: string }): ReactElement {
  const today = useStoreState((state) => state.today);
  const open = selectOpenDeadlines(useHousehold().deadlines, vehicleId);
  const overdue = countDueBefore(open, today);
  const next = open[overdue];
  const isSoon = next && getDeadlineStatus(next, today).tone === "warning";
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5 py-0.5">
        <Tag>{pluralize(open.length, "open deadline")}</Tag>
        {overdue > 0 && <Tag tone="danger">{`${formatCount(overdue)} overdue`}</Tag>}
      </View>
      {next && (
        <AppText variant="caption" color={isSoon ? "warning" : "ink-soft"} numberOfLines={2}>
          {`Next: ${formatDay(next.dueDate)} · ${next.title}`}
        </AppText>
      )}
    </>
  );
}

function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  return (
    <ListRow
      leading={<VehicleThumbnail vehicle={vehicle} />}
      title={getVehicleName(vehicle)}
      onPress={() => goTo.vehicle(vehicle.id)}
    >
      <AppText>
        <VehicleLabel vehicle={vehicle} /> · {vehicle.year}
      </AppText>
      {vehicle.soldOn ? (
        <View className="items-start pt-0.5">
          <Tag>{`Sold ${formatDay(vehicle.soldOn)}`}</Tag>
        </View>
      ) : (
        <VehicleStatus vehicleId={vehicle.id} />
      )}
    </ListRow>
  );
}

export function VehicleListScreen(): ReactElement {
  const { vehicles } = useHousehold();
  const sold = selectSoldVehicles(vehicles);
  return (
    <Screen
      header={
        <>
          <ScreenTitle title="Vehicles" caption="Your cars and motorcycles" />
          {vehicles.length > 0 && (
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
      <ScreenSectionList
        sections={[
          { key: "in use", data: selectActiveVehicles(vehicles) },
          ...(sold.length > 0 ? [{ key: "sold", title: "Sold", data: sold }] : []),
        ]}
        renderItem={(vehicle) => <VehicleCard vehicle={vehicle} />}
        footer={vehicles.length === 0 && <NoVehicles />}
      />
    </Screen>
  );
}
