import { confirm, showDialog } from "@/components/ui/dialog";
import { selectAttachments } from "@/domain/documents";
import { getVehicleFor } from "@/domain/household";
import { getLinks } from "@/domain/series";
import { pluralize } from "@/lib/format";
import { goBack } from "@/navigation/routes";
import type { Deadline, Household } from "@/schema/current";
import type { AppStore } from "@/store/create-store";

import { showCompletionDialog } from "./completion-dialog";
import { getHousehold, offerCorrection, offerRenewal } from "./renewal-actions";
import { describeDeadline } from "./renewal-dialog";

/** " and 2 attachments", or nothing. */
function describeAttachments(household: Household, id: string): string {
  const count = selectAttachments(household, id).length;
  return count > 0 ? ` and ${pluralize(count, "attachment")}` : "";
}

export async function markCompleted(
  store: AppStore,
  open: Deadline,
  onRenewed?: () => void,
): Promise<void> {
  const vehicle = getVehicleFor(getHousehold(store).vehicles, open);
  const completedIds = await showCompletionDialog(open, vehicle);
  if (!completedIds) return;
  await offerCorrection(store, open);
  await offerRenewal(store, completedIds, onRenewed);
}

export async function reopen(store: AppStore, { id, title }: Deadline): Promise<void> {
  const household = getHousehold(store);
  const next = getLinks(household.deadlines).next.get(id);
  if (!next) return store.records.reopenDeadline(id);
  // A next one that is completed is history, and is not offered for removal.
  const isRemovable = next.status === "open";
  const removal = ` Removing it deletes its reminders${next.notes ? ", its notes" : ""}${describeAttachments(household, next.id)} too.`;
  const choice = await showDialog({
    title: `Reopen ${title}?`,
    body: `The next one, ${describeDeadline(next)}, stays.${isRemovable ? removal : ""}`,
    buttons: [
      { value: "keep", label: "Reopen and keep it" },
      ...(isRemovable
        ? [{ value: "remove", label: "Reopen and remove it", variant: "danger" as const }]
        : []),
    ],
  });
  if (choice === "keep") await store.records.reopenDeadline(id);
  if (choice === "remove") {
    await store.undo.offer("The next one is removed", () =>
      store.records.reopenDeadline(id, next.id),
    );
  }
}

export async function confirmAndDelete(store: AppStore, { id, title }: Deadline): Promise<void> {
  const confirmed = await confirm({
    title: `Delete ${title}?`,
    body: `Its reminders${describeAttachments(getHousehold(store), id)} go too.`,
    confirmLabel: "Delete deadline",
  });
  if (!confirmed) return;
  await store.undo.offer("Deadline deleted", () => store.records.removeDeadline(id));
  goBack();
}
