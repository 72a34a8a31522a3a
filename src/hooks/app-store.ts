import { device } from "@/platform/device";
import { createAppStore, type AppStore } from "@/store/create-store";

/**
 * One for the life of the process, outside React. Android can rebuild the screens while work goes
 * on behind a picker, and a second store would overwrite what the first one commits.
 */
export const appStore: AppStore = createAppStore(device);
