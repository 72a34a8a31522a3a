import { runOrAlert, showDialog, type DialogButton } from "@/components/ui/dialog";
import { showOptionSheet } from "@/components/ui/option-sheet";
import { formatDay } from "@/domain/calendar";
import { selectCandidates } from "@/domain/candidates";
import { getNextCorrection } from "@/domain/completion";
import { formatDistance } from "@/domain/distance";
import { getVehicleFor } from "@/domain/household";
import { followChoice, planRenewal, type RenewalDate, type RenewalPlan } from "@/domain/renewal";
import { getLinks } from "@/domain/series";
import { indexById } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import type { Deadline, Household } from "@/schema/current";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

import { DEADLINE_ICONS } from "./deadline-icons";
import { describeDeadline, showRenewalDialog } from "./renewal-dialog";

export const getHousehold = ({ state }: AppStore): Household => selectHousehold(state.getState());

const OPEN: DialogButton<string> = { value: "open", label: "Open it" };

/** A link can come from a wrong tap on Already entered, so it can be taken back. */
export async function prepareNext(store: AppStore, { id, title }: Deadline): Promise<void> {
  const linked = getLinks(getHousehold(store).deadlines).next.get(id);
  if (!linked) return goTo.nextDeadline(id);
  const choice = await showDialog({
    title: "The next one is already there",
    body: `${describeDeadline(linked)}, is saved as the next ${title}. If it is a different job, separate the two. Both stay.`,
    buttons: [OPEN, { value: "separate", label: "Separate them", variant: "secondary" }],
  });
  if (choice === "open") goTo.deadline(linked.id);
  if (choice !== "separate") return;
  await runOrAlert("Not saved", async () => {
    await store.records.unlinkNextDeadline(linked.id);
    goTo.nextDeadline(id);
  });
}

/**
 * A job is completed again to correct its date or reading, which the next one was counted from.
 * `reopened` is the job as it was before.
 */
export async function offerCorrection(store: AppStore, reopened: Deadline): Promise<void> {
  const household = getHousehold(store);
  const job = indexById(household.deadlines).get(reopened.id);
  const linked = getLinks(household.deadlines).next.get(reopened.id);
  if (!job || !linked) return;
  const before = { ...reopened, completedAt: reopened.lastCompletedAt };
  const correction = getNextCorrection(household, before, job, linked);
  const unit = getVehicleFor(household.vehicles, linked).distanceUnit;
  const { dueDate, mileageThresholdKm: km } = correction;
  const moves = [
    dueDate && `its date to ${formatDay(dueDate)}`,
    km && `its threshold to ${formatDistance(km, unit)}`,
  ].filter(Boolean);
  const canMove = linked.status === "open" && moves.length > 0;
  const offer = canMove ? ` Your correction would move ${moves.join(" and ")}.` : "";
  const choice = await showDialog({
    title: "Marked completed",
    body: `The next one is already there: ${describeDeadline(linked)}.${offer}`,
    buttons: canMove
      ? [
          { value: "move", label: "Move it" },
          { ...OPEN, variant: "secondary" },
        ]
      : [OPEN],
    cancelLabel: "Not now",
  });
  if (choice === "open") goTo.deadline(linked.id);
  if (choice !== "move") return;
  const move = (): Promise<void> => store.records.editDeadline(linked.id, correction);
  await runOrAlert("Not saved", () =>
    store.undo.offer("The next one is moved", move, { joinsPrevious: true }),
  );
}

/** Its Undo takes the completion back too, since the owner made the two as one step. */
function renew(store: AppStore, { lead, others }: RenewalPlan, date: RenewalDate): Promise<void> {
  const choices = others.map((other) => followChoice(other, date));
  const subject =
    others.length > 0 ? pluralize(others.length + 1, "vehicle") : formatDay(date.dueDate);
  return store.undo.offer(
    `Renewed for ${subject}`,
    () => store.records.renewDeadline(lead.job.id, date, choices),
    { joinsPrevious: true },
  );
}

/** What follows the completion of one job, or of several together. */
export async function offerRenewal(
  store: AppStore,
  ids: readonly string[],
  onRenewed?: () => void,
): Promise<void> {
  const household = getHousehold(store);
  const { today } = store.state.getState();
  const jobs = ids
    .flatMap((id) => indexById(household.deadlines).get(id) ?? [])
    .filter(({ status }) => status === "completed");
  const plan = planRenewal(household, jobs, today);
  const answer = plan && (await showRenewalDialog(household, plan, today));
  if (!answer) return;
  const { job, candidate } = plan.lead;
  if (answer === "form") return goTo.nextDeadline(job.id);
  if (answer === "link") {
    if (!candidate || candidate.needsChoice) return chooseNext(store, job);
    return linkNext(store, job, candidate.deadline.id);
  }
  await runOrAlert("Not renewed", async () => {
    await renew(store, plan, answer);
    onRenewed?.();
    void store.reminders.askOnce();
  });
}

function linkNext({ records, undo }: AppStore, job: Deadline, nextId: string): Promise<void> {
  return runOrAlert("Not saved", () =>
    undo.offer(`Saved as the next ${job.title}`, () => records.linkNextDeadline(job.id, nextId)),
  );
}

/** Lets the owner point to a next one that they have already entered. */
export function chooseNext(store: AppStore, job: Deadline): void {
  const options = selectCandidates(getHousehold(store), job).map((next) => ({
    value: next.id,
    label: next.title,
    detail: `Due ${formatDay(next.dueDate)}`,
    icon: DEADLINE_ICONS[next.type],
  }));
  showOptionSheet(
    `Which one follows ${job.title}?`,
    options,
    "",
    (nextId) => void linkNext(store, job, nextId),
  );
}

export function declineNext({ records, undo }: AppStore, { id }: Deadline): Promise<void> {
  return runOrAlert("Not saved", () =>
    undo.offer("Marked as not needed", () => records.declineNextDeadline(id)),
  );
}
