import { useStore } from "zustand";

import type { Household } from "@/domain/household";
import { indexById } from "@/lib/collections";
import { appTracker } from "@/providers/app-tracker";
import { householdOf, type TrackerState } from "@/store/state";
import type { Tracker } from "@/store/tracker";

export function useTracker(): Tracker {
  return appTracker;
}

export function useTrackerState<Slice>(select: (state: TrackerState) => Slice): Slice {
  return useStore(useTracker().state, select);
}

export function useHousehold(): Household {
  return useTrackerState(householdOf);
}

export function useRecord<List extends "vehicles" | "deadlines" | "attachments">(
  list: List,
  id: string | null | undefined,
): Household[List][number] | undefined {
  return useTrackerState((state) =>
    indexById<Household[List][number]>(householdOf(state)[list]).get(id ?? ""),
  );
}
