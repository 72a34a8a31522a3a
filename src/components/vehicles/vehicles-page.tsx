import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { goTo } from "@/components/shell/navigation";
import { Button } from "@/components/ui/button";
import { Copy, Plate } from "@/components/ui/copy";
import { Page, PageTitle } from "@/components/ui/page";
import { line, ListBody } from "@/components/ui/page-body";
import { Row } from "@/components/ui/row";
import { Tag } from "@/components/ui/tag";
import { countDueBefore, openOf } from "@/domain/agenda";
import { vehicleName } from "@/domain/household";
import type { Deadline, Vehicle } from "@/domain/records";
import { useHousehold, useTrackerState } from "@/hooks/use-tracker";
import { countOf, formatCount } from "@/lib/format";

import { NoVehicles } from "./no-vehicles";
import { VehiclePicture } from "./vehicle-picture";

function VehicleCard({
  vehicle,
  open,
}: {
  vehicle: Vehicle;
  open: readonly Deadline[];
}): ReactElement {
  const overdue = useTrackerState((state) => countDueBefore(open, state.today));
  return (
    <Row
      leading={<VehiclePicture vehicle={vehicle} />}
      title={vehicleName(vehicle)}
      onPress={() => goTo.vehicle(vehicle.id)}
    >
      <Copy>
        <Plate>{vehicle.plate}</Plate> · {vehicle.year}
      </Copy>
      <View className="flex-row flex-wrap gap-1.5 pt-0.5">
        <Tag>{countOf(open.length, "open deadline")}</Tag>
        {overdue > 0 && <Tag tone="late">{`${formatCount(overdue)} overdue`}</Tag>}
      </View>
    </Row>
  );
}

export function VehiclesPage(): ReactElement {
  const { vehicles, deadlines } = useHousehold();
  const cards = vehicles.map((vehicle) =>
    line(vehicle.id, () => <VehicleCard vehicle={vehicle} open={openOf(deadlines, vehicle.id)} />),
  );
  return (
    <Page
      header={
        <>
          <PageTitle title="Vehicles" caption="Your cars and motorcycles" />
          {cards.length > 0 && (
            <Button
              label="Add"
              fullLabel="Add vehicle"
              icon={Plus}
              look="main"
              shape="pill"
              onPress={goTo.vehicleForm}
            />
          )}
        </>
      }
    >
      <ListBody lines={cards.length > 0 ? cards : [line("none", () => <NoVehicles />)]} />
    </Page>
  );
}
