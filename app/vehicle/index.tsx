import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useRecord } from "@/hooks/use-store";
import { NotFoundScreen } from "@/screens/not-found-screen";
import { VehicleScreen } from "@/screens/vehicle-screen";

export default function VehicleRoute(): ReactElement {
  const vehicle = useRecord("vehicles", useLocalSearchParams<{ id?: string }>().id);
  return vehicle ? <VehicleScreen vehicle={vehicle} /> : <NotFoundScreen missing="vehicle" />;
}
