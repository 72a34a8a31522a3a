import type { ReactElement } from "react";
import { Text } from "react-native";

import { getVehicleLabel } from "@/domain/household";
import type { Vehicle } from "@/schema/current";

/** A run inside other text: the plate in its own typeface, then the nickname. */
export function VehicleLabel({ vehicle }: { vehicle: Vehicle }): ReactElement {
  return (
    <>
      <Text className="font-plate">{vehicle.plate}</Text>
      {getVehicleLabel(vehicle).slice(vehicle.plate.length)}
    </>
  );
}
