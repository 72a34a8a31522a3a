import { device } from "@/platform/device";
import { createTracker } from "@/store/tracker";

/**
 * One for the life of the process, outside React. Android can rebuild the screens while work goes
 * on behind a picker, and a second tracker would overwrite what the first one commits.
 */
export const appTracker = createTracker(device);
