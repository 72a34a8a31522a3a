import { useState } from "react";

import type { FormDraft } from "@/storage/device-notes";

import { useTracker } from "./use-tracker";

/** The draft that this form left behind when Android closed the app, as found when the form opens. */
export function useDraft(pathname: FormDraft["pathname"]): FormDraft | null {
  const { state } = useTracker();
  const [draft] = useState(state.getState().notes.draft);
  return draft?.pathname === pathname ? draft : null;
}
