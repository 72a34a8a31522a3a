import Gauge from "lucide-react-native/icons/gauge";

import type { Notice } from "@/components/ui/notice";
import { promptForMileage } from "@/components/vehicles/prompt-for-mileage";
import { getDeadlineName, getVehicleLabel } from "@/domain/household";
import { selectThresholds } from "@/domain/thresholds";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

/** For a threshold that the pace says is reached, or else once for a reading that has turned old. */
export function useOdometerNotices(): Notice[] {
  const store = useAppStore();
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  const declinedOn = useStoreState((state) => state.local.odometerDeclinedOn);
  const thresholds = [...selectThresholds(household).values()];
  const estimated = thresholds.filter(({ estimatedOn }) => estimatedOn && estimatedOn <= today);
  const asked = new Set(estimated.map(({ vehicle }) => vehicle));
  const old = thresholds.filter(
    ({ vehicle, readingOldOn: day }) =>
      day && day <= today && day > (declinedOn[vehicle.id] ?? "") && !asked.has(vehicle),
  );
  return [...estimated, ...old].map(({ deadline, vehicle }) => ({
    kind: "odometer",
    id: deadline.id,
    icon: Gauge,
    tone: asked.has(vehicle) ? "warning" : "neutral",
    title: asked.has(vehicle)
      ? `Check the odometer for ${getDeadlineName(household, deadline)}`
      : `The odometer of ${getVehicleLabel(vehicle)} has not been read for a while`,
    actions: [
      { label: "Update mileage", onPress: () => promptForMileage(store, vehicle) },
      asked.has(vehicle)
        ? { label: "Open", onPress: () => goTo.deadline(deadline.id) }
        : { label: "Not now", onPress: () => store.reminders.declineOdometer(vehicle.id) },
    ],
  }));
}
