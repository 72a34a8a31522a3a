import { confirm, runOrAlert, showDialog } from "@/components/ui/dialog";
import { showOptionSheet } from "@/components/ui/option-sheet";
import { showToast } from "@/components/ui/toast";
import { formatDay } from "@/domain/calendar";
import { getNextFields } from "@/domain/completion";
import { formatDistance } from "@/domain/distance";
import { getVehicleFor } from "@/domain/household";
import { formatRule, getRepeatRule } from "@/domain/repeat";
import { getLikelySuccessors, getLinks, selectLinkCandidates } from "@/domain/series";
import type { Deadline, Household } from "@/format/current";
import { indexById } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import { goBack, goTo, returnToTabs } from "@/navigation/routes";
import { LIMITS } from "@/registry/limits";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

import { showCompletionDialog } from "./completion-dialog";
import { DEADLINE_ICONS } from "./deadline-icons";

const getHousehold = ({ state }: AppStore): Household => selectHousehold(state.getState());

/** "“Oil change”, due 3 Mar 2028" */
const describe = ({ title, dueDate }: Deadline): string => `“${title}”, due ${formatDay(dueDate)}`;

/** " and 2 attachments", or nothing. */
function describeAttachments({ attachments }: Household, id: string): string {
  const count = attachments.filter(({ deadlineId }) => deadlineId === id).length;
  return count > 0 ? ` and ${pluralize(count, "attachment")}` : "";
}

async function offerLikelyNext(
  id: string,
  likely: Deadline,
  wording: { title: string; anotherLabel: string; cancelLabel?: string },
): Promise<void> {
  const choice = await showDialog({
    ...wording,
    body: `${describe(likely)}, looks like the next one. You can open it, or prepare another.`,
    buttons: [
      { value: "open", label: "Open it" },
      { value: "another", label: wording.anotherLabel, variant: "secondary" },
    ],
  });
  if (choice === "open") goTo.deadline(likely.id);
  if (choice === "another") goTo.nextDeadline(id);
}

export async function prepareNext(store: AppStore, { id }: Deadline): Promise<void> {
  const likely = getLikelySuccessors(getHousehold(store).deadlines).get(id);
  if (!likely) return goTo.nextDeadline(id);
  await offerLikelyNext(id, likely, {
    title: "The next one may be there already",
    anotherLabel: "Make another",
  });
}

function describeProposal(
  household: Household,
  deadline: Deadline,
  thresholdKm: number | null,
): string {
  const unit = getVehicleFor(household.vehicles, deadline).distanceUnit;
  const rule = `It repeats ${formatRule(getRepeatRule(deadline, household.settings), unit)}.`;
  if (thresholdKm === null) return rule;
  const source = deadline.completedKm === null ? ", counted from the last known reading" : "";
  return `${rule} The next threshold is ${formatDistance(thresholdKm, unit)}${source}.`;
}

const AFTER_COMPLETION = { title: "Marked completed", cancelLabel: "Not now" };

async function offerRenewal(store: AppStore, deadline: Deadline): Promise<void> {
  const household = getHousehold(store);
  const { dueDate, mileageThresholdKm } = getNextFields(household, deadline);
  const day = formatDay(dueDate);
  const canRenew = dueDate >= store.state.getState().today && dueDate <= LIMITS.lastDay;
  const choice = await showDialog({
    ...AFTER_COMPLETION,
    body: canRenew
      ? describeProposal(household, deadline, mileageThresholdKm)
      : `The next one would be due ${day}, which is ${dueDate > LIMITS.lastDay ? "too far ahead" : "already past"}. Prepare next lets you change that.`,
    buttons: [
      ...(canRenew ? [{ value: "renew", label: `Renew for ${day}` }] : []),
      { value: "form", label: "Prepare next", variant: canRenew ? "secondary" : "primary" },
    ],
  });
  if (choice === "form") goTo.nextDeadline(deadline.id);
  if (choice !== "renew") return;
  await runOrAlert("Not renewed", async () => {
    await store.records.renewDeadline(deadline.id);
    showToast(`Renewed for ${day}`);
    returnToTabs();
    void store.reminders.askOnce();
  });
}

export async function markCompleted(store: AppStore, open: Deadline): Promise<void> {
  const vehicle = getVehicleFor(getHousehold(store).vehicles, open);
  if (!(await showCompletionDialog(open, vehicle))) return;

  const { deadlines } = getHousehold(store);
  const deadline = indexById(deadlines).get(open.id);
  if (!deadline || deadline.repeat === "never" || vehicle.soldOn) {
    return showToast(AFTER_COMPLETION.title);
  }
  const linked = getLinks(deadlines).next.get(deadline.id);
  const likely = getLikelySuccessors(deadlines).get(deadline.id);
  if (likely) {
    return offerLikelyNext(deadline.id, likely, {
      ...AFTER_COMPLETION,
      anotherLabel: "Prepare next",
    });
  }
  if (!linked) return offerRenewal(store, deadline);
  const opens = await confirm({
    ...AFTER_COMPLETION,
    body: `The next one is already there: ${describe(linked)}.`,
    confirmLabel: "Open it",
    variant: "primary",
  });
  if (opens) goTo.deadline(linked.id);
}

export async function reopen(store: AppStore, { id, title }: Deadline): Promise<void> {
  const household = getHousehold(store);
  const next = getLinks(household.deadlines).next.get(id);
  if (!next) return store.records.reopenDeadline(id);
  // A next one that is completed is history, and is not offered for removal.
  const isRemovable = next.status === "open";
  const removal = ` Removing it deletes its reminders${describeAttachments(household, next.id)} too.`;
  const choice = await showDialog({
    title: `Reopen ${title}?`,
    body: `The next one, ${describe(next)}, stays.${isRemovable ? removal : ""}`,
    buttons: [
      { value: "keep", label: "Reopen and keep it" },
      ...(isRemovable
        ? [{ value: "remove", label: "Reopen and remove it", variant: "danger" as const }]
        : []),
    ],
  });
  if (choice) await store.records.reopenDeadline(id, choice === "remove" ? next.id : undefined);
}

/** Lets the owner point to a next one that they entered under another title. */
export function chooseNext(store: AppStore, deadline: Deadline): void {
  const options = selectLinkCandidates(getHousehold(store).deadlines, deadline).map((next) => ({
    value: next.id,
    label: next.title,
    detail: `Due ${formatDay(next.dueDate)}`,
    icon: DEADLINE_ICONS[next.type],
  }));
  showOptionSheet(`Which one follows ${deadline.title}?`, options, "", (nextId) => {
    void runOrAlert("Not saved", () => store.records.linkNextDeadline(deadline.id, nextId));
  });
}

export async function confirmAndDelete(store: AppStore, { id, title }: Deadline): Promise<void> {
  const confirmed = await confirm({
    title: `Delete ${title}?`,
    body: `Its reminders${describeAttachments(getHousehold(store), id)} go too. This cannot be undone.`,
    confirmLabel: "Delete deadline",
  });
  if (!confirmed) return;
  await store.records.removeDeadline(id);
  showToast("Deadline deleted");
  goBack();
}
