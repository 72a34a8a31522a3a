import { showDialog, type DialogButton } from "@/components/ui/dialog";
import { formatDay, type Day } from "@/domain/calendar";
import { formatDistance, watchesDistance } from "@/domain/distance";
import { getVehicleFor, getVehicleLabel } from "@/domain/household";
import type { Renewal, RenewalDate, RenewalPlan } from "@/domain/renewal";
import { formatRule, getRepeatRule } from "@/domain/repeat";
import { pluralize } from "@/lib/format";
import type { Deadline, Household } from "@/schema/current";

type Answer = RenewalDate | "form" | "link";

const COUNTED_FROM = { due: "From the due date", done: "From the day done" };

/** "“Oil change”, due 3 Mar 2028" */
export const describeDeadline = ({ title, dueDate }: Deadline): string =>
  `“${title}”, due ${formatDay(dueDate)}`;

const nameVehicle = ({ vehicles }: Household, job: Deadline): string =>
  getVehicleLabel(getVehicleFor(vehicles, job));

function describeProposal(household: Household, renewal: Renewal, today: Day): string[] {
  const { job, proposedDate, dates, thresholdKm } = renewal;
  const isPast = proposedDate < today;
  const missed = `The next one would be due ${formatDay(proposedDate)}, which is ${isPast ? "already past" : "too far ahead"}.`;
  if (dates.length === 0) return [missed, "Prepare next lets you change that."];

  const unit = getVehicleFor(household.vehicles, job).distanceUnit;
  const rule = getRepeatRule(job, household.settings);
  const sentences = [`It repeats ${formatRule(rule, unit)}.`];
  if (!dates.some(({ dueDate }) => dueDate === proposedDate)) sentences.push(missed);
  if (dates.length > 1) sentences.push("Either date can be right, so check your documents.");
  if (thresholdKm !== null) {
    const source = job.completedKm === null ? ", counted from another day's reading" : "";
    sentences.push(`The next threshold is ${formatDistance(thresholdKm, unit)}${source}.`);
  } else if (watchesDistance(job)) {
    const cause = rule.km ? "The odometer on that day is not known" : "Its rule has no distance";
    sentences.push(
      `${cause}, so the next one has no mileage threshold. Prepare next lets you set one.`,
    );
  }
  return sentences;
}

function describeOthers(household: Household, { lead, others, leftOut }: RenewalPlan): string[] {
  if (others.length + leftOut.length === 0) return [];
  const scope =
    others.length > 0
      ? `Renew covers ${pluralize(others.length + 1, "vehicle")}, each with its own amount and rule.`
      : `This is for ${nameVehicle(household, lead.job)}.`;
  const names = leftOut.map((job) => nameVehicle(household, job)).join(", ");
  return names ? [scope, `${names} cannot be renewed in a tap, and will have a notice.`] : [scope];
}

function getButtons(household: Household, { lead, others }: RenewalPlan): DialogButton<Answer>[] {
  const { dates, candidate, leads } = lead;
  const isChoice = dates.length > 1;
  const scope = others.length > 0 ? `For ${nameVehicle(household, lead.job)} only` : undefined;
  const orOther = candidate?.needsChoice ? ", or another" : "";
  const groups: Record<Renewal["leads"], DialogButton<Answer>[]> = {
    renew: dates.map((date) => ({
      value: date,
      label: `Renew for ${formatDay(date.dueDate)}`,
      detail: isChoice ? COUNTED_FROM[date.from] : undefined,
    })),
    link: (candidate ? [candidate.deadline] : []).map((next) => ({
      value: "link",
      label: "Already entered",
      detail: [describeDeadline(next) + orOther, scope].filter(Boolean).join(". "),
    })),
    form: [{ value: "form", label: "Prepare next", detail: scope }],
  };
  const rest = Object.values(groups).filter((group) => group !== groups[leads]);
  return [
    ...groups[leads],
    ...rest.flat().map((button) => ({ ...button, variant: "secondary" as const })),
  ];
}

export function showRenewalDialog(
  household: Household,
  plan: RenewalPlan,
  today: Day,
): Promise<Answer | undefined> {
  return showDialog({
    title: "Marked completed",
    body: [
      ...describeProposal(household, plan.lead, today),
      ...describeOthers(household, plan),
    ].join(" "),
    buttons: getButtons(household, plan),
    cancelLabel: "Not now",
  });
}
