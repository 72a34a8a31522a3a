import { createAppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";
import { createMemoryDevice, type MemoryDevice } from "@tests/stand-ins/memory-device";

import { deadlineFields, jpegBytes, pdfBytes, vehicleFields } from "./samples";

export type TestStore = ReturnType<typeof createAppStore> & { device: MemoryDevice };

export async function settle(store: TestStore) {
  await store.fileQueue(async () => {});
  await store.repository.settled();
  await store.earlierData.settled();
  await store.reminders.settled();
}

export async function launchStore(device = createMemoryDevice()): Promise<TestStore> {
  const store = { ...createAppStore(device), device };
  await store.startup.launch();
  await settle(store);
  return store;
}

/** Starts the app again on a copy of its storage. */
export const relaunch = ({ device }: TestStore) => launchStore(createMemoryDevice(device));

export const household = (store: TestStore) => selectHousehold(store.state.getState());

export async function importBytes({ device, files }: TestStore, name: string, bytes: Uint8Array) {
  const { imported, errors } = await files.importFiles([device.pickedFile(name, bytes)], 1);
  if (errors.length > 0) throw new Error(errors[0]);
  return imported[0];
}

/** Adds a vehicle with a photo, and a deadline with a PDF. */
export async function addVehicleWithFiles(
  store: TestStore,
  plate = "AB123CD",
  pdf: Uint8Array = pdfBytes(plate),
) {
  const { file } = await importBytes(store, "photo.jpg", jpegBytes(plate));
  const vehicleId = await store.records.addVehicle(
    vehicleFields({ plate, photoPath: file.path }),
    file,
  );
  const deadlineId = await store.records.addDeadline(deadlineFields(vehicleId), [
    await importBytes(store, "policy.pdf", pdf),
  ]);
  await settle(store);
  return { vehicleId, deadlineId };
}

/** A new installation with one vehicle and its files. */
export async function phoneWith(plate?: string, pdf?: Uint8Array) {
  const store = await launchStore();
  await addVehicleWithFiles(store, plate, pdf);
  return store;
}

/** All that the owner has, with each path replaced by its file's bytes, so that two phones compare. */
export function contentsOf(store: TestStore) {
  const { vehicles, deadlines, attachments, documents, settings } = household(store);
  const bytesAt = (path: string) =>
    store.device.disk.contents.get(`documents/${path}`)?.toString("base64") ?? "missing";
  const withBytes = (record) => ({ ...record, filePath: bytesAt(record.filePath) });
  return {
    vehicles: vehicles.map((vehicle) => ({
      ...vehicle,
      photoPath: vehicle.photoPath && bytesAt(vehicle.photoPath),
    })),
    deadlines,
    attachments: attachments.map(withBytes),
    documents: documents.map(withBytes),
    settings,
  };
}

export const storedPaths = ({ device }: TestStore, prefix: string) =>
  [...device.disk.contents.keys()].filter((address) => address.startsWith(prefix));

export const earlierSets = (store: TestStore) => store.state.getState().earlierSets;

/** Brings back the newest earlier set, as Undo restore does. */
export async function undoRestore(store: TestStore) {
  await store.earlierData.bringBack(earlierSets(store)[0].dataSet);
  await settle(store);
}
