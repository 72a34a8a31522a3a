import { backUp } from "./backups";
import { addVehicleWithFiles, earlierSets, launchStore, settle } from "./store";

export async function phoneWith(plate: string) {
  const store = await launchStore();
  await addVehicleWithFiles(store, plate);
  return store;
}

export const archiveOf = async (plate: string) => backUp(await phoneWith(plate));
export const listedPlates = (store) =>
  earlierSets(store).map(({ records }) => records?.plates.join());

export async function bringBack(store, index: number) {
  await store.earlierData.bringBack(earlierSets(store)[index].folder);
  await settle(store);
}
