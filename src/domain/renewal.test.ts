import nextDates from "@tests/fixtures/cases/next-dates.json";
import { householdWith } from "@tests/support/households";
import { nextId } from "@tests/support/ids";
import {
  deadlineFields,
  pdfBytes,
  sampleDeadline,
  sampleVehicle,
  vehicleFields,
} from "@tests/support/samples";
import { household as stored, importBytes, launchStore } from "@tests/support/store";

import { getNextCorrection } from "./completion";
import { planReminders } from "./reminder-plan";
import { selectSchedules } from "./reminder-schedule";
import {
  followChoice,
  getRenewal,
  planRenewal,
  renewDeadlines,
  selectSharedDeadlines,
} from "./renewal";

const panda = sampleVehicle();

function renewalOf(changes, today = changes.completedAt) {
  const job = sampleDeadline(panda.id, changes);
  const household = householdWith([panda], [job]);
  const renewal = getRenewal(household, job, today);
  const renewed = renewal.dates.map(
    (date) => renewDeadlines(household, [{ id: job.id, date }], nextId, "").deadlines[1],
  );
  return { ...renewal, renewed, days: renewed.map(({ dueDate }) => dueDate) };
}

test.each(nextDates.cases)("$name", ({ name: _, months, completedOn, renewFor, ...fields }) => {
  const repeat = { months, from: "due" };
  const { days, renewed } = renewalOf({ ...fields, repeat, completedAt: completedOn });
  expect(days).toEqual(renewFor);
  for (const next of renewed) expect(next.repeat).toEqual(repeat);
});

test.each(nextDates.cases)("after Not now, $name is asked about before its earlier date", (one) => {
  const { type, dueDate, months, completedOn: completedAt, renewFor } = one;
  const { job } = renewalOf({ type, dueDate, completedAt, repeat: { months, from: "due" } });
  const moment = { now: Date.parse(completedAt), zone: "UTC" };
  const { planned } = planReminders(selectSchedules(householdWith([panda], [job])), moment);
  expect(planned).toMatchObject([{ schedule: { dueDate: renewFor[0] }, offsetDays: 30 }]);
});

test.each([
  ["a week late", "insurance", 12, "2027-06-12", "2027-06-19", ["2028-06-12"]],
  ["eight days late", "insurance", 12, "2027-06-12", "2027-06-20", ["2028-06-12", "2028-06-19"]],
  ["on a leap day", "insurance", 12, "2028-01-10", "2028-02-29", ["2029-01-10", "2029-02-28"]],
  ["months late", "custom", 1, "2027-02-10", "2027-06-01", ["2027-06-10", "2027-07-01"]],
  [
    "just after a later date",
    "custom",
    1,
    "2027-02-10",
    "2027-06-11",
    ["2027-07-10", "2027-07-11"],
  ],
  [
    "late, across short months",
    "custom",
    1,
    "2027-01-31",
    "2027-05-02",
    ["2027-05-31", "2027-06-02"],
  ],
])("a job done %s", (_name, type, months, dueDate, completedAt, days) => {
  expect(renewalOf({ type, dueDate, completedAt, repeat: { months, from: "due" } }).days).toEqual(
    days,
  );
});

test("a job counted from the day done has one date, which is never skipped once it is past", () => {
  const job = {
    dueDate: "2025-06-01",
    completedAt: "2025-01-06",
    repeat: { months: 12, from: "done" },
  };
  expect(renewalOf(job).days).toEqual(["2026-01-06"]);
  expect(renewalOf(job, "2027-01-06")).toMatchObject({ days: [], leads: "form" });
});

test.each([
  [{ day: 30 }, "2027-10-12"],
  [{}, "2027-09-01"],
])("after a fresh start, no old day of the month makes a date later: %j", (aim, completedAt) => {
  const repeat = { months: 6, from: "due" };
  const { renewed } = renewalOf({
    dueDate: "2027-07-30",
    completedAt,
    repeat: { ...repeat, ...aim },
  });
  expect(renewed[1].repeat).toEqual(repeat);
});

describe("completing again", () => {
  const oil = { type: "maintenance", repeat: { months: 12, from: "done", km: 15_000 } };
  const mot = { type: "inspection", repeat: { months: 12, from: "due" } };
  const [day, km] = [{ completedAt: "2027-01-20" }, { completedKm: 46_200 }];
  const counted = { dueDate: "2028-01-25", mileageThresholdKm: 79_200 };

  test.each([
    ["with nothing corrected", oil, {}, counted, {}],
    ["with the reading corrected", oil, km, counted, { mileageThresholdKm: 61_200 }],
    ["with the date corrected", oil, day, counted, { dueDate: "2028-01-20" }],
    [
      "after the owner set the date",
      oil,
      { ...day, ...km },
      { ...counted, dueDate: "2027-12-01" },
      { mileageThresholdKm: 61_200 },
    ],
    [
      "after the owner set the threshold",
      oil,
      { ...day, ...km },
      { ...counted, mileageThresholdKm: 55_000 },
      { dueDate: "2028-01-20" },
    ],
    ["after the owner cleared the threshold", oil, km, { dueDate: "2028-01-25" }, {}],
    [
      "after renewing from the day done",
      mot,
      day,
      { dueDate: "2028-01-24" },
      { dueDate: "2028-01-19" },
    ],
    ["after renewing from the due date", mot, day, { dueDate: "2028-03-15" }, {}],
  ])("%s", (_name, kind: object, corrected, prepared, moves) => {
    const before = sampleDeadline(panda.id, {
      ...kind,
      completedAt: "2027-01-25",
      completedKm: 64_200,
    });
    const after = { ...before, ...corrected };
    const next = sampleDeadline(panda.id, { ...kind, ...prepared });
    expect(getNextCorrection(householdWith([panda], [after, next]), before, after, next)).toEqual(
      moves,
    );
  });

  test.each([
    ["2027-03-10", "2028-03-15", "2027-01-25", "2028-01-24"],
    ["2027-01-25", "2028-01-24", "2027-03-10", "2028-03-15"],
  ])("a test of %s, renewed for %s, was really done on %s", (wrong, renewed, right, dueDate) => {
    const [before, after] = [wrong, right].map((completedAt) =>
      sampleDeadline(panda.id, { ...(mot as object), completedAt }),
    );
    const next = sampleDeadline(panda.id, { ...(mot as object), dueDate: renewed });
    const household = householdWith([panda], [after, next]);
    expect(getNextCorrection(household, before, after, next)).toEqual({ dueDate });
  });
});

describe("several vehicles", () => {
  const vans = Array.from({ length: 6 }, (_, index) => sampleVehicle({ plate: `VAN${index}` }));
  const onVans = (...changes) => changes.map((one, index) => sampleDeadline(vans[index].id, one));

  test("share a deadline only if it is open, with the same type, title and date", () => {
    const deadlines = onVans(
      {},
      { title: "insurance" },
      { title: "Cargo" },
      { dueDate: "2027-03-16" },
      { type: "custom" },
      { completedAt: "2027-01-01" },
    );
    const sold = sampleVehicle({ soldOn: "2027-01-01" });
    const more = [sold, vans[0], vans[1]].map(({ id }) => sampleDeadline(id));
    const household = householdWith([...vans, sold], [...deadlines, ...more]);
    expect(selectSharedDeadlines(household, deadlines[0])).toEqual([deadlines[1]]);
  });

  test("do not complete unseen a reopened job that has a reading or a next one to correct", () => {
    const deadlines = onVans({}, {}, { completedKm: 64_200 }, { id: "renewed" });
    const next = { dueDate: "2028-03-15", previousDeadlineId: "renewed" };
    const household = householdWith(vans, [...deadlines, sampleDeadline(vans[3].id, next)]);
    expect(selectSharedDeadlines(household, deadlines[0])).toEqual([deadlines[1]]);
  });

  test("leave out of a renewal whatever needs an answer of its own", () => {
    const today = "2027-01-06";
    const done = { type: "maintenance", completedAt: today, repeat: { months: 12, from: "done" } };
    const jobs = onVans(
      { ...done, mileageThresholdKm: 50_000 },
      done,
      { ...done, repeat: { months: 6, from: "done" } },
      { ...done, repeat: null },
      { ...done, repeat: "never" },
      done,
    );
    const entered = sampleDeadline(vans[5].id, { type: "maintenance", dueDate: "2028-01-06" });
    const { lead, others, leftOut } = planRenewal(
      householdWith(vans, [...jobs, entered]),
      jobs,
      today,
    );
    expect(lead.job).toBe(jobs[1]);
    expect(others.map((other) => followChoice(other, lead.dates[0]))).toEqual([
      { id: jobs[2].id, date: { dueDate: "2027-07-06", from: "done" } },
    ]);
    expect(leftOut).toEqual([jobs[0], jobs[3], jobs[5]]);
  });

  test("are added to, completed and renewed in one commit each, and keep what is their own", async () => {
    const store = await launchStore();
    const { records } = store;
    const commit = () => store.state.getState().snapshot.commit;
    const vehicleId = await records.addVehicle(vehicleFields());
    const otherId = await records.addVehicle(vehicleFields({ plate: "VAN2" }));
    const start = commit();
    const fields = deadlineFields(vehicleId, {
      type: "tyres",
      amount: 100,
      mileageThresholdKm: 50_000,
    });
    const id = await records.addDeadline(fields, [], [otherId]);
    const copy = stored(store).deadlines[1];
    expect(copy).toMatchObject({ ...fields, vehicleId: otherId, mileageThresholdKm: null });

    const added = [await importBytes(store, "receipt.pdf", pdfBytes())];
    const details = { amount: 120, completedKm: 45_500 };
    await records.completeDeadline(id, "2027-01-06", details, { added }, { otherIds: [copy.id] });
    await records.renewDeadline(id, undefined, [{ id: copy.id }]);
    expect(commit()).toBe(start + 3);
    expect(stored(store)).toMatchObject({
      attachments: [{ deadlineId: id }],
      deadlines: [
        details,
        { amount: 100, completedKm: null, completedAt: "2027-01-06" },
        { amount: 120, vehicleId, previousDeadlineId: id },
        { amount: 100, vehicleId: otherId, previousDeadlineId: copy.id },
      ],
    });
  });
});
