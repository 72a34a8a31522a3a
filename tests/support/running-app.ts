import { renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useLifecycle } from "@/hooks/use-lifecycle";
import { device } from "@/platform/device";
import { createAppStore } from "@/store/create-store";
import { endProcess, phone } from "@tests/stand-ins/native/phone";

import { settle } from "./store";

/** Longer than the app waits between two looks at the clock. */
const MOMENT_MS = 20_000;

/** Starts a new process with the real lifecycle hook and no screens. */
export async function startApp() {
  endProcess();
  const store = createAppStore({ ...device, clock: { ...device.clock, pause: async () => {} } });
  phone.store = store;
  const { unmount } = renderHook(useLifecycle);
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.calls.at(-1);
  await jest.advanceTimersByTimeAsync(0);
  await settle(store);
  return {
    store,
    /** Lets the app's own timer run, as it does while the app stays open. */
    stayOpen: () => jest.advanceTimersByTime(MOMENT_MS),
    comeToForeground: () => onChange("active"),
    async stop() {
      await settle(store);
      unmount();
    },
  };
}

export type RunningApp = Awaited<ReturnType<typeof startApp>>;
