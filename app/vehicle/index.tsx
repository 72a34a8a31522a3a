import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { VehiclePage } from "@/components/vehicles/vehicle-page";
import { DeadEnd } from "@/components/shell/dead-end";
import { useRecord } from "@/hooks/use-tracker";

export default function VehicleRoute(): ReactElement {
  const vehicle = useRecord("vehicles", useLocalSearchParams<{ id?: string }>().id);
  return vehicle ? <VehiclePage vehicle={vehicle} /> : <DeadEnd missing="vehicle" />;
}
