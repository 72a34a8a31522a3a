import { householdOf } from "@/store/state";
import { createTracker, type Tracker } from "@/store/tracker";
import { createMemoryDevice, type MemoryDevice } from "@tests/stand-ins/memory-device";

import { deadlineFields, jpegBytes, pdfBytes, vehicleFields } from "./samples";

export const JOB = { signal: { aborted: false }, onProgress() {} };

export type TestTracker = Tracker & { device: MemoryDevice };

export async function settle(tracker: Tracker) {
  await tracker.fileWork(async () => {});
  await tracker.repository.settled();
  await tracker.reminders.settled();
}

export async function launchTracker(device = createMemoryDevice()): Promise<TestTracker> {
  const tracker = { ...createTracker(device), device };
  await tracker.startup.launch();
  await settle(tracker);
  return tracker;
}

/** Starts the app again on a copy of its storage. */
export const relaunch = ({ device }: TestTracker) => launchTracker(createMemoryDevice(device));

export const household = (tracker: Tracker) => householdOf(tracker.state.getState());

export async function importBytes({ device, files }: TestTracker, name: string, bytes: Uint8Array) {
  const { imported, refusals } = await files.importFiles([device.outsideFile(name, bytes)], 1);
  if (refusals.length > 0) throw new Error(refusals[0]);
  return imported[0];
}

/** Adds a vehicle with a photo, and a deadline with a PDF. */
export async function addVehicleWithFiles(
  tracker: TestTracker,
  plate = "AB123CD",
  pdf: Uint8Array = pdfBytes(plate),
) {
  const { file } = await importBytes(tracker, "photo.jpg", jpegBytes(plate));
  const vehicleId = await tracker.records.addVehicle(
    vehicleFields({ plate, photoPath: file.path }),
    file,
  );
  const deadlineId = await tracker.records.addDeadline(deadlineFields(vehicleId), [
    await importBytes(tracker, "policy.pdf", pdf),
  ]);
  await settle(tracker);
  return { vehicleId, deadlineId };
}

/** All that the owner has, with each path replaced by its file's bytes, so that two phones compare. */
export function contentsOf(tracker: TestTracker) {
  const { vehicles, deadlines, attachments, settings } = household(tracker);
  const bytesAt = (path: string) =>
    tracker.device.disk.contents.get(`documents/${path}`)?.toString("base64") ?? "missing";
  return {
    vehicles: vehicles.map((vehicle) => ({
      ...vehicle,
      photoPath: vehicle.photoPath && bytesAt(vehicle.photoPath),
    })),
    deadlines,
    attachments: attachments.map((attachment) => ({
      ...attachment,
      filePath: bytesAt(attachment.filePath),
    })),
    settings,
  };
}

export const storedPaths = ({ device }: TestTracker, prefix: string) =>
  [...device.disk.contents.keys()].filter((address) => address.startsWith(prefix));

export async function backUp({ backups, device }: TestTracker): Promise<Buffer> {
  const { path } = await backups.create(await backups.checkFiles(JOB), JOB);
  return device.disk.contents.get(`cache/${path}`);
}

/** Restores whatever can be restored, and gives the files that could not. */
export async function restore(tracker: TestTracker, archive: Uint8Array, job = JOB) {
  const { backups, device } = tracker;
  const backup = await backups.inspect(device.outsideFile("backup.zip", archive), job);
  try {
    const staged = await backups.stage(backup, job);
    await backups.swapIn(backup, staged);
    return staged.problems;
  } finally {
    await backups.release(backup);
    await settle(tracker);
  }
}
