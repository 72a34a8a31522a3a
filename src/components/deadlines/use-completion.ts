import { useRef } from "react";

import { useAppStore } from "@/hooks/use-store";
import type { Deadline } from "@/schema/current";

import { markCompleted } from "./deadline-actions";

/** Starts completing an open deadline. A reminder's Done can arrive while that is under way. */
export function useCompletion(
  deadline: Deadline | undefined,
  onRenewed?: () => void,
): () => Promise<void> {
  const store = useAppStore();
  const isUnderWay = useRef(false);
  return async () => {
    if (deadline?.status !== "open" || isUnderWay.current) return;
    isUnderWay.current = true;
    await markCompleted(store, deadline, onRenewed).finally(() => (isUnderWay.current = false));
  };
}
