import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { VehicleForm } from "@/components/vehicles/vehicle-form";
import { useRecord } from "@/hooks/use-store";
import { NotFoundScreen } from "@/screens/not-found-screen";

export default function VehicleFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  // The form works on the record as it was when it opened.
  const [original] = useState(useRecord("vehicles", id));
  return id && !original ? (
    <NotFoundScreen missing="vehicle" />
  ) : (
    <VehicleForm original={original} />
  );
}
