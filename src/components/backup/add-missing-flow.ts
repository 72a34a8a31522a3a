import { withProgress } from "@/components/ui/progress-dialog";
import { showToast } from "@/components/ui/toast";
import { formatItemCounts, type MissingItem } from "@/domain/find-missing";
import type { AddMissingPrompts } from "@/store/add-missing";
import type { AppStore } from "@/store/create-store";

import { runCancellable } from "./backup-flow";
import { acceptProblems } from "./file-problems";
import { chooseMissing } from "./missing-dialog";

export const ADD_MISSING_PROMPTS: AddMissingPrompts = {
  withProgress,
  chooseMissing,
  acceptProblems: (problems) => acceptProblems(problems, "Restore the rest"),
};

export function showAdded({ reminders }: AppStore, added: readonly MissingItem[]): void {
  showToast(added.length > 0 ? `Added ${formatItemCounts(added)}` : "Nothing was added");
  void reminders.askOnce();
}

export function startAddingFromEarlier(store: AppStore, dataSet: string): Promise<void> {
  return runCancellable("Nothing was added", async () =>
    showAdded(store, await store.earlierData.addMissing(dataSet, ADD_MISSING_PROMPTS)),
  );
}
