import { device } from "@/platform/device";
import { endProcess, phone, pickedFile } from "@tests/stand-ins/native/phone";

import { launchStore, type TestStore } from "./store";

/** Starts the app without its screens, on the real Expo adapters, as a new process. */
export function launchOnPhone(): Promise<TestStore> {
  endProcess();
  // The shared test helpers read files by the memory device's addresses.
  const byAddress = () =>
    new Map([...phone.files].map(([uri, bytes]) => [uri.replace("file:///app/", ""), bytes]));
  return launchStore({
    ...device,
    pickedFile,
    clock: { ...device.clock, pause: async () => {} },
    disk: Object.defineProperty({ ...device.disk }, "contents", { get: byAddress }),
  } as never);
}
