import { selectHousehold } from "@/store/state";

import { useStoreState } from "./use-store";

/** Null means plain numbers. */
export function useCurrency(): string | null {
  return useStoreState((state) => selectHousehold(state).settings.currency);
}
