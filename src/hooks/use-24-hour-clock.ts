import { useStoreState } from "./use-store";

/** The device's setting. A component that shows times calls this to be redrawn when it changes. */
export function use24HourClock(): boolean {
  return useStoreState((state) => state.locale.uses24HourClock);
}
