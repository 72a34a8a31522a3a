import { createContext } from "react";

import type { Tracker } from "@/store/tracker";

export const TrackerContext = createContext<Tracker | null>(null);
