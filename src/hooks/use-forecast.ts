import { useMemo } from "react";

import { getForecast, type Forecast } from "@/domain/forecast";

import { useHousehold, useStoreState } from "./use-store";

export function useForecast(vehicleId: string | null): Forecast {
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  return useMemo(() => getForecast(household, today, vehicleId), [household, today, vehicleId]);
}
