import { useStore } from "zustand";

import { indexById } from "@/lib/collections";
import type { Household } from "@/schema/current";
import type { AppStore } from "@/store/create-store";
import { selectHousehold, type StoreState } from "@/store/state";

import { appStore } from "./app-store";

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
