import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { isSold } from "@/domain/active";
import { formatDistance } from "@/domain/distance";
import { formatReadingAge } from "@/domain/readings";
import { useOdometer } from "@/hooks/use-odometer";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import type { Vehicle } from "@/schema/current";

import { promptForMileage } from "./prompt-for-mileage";

export function Odometer({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const store = useAppStore();
  const odometer = useOdometer(vehicle);
  const today = useStoreState((state) => state.today);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-2">
      <View className="max-w-full">
        <AppText variant="subtitle">
          {formatDistance(odometer.mileageKm, vehicle.distanceUnit)}
        </AppText>
        <AppText variant="caption">{formatReadingAge(odometer, today)}</AppText>
      </View>
      {!isSold(vehicle) && (
        <Button
          label="Update mileage"
          icon={Gauge}
          shape="pill"
          onPress={() => promptForMileage(store, vehicle)}
        />
      )}
    </View>
  );
}
