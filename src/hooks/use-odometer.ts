import { getOdometer, type Odometer } from "@/domain/readings";
import type { Vehicle } from "@/schema/current";
import { selectHousehold } from "@/store/state";

import { useStoreState } from "./use-store";

export function useOdometer(vehicle: Vehicle): Odometer {
  return useStoreState((state) => getOdometer(selectHousehold(state), vehicle));
}
