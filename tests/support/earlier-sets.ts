import { earlierSets, settle } from "./store";

export const listedPlates = (store) =>
  earlierSets(store).map(({ records }) => records?.plates.join());

export async function bringBack(store, index: number) {
  await store.earlierData.bringBack(earlierSets(store)[index].dataSet);
  await settle(store);
}
