import { use } from "react";
import { useStore } from "zustand";

import type { Household } from "@/domain/household";
import { indexById } from "@/lib/collections";
import { TrackerContext } from "@/providers/tracker-context";
import { householdOf, type TrackerState } from "@/store/state";
import type { Tracker } from "@/store/tracker";

export function useTracker(): Tracker {
  const tracker = use(TrackerContext);
  if (!tracker) throw new Error("No TrackerProvider is above this component.");
  return tracker;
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
