import type { Deadline } from "@/schema/current";
import { backUp, restore } from "@tests/support/backups";
import { TODAY } from "@tests/support/now";
import { createRandom, type Random } from "@tests/support/random";
import { deadlineFields, vehicleFields } from "@tests/support/samples";
import { household, launchStore, type TestStore } from "@tests/support/store";

import { selectActiveDeadlines } from "./active";
import { getAgenda } from "./agenda";
import { shiftDays } from "./calendar";
import { hasCandidate, selectCandidates } from "./candidates";
import { getRenewal } from "./renewal";
import { selectWithoutNext } from "./series";

// The owner's own record of which job is which. It is written from what they do, never from the
// store's links, and says what the dashboard must show.

interface Entry {
  id: string;
  dueDate: string;
  repeats: boolean;
  state: "open" | "done" | "ended";
}

interface Job {
  vehicleId: string;
  type: Deadline["type"];
  entries: Entry[];
}

interface Notes {
  jobs: Job[];
  /** By sold vehicle, the custom entries that went with it. */
  sold: Record<string, string[]>;
}

interface Owner {
  store: TestStore;
  random: Random;
  vehicleIds: string[];
  notes: Notes;
  backup?: { archive: Buffer; notes: Notes };
}

function getExpected({ jobs, sold }: Notes) {
  const expected = { rows: [], notices: [] };
  for (const { vehicleId, type, entries } of jobs) {
    for (const { id, state, repeats } of entries) {
      if (sold[vehicleId] && (type !== "custom" || sold[vehicleId].includes(id))) continue;
      if (state === "open") expected.rows.push(id);
      if (state === "done" && repeats && id === entries.at(-1).id) expected.notices.push(id);
    }
  }
  return { rows: expected.rows.sort(), notices: expected.notices.sort() };
}

/** Few enough values that jobs often share a vehicle, type, title and date. */
async function addJob({ store, random, vehicleIds, notes }: Owner) {
  const fields = deadlineFields(random.pick(vehicleIds), {
    type: random.pick(["insurance", "custom"]),
    title: random.pick(["Insurance", "Insurance", "insurance", "Breakdown cover"]),
    dueDate: shiftDays("2026-01-31", random.between(0, 4) * 182),
    repeat: random.pick([null, null, null, "never", { months: 6, from: "due" }]),
  });
  const { vehicleId, type, dueDate, repeat } = fields;
  const id = await store.records.addDeadline(fields);
  notes.jobs.push({
    vehicleId,
    type,
    entries: [{ id, dueDate, repeats: repeat !== "never", state: "open" }],
  });
}

/** Each gives false where it does not apply. */
const STEPS: Record<string, (owner: Owner, job: Job, entry: Entry) => Promise<unknown>> = {
  add: addJob,
  async complete({ store }, _job, entry) {
    if (entry.state !== "open") return false;
    await store.records.completeDeadline(entry.id, TODAY);
    entry.state = "done";
  },
  async reopen({ store }, _job, entry) {
    if (entry.state === "open") return false;
    await store.records.reopenDeadline(entry.id);
    entry.state = "open";
  },
  async renew({ store, random }, { entries }, entry) {
    if (entry.state === "open" || entry !== entries.at(-1)) return false;
    const job = household(store).deadlines.find(({ id }) => id === entry.id);
    const date = random.pick(getRenewal(household(store), job, TODAY).dates);
    await store.records.renewDeadline(entry.id, date);
    const { id } = household(store).deadlines.at(-1);
    entries.push({ ...entry, id, dueDate: date.dueDate, state: "open" });
  },
  async link({ store, random, notes }, job, entry) {
    if (entry.state === "open" || entry !== job.entries.at(-1) || notes.sold[job.vehicleId])
      return false;
    const others = notes.jobs.filter(
      (other) =>
        other !== job &&
        other.vehicleId === job.vehicleId &&
        other.type === job.type &&
        other.entries[0].repeats &&
        other.entries[0].dueDate > entry.dueDate,
    );
    if (others.length === 0) return false;
    const { entries } = random.pick(others);
    const stored = household(store).deadlines.find(({ id }) => id === entry.id);
    expect(selectCandidates(household(store), stored).map(({ id }) => id)).toContain(entries[0].id);
    expect(hasCandidate(household(store), stored)).toBe(true);
    await store.records.linkNextDeadline(entry.id, entries[0].id);
    job.entries.push(...entries.splice(0));
  },
  async separate({ store, notes }, job, entry) {
    if (entry === job.entries[0]) return false;
    await store.records.unlinkNextDeadline(entry.id);
    notes.jobs.push({ ...job, entries: job.entries.splice(job.entries.indexOf(entry)) });
  },
  async decline({ store }, { entries }, entry) {
    if (entry.state !== "done" || entry !== entries.at(-1)) return false;
    await store.records.declineNextDeadline(entry.id);
    entry.state = "ended";
  },
  async edit({ store, random }, _job, entry) {
    if (entry.state !== "open") return false;
    entry.dueDate = shiftDays(entry.dueDate, random.between(-400, 400));
    await store.records.editDeadline(entry.id, { dueDate: entry.dueDate, title: "Insurance" });
  },
  async remove({ store }, { entries }, entry) {
    await store.records.removeDeadline(entry.id);
    entries.splice(entries.indexOf(entry), 1);
  },
  async sell({ store, random, notes }, { vehicleId }) {
    if (notes.sold[vehicleId]) return false;
    const [unticked, silent] = [[], []];
    for (const job of notes.jobs) {
      if (job.vehicleId !== vehicleId || job.type !== "custom") continue;
      let isStopped = false;
      for (const { id, state } of job.entries.toReversed()) {
        if (state === "open") isStopped = random.chance(0.5);
        if (state === "open" && isStopped) unticked.push(id);
        if (isStopped) silent.push(id);
      }
    }
    await store.records.markSold(vehicleId, unticked);
    notes.sold[vehicleId] = silent;
  },
  async undoSale({ store, notes }, { vehicleId }) {
    if (!notes.sold[vehicleId]) return false;
    await store.records.undoSale(vehicleId);
    delete notes.sold[vehicleId];
  },
  async backUpOrRestore(owner) {
    const { store, backup, notes } = owner;
    owner.backup = backup
      ? undefined
      : { archive: await backUp(store), notes: structuredClone(notes) };
    if (!backup) return false;
    await restore(store, backup.archive);
    owner.notes = backup.notes;
  },
};

const CHOICES = [
  ...Object.keys(STEPS),
  "add",
  "complete",
  "complete",
  "complete",
  "renew",
  "link",
  "link",
];

test("whatever the owner does, each job shows as a row or a notice until they end it", async () => {
  const taken = Object.fromEntries(CHOICES.map((name) => [name, 0]));
  for (let seed = 1; seed <= 30; seed++) {
    const [store, random] = [await launchStore(), createRandom(seed)];
    const vehicleIds = [
      await store.records.addVehicle(vehicleFields()),
      await store.records.addVehicle(vehicleFields({ plate: "VESPA1" })),
    ];
    const owner: Owner = { store, random, vehicleIds, notes: { jobs: [], sold: {} } };
    for (let step = 0; step < 120; step++) {
      while (owner.notes.jobs.length < 4) await addJob(owner);
      const [name, job] = [random.pick(CHOICES), random.pick(owner.notes.jobs)];
      if ((await STEPS[name](owner, job, random.pick(job.entries))) === false) continue;
      taken[name]++;
      // A job that goes on after all is no longer ended.
      for (const entry of job.entries.slice(0, -1))
        if (entry.state === "ended") entry.state = "done";
      owner.notes.jobs = owner.notes.jobs.filter(({ entries }) => entries.length > 0);

      const idsOf = (deadlines: Deadline[]) => deadlines.map(({ id }) => id).sort();
      expect({
        after: [seed, step, name],
        rows: idsOf(getAgenda(household(store), TODAY, null).open),
        notices: idsOf(selectWithoutNext(selectActiveDeadlines(household(store)))),
      }).toEqual({ after: [seed, step, name], ...getExpected(owner.notes) });
    }
  }
  expect(Math.min(...Object.values(taken))).toBeGreaterThan(10);
}, 60_000);
