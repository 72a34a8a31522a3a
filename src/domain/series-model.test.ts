import type { Deadline, Household } from "@/schema/current";
import { findLimitViolation } from "@/storage/check-edit";
import { householdWith } from "@tests/support/households";
import { nextId } from "@tests/support/ids";
import { createRandom, type Random } from "@tests/support/random";
import { deadlineFields, sampleVehicle } from "@tests/support/samples";

import { shiftDays } from "./calendar";
import { completeDeadline, getNextFields, reopenDeadline } from "./completion";
import { addDeadline, linkDeadlines, patchDeadline, removeDeadlines } from "./edits";
import { getLinks, getSuccessor, selectLinkCandidates, selectWithoutNext } from "./series";

const now = "2027-01-06T10:00:00.000Z";
const vehicles = [sampleVehicle(), sampleVehicle({ plate: "VESPA1" })];

const randomDay = (random: Random) => shiftDays("2026-01-31", random.between(0, 24) * 30);

/** Few enough values that jobs often share a vehicle, type, title or date. */
const randomChange = (random: Random): Partial<Deadline> =>
  random.pick<() => Partial<Deadline>>([
    () => ({ dueDate: randomDay(random) }),
    () => ({ dueDate: randomDay(random) }),
    () => ({ title: random.pick(["Insurance", "insurance", "Breakdown cover"]) }),
    () => ({ type: random.pick(["insurance", "maintenance"]) }),
    () => ({ vehicleId: random.pick(vehicles).id }),
    () => ({ repeat: random.pick([null, "never", { months: 1, from: "done", km: 500 }]) }),
  ])();

function takeStep(household: Household, random: Random): Household {
  const { deadlines } = household;
  if (deadlines.length === 0 || random.chance(0.1)) {
    const changes = { dueDate: randomDay(random), ...randomChange(random) };
    return addDeadline(household, nextId(), deadlineFields(vehicles[0].id, changes), now);
  }
  const deadline = random.pick(deadlines);
  const { id } = deadline;
  if (deadline.status === "open") {
    if (random.chance(0.15)) return removeDeadlines(household, (other) => other === deadline);
    if (random.chance(0.3)) return patchDeadline(household, id, randomChange(random), now);
    const completedAt = randomDay(random);
    return completeDeadline(household, id, { completedAt }, { now, today: completedAt });
  }
  const next = getLinks(deadlines).next.get(id);
  if (random.chance(0.2)) {
    const removes = next?.status === "open" && random.chance(0.5);
    return reopenDeadline(household, id, removes ? next.id : undefined, now);
  }
  if (next) {
    const unlinked = patchDeadline(household, next.id, { previousDeadlineId: null }, now);
    return random.chance(0.1) ? unlinked : household;
  }
  if (random.chance(0.05)) return patchDeadline(household, id, { nextNotNeeded: true }, now);
  const candidates = selectLinkCandidates(deadlines, deadline);
  if (candidates.length > 0 && random.chance(0.2)) {
    return linkDeadlines(household, id, random.pick(candidates).id, now);
  }
  const fields = {
    ...getNextFields(household, deadline),
    ...(random.chance(0.6) && randomChange(random)),
  };
  return addDeadline(household, nextId(), fields, now);
}

/** Follows a job forward as the owner would, and says what is wrong with where it ends. */
function findLoss(deadlines: readonly Deadline[], start: Deadline): string | null {
  const seen = new Set<Deadline>();
  let current = start;
  while (current.status === "completed") {
    if (seen.has(current)) return "it goes round in a circle";
    seen.add(current);
    const next = getSuccessor(deadlines, current.id);
    if (!next) {
      const isAccountedFor =
        current.repeat === "never" ||
        current.nextNotNeeded ||
        selectWithoutNext(deadlines).includes(current);
      return isAccountedFor ? null : "it has no next date and no notice";
    }
    const isSameJob =
      next.vehicleId === current.vehicleId &&
      next.type === current.type &&
      (next.previousDeadlineId === current.id ||
        (next.title.toLowerCase() === current.title.toLowerCase() &&
          next.repeat !== "never" &&
          next.dueDate > current.dueDate));
    if (!isSameJob) return "another job stands in for it";
    current = next;
  }
  return null;
}

test("no sequence of edits leaves a repeating job with neither a next date nor a notice", () => {
  let notices = 0;
  for (let seed = 1; seed <= 150; seed++) {
    const random = createRandom(seed);
    let household = householdWith(vehicles);
    for (let step = 0; step < 60; step++) {
      const before = household;
      household = takeStep(before, random);
      const { deadlines } = household;
      const problem =
        findLimitViolation(before, household) ??
        deadlines.map((deadline) => findLoss(deadlines, deadline)).find(Boolean);
      if (problem) throw new Error(`Seed ${seed}, step ${step}: ${problem}`);
      notices += selectWithoutNext(deadlines).length;
    }
  }
  expect(notices).toBeGreaterThan(1_000);
});
