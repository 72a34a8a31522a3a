import series from "@tests/fixtures/cases/series.json";
import { householdWith } from "@tests/support/households";
import { deadlineFields, sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { selectActiveDeadlines } from "./active";
import { getAgenda } from "./agenda";
import { hasCandidate, selectCandidates } from "./candidates";
import { addDeadline, linkDeadlines, markSold, removeDeadlines, undoSale } from "./edits";
import { linkHistory } from "./link-history";
import { selectSchedules } from "./reminder-schedule";
import { getRenewal } from "./renewal";
import { getLinks, selectWithoutNext } from "./series";

const panda = sampleVehicle();
const open = (changes = {}) => sampleDeadline(panda.id, changes);
const done = (dueDate: string, changes = {}) => open({ dueDate, completedAt: dueDate, ...changes });
const owning = (...deadlines) => householdWith([panda], deadlines);

describe.each(series.cases)("$completed.title beside $other.title, due $other.dueDate", (one) => {
  // Counted from the early day, the next policy would fall near the January one.
  test.each(["2027-01-06", one.completed.dueDate])(`done on %s leads with ${one.leads}`, (day) => {
    const job = done(day, { ...one.completed, repeat: { months: 12, from: "due" } });
    const other = open(one.other);
    const { leads, candidate, dates } = getRenewal(owning(job, other), job, day);
    expect(leads).toBe({ Renew: "renew", "Already entered": "link" }[one.leads]);
    expect(candidate.deadline).toBe(other);
    expect(dates.at(-1).dueDate).toBe(job.dueDate.replace("2027", "2028"));
    expect(selectWithoutNext([job, other])).toEqual([job]);
  });
});

test.each([
  ["2027-01-31", "renew"],
  ["2027-02-01", "link"],
  ["2027-04-01", "link"],
  ["2027-04-02", "renew"],
])("for a proposal of 1 March, a candidate due %s leads to %s", (dueDate, leads) => {
  const job = done("2026-03-01");
  expect(getRenewal(owning(job, open({ dueDate })), job, "2026-03-01").leads).toBe(leads);
});

test.each([
  ["is due the same day", { dueDate: "2026-03-01" }],
  ["has another type", { type: "tyres" }],
  ["has another vehicle", { vehicleId: "vespa" }],
  ["never repeats", { repeat: "never" }],
  ["follows a policy of the same month", { dueDate: "2027-02-15", previousDeadlineId: "other" }],
])("one that %s cannot be chosen as the next", (_name, changes) => {
  const job = done("2026-03-01");
  const household = owning(job, done("2026-02-15", { id: "other" }), open(changes));
  expect([selectCandidates(household, job), hasCandidate(household, job)]).toEqual([[], false]);
});

test.each([
  [[2026, 2025, 2024, 2023]],
  [[2023, 2024, 2025, 2026]],
  [[2024, 2026, 2023, 2025]],
  [[2025, 2023, 2026, 2024]],
])("history entered in the order %j joins the series in one tap each", (years) => {
  let household = owning(open({ id: "2027", dueDate: "2027-03-01" }));
  for (const year of years) {
    const job = done(`${year}-03-01`, { id: String(year) });
    household = owning(...household.deadlines, job);
    const { candidate } = getRenewal(household, job, "2027-01-06");
    expect(candidate.needsChoice).toBe(false);
    expect(hasCandidate(household, job)).toBe(true);
    household = linkDeadlines(household, job.id, candidate.deadline.id, "");
  }
  const { next } = getLinks(household.deadlines);
  expect(years.map((year) => Number(next.get(String(year)).id) - year)).toEqual([1, 1, 1, 1]);
});

test("a link holds whatever the date and title, but not across vehicles or types", () => {
  const first = done("2026-03-01");
  const next = open({ title: "New policy", dueDate: "2026-01-01", previousDeadlineId: first.id });
  expect(selectWithoutNext([first, next])).toEqual([]);
  expect(selectWithoutNext([first, { ...next, vehicleId: "vespa" }])).toEqual([first]);
  expect(selectWithoutNext([first, { ...next, type: "tyres" }])).toEqual([first]);
});

test("a deadline that never repeats, or needs no next, raises no notice", () => {
  expect(selectWithoutNext([done("2026-03-01", { repeat: "never" })])).toEqual([]);
  expect(selectWithoutNext([done("2026-03-01", { nextNotNeeded: true })])).toEqual([]);
});

test("a series cannot fork, and deleting from its middle mends the link", () => {
  const first = done("2025-03-01");
  const second = done("2026-03-01", { previousDeadlineId: first.id });
  const household = owning(first, second, open({ previousDeadlineId: second.id }));
  expect(() =>
    addDeadline(household, "id", deadlineFields(panda.id, { previousDeadlineId: first.id }), ""),
  ).toThrow("already been prepared");
  expect(
    removeDeadlines(household, ({ id }) => id === second.id).deadlines[1].previousDeadlineId,
  ).toBe(first.id);
});

test("links that form a circle do not hide a job, and none is offered", () => {
  const first = done("2025-03-01", { id: "a", previousDeadlineId: "b" });
  const second = done("2026-03-01", { id: "b" });
  expect(selectWithoutNext([first, { ...second, previousDeadlineId: "a" }])).toHaveLength(2);
  const household = owning(first, second);
  expect(selectCandidates(household, first)).toEqual([]);
  expect(linkHistory([first, second], household.settings)).toEqual([first, second]);
});

test("unlinked history gives each next one to a single job, the one that it fits exactly", () => {
  const [near, exact, twin] = ["2026-06-05", "2026-06-20", "2026-06-20"].map((day) => done(day));
  const { deadlines, settings } = owning(near, exact, twin, open({ dueDate: "2027-06-20" }));
  expect(selectWithoutNext(linkHistory(deadlines, settings))).toMatchObject([
    near,
    { dueDate: twin.dueDate },
  ]);
});

test("a sale stops all but the custom deadlines that stay ticked, with no vehicle left in use", () => {
  const custom = (title: string) => ({ type: "custom", title });
  const oldPermit = done("2026-03-01", custom("Permit"));
  const permit = open({ ...custom("Permit"), previousDeadlineId: oldPermit.id });
  const licence = open(custom("Driving licence"));
  const today = "2027-01-06";
  const before = owning(open(), done("2026-05-01"), oldPermit, permit, licence);
  const sold = markSold(before, panda.id, [permit.id], { now: "", today });
  expect(getAgenda(sold, today, null).open).toEqual([licence]);
  expect(selectSchedules(sold).map(({ deadline }) => deadline)).toEqual([licence]);
  expect(selectWithoutNext(selectActiveDeadlines(sold))).toEqual([]);
  expect(getAgenda(undoSale(sold, panda.id, ""), today, null).open).toHaveLength(3);
});
