import { useStore } from "zustand";

import type { Household } from "@/format/current";
import { indexById } from "@/lib/collections";
import { appStore } from "@/providers/app-store";
import type { AppStore } from "@/store/create-store";
import { selectHousehold, type StoreState } from "@/store/state";

export function useAppStore(): AppStore {
  return appStore;
}

export function useStoreState<Slice>(select: (state: StoreState) => Slice): Slice {
  return useStore(useAppStore().state, select);
}

export function useHousehold(): Household {
  return useStoreState(selectHousehold);
}

export function useRecord<List extends "vehicles" | "deadlines" | "attachments">(
  list: List,
  id: string | null | undefined,
): Household[List][number] | undefined {
  return useStoreState((state) =>
    indexById<Household[List][number]>(selectHousehold(state)[list]).get(id ?? ""),
  );
}
