import { dueIn, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { getAgenda, getDeadlineStatus, selectCompletedDeadlines } from "./agenda";
import { daysBetween } from "./calendar";

const [panda, vespa] = [sampleVehicle(), sampleVehicle({ plate: "EX40917" })];
const daysOf = (deadlines) => deadlines.map(({ dueDate }) => daysBetween(TODAY, dueDate));

test("Upcoming runs from today to day 60, and each section is in date order", () => {
  const deadlines = [61, 0, -1, 60, -30, 5].map((days) => dueIn(panda, "tyres", days));
  const completed = dueIn(panda, "tyres", -9, { completedAt: TODAY });
  const { overdue, upcoming, later } = getAgenda(
    householdWith([panda], [...deadlines, completed]),
    TODAY,
    null,
  );
  expect([overdue, upcoming, later].map(daysOf)).toEqual([[-30, -1], [0, 5, 60], [61]]);
});

test("a reached threshold has a section of its own, unless its date makes it overdue", () => {
  const deadlines = [-1, 5, 200].flatMap((days) =>
    [45_000, 45_001].map((mileageThresholdKm) =>
      dueIn(panda, "tyres", days, { mileageThresholdKm }),
    ),
  );
  const household = householdWith([panda, vespa], deadlines);
  const { overdue, reached, upcoming, later } = getAgenda(household, TODAY, null);
  expect([overdue, reached, upcoming, later].map(daysOf)).toEqual([[-1, -1], [5, 200], [5], [200]]);
  expect(getAgenda(household, TODAY, vespa.id).elsewhere.reached).toBe(2);
});

test("ties have the same order however the records are stored", () => {
  const ties = [1, 2, 3, 4].map(() => dueIn(panda, "tyres", 3));
  const upcomingOf = (deadlines) =>
    getAgenda(householdWith([panda], deadlines), TODAY, null).upcoming;
  expect(upcomingOf(ties.toReversed())).toEqual(upcomingOf(ties));
});

test("a job due today by both date and mileage is counted once", () => {
  const both = dueIn(panda, "tyres", 0, { mileageThresholdKm: 40_000 });
  const { elsewhere } = getAgenda(householdWith([panda, vespa], [both]), TODAY, vespa.id);
  expect(elsewhere).toEqual({ overdue: 0, reached: 0, dueToday: 1 });
});

test("a fleet's deadlines of one day are in the order of their plates", () => {
  const vans = ["VAN3", "VAN1", "VAN4", "VAN2"].map((plate) => sampleVehicle({ plate }));
  const policy = vans.map((van) => dueIn(van, "insurance", 3, { title: van.plate }));
  const { upcoming } = getAgenda(householdWith(vans, policy), TODAY, null);
  expect(upcoming.map(({ title }) => title)).toEqual(["VAN1", "VAN2", "VAN3", "VAN4"]);
});

test("a filter counts what is overdue or due today on the other vehicles", () => {
  const deadlines = [
    dueIn(vespa, "tyres", -2),
    dueIn(vespa, "custom", -1),
    dueIn(panda, "tyres", -5),
    dueIn(panda, "custom", 0),
    dueIn(vespa, "insurance", 0),
    dueIn(vespa, "road_tax", 1),
  ];
  expect(getAgenda(householdWith([panda, vespa], deadlines), TODAY, panda.id)).toMatchObject({
    overdue: [deadlines[2]],
    elsewhere: { overdue: 2, dueToday: 1 },
  });
});

test("a sold vehicle is in no section, and is not counted as hidden by a filter", () => {
  const sold = { ...vespa, soldOn: TODAY };
  const kept = dueIn(panda, "tyres", 3);
  const deadlines = [kept, ...[-2, 0, 9, 99].map((days) => dueIn(sold, "tyres", days))];
  for (const filter of [null, panda.id]) {
    expect(getAgenda(householdWith([panda, sold], deadlines), TODAY, filter)).toMatchObject({
      open: [kept],
      elsewhere: { overdue: 0, dueToday: 0 },
    });
  }
});

test("history is ordered by completion, not by due date", () => {
  const deadlines = [
    dueIn(panda, "tyres", -1, { completedAt: "2026-12-01" }),
    dueIn(panda, "tyres", -90, { completedAt: TODAY }),
  ];
  expect(daysOf(selectCompletedDeadlines(deadlines))).toEqual([-90, -1]);
});

test.each([
  [-2, "2 days overdue", "danger"],
  [-1, "1 day overdue", "danger"],
  [0, "Due today", "warning"],
  [1, "1 day left", "warning"],
  [7, "7 days left", "warning"],
  [10, "10 days left", "neutral"],
])("%i days ahead reads “%s”", (days, label, tone) => {
  expect(getDeadlineStatus(dueIn(panda, "tyres", days), TODAY)).toEqual({ label, tone });
});
