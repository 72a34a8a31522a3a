import { useState } from "react";

import type { FormDraft } from "@/schema/device-state";

import { useAppStore } from "./use-store";

/** The draft that this form left behind when Android closed the app, as found when the form opens. */
export function useDraft(pathname: FormDraft["pathname"]): FormDraft | null {
  const { state } = useAppStore();
  const [draft] = useState(state.getState().local.draft);
  return draft?.pathname === pathname ? draft : null;
}
