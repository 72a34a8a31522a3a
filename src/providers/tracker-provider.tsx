import { useState, type ReactElement, type ReactNode } from "react";

import { device } from "@/platform/device";
import { createTracker } from "@/store/tracker";

import { TrackerContext } from "./tracker-context";

export function TrackerProvider({ children }: { children: ReactNode }): ReactElement {
  const [tracker] = useState(() => createTracker(device));
  return <TrackerContext value={tracker}>{children}</TrackerContext>;
}
