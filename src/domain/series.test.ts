import series from "@tests/fixtures/cases/series.json";
import { householdWith } from "@tests/support/households";
import { deadlineFields, sampleDeadline } from "@tests/support/samples";

import { addDeadline, linkDeadlines, removeDeadlines } from "./edits";
import {
  getLikelySuccessors,
  getLinks,
  getPredecessor,
  getSuccessor,
  selectLastCompleted,
  selectLinkCandidates,
  selectWithoutNext,
} from "./series";

const open = (changes = {}) => sampleDeadline("panda", changes);
const done = (dueDate: string, changes = {}) => open({ dueDate, completedAt: dueDate, ...changes });

test.each(series.cases)(
  "$completed.title beside $other.title ($other.status): $result",
  ({ completed, other, result }) => {
    const first = done("2026-03-01", completed);
    const second = other.status === "open" ? open(other) : done("2026-09-01", other);
    const deadlines = [first, second];
    const isNamed = result.startsWith("the other one is named");
    expect(getLinks(deadlines).next.size).toBe(0);
    expect(getLikelySuccessors(deadlines).get(first.id)).toBe(isNamed ? second : undefined);
    expect(selectWithoutNext(deadlines).includes(first)).toBe(!isNamed);
  },
);

test("back-filled history leaves only the newest deadline without a successor", () => {
  const deadlines = ["2026-03-01", "2024-03-01", "2025-03-01"].map((day) => done(day));
  const [newest, oldest, middle] = deadlines;
  expect(selectWithoutNext(deadlines)).toEqual([newest]);
  expect(getSuccessor(deadlines, oldest.id)).toBe(middle);
  expect(getPredecessor(deadlines, newest.id)).toBe(middle);
});

test.each([
  ["the same day", { dueDate: "2026-03-01" }],
  ["another type", { type: "tyres" }],
  ["another vehicle", { vehicleId: "vespa" }],
])("one with the same title and %s is no successor", (_name, changes) => {
  expect(selectWithoutNext([done("2026-03-01"), open(changes)])).toHaveLength(1);
});

test("a link holds whatever the date and title, but not across vehicles", () => {
  const first = done("2026-03-01");
  const next = open({ title: "New policy", dueDate: "2026-01-01", previousDeadlineId: first.id });
  expect(selectWithoutNext([first, next])).toEqual([]);
  expect(selectWithoutNext([first, { ...next, vehicleId: "vespa" }])).toEqual([first]);
});

test("a deadline that never repeats, or needs no next, raises no notice", () => {
  expect(selectWithoutNext([done("2026-03-01", { repeat: "never" })])).toEqual([]);
  expect(selectWithoutNext([done("2026-03-01", { nextNotNeeded: true })])).toEqual([]);
});

test("a series cannot fork, and deleting from its middle mends the link", () => {
  const first = done("2025-03-01");
  const second = done("2026-03-01", { previousDeadlineId: first.id });
  const household = householdWith([], [first, second, open({ previousDeadlineId: second.id })]);
  expect(() =>
    addDeadline(household, "id", deadlineFields("panda", { previousDeadlineId: first.id }), ""),
  ).toThrow("already been prepared");
  expect(
    removeDeadlines(household, ({ id }) => id === second.id).deadlines[1].previousDeadlineId,
  ).toBe(first.id);
});

test("series renewed to earlier dates do not hide themselves or each other", () => {
  const [first, other] = [done("2027-10-15"), done("2027-09-15")];
  const next = done("2027-07-06", { previousDeadlineId: first.id });
  const otherNext = done("2027-06-06", { previousDeadlineId: other.id });
  expect(selectWithoutNext([first, next])).toEqual([next]);
  expect(selectWithoutNext([first, next, other, otherNext])).toEqual([next]);
});

test("links that form a circle do not hide a job", () => {
  const first = done("2025-03-01", { id: "a", previousDeadlineId: "b" });
  const second = done("2026-03-01", { id: "b", previousDeadlineId: "a" });
  expect(selectWithoutNext([first, second])).toEqual([second]);
});

test("the owner can point to a later one of the same type that follows no other", () => {
  const [oil, belt] = [done("2026-03-01"), done("2026-02-01", { title: "Belt" })];
  const service = open({ title: "Service" });
  const others = [open({ title: "Belt", previousDeadlineId: belt.id }), open({ type: "tyres" })];
  const deadlines = [{ ...oil, nextNotNeeded: true }, belt, service, ...others];
  expect(selectLinkCandidates(deadlines, oil)).toEqual([service]);

  const linked = linkDeadlines(householdWith([], deadlines), oil.id, service.id, "");
  expect(getSuccessor(linked.deadlines, oil.id).id).toBe(service.id);
  const { deadlines: rest } = removeDeadlines(linked, ({ id }) => id === service.id);
  expect(selectWithoutNext(rest).map(({ id }) => id)).toEqual([oil.id]);
});

test("each job has one last completed deadline, also once it is renewed", () => {
  const [old, last] = [done("2025-03-01"), done("2026-03-01")];
  const tax = done("2026-02-01", { type: "road_tax" });
  const elsewhere = done("2026-05-01", { vehicleId: "vespa" });
  const deadlines = [old, last, open({ previousDeadlineId: last.id }), tax, elsewhere];
  expect(selectLastCompleted(deadlines, "panda")).toEqual([last, tax]);
});
