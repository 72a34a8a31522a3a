import { runOrAlert, showDialog } from "@/components/ui/dialog";
import { showOptionSheet } from "@/components/ui/option-sheet";
import { showToast } from "@/components/ui/toast";
import { formatDay } from "@/domain/calendar";
import { getNextCorrection, getNextFields, type NextCorrection } from "@/domain/completion";
import { formatDistance, watchesDistance } from "@/domain/distance";
import { getVehicleFor } from "@/domain/household";
import { formatRule, getRepeatRule } from "@/domain/repeat";
import { getLikelySuccessors, getLinks, hasSameTitle, selectLinkCandidates } from "@/domain/series";
import { goTo, returnToTabs } from "@/navigation/routes";
import { LIMITS } from "@/registry/limits";
import type { Deadline, Household } from "@/schema/current";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

import { DEADLINE_ICONS } from "./deadline-icons";

export const getHousehold = ({ state }: AppStore): Household => selectHousehold(state.getState());

/** "“Oil change”, due 3 Mar 2028" */
export const describeDeadline = ({ title, dueDate }: Deadline): string =>
  `“${title}”, due ${formatDay(dueDate)}`;

const AFTER_COMPLETION = { title: "Marked completed", cancelLabel: "Not now" };

interface Wording {
  title: string;
  cancelLabel?: string;
}

/** Offers to open the next deadline, beside one other choice if it has a label. True if that is chosen. */
async function offerToOpen(
  next: Deadline,
  wording: Wording & { body: string },
  otherLabel: string | null,
): Promise<boolean> {
  const open = { value: "open", label: "Open it" };
  const choice = await showDialog({
    ...wording,
    buttons: otherLabel
      ? [open, { value: "other", label: otherLabel, variant: "secondary" }]
      : [open],
  });
  if (choice === "open") goTo.deadline(next.id);
  return choice === "other";
}

async function offerLikelyNext(
  id: string,
  likely: Deadline,
  wording: Wording,
  anotherLabel: string,
): Promise<void> {
  const body = `${describeDeadline(likely)}, looks like the next one${likely.status === "open" ? "" : ", and is completed"}. You can open it, or prepare another.`;
  if (await offerToOpen(likely, { ...wording, body }, anotherLabel)) goTo.nextDeadline(id);
}

/** A link to another title can be a wrong tap under Already entered, so it can be taken back. */
async function offerUnlink(
  { records }: AppStore,
  { id, title }: Deadline,
  linked: Deadline,
): Promise<void> {
  const wording = {
    title: "The next one is already there",
    body: `${describeDeadline(linked)}, is saved as the next ${title}. If it is a different job, separate the two. Both stay.`,
  };
  if (!(await offerToOpen(linked, wording, "Separate them"))) return;
  await runOrAlert("Not saved", async () => {
    await records.unlinkNextDeadline(linked.id);
    goTo.nextDeadline(id);
  });
}

export async function prepareNext(store: AppStore, deadline: Deadline): Promise<void> {
  const { id } = deadline;
  const { deadlines } = getHousehold(store);
  const linked = getLinks(deadlines).next.get(id);
  if (linked && !hasSameTitle(deadline, linked)) return offerUnlink(store, deadline, linked);
  const likely = getLikelySuccessors(deadlines).get(id);
  if (!likely) return goTo.nextDeadline(id);
  await offerLikelyNext(id, likely, { title: "The next one may be there already" }, "Make another");
}

function describeProposal(
  household: Household,
  deadline: Deadline,
  thresholdKm: number | null,
): string {
  const unit = getVehicleFor(household.vehicles, deadline).distanceUnit;
  const rule = getRepeatRule(deadline, household.settings);
  const repeats = `It repeats ${formatRule(rule, unit)}.`;
  if (thresholdKm !== null) {
    const source = deadline.completedKm === null ? ", counted from another day's reading" : "";
    return `${repeats} The next threshold is ${formatDistance(thresholdKm, unit)}${source}.`;
  }
  if (!watchesDistance(deadline)) return repeats;
  const cause = rule.km ? "The odometer on that day is not known" : "Its rule has no distance";
  return `${repeats} ${cause}, so the next one has no mileage threshold. Prepare next lets you set one.`;
}

async function offerRenewal(store: AppStore, deadline: Deadline): Promise<void> {
  const household = getHousehold(store);
  const { dueDate, mileageThresholdKm } = getNextFields(household, deadline);
  const day = formatDay(dueDate);
  const canRenew = dueDate >= store.state.getState().today && dueDate <= LIMITS.lastDay;
  const needsForm = !canRenew || (watchesDistance(deadline) && mileageThresholdKm === null);
  const renew = { value: "renew", label: `Renew for ${day}` };
  const form = { value: "form", label: "Prepare next" };
  const choices = !canRenew ? [form] : needsForm ? [form, renew] : [renew, form];
  const choice = await showDialog({
    ...AFTER_COMPLETION,
    body: canRenew
      ? describeProposal(household, deadline, mileageThresholdKm)
      : `The next one would be due ${day}, which is ${dueDate > LIMITS.lastDay ? "too far ahead" : "already past"}. Prepare next lets you change that.`,
    buttons: choices.map((one, index) => ({
      ...one,
      variant: index === 0 ? "primary" : "secondary",
    })),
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

/** A job is completed again to correct its date or reading, which the next one was counted from. */
async function offerCorrection(
  store: AppStore,
  linked: Deadline,
  correction: NextCorrection,
): Promise<void> {
  const unit = getVehicleFor(getHousehold(store).vehicles, linked).distanceUnit;
  const { dueDate, mileageThresholdKm: km } = correction;
  const moves = [
    dueDate && `its date to ${formatDay(dueDate)}`,
    km && `its threshold to ${formatDistance(km, unit)}`,
  ].filter(Boolean);
  const canMove = linked.status === "open" && moves.length > 0;
  const offer = canMove ? ` Your correction would move ${moves.join(" and ")}.` : "";
  const body = `The next one is already there: ${describeDeadline(linked)}.${offer}`;
  if (!(await offerToOpen(linked, { ...AFTER_COMPLETION, body }, canMove ? "Move it" : null)))
    return;
  await runOrAlert("Not saved", async () => {
    await store.records.editDeadline(linked.id, correction);
    showToast("The next one is moved");
  });
}

/** What follows the completion of a repeating job. `open` is the deadline as it was before. */
export function offerNext(store: AppStore, open: Deadline, deadline: Deadline): Promise<void> {
  const household = getHousehold(store);
  const { deadlines } = household;
  const linked = getLinks(deadlines).next.get(deadline.id);
  if (linked) {
    return offerCorrection(store, linked, getNextCorrection(household, open, deadline, linked));
  }
  const likely = getLikelySuccessors(deadlines).get(deadline.id);
  return likely
    ? offerLikelyNext(deadline.id, likely, AFTER_COMPLETION, "Prepare next")
    : offerRenewal(store, deadline);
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
    void runOrAlert("Not saved", async () => {
      await store.records.linkNextDeadline(deadline.id, nextId);
      showToast(`Saved as the next ${deadline.title}`);
    });
  });
}
